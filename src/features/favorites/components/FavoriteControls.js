import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { requestPosition, selectPosition } from '../../../core/positionSlice';
import { useServices } from '../../../core/services';
import AppText from '../../../ui/AppText';
import Chip from '../../../ui/Chip';
import Notice from '../../../ui/Notice';
import SegmentedControl from '../../../ui/SegmentedControl';
import { spacing } from '../../../ui/theme';
import { showErrorToast } from '../../../ui/toast';
import { useDeferredSelector } from '../../../ui/useDeferredSelector';
import { selectDownloadedFavoriteCount, selectFavoriteCount } from '../favoriteSelectors';
import { favoriteViewChanged, selectFavoriteView, SORT_ORDERS } from '../favoriteViewSlice';

export default function FavoriteControls() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { positionProvider } = useServices();
  const { sortOrder, isGroupedByCity } = useSelector(selectFavoriteView);
  const hasPosition = useSelector((state) => selectPosition(state) !== null);
  const favoriteCount = useDeferredSelector(selectFavoriteCount);
  const downloadedCount = useDeferredSelector(selectDownloadedFavoriteCount);
  const [isLocating, setIsLocating] = useState(false);

  async function changeSortOrder(nextSortOrder) {
    dispatch(favoriteViewChanged({ sortOrder: nextSortOrder }));
    if (nextSortOrder === 'distance' && !hasPosition) {
      setIsLocating(true);
      await dispatch(requestPosition()).catch(showErrorToast);
      setIsLocating(false);
    }
  }

  return (
    <View style={styles.controls}>
      <SegmentedControl
        options={SORT_ORDERS.map((value) => ({ value, label: t(`favorites.sort.${value}`) }))}
        value={sortOrder}
        onChange={changeSortOrder}
      />
      {sortOrder === 'distance' && !hasPosition && (
        <Notice
          message={t(isLocating ? 'favorites.locating' : 'favorites.noPosition')}
          actionLabel={t('common.openSettings')}
          onAction={
            isLocating ? undefined : () => positionProvider.openSettings().catch(showErrorToast)
          }
        />
      )}
      <View style={styles.summary}>
        <View style={styles.counts}>
          <AppText variant="smallLabel">
            {t('catalog.locationCount', { count: favoriteCount })}
          </AppText>
          <AppText variant="caption">
            {downloadedCount === favoriteCount
              ? t('favorites.allDownloaded')
              : t('favorites.someDownloaded', { downloadedCount, favoriteCount })}
          </AppText>
        </View>
        <Chip
          icon={isGroupedByCity ? 'business' : 'business-outline'}
          label={t('favorites.groupByCity')}
          isSelected={isGroupedByCity}
          onPress={() => dispatch(favoriteViewChanged({ isGroupedByCity: !isGroupedByCity }))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingBottom: spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  counts: { flex: 1 },
});
