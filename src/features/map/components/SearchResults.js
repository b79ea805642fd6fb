import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useIsOnline } from '../../../sync/hooks';
import EmptyState from '../../../ui/EmptyState';
import ErrorNotice from '../../../ui/ErrorNotice';
import Notice from '../../../ui/Notice';
import Skeleton from '../../../ui/Skeleton';
import { spacing } from '../../../ui/theme';
import { useSearchGroups } from '../hooks/useSearchGroups';
import { recentSearchesCleared, selectRecentSearches } from '../recentSearchesSlice';
import SearchGroup from './SearchGroup';

/** `isSubmitted` selects the best result as soon as the search has finished. */
export default function SearchResults({ text, isSubmitted, onSelect }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const recentResults = useSelector(selectRecentSearches);
  const { groups, isSearching, error, refetch } = useSearchGroups(text);
  const isBlank = text === '';
  const shouldSelectBest = isSubmitted && !isBlank && !isSearching && groups.length > 0;
  const selectBestResult = useEffectEvent(() => onSelect(groups[0].results[0]));

  useEffect(() => {
    if (shouldSelectBest) {
      selectBestResult();
    }
  }, [shouldSelectBest]);

  return (
    <ScrollView
      testID="search-results"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {isOnline ? (
        <ErrorNotice error={error} onRetry={refetch} />
      ) : (
        <Notice tone="offline" message={t('map.search.offline')} />
      )}
      {isBlank && recentResults.length > 0 && (
        <SearchGroup
          title={t('map.search.recent')}
          results={recentResults}
          actionLabel={t('map.search.clearRecent')}
          onAction={() => dispatch(recentSearchesCleared())}
          onSelect={onSelect}
        />
      )}
      {groups.map(({ collection, results }, index) => (
        <SearchGroup
          key={collection}
          title={
            isBlank ? t(`map.search.popular.${collection}`) : t(`map.search.group.${collection}`)
          }
          results={results}
          isCollapsible={index < groups.length - 1}
          onSelect={onSelect}
        />
      ))}
      {groups.length === 0 && isSearching && <Skeleton />}
      {groups.length === 0 && !isSearching && !error && !isBlank && (
        <EmptyState scene="desert" palette="amber" message={t('catalog.noMatches')} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
});
