import { createSelector, createSlice } from '@reduxjs/toolkit';
import { decodeManifest, MANIFEST_ID, TILE_COLLECTION } from '@setward/domain/tiles';
import { invalidateCollections } from '../../sync/api';
import { MANIFEST_CACHE_KEY } from './catalogSpecs';

const CATALOG_COLLECTIONS = ['locations', 'location_shows', 'shows', 'areas'];

export const manifestSlice = createSlice({
  name: 'manifest',
  initialState: { isLoaded: false, record: null },
  reducers: { manifestReceived: (state, { payload: record }) => ({ isLoaded: true, record }) },
});

const { manifestReceived } = manifestSlice.actions;

/** The decoded tile manifest, or null until the cache or the server has supplied one. */
export const selectManifest = createSelector([manifestSlice.selectSlice], ({ isLoaded, record }) =>
  isLoaded ? decodeManifest(record) : null,
);

/** Listens to the manifest, whose change also refreshes the catalog pages that are open. */
export async function startManifestListener({ store, services: { backend, cache } }) {
  const cachedRecord = await cache.getValue(MANIFEST_CACHE_KEY);
  if (cachedRecord !== undefined) {
    store.dispatch(manifestReceived(cachedRecord));
  }
  backend.listenToRecords({ collection: TILE_COLLECTION, id: MANIFEST_ID }, ([record = null]) => {
    const previous = manifestSlice.selectSlice(store.getState());
    if (previous.isLoaded && previous.record?.payload === record?.payload) {
      return;
    }
    store.dispatch(manifestReceived(record));
    cache.setValue(MANIFEST_CACHE_KEY, record);
    if (previous.isLoaded) {
      store.dispatch(invalidateCollections(CATALOG_COLLECTIONS));
    }
  });
}
