import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../../sync/hooks';
import Sheet from '../../../ui/dialogs/Sheet';
import Notice from '../../../ui/Notice';
import RecordList from '../../../ui/RecordList';
import Skeleton from '../../../ui/Skeleton';
import { spacing } from '../../../ui/theme';
import LocationRow from '../../catalog/components/LocationRow';
import FavoriteButton from '../../favorites/components/FavoriteButton';

const MAX_SHORT_LIST_LENGTH = 5;

/** Lists `stackedPins`, which share a point, or else the scope's locations, or else those in view. */
export default function PinListSheet({ stackedPins, content, actions, onClose }) {
  const { t } = useTranslation();
  const { pinsInView, countInView, scopePins, isLoading, error } = content;
  const isOnline = useIsOnline();
  const pins = stackedPins ?? scopePins ?? pinsInView;
  const count = pins === pinsInView ? countInView : pins.length;
  const isTall = pins.length > MAX_SHORT_LIST_LENGTH;
  const listTitle = t(scopePins ? 'catalog.locationCount' : 'map.list.inView', { count });

  function renderRow(pin) {
    return (
      <LocationRow
        location={pin}
        action={<FavoriteButton location={pin} />}
        onPress={actions.openPin}
      />
    );
  }

  const noticeStyle = isTall && styles.notice;
  const header = (
    <>
      {isLoading && <Skeleton rowCount={1} style={noticeStyle} />}
      {error && !isOnline && (
        <Notice tone="offline" message={t('map.list.partial')} style={noticeStyle} />
      )}
      {/* A wide view's tiles only count the locations of a dense area. */}
      {count > pins.length && (
        <Notice
          message={t('map.list.unlisted', { count: count - pins.length })}
          actionLabel={t('map.list.zoomIn')}
          onAction={actions.openLargestCluster}
          style={noticeStyle}
        />
      )}
    </>
  );

  return (
    <Sheet
      title={stackedPins ? t('map.list.atPoint', { count }) : listTitle}
      isTall={isTall}
      onClose={onClose}
    >
      {isTall ? (
        <RecordList
          data={pins}
          renderItem={({ item }) => renderRow(item)}
          ListHeaderComponent={header}
        />
      ) : (
        <>
          {header}
          {pins.map((pin) => (
            <Fragment key={pin.id}>{renderRow(pin)}</Fragment>
          ))}
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.sm },
});
