// A feed is the union of its filters, and a filter is the `where` list of one Firestore query.
import { MAX_IN_FILTER_VALUE_COUNT } from '@setward/domain/records';
import chunk from 'lodash/chunk.js';

export const RECENT_FILTERS = [[]];

export function getAuthorFilters(authorIds) {
  return chunk(authorIds, MAX_IN_FILTER_VALUE_COUNT).map((ids) => [['author_id', 'in', ids]]);
}

export function getLocationFilters(locationId) {
  return [[['location_id', '==', locationId]]];
}
