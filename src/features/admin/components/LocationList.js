import { LOCATION_STATES } from '@setward/domain/enums';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePagedRecords } from '../../../sync/hooks';
import EmptyState from '../../../ui/EmptyState';
import SearchField from '../../../ui/SearchField';
import { spacing } from '../../../ui/theme';
import { useDebouncedValue } from '../../../ui/useDebouncedValue';
import { getLocationListSpec } from '../adminSpecs';
import FilterChips from './FilterChips';
import LocationStateRow from './LocationStateRow';
import QueryList from './QueryList';

const SEARCH_DEBOUNCE_MS = 250;
const FILTER_NAMES = ['all', ...LOCATION_STATES];

export default function LocationList({ onOpenEditor }) {
  const { t } = useTranslation();
  const [filterName, setFilterName] = useState('all');
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim(), SEARCH_DEBOUNCE_MS);
  const query = usePagedRecords(
    getLocationListSpec(filterName === 'all' ? null : filterName, searchText),
  );
  return (
    <>
      <SearchField
        label={t('admin.list.search')}
        value={text}
        onChangeText={setText}
        style={styles.search}
      />
      <FilterChips
        options={FILTER_NAMES.map((value) => ({ value, label: t(`admin.list.filter.${value}`) }))}
        value={filterName}
        onChange={setFilterName}
      />
      <QueryList
        key={`${filterName}/${searchText}`}
        testID="admin-locations"
        query={query}
        renderItem={({ item }) => (
          <LocationStateRow location={item} onPress={() => onOpenEditor(item.id)} />
        )}
        emptyState={
          <EmptyState
            scene="desert"
            palette="amber"
            message={t(searchText ? 'catalog.noMatches' : 'admin.list.empty')}
            actionLabel={t('admin.editor.newTitle')}
            onAction={onOpenEditor}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginTop: spacing.md },
});
