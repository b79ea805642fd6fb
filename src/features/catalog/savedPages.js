// Favorites, routes, journeys and the watchlist store only ids. The summaries of those locations
// and shows are kept in two device-only collections, so that their lists need no request.
import { toLocationSummary, toShowSummary } from '@setward/domain/summaries';
import isEqual from 'lodash/isEqual';
import { getCollectionSelector, saveLocalRecord } from '../../sync/userDataSlice';

export const SAVED_LOCATIONS = 'saved_locations';
export const SAVED_SHOWS = 'saved_shows';

/**
 * `{ [id]: { ...summary, is_available, is_downloaded } }`. An id is absent until it is first
 * loaded, and a location that was unpublished before that has no summary fields.
 */
export const selectSavedLocations = getCollectionSelector(SAVED_LOCATIONS);

/** `{ [id]: { ...summary, location_count, is_available, is_downloaded } }` */
export const selectSavedShows = getCollectionSelector(SAVED_SHOWS);

export function toSavedLocation(location) {
  const isAvailable = location !== null && (location.state ?? 'published') === 'published';
  return { ...(isAvailable && toLocationSummary(location)), is_available: isAvailable };
}

export function toSavedShow(show) {
  return {
    ...(show && { ...toShowSummary(show), location_count: show.location_count }),
    is_available: show !== null,
  };
}

export function mergeSavedRecord(collection, id, fields) {
  return (dispatch, getState) => {
    const savedRecord = getCollectionSelector(collection)(getState())[id];
    const record = { ...savedRecord, ...fields, id };
    if (!isEqual(record, savedRecord)) {
      dispatch(saveLocalRecord(collection, record));
    }
  };
}

/** Stores the summary of a location that is being saved, so that its list shows it at once. */
export function storeLocationSummary(location) {
  return mergeSavedRecord(SAVED_LOCATIONS, location.id, toSavedLocation(location));
}

export function storeShowSummary(show) {
  return mergeSavedRecord(SAVED_SHOWS, show.id, toSavedShow(show));
}
