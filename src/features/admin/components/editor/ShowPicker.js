import { skipToken } from '@reduxjs/toolkit/query';
import { toShowSummary } from '@setward/domain/summaries';
import differenceBy from 'lodash/differenceBy';
import uniqBy from 'lodash/uniqBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import AppText from '../../../../ui/AppText';
import Button from '../../../../ui/Button';
import { useDialogs } from '../../../../ui/dialogs/useDialogs';
import ErrorNotice from '../../../../ui/ErrorNotice';
import SearchField from '../../../../ui/SearchField';
import Section from '../../../../ui/Section';
import Skeleton from '../../../../ui/Skeleton';
import { spacing } from '../../../../ui/theme';
import { useDebouncedValue } from '../../../../ui/useDebouncedValue';
import ShowRow from '../../../catalog/components/ShowRow';
import { useCatalogSearch } from '../../../catalog/hooks/useCatalogSearch';
import { useSearchTmdbShowsQuery } from '../../services/adminApi';
import { resolveShowId } from '../../services/formValues';
import ShowForm from './ShowForm';

const CATALOG_RESULT_COUNT = 8;
const TMDB_DEBOUNCE_MS = 400;

function ShowResults({ title, search: { records, isSearching, error, refetch }, onSelect }) {
  const { t } = useTranslation();
  return (
    <Section title={title}>
      {records.map((show) => (
        <ShowRow key={resolveShowId(show)} show={show} posterWidth={40} onPress={onSelect} />
      ))}
      <ErrorNotice error={error} onRetry={refetch} />
      {records.length === 0 && isSearching && <Skeleton rowCount={1} />}
      {records.length === 0 && !isSearching && !error && (
        <AppText color="muted">{t('admin.links.noResults')}</AppText>
      )}
    </Section>
  );
}

/** Returns what useCatalogSearch does, for the TMDB results that are not among `catalogShows`. */
function useTmdbSearch(text, catalogShows) {
  const requestedText = useDebouncedValue(text, TMDB_DEBOUNCE_MS);
  const query = useSearchTmdbShowsQuery(requestedText || skipToken, {
    refetchOnMountOrArgChange: false,
  });
  const isSearching = query.isFetching || requestedText !== text;
  return {
    records: differenceBy(uniqBy(query.currentData, resolveShowId), catalogShows, resolveShowId),
    isSearching,
    error: isSearching ? undefined : query.error,
    refetch: query.refetch,
  };
}

/** Finds a show in the catalog or in TMDB, or takes one that is entered by hand. For a tall sheet. */
export default function ShowPicker({ onSelect }) {
  const { t } = useTranslation();
  const { showSheet } = useDialogs();
  const [text, setText] = useState('');
  const title = text.trim();
  const catalogSearch = useCatalogSearch('shows', text, { limit: CATALOG_RESULT_COUNT });
  const tmdbSearch = useTmdbSearch(title, catalogSearch.records);

  async function enterShow() {
    const show = await showSheet({
      title: t('admin.links.enter'),
      renderContent: (close) => <ShowForm initialTitle={title} onSubmit={close} />,
    });
    if (show) {
      onSelect(show);
    }
  }

  return (
    <>
      <SearchField
        label={t('catalog.search.shows')}
        value={text}
        onChangeText={setText}
        autoFocus
        style={styles.search}
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.results}>
        <ShowResults
          title={t('admin.links.inCatalog')}
          search={catalogSearch}
          onSelect={(show) => onSelect(toShowSummary(show))}
        />
        {title !== '' && (
          <ShowResults title={t('admin.links.inTmdb')} search={tmdbSearch} onSelect={onSelect} />
        )}
      </ScrollView>
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('admin.links.enter')}
        onPress={enterShow}
        style={styles.enterButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.xs },
  results: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  enterButton: { marginHorizontal: spacing.gutter, marginVertical: spacing.md },
});
