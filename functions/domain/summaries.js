import pick from 'lodash/pick.js';

const LOCATION_SUMMARY_FIELDS = [
  'id',
  'name',
  'lat',
  'lng',
  'city',
  'country_code',
  'category',
  'artwork',
  'photo_url',
  'is_visitable',
  'popularity',
  'media_types',
  'show_titles',
  'show_count',
];
const SHOW_SUMMARY_FIELDS = ['id', 'title', 'year', 'media_type', 'poster_url', 'popularity'];

/** Accepts a location record or a location summary. */
export function toLocationSummary(location) {
  return { photo_url: location.photos?.[0] ?? null, ...pick(location, LOCATION_SUMMARY_FIELDS) };
}

export function toShowSummary(show) {
  return pick(show, SHOW_SUMMARY_FIELDS);
}
