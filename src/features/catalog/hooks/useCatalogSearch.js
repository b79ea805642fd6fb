import { planCollectionQueries, rankMatches } from '@setward/domain/search';
import { useDeferredValue, useMemo, useState } from 'react';
import { useIsOnline } from '../../../sync/hooks';
import { useDebouncedValue } from '../../../ui/useDebouncedValue';
import { useGetStoredRecordsQuery, useSearchCollectionQuery } from '../services/searchApi';

const SEARCH_DEBOUNCE_MS = 200;
// Ordered queries cost most of a search's reads, so a text that is still being typed runs none.
const ORDERED_SEARCH_DEBOUNCE_MS = 700;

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
    { collection, queries: queries.slice(0, 1) },
    // Suggestions are not requested again when the first character changes `limit`.
    { refetchOnMountOrArgChange: false, skip: requestedText === '' && text !== '' },
  );
  const isTruncated = queries.length > 1 && currentData?.length === queries[0].limit;
  const settledText = useDebouncedValue(text, ORDERED_SEARCH_DEBOUNCE_MS);
  const orderedQuery = useSearchCollectionQuery(
    { collection, queries: queries.slice(1) },
    {
      refetchOnMountOrArgChange: false,
      skip: !isTruncated || settledText !== text || requestedText !== text,
    },
  );
  const isOrderedPending = isTruncated && (orderedQuery.isUninitialized || orderedQuery.isFetching);
  // One request at a time: on a slow connection, superseded requests would delay the last one.
  if (!isFetching && requestedText !== debouncedText) {
    setRequestedText(debouncedText);
  }
  const storedQuery = useGetStoredRecordsQuery({
    collection,
    isServerAvailable: isOnline && !error,
  });
  const storedRecords = storedQuery.data;
  const isAnswered =
    currentData !== undefined && requestedText === deferredText && !isOrderedPending;
  const orderedRecords = orderedQuery.currentData;
  const records = useMemo(() => {
    const recordLists = [data, orderedRecords, isAnswered ? [] : storedRecords];
    return rankMatches(
      recordLists.flatMap((list) => list ?? []),
      deferredText,
      { limit },
    );
  }, [data, deferredText, isAnswered, limit, orderedRecords, storedRecords]);
  const isSearching =
    isFetching ||
    isOrderedPending ||
    storedQuery.isFetching ||
    requestedText !== text ||
    deferredText !== text;
  return {
    records,
    isSearching,
    error: isSearching ? undefined : (error ?? orderedQuery.error),
    refetch: orderedQuery.error ? orderedQuery.refetch : refetch,
  };
}
