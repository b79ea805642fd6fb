import { omitSearchFields, runSearchPlan } from '@setward/domain/search';
import { decodeTile } from '@setward/domain/tiles';
import uniqBy from 'lodash/uniqBy';
import { api, assertOnline, toQueryResult } from '../../../sync/api';
import { getTileCacheKey } from '../catalogSpecs';

const MAX_STORED_RESULT_COUNT = 150;

function getResultsCacheKey(collection) {
  return `searchResults/${collection}`;
}

function toSpec({ collection, filters, orderBy, limit }) {
  return { collection, where: filters, orderBy: orderBy ? [orderBy] : [], limit };
}

async function storeResults(cache, collection, records) {
  const storedRecords = (await cache.getValue(getResultsCacheKey(collection))) ?? [];
  const recentRecords = uniqBy([...records, ...storedRecords], 'id').slice(
    0,
    MAX_STORED_RESULT_COUNT,
  );
  await cache.setValue(getResultsCacheKey(collection), recentRecords);
}

export const { useSearchCollectionQuery, useGetStoredRecordsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    // `queries` are the search planner's queries for `collection`.
    searchCollection: build.query({
      providesTags: (result, error, { collection }) => [{ type: 'Collection', id: collection }],
      queryFn: ({ collection, queries }, { extra: { backend, cache }, getState }) =>
        toQueryResult(async () => {
          assertOnline(getState());
          const runQuery = (query) => backend.getRecords(toSpec(query));
          const records = (await runSearchPlan(queries, runQuery)).map(omitSearchFields);
          storeResults(
            cache,
            collection,
            records.filter(({ state = 'published' }) => state === 'published'),
          );
          return records;
        }),
    }),

    // Recent search results; without the server, also every page and map tile that the device has cached.
    getStoredRecords: build.query({
      queryFn: ({ collection, isServerAvailable }, { extra: { cache } }) =>
        toQueryResult(async () => {
          const results = (await cache.getValue(getResultsCacheKey(collection))) ?? [];
          if (isServerAvailable) {
            return results;
          }
          const pages = await cache.getValuesByPrefix(`${collection}/`);
          const tiles =
            collection === 'locations' ? await cache.getValuesByPrefix(getTileCacheKey('')) : [];
          return [...pages, ...results, ...tiles.flatMap((tile) => decodeTile(tile).pins)];
        }),
    }),
  }),
});
