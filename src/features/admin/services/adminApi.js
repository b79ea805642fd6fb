import orderBy from 'lodash/orderBy';
import { createAppError } from '../../../core/errors';
import { api, assertOnline, toQueryResult } from '../../../sync/api';

/** Resolves to the current `{ location, links }`, from the server. */
export function readStoredLocation(locationId) {
  return async (dispatch, getState, { backend }) => {
    assertOnline(getState());
    // The links are read second, so they are never older than the version that a save will name.
    const location = await backend.getRecord({ collection: 'locations', id: locationId });
    if (!location) {
      const message = `Location ${locationId} does not exist`;
      throw createAppError('not-found', 'location_not_found', message);
    }
    const links = await backend.getRecords({
      collection: 'location_shows',
      where: [['location_id', '==', locationId]],
    });
    return { location, links: orderBy(links, 'show.popularity', 'desc') };
  };
}

export const { useGetStoredLocationQuery, useSearchTmdbShowsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getStoredLocation: build.query({
      keepUnusedDataFor: 0,
      // The form reads the result once, so only a failed read is repeated after a reconnection.
      providesTags: (result) => (result ? [] : [{ type: 'Collection', id: 'locations' }]),
      queryFn: (locationId, { dispatch }) =>
        toQueryResult(() => dispatch(readStoredLocation(locationId))),
    }),

    searchTmdbShows: build.query({
      queryFn: (text, { extra: { backend }, getState }) =>
        toQueryResult(async () => {
          assertOnline(getState());
          return (await backend.callFunction('searchTmdbShows', { text })).shows;
        }),
    }),
  }),
});
