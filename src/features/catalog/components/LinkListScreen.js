import { StyleSheet } from 'react-native';
import { usePagedRecords } from '../../../sync/hooks';
import AppText from '../../../ui/AppText';
import RecordList from '../../../ui/RecordList';
import Screen from '../../../ui/Screen';
import { spacing } from '../../../ui/theme';
import PageState from './PageState';

/** Every link of a location or show, read one page of `spec` at a time. */
export default function LinkListScreen({ spec, title, caption, emptyMessage, footer, renderLink }) {
  const query = usePagedRecords(spec);
  if (!query.data?.length) {
    return <PageState query={query} title={title} unavailableMessage={emptyMessage} />;
  }
  return (
    <Screen title={title} footer={footer} isScrollable={false}>
      <RecordList
        data={query.data}
        pagedQuery={query}
        renderItem={({ item }) => renderLink(item)}
        ListHeaderComponent={
          <AppText variant="secondary" style={styles.caption}>
            {caption}
          </AppText>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  caption: { paddingBottom: spacing.md },
});
