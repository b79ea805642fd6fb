import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import EmptyState from '../../../ui/EmptyState';
import QueryState from '../../../ui/QueryState';
import RecordList from '../../../ui/RecordList';
import SearchField from '../../../ui/SearchField';
import { spacing } from '../../../ui/theme';
import { useCatalogSearch } from '../hooks/useCatalogSearch';
import CatalogRow from './CatalogRow';

/** A search over 'locations', 'shows' or 'areas', for a tall sheet. */
export default function CatalogPicker({ collection, initialText = '', header, onSelect }) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const search = useCatalogSearch(collection, text);
  const emptyState =
    search.isSearching || search.error ? (
      <QueryState query={search} style={null} />
    ) : (
      <EmptyState scene="desert" palette="amber" message={t('catalog.noMatches')} />
    );
  return (
    <>
      <SearchField
        label={t(`catalog.search.${collection}`)}
        value={text}
        onChangeText={setText}
        style={styles.field}
      />
      <RecordList
        data={search.records}
        renderItem={({ item }) => (
          <CatalogRow collection={collection} record={item} onPress={onSelect} />
        )}
        ListHeaderComponent={text.trim() ? null : header}
        ListEmptyComponent={emptyState}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
