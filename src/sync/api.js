import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import get from 'lodash/get';
import isEqual from 'lodash/isEqual';
import { createAppError, serializeError } from '../core/errors';
import { selectIsOnline } from './connectivitySlice';

const LISTENER_RETENTION_SECONDS = 5;
const FIRST_PAGE_CURSOR = [];

/** Converts the outcome of `load()` to the `{ data }` or `{ error }` that a `queryFn` returns. */
export async function toQueryResult(load) {
  try {
    return { data: await load() };
  } catch (error) {
    return { error: serializeError(error) };
  }
}

export function assertOnline(state) {
  if (!selectIsOnline(state)) {
    throw createAppError('unavailable', 'offline', 'The backend is not reachable');
  }
}

/**
 * Stale-while-revalidate: returns the value cached under `cacheKey` at once, and passes a differing
 * server value to `onRevalidated` later. Without a cached value it waits for the server.
 */
function loadThroughCache({ extra: { cache }, getState }, cacheKey, fetchValue, onRevalidated) {
  async function fetchAndStore() {
    assertOnline(getState());
    const value = await fetchValue();
    if (cacheKey) {
      cache.setValue(cacheKey, value);
    }
    return value;
  }

  return toQueryResult(async () => {
    const cachedValue = cacheKey ? await cache.getValue(cacheKey) : undefined;
    if (cachedValue === undefined) {
      return fetchAndStore();
    }
    // The timer lets the cached value reach the store first. A failed revalidation keeps it there.
    setTimeout(() =>
      fetchAndStore().then(
        (value) => isEqual(value, cachedValue) || onRevalidated(value),
        () => {},
      ),
    );
    return cachedValue;
  });
}

function getCollectionTags(result, error, { collection }) {
  return [{ type: 'Collection', id: collection }];
}

function callFunction({ name, data, timeoutMs }, { extra: { backend }, getState }) {
  return toQueryResult(() => {
    assertOnline(getState());
    return backend.callFunction(name, data, { timeoutMs });
  });
}

export const api = createApi({
  baseQuery: fakeBaseQuery(),
  tagTypes: ['Collection'],
  refetchOnMountOrArgChange: true,
  endpoints: (build) => ({
    // A spec with an `id` reads one record; any other spec is a query.
    getRecords: build.query({
      providesTags: getCollectionTags,
      queryFn(spec, queryApi) {
        const { backend } = queryApi.extra;
        return loadThroughCache(
          queryApi,
          spec.cacheKey,
          () => (spec.id ? backend.getRecord(spec) : backend.getRecords(spec)),
          (value) => queryApi.dispatch(api.util.updateQueryData('getRecords', spec, () => value)),
        );
      },
    }),

    getPages: build.infiniteQuery({
      providesTags: getCollectionTags,
      infiniteQueryOptions: {
        initialPageParam: FIRST_PAGE_CURSOR,
        getNextPageParam: (lastPage, pages, lastCursor, cursors, spec) =>
          lastPage.length === spec.limit
            ? spec.orderBy.map(([field]) => get(lastPage.at(-1), field))
            : undefined,
      },
      queryFn({ queryArg: spec, pageParam: cursor }, queryApi) {
        const isFirstPage = cursor.length === 0;
        return loadThroughCache(
          queryApi,
          isFirstPage && spec.cacheKey,
          () =>
            queryApi.extra.backend.getRecords(isFirstPage ? spec : { ...spec, startAfter: cursor }),
          // Later pages continue from the stale first page, so they are dropped with it.
          (page) =>
            queryApi.dispatch(
              api.util.updateQueryData('getPages', spec, () => ({
                pages: [page],
                pageParams: [cursor],
              })),
            ),
        );
      },
    }),

    listenToRecords: build.query({
      keepUnusedDataFor: LISTENER_RETENTION_SECONDS,
      queryFn: async ({ cacheKey }, { extra: { cache } }) => ({
        data: { records: cacheKey && (await cache.getValue(cacheKey)) },
      }),
      async onCacheEntryAdded(
        spec,
        { extra, cacheDataLoaded, cacheEntryRemoved, updateCachedData },
      ) {
        // cacheDataLoaded rejects when the entry is removed before its first value.
        if (!(await cacheDataLoaded.catch(() => null))) {
          return;
        }
        const unsubscribe = extra.backend.listenToRecords(
          spec,
          (records) => {
            updateCachedData(() => ({ records, isSynced: true }));
            if (spec.cacheKey) {
              extra.cache.setValue(spec.cacheKey, records);
            }
          },
          (error) =>
            updateCachedData((draft) => {
              draft.error = serializeError(error);
            }),
        );
        await cacheEntryRemoved;
        unsubscribe();
      },
    }),

    getCallablePages: build.infiniteQuery({
      providesTags: getCollectionTags,
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.next_cursor,
      },
      queryFn: ({ queryArg: { name, data }, pageParam: cursor }, queryApi) =>
        callFunction({ name, data: { ...data, cursor } }, queryApi),
    }),

    callFunction: build.mutation({ queryFn: callFunction }),
  }),
});

/** Returns an action that refetches the mounted queries of `collections`, or of all collections. */
export function invalidateCollections(collections) {
  return api.util.invalidateTags(
    collections?.map((id) => ({ type: 'Collection', id })) ?? ['Collection'],
  );
}
