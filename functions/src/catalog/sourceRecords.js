import { getShowId } from '@setward/domain/catalogIds';
import { getRelationId } from '@setward/domain/records';
import { EMPTY_SHOW_DETAILS } from '@setward/domain/showDetails';
import { Timestamp } from 'firebase-admin/firestore';
import cloneDeep from 'lodash/cloneDeep.js';
import get from 'lodash/get.js';
import set from 'lodash/set.js';
import union from 'lodash/union.js';
import { createError } from '../core/createError.js';

/** The location fields that an import fills when they are empty. */
export const FILLABLE_LOCATION_PATHS = [
  'story',
  'fun_facts',
  'city',
  'country_code',
  'tourist_info.hours',
  'tourist_info.access',
  'tourist_info.best_time',
  'tourist_info.fee',
  'photos',
  'artwork',
  'aliases',
  'source_url',
];
export const LINK_FIELDS = ['scene_note', 'season', 'episode'];
const AREA_KEY_FIELDS = ['city', 'country_code', 'lat', 'lng'];
const NEW_LOCATION_FIELDS = {
  state: 'draft',
  source_id: '',
  created_by: null,
  updated_by: null,
  curator_removals: [],
};
const NEW_SHOW_FIELDS = {
  country_counts: {},
  ...EMPTY_SHOW_DETAILS,
};

export function isEmptyValue(value) {
  return value === null || value === undefined || value.length === 0;
}

/** Returns `record` with its empty `paths` taken from `source`; the same object when none is. */
export function fillEmptyFields(record, source, paths) {
  const emptyPaths = paths.filter(
    (path) => isEmptyValue(get(record, path)) && !isEmptyValue(get(source, path)),
  );
  return emptyPaths.length === 0
    ? record
    : emptyPaths.reduce((copy, path) => set(copy, path, get(source, path)), cloneDeep(record));
}

export async function loadLocation(catalog, locationId) {
  const [location] = await catalog.locations.load([locationId]);
  if (!location) {
    throw createError('not-found', 'location_not_found', `Location ${locationId} does not exist`);
  }
  return location;
}

export async function loadShows(catalog, showIds) {
  const shows = await catalog.shows.load(showIds);
  const missingId = showIds.find((_, index) => !shows[index]);
  if (missingId) {
    throw createError('not-found', 'show_not_found', `Show ${missingId} does not exist`);
  }
  return shows;
}

/** `revision` counts the content changes of a location. One that was only imported has none. */
export function getNextRevision(stored) {
  return (stored?.revision ?? 0) + 1;
}

/** Creates or updates a loaded location. `updated_at` is its version, so it always increases. */
export function setLocationFields(catalog, locationId, fields, nowMs) {
  const stored = catalog.locations.get(locationId);
  const location = { ...(stored ?? NEW_LOCATION_FIELDS), ...fields };
  const keepsArea = AREA_KEY_FIELDS.every((field) => location[field] === stored?.[field]);
  catalog.locations.set(locationId, {
    ...location,
    area_id: keepsArea ? stored.area_id : null,
    photo_credits: location.photos.map((_, index) => location.photo_credits[index] ?? ''),
    updated_at: Timestamp.fromMillis(Math.max(nowMs, (stored?.updated_at.toMillis() ?? 0) + 1)),
  });
}

function mergeShow(stored, fields) {
  return {
    ...fillEmptyFields(stored, fields, ['tmdb_id', 'tmdb_type', 'poster_url']),
    popularity: stored.popularity || fields.popularity,
    aliases: union(stored.aliases, fields.aliases),
  };
}

/**
 * Converts `{ location_id, show_id | show, ...linkFields }` inputs to link records. A described
 * show is created, or fills the empty fields of the stored one.
 */
export async function resolveLinks(catalog, inputs) {
  const showIds = inputs.map((input) => input.show_id ?? getShowId(input.show));
  await catalog.shows.load(showIds);
  const links = inputs.map(({ show, ...fields }, index) => {
    const showId = showIds[index];
    if (!fields.show_id) {
      const stored = catalog.shows.get(showId);
      catalog.shows.set(showId, stored ? mergeShow(stored, show) : { ...NEW_SHOW_FIELDS, ...show });
    }
    return { ...fields, id: getRelationId(fields.location_id, showId), show_id: showId };
  });
  await loadShows(catalog, showIds);
  return links;
}
