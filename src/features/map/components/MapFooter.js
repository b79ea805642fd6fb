import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Chip from '../../../ui/Chip';
import { colors, spacing } from '../../../ui/theme';
import { useDebouncedValue } from '../../../ui/useDebouncedValue';
import { floatingStyle } from '../mapLayout';
import { listOpened, selectMapState } from '../mapSlice';
import LocateButton from './LocateButton';
import MapNotice from './MapNotice';
import PinStrip from './PinStrip';

const SPINNER_DELAY_MS = 400;

/** The list and locate buttons, above the card strip or above a pin card of `cardHeight`. */
export default function MapFooter({ content, actions, width, cardHeight }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isCardOpen } = useSelector(selectMapState);
  const { pinsInView, countInView, scopePins, isLoading } = content;
  const isSlow = useDebouncedValue(isLoading, SPINNER_DELAY_MS) && isLoading;
  const listCount = scopePins?.length ?? countInView;
  return (
    <View style={[styles.footer, isCardOpen && { bottom: cardHeight }]}>
      <View style={styles.controls}>
        {isSlow && <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />}
        {listCount > 0 && (
          <Chip
            testID="open-pin-list"
            icon="list"
            label={t('map.list.open', { total: listCount })}
            onPress={() => dispatch(listOpened())}
          />
        )}
        <LocateButton onLocated={actions.showPosition} style={floatingStyle} />
      </View>
      {!isCardOpen && <MapNotice content={content} actions={actions} />}
      {!isCardOpen && pinsInView.length > 0 && (
        <PinStrip
          pins={pinsInView}
          width={width}
          onHighlight={actions.highlightPin}
          onOpen={actions.openPin}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  controls: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginRight: spacing.gutter,
    marginBottom: spacing.sm,
  },
});
