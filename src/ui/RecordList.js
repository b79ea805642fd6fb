import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import ErrorNotice from './ErrorNotice';
import ListCell from './ListCell';
import SynchronousContent from './SynchronousContent';
import { colors, spacing } from './theme';

// Without this option a re-sorted list would scroll to follow its previous first row.
const FREE_CONTENT_POSITION = { disabled: true };

function Separator() {
  return <View style={styles.separator} />;
}

function PageStatus({ query: { error, isFetching, hasNextPage, loadMore } }) {
  const { t } = useTranslation();
  return (
    hasNextPage && (
      <View style={styles.footer}>
        {isFetching && <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />}
        <ErrorNotice error={error} onRetry={loadMore} />
      </View>
    )
  );
}

/** A virtualized list of records. `pagedQuery`, from usePagedRecords, loads more at the end. */
export default function RecordList({ pagedQuery, ...listProps }) {
  // FlashList mutates its layout table during render, so each of its renders must be committed.
  return (
    <SynchronousContent>
      <FlashList
        keyExtractor={(record) => record.id}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={Separator}
        ListFooterComponent={pagedQuery && <PageStatus query={pagedQuery} />}
        onEndReached={pagedQuery?.loadMore}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={FREE_CONTENT_POSITION}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </SynchronousContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  separator: { height: spacing.sm },
  footer: { minHeight: 56, paddingTop: spacing.md },
});
