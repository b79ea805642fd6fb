// A feed is the union of its filters, and a filter is the `where` list of one Firestore query.
import chunk from 'lodash/chunk.js';

export const MAX_IN_FILTER_VALUE_COUNT = 30;
export const RECENT_FILTERS = [[]];

export function getAuthorFilters(authorIds) {
  return chunk(authorIds, MAX_IN_FILTER_VALUE_COUNT).map((ids) => [['author_id', 'in', ids]]);
}

export function getLocationFilters(locationId) {
  return [[['location_id', '==', locationId]]];
}
