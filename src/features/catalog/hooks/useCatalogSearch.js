import { planCollectionQueries, rankMatches } from '@setward/domain/search';
import { useDeferredValue, useMemo } from 'react';
import { useIsOnline } from '../../../sync/hooks';
import { useDebouncedValue } from '../../../ui/useDebouncedValue';
import { useGetStoredRecordsQuery, useSearchCollectionQuery } from '../services/searchApi';

const SEARCH_DEBOUNCE_MS = 200;

/**
 * Searches 'locations', 'shows' or 'areas'. Records on the device answer at once and offline; the
 * server's reply replaces them.
 *
 * @param planQueries `(text) => queries`, for a caller that plans several collections together
 */
export function useCatalogSearch(collection, text, { limit = 20, planQueries } = {}) {
  const isOnline = useIsOnline();
  const deferredText = useDeferredValue(text);
  const requestedText = useDebouncedValue(text, SEARCH_DEBOUNCE_MS);
  const queries = planQueries
    ? planQueries(requestedText).filter((query) => query.collection === collection)
    : planCollectionQueries(collection, requestedText, { limit });
  const { data: storedRecords } = useGetStoredRecordsQuery({ collection, isOnline });
  const { data, currentData, error, isFetching, refetch } = useSearchCollectionQuery(
    { collection, queries },
    { refetchOnMountOrArgChange: false },
  );
  const isAnswered = currentData !== undefined && requestedText === deferredText;
  const records = useMemo(
    () =>
      rankMatches(isAnswered ? data : [...(data ?? []), ...(storedRecords ?? [])], deferredText, {
        limit,
      }),
    [data, deferredText, isAnswered, limit, storedRecords],
  );
  const isSearching = isFetching || requestedText !== text;
  return { records, isSearching, error: isSearching ? undefined : error, refetch };
}
