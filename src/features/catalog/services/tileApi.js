import {
  decodeTile,
  getQuadkey,
  getTileLevel,
  ROOT_TILE_ID,
  TILE_COLLECTION,
} from '@setward/domain/tiles';
import { api, toQueryResult } from '../../../sync/api';
import { getTileCacheKey } from '../catalogSpecs';
import { loadTileRecord } from './loadTileRecord';

const DECODED_TILE_RETENTION_SECONDS = 300;

/** Resolves to the tile's part of the deepest cached record that covers it, whatever its hash. */
async function loadStaleTile(cache, tileId) {
  const isInTile = (point) => ROOT_TILE_ID + getQuadkey(point, getTileLevel(tileId)) === tileId;
  for (let id = tileId; id.startsWith(ROOT_TILE_ID); id = id.slice(0, -1)) {
    const record = await cache.getValue(getTileCacheKey(id));
    if (record) {
      const { pins, groups } = decodeTile(record);
      return { pins: pins.filter(isInTile), groups: groups.filter(isInTile) };
    }
  }
  return null;
}

export const { getTile } = api.injectEndpoints({
  endpoints: (build) => ({
    // The argument is `{ tileId, hash }`. A stale tile has the `error` that prevented its update.
    getTile: build.query({
      keepUnusedDataFor: DECODED_TILE_RETENTION_SECONDS,
      providesTags: (tile) =>
        tile && !tile.error ? [] : [{ type: 'Collection', id: TILE_COLLECTION }],
      async queryFn({ tileId }, { dispatch, extra: { cache } }) {
        const result = await toQueryResult(() => dispatch(loadTileRecord(tileId)).then(decodeTile));
        const staleTile = result.error && (await loadStaleTile(cache, tileId));
        return staleTile ? { data: { ...staleTile, error: result.error } } : result;
      },
    }),
  }),
}).endpoints;
