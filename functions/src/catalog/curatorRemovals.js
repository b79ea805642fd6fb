// `curator_removals` lists what curators removed from a location, so that no import restores it.
// An entry is a location field path, a show id (a link), or "{showId}.{field}" (a link's field).
import difference from 'lodash/difference.js';
import get from 'lodash/get.js';
import union from 'lodash/union.js';
import { FILLABLE_LOCATION_PATHS, isEmptyValue, LINK_FIELDS } from './sourceRecords.js';

function getFilledPaths(location, links) {
  return [
    ...FILLABLE_LOCATION_PATHS.filter((path) => !isEmptyValue(get(location, path))),
    ...links.flatMap((link) => [
      link.show_id,
      ...LINK_FIELDS.filter((field) => !isEmptyValue(link[field])).map(
        (field) => `${link.show_id}.${field}`,
      ),
    ]),
  ];
}

/** `before` and `after` are `{ location, links }`; `before.location` is null for a new location. */
export function getCuratorRemovals(before, after) {
  return difference(
    union(before.location?.curator_removals, getFilledPaths(before.location, before.links)),
    getFilledPaths(after.location, after.links),
  );
}

export function getFillableLocationPaths(location) {
  return difference(FILLABLE_LOCATION_PATHS, location.curator_removals);
}

export function getFillableLinkFields(location, showId) {
  return LINK_FIELDS.filter((field) => !location.curator_removals.includes(`${showId}.${field}`));
}

export function isLinkRemoved(location, showId) {
  return location.curator_removals.includes(showId);
}
