import { api, toQueryResult } from '../../../sync/api';
import { selectManifest } from '../../catalog/manifestSlice';
import { loadTileRecord } from '../../catalog/services/loadTileRecord';
import { findNearbyPins } from './findNearbyPins';

export const { useGetNearbyPinsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getNearbyPins: build.query({
      // A new manifest and a reconnection both invalidate this tag.
      providesTags: [{ type: 'Collection', id: 'locations' }],
      queryFn: (origin, { dispatch, getState }) =>
        toQueryResult(() =>
          // Offline, the result is limited to the leaves that the device has cached.
          findNearbyPins(selectManifest(getState()), origin, (leafId) =>
            dispatch(loadTileRecord(leafId)).catch(() => null),
          ),
        ),
    }),
  }),
});
