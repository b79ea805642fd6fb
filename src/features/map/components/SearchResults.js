import { useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useIsOnline } from '../../../sync/hooks';
import EmptyState from '../../../ui/EmptyState';
import ErrorNotice from '../../../ui/ErrorNotice';
import Notice from '../../../ui/Notice';
import Section from '../../../ui/Section';
import Skeleton from '../../../ui/Skeleton';
import { spacing } from '../../../ui/theme';
import CatalogRow from '../../catalog/components/CatalogRow';
import { useSearchGroups } from '../hooks/useSearchGroups';
import { recentSearchesCleared, selectRecentSearches } from '../recentSearchesSlice';

/** `ref` receives `{ selectBestResult() }`, which does nothing until the search has finished. */
export default function SearchResults({ ref, text, onSelect }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const recentResults = useSelector(selectRecentSearches);
  const { groups, isSearching, error, refetch } = useSearchGroups(text);
  const isBlank = text === '';

  useImperativeHandle(ref, () => ({
    selectBestResult() {
      if (!isBlank && !isSearching && groups.length > 0) {
        onSelect({ collection: groups[0].collection, record: groups[0].records[0] });
      }
    },
  }));

  function renderResult(result) {
    const key = `${result.collection}/${result.record.id}`;
    return <CatalogRow key={key} {...result} onPress={() => onSelect(result)} />;
  }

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
        <Section
          title={t('map.search.recent')}
          actionLabel={t('map.search.clearRecent')}
          onAction={() => dispatch(recentSearchesCleared())}
        >
          {recentResults.map(renderResult)}
        </Section>
      )}
      {groups.map(({ collection, records }) => (
        <Section
          key={collection}
          title={
            isBlank ? t(`map.search.popular.${collection}`) : t(`map.search.group.${collection}`)
          }
        >
          {records.map((record) => renderResult({ collection, record }))}
        </Section>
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
