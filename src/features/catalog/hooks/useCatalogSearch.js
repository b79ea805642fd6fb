import { planCollectionQueries, rankMatches } from '@setward/domain/search';
import { useDeferredValue, useMemo, useState } from 'react';
import { useIsOnline } from '../../../sync/hooks';
import { useDebouncedValue } from '../../../ui/useDebouncedValue';
import { useGetStoredRecordsQuery, useSearchCollectionQuery } from '../services/searchApi';

const SEARCH_DEBOUNCE_MS = 200;

/**
 * Searches 'locations', 'shows' or 'areas'. Records on the device answer at once and offline; the
 * server's reply replaces them.
 */
export function useCatalogSearch(collection, text, { limit = 20 } = {}) {
  const isOnline = useIsOnline();
  const deferredText = useDeferredValue(text);
  const debouncedText = useDebouncedValue(text, SEARCH_DEBOUNCE_MS);
  const [requestedText, setRequestedText] = useState(debouncedText);
  const queries = planCollectionQueries(collection, requestedText, { limit });
  const { data, currentData, error, isFetching, refetch } = useSearchCollectionQuery(
    { collection, queries },
    { refetchOnMountOrArgChange: false },
  );
  // One request at a time: on a slow connection, superseded requests would delay the last one.
  if (!isFetching && requestedText !== debouncedText) {
    setRequestedText(debouncedText);
  }
  const storedQuery = useGetStoredRecordsQuery({
    collection,
    isServerAvailable: isOnline && !error,
  });
  const storedRecords = storedQuery.data;
  const isAnswered = currentData !== undefined && requestedText === deferredText;
  const records = useMemo(
    () =>
      rankMatches(isAnswered ? data : [...(data ?? []), ...(storedRecords ?? [])], deferredText, {
        limit,
      }),
    [data, deferredText, isAnswered, limit, storedRecords],
  );
  const isSearching =
    isFetching || storedQuery.isFetching || requestedText !== text || deferredText !== text;
  return { records, isSearching, error: isSearching ? undefined : error, refetch };
}
