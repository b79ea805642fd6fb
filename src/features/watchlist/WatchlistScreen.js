import { MEDIA_TYPES } from '@setward/domain/enums';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import EmptyState from '../../ui/EmptyState';
import IconButton from '../../ui/IconButton';
import RecordList from '../../ui/RecordList';
import Screen from '../../ui/Screen';
import SegmentedControl from '../../ui/SegmentedControl';
import Skeleton from '../../ui/Skeleton';
import { spacing } from '../../ui/theme';
import { useContentWidth } from '../../ui/useContentWidth';
import { useCatalogPicker } from '../catalog/hooks/useCatalogPicker';
import WatchlistCard from './components/WatchlistCard';
import { watchlist } from './watchlist';
import { addWatchlistItem } from './watchlistActions';

const TYPE_FILTERS = ['all', ...MEDIA_TYPES];
const COLUMN_COUNT = 2;
const COLUMN_GAP = spacing.md;
const GRID_PADDING = spacing.gutter - COLUMN_GAP / 2;

export default function WatchlistScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const pickRecord = useCatalogPicker();
  const cardWidth = (useContentWidth() + COLUMN_GAP) / COLUMN_COUNT - COLUMN_GAP;
  const shows = useSelector(watchlist.selectItems);
  const isLoading = useSelector(watchlist.selectIsLoading);
  const isEmpty = useSelector((state) => watchlist.selectIds(state).length === 0);
  const [typeFilter, setTypeFilter] = useState('all');
  const filteredShows = useMemo(
    () => shows.filter((show) => typeFilter === 'all' || show.media_type === typeFilter),
    [shows, typeFilter],
  );

  async function pickShow() {
    const show = await pickRecord('shows', t('watchlist.addTitle'));
    if (show) {
      dispatch(addWatchlistItem(show));
      setTypeFilter('all');
    }
  }

  if (isLoading || isEmpty) {
    return (
      <Screen title={t('watchlist.title')}>
        {isLoading ? (
          <Skeleton />
        ) : (
          <EmptyState
            scene="studio"
            palette="amber"
            title={t('watchlist.emptyTitle')}
            message={t('watchlist.emptyMessage')}
            actionLabel={t('watchlist.addTitle')}
            onAction={pickShow}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={t('watchlist.title')}
      isScrollable={false}
      actions={<IconButton icon="add" label={t('watchlist.addTitle')} onPress={pickShow} />}
    >
      <SegmentedControl
        options={TYPE_FILTERS.map((value) => ({
          value,
          label: t(`catalog.mediaTypeFilter.${value}`),
        }))}
        value={typeFilter}
        onChange={setTypeFilter}
        style={styles.filter}
      />
      <RecordList
        key={typeFilter}
        data={filteredShows}
        numColumns={COLUMN_COUNT}
        renderItem={({ item }) => <WatchlistCard show={item} width={cardWidth} />}
        contentContainerStyle={styles.grid}
        ListEmptyComponent={
          <EmptyState
            scene="studio"
            palette="night"
            message={t(shows.length > 0 ? 'watchlist.noneOfType' : 'errors.offline')}
            actionLabel={t('watchlist.addTitle')}
            onAction={pickShow}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  grid: { paddingHorizontal: GRID_PADDING, paddingBottom: spacing.xl },
});
