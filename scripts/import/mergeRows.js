import { getNameKey, getShowId } from '@setward/domain/catalogIds';
import { getDistanceMeters } from '@setward/domain/geo';
import { CATALOG_LIMITS } from '@setward/domain/schemas/catalog';
import groupBy from 'lodash/groupBy.js';
import pick from 'lodash/pick.js';
import round from 'lodash/round.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import { UsageError } from '../UsageError.js';

// A grid of about 100 m, so that a place keeps its id when a later file refines its coordinates.
const SOURCE_ID_PRECISION = 3;
const MERGE_DISTANCE_METERS = 50;
const STUDIO_PATTERN = /\bstudios?\b/i;
const ATTRACTION_PATTERN = /\b(museum|tours?)\b/i;
const LOCATION_FIELDS = [
  'name',
  'lat',
  'lng',
  'city',
  'country_code',
  'category',
  'story',
  'is_visitable',
  'source_url',
];
const TOURIST_INFO_FIELDS = ['hours', 'access', 'best_time', 'fee'];

/** Returns a Map from each row to an id made of its name and position, whatever the row order. */
function generateSourceIds(rows) {
  const sourceIds = new Map();
  for (const [nameKey, namesakes] of Object.entries(groupBy(rows, (row) => getNameKey(row.name)))) {
    let anchor;
    for (const row of sortBy(namesakes, ['lat', 'lng'])) {
      anchor = anchor && getDistanceMeters(anchor, row) <= MERGE_DISTANCE_METERS ? anchor : row;
      const cell = [anchor.lat, anchor.lng].map((value) => round(value, SOURCE_ID_PRECISION));
      sourceIds.set(row, `${nameKey}@${cell}`);
    }
  }
  return sourceIds;
}

/** Each field takes the first value that a row has for it. */
function mergeValues(rows) {
  return rows.reduce((merged, row) => ({ ...row, ...merged }));
}

function getDistinctValues(rows, field) {
  return uniq(rows.flatMap((row) => row[field] ?? []));
}

function toShow({ title, year, popularity, tmdb_id, media_type, season, episode }) {
  const mediaType = media_type ?? ((season ?? episode) === undefined ? 'movie' : 'tv');
  const tmdb_type = tmdb_id && (mediaType === 'tv' ? 'tv' : 'movie');
  return { title, year, media_type: mediaType, popularity, tmdb_id, tmdb_type };
}

function toLink(rows) {
  const values = mergeValues(rows);
  // A season and an episode are only meaningful from the same row.
  const { season, episode } = rows.find((row) => row.episode !== undefined) ?? values;
  return { show: toShow(values), scene_note: values.scene_note, season, episode };
}

/** Without a specific category, the name identifies a studio. */
function isStudio({ category = 'landmark', name }) {
  return category === 'landmark'
    ? STUDIO_PATTERN.test(name) && !ATTRACTION_PATTERN.test(name)
    : category === 'studio';
}

function toLocation(sourceId, rows) {
  const values = mergeValues(rows);
  const photoRows = uniqBy(
    rows.filter((row) => row.photo_url),
    'photo_url',
  ).slice(0, CATALOG_LIMITS.photoCount);
  const showRows = rows.filter((row) => row.title);
  const links = Object.values(groupBy(showRows, (row) => getShowId(toShow(row)))).map(toLink);
  if (links.length > CATALOG_LIMITS.linkCount) {
    throw new UsageError(
      `"${values.name}" has ${links.length} shows; the limit is ${CATALOG_LIMITS.linkCount} per location.`,
    );
  }
  return {
    source_id: sourceId,
    is_visitable: !isStudio(values),
    ...pick(values, LOCATION_FIELDS),
    tourist_info: pick(values, TOURIST_INFO_FIELDS),
    fun_facts: getDistinctValues(rows, 'fun_fact').slice(0, CATALOG_LIMITS.funFactCount),
    photos: photoRows.map((row) => row.photo_url),
    photo_credits: photoRows.map((row) => row.photo_credit ?? ''),
    links,
  };
}

/** Merges the rows of each place into one importCatalog input with a link per show. */
export function mergeRows(rows) {
  const generatedIds = generateSourceIds(rows.filter((row) => !row.source_id));
  const rowsBySourceId = groupBy(rows, (row) => row.source_id ?? generatedIds.get(row));
  return Object.entries(rowsBySourceId).map((entry) => toLocation(...entry));
}
