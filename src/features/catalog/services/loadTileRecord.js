import { getTileHash, TILE_COLLECTION } from '@setward/domain/tiles';
import { assertOnline } from '../../../sync/api';
import { getTileCacheKey } from '../catalogSpecs';
import { selectManifest } from '../manifestSlice';

/** Resolves to a tile's current record, from the device when its hash matches the manifest. */
export function loadTileRecord(tileId) {
  return async (dispatch, getState, { backend, cache }) => {
    const cachedRecord = await cache.getValue(getTileCacheKey(tileId));
    if (cachedRecord?.hash === getTileHash(selectManifest(getState()), tileId)) {
      return cachedRecord;
    }
    assertOnline(getState());
    const record = await backend.getRecord({ collection: TILE_COLLECTION, id: tileId });
    cache.setValue(getTileCacheKey(tileId), record);
    return record;
  };
}
