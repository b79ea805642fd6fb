// Each read hook takes a query spec, or null to read nothing. A spec with a `cacheKey` is persisted
// for offline use. `data` is undefined until it is known; <QueryState> renders that case.
import { skipToken } from '@reduxjs/toolkit/query';
import flatMap from 'lodash/flatMap';
import { useCallback, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { api } from './api';
import { selectIsOnline } from './connectivitySlice';

const OFFLINE_ERROR = { code: 'unavailable', reason: 'offline', details: { reason: 'offline' } };

export function useIsOnline() {
  return useSelector(selectIsOnline);
}

/** Reads once. `data` is an array, or a record or null when the spec has an `id`. */
export function useRecords(spec) {
  const { currentData, error, isFetching, refetch } = api.useGetRecordsQuery(spec ?? skipToken);
  return { data: currentData, error: isFetching ? undefined : error, isFetching, refetch };
}

/** A page is an array of records, or an object that has them under `recordsKey`. */
function usePages(query, recordsKey) {
  const { currentData, error, isFetching, refetch, hasNextPage, fetchNextPage } = query;
  const data = useMemo(
    () => currentData && flatMap(currentData.pages, recordsKey),
    [currentData, recordsKey],
  );
  const loadMore = useCallback(() => {
    if (hasNextPage && !isFetching) {
      fetchNextPage();
    }
  }, [fetchNextPage, hasNextPage, isFetching]);
  return {
    data,
    error: isFetching ? undefined : error,
    isFetching,
    refetch,
    hasNextPage,
    loadMore,
  };
}

/** Reads pages of `spec.limit` records. The last `orderBy` field must be `id`. */
export function usePagedRecords(spec) {
  return usePages(api.useGetPagesInfiniteQuery(spec ?? skipToken));
}

/**
 * Reads pages from a callable that takes a `cursor` and replies `{ records, next_cursor }`.
 *
 * @param spec `{ name, data, collection }`; invalidating `collection` reads the pages again
 */
export function usePagedCallable(spec) {
  return usePages(api.useGetCallablePagesInfiniteQuery(spec), 'records');
}

/** Listens. `data` is shaped as in `useRecords`; `isSynced` is false while it comes from the cache. */
export function useLiveRecords(spec) {
  const isOnline = useIsOnline();
  const { currentData } = api.useListenToRecordsQuery(spec ?? skipToken, {
    refetchOnMountOrArgChange: false,
  });
  const { records, error, isSynced = false } = currentData ?? {};
  return {
    data: records && spec?.id ? (records[0] ?? null) : records,
    error: isOnline ? error : OFFLINE_ERROR,
    isSynced,
  };
}

/** Returns `[call, { isLoading, error, reset }]`; `call(data)` rejects with a serialized error. */
export function useCallable(name, { timeoutMs } = {}) {
  const [trigger, status] = api.useCallFunctionMutation();
  const call = useCallback(
    (data) => trigger({ name, data, timeoutMs }).unwrap(),
    [name, timeoutMs, trigger],
  );
  return [call, status];
}
