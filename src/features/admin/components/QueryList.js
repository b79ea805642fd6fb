import { useState } from 'react';
import { StyleSheet } from 'react-native';
import ErrorNotice from '../../../ui/ErrorNotice';
import QueryState from '../../../ui/QueryState';
import RecordList from '../../../ui/RecordList';
import { spacing } from '../../../ui/theme';

/** A paged `query` as a list with pull to refresh, or as its loading or error state. */
export default function QueryList({ query, emptyState, ...listProps }) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  // The list's footer reports errors while there are more pages, and the screen reports being offline.
  const hasRefreshError = !query.hasNextPage && query.error?.reason !== 'offline';

  async function refreshList() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  if (!query.data || (query.data.length === 0 && query.hasNextPage)) {
    return <QueryState query={query} />;
  }
  return (
    <>
      <ErrorNotice
        error={hasRefreshError && query.error}
        onRetry={refreshList}
        style={styles.notice}
      />
      <RecordList
        data={query.data}
        pagedQuery={query}
        refreshing={isRefreshing}
        onRefresh={refreshList}
        keyboardDismissMode="on-drag"
        ListEmptyComponent={emptyState}
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
