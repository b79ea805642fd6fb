import { buildSearchFields } from '@setward/domain/search';
import { toLocationSummary, toShowSummary } from '@setward/domain/summaries';
import { LeafOverflowError, updateTiles } from '@setward/domain/tileBuilder';
import { decodeManifest, encodeManifest, getTileHash, MANIFEST_ID } from '@setward/domain/tiles';
import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import orderBy from 'lodash/orderBy.js';
import pickBy from 'lodash/pickBy.js';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import { createError } from '../core/createError.js';
import { assignAreas, updateAreas } from './areas.js';

const SHOW_TITLE_COUNT = 2;
const SHOW_FIELDS_IN_LOCATIONS = ['title', 'media_type', 'popularity'];
// The key of `country_counts` for locations without a country; Firestore rejects an empty key.
const UNKNOWN_COUNTRY_KEY = 'unknown';

function getLatestRecord({ before, after }) {
  return after ?? before;
}

function groupLinkEntries(catalog) {
  return groupBy(catalog.links.getEntries(), (entry) => getLatestRecord(entry).location_id);
}

/** Loads the locations whose derived fields may change, with all of their links; returns their ids. */
async function loadAffectedLocations(catalog) {
  const showChanges = catalog.shows
    .getChanges()
    .filter(({ before, after }) => before && !isEqual(toShowSummary(before), toShowSummary(after)));
  await catalog.loadLinks(
    'show_id',
    showChanges.map(({ id }) => id),
  );
  const rerankedShowIds = new Set(
    showChanges
      .filter(({ before, after }) =>
        SHOW_FIELDS_IN_LOCATIONS.some((key) => before[key] !== after[key]),
      )
      .map(({ id }) => id),
  );
  const affectedLinks = [
    ...catalog.links.getChanges(),
    ...catalog.links.getEntries().filter(({ after }) => rerankedShowIds.has(after?.show_id)),
  ];
  const locationIds = uniq([
    ...catalog.locations.getChanges().map(({ id }) => id),
    ...affectedLinks.map((entry) => getLatestRecord(entry).location_id),
  ]);
  await catalog.locations.load(locationIds);

  const linkEntries = groupLinkEntries(catalog);
  const hasUnloadedLinks = (id) =>
    catalog.locations.getEntry(id).before?.show_count >
    (linkEntries[id] ?? []).filter(({ before }) => before).length;
  await catalog.loadLinks('location_id', locationIds.filter(hasUnloadedLinks));
  return locationIds;
}

function updateShowSummaries(catalog) {
  for (const { id, after: link } of catalog.links.getEntries()) {
    const show = catalog.shows.get(link?.show_id);
    if (show) {
      catalog.links.set(id, { ...link, show: toShowSummary(show) });
    }
  }
}

/** Returns the location fields that derive from its links' shows. */
export function summarizeShows(links) {
  const shows = orderBy(
    links.map((link) => link.show),
    ['popularity', 'title', 'id'],
    ['desc'],
  );
  return {
    popularity: sumBy(shows, 'popularity'),
    media_types: uniq(shows.map((show) => show.media_type)),
    show_titles: uniq(shows.map((show) => show.title)).slice(0, SHOW_TITLE_COUNT),
    show_count: shows.length,
  };
}

function updateLocationsAndLinks(catalog, locationIds) {
  const linkEntries = groupLinkEntries(catalog);
  for (const id of locationIds) {
    const links = (linkEntries[id] ?? []).map(({ after }) => after).filter(Boolean);
    const source = catalog.locations.get(id);
    const searchFields = buildSearchFields([source.name, ...source.aliases]);
    const location = { ...source, ...summarizeShows(links), ...searchFields };
    const linkFields = { state: location.state, location: toLocationSummary(location) };
    catalog.locations.set(id, location);
    links.forEach((link) => catalog.links.set(link.id, { ...link, ...linkFields }));
  }
}

/** Returns the key of its show's `country_counts` that counts `link`, or null. */
function getCountryKey(link) {
  return link?.state === 'published' ? link.location.country_code || UNKNOWN_COUNTRY_KEY : null;
}

function countLink(catalog, link, increment) {
  const key = getCountryKey(link);
  if (key) {
    const show = catalog.shows.get(link.show_id);
    const counts = { ...show.country_counts, [key]: (show.country_counts[key] ?? 0) + increment };
    catalog.shows.set(show.id, { ...show, country_counts: pickBy(counts) });
  }
}

function deriveShow(show) {
  const locationCount = sum(Object.values(show.country_counts));
  const codes = Object.keys(show.country_counts).filter((key) => key !== UNKNOWN_COUNTRY_KEY);
  return {
    ...show,
    location_count: locationCount,
    country_codes: orderBy(codes.sort(), (code) => show.country_counts[code], 'desc'),
    ...buildSearchFields(locationCount > 0 ? [show.title, ...show.aliases] : []),
  };
}

async function updateShows(catalog) {
  const linkChanges = catalog.links
    .getEntries()
    .filter(({ before, after }) => getCountryKey(before) !== getCountryKey(after));
  await catalog.shows.load(linkChanges.map((entry) => getLatestRecord(entry).show_id));
  for (const { before, after } of linkChanges) {
    countLink(catalog, before, -1);
    countLink(catalog, after, 1);
  }
  catalog.shows.getChanges().forEach(({ id, after }) => catalog.shows.set(id, deriveShow(after)));
}

function getPin(location) {
  return location?.state === 'published'
    ? { ...toLocationSummary(location), revision: location.revision }
    : null;
}

async function updateMapTiles(catalog) {
  const pinChanges = catalog.locations
    .getChanges()
    .map(({ before, after }) => ({ before: getPin(before), after: getPin(after) }))
    .filter(({ before, after }) => !isEqual(before, after));
  if (pinChanges.length === 0) {
    return;
  }
  const [manifestRecord] = await catalog.tiles.load([MANIFEST_ID]);
  const storedManifest = decodeManifest(manifestRecord);
  const { manifest, tiles } = await updateTiles(
    storedManifest,
    {
      removedPins: pinChanges.flatMap(({ before }) => before ?? []),
      addedPins: pinChanges.flatMap(({ after }) => after ?? []),
    },
    catalog.tiles.load,
  ).catch((error) => {
    throw error instanceof LeafOverflowError
      ? createError('failed-precondition', 'too_many_locations_at_point', error.message)
      : error;
  });
  for (const [id, record] of tiles) {
    // Changed branches are not read, so the manifest tells which of them are stored.
    const hash = getTileHash(storedManifest, id);
    if (hash !== (record?.hash ?? null)) {
      catalog.tiles.addStored(id, hash && { id, hash });
      catalog.tiles.set(id, record);
    }
  }
  catalog.tiles.set(MANIFEST_ID, encodeManifest(manifest));
}

/** Brings every derived field and document in line with the source edits buffered in `catalog`. */
export async function updateDerivedRecords(catalog) {
  const locationIds = await loadAffectedLocations(catalog);
  await assignAreas(catalog);
  updateShowSummaries(catalog);
  updateLocationsAndLinks(catalog, locationIds);
  await Promise.all([updateShows(catalog), updateAreas(catalog), updateMapTiles(catalog)]);
}
