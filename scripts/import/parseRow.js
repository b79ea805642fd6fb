import { parseCoordinate, parsePoint } from '@setward/domain/coordinates';
import round from 'lodash/round.js';
import { z } from 'zod';
import { parseField, quoteValue } from './parseField.js';

const COORDINATE_PRECISION = 6;
// "NA" is absent because it is Namibia's country code.
const MISSING_VALUE_PATTERN = /^(#?N\/A|n\/a|NULL|null|NaN|\\N|[-–—])$/;
const MULTILINE_FIELDS = ['story', 'scene_note', 'hours', 'access'];
const IDENTITY_FIELDS = ['source_id', 'name', 'title'];

const positionSchema = z.array(z.union([z.number(), z.string()])).min(2);
const geometryPositionSchema = z.union([
  positionSchema,
  z.tuple([positionSchema]).transform(([position]) => position),
]);

/** Removes control and zero-width characters and extra spaces; a missing-value marker gives ''. */
export function cleanCell(cell, field) {
  const text = cell
    .normalize('NFC')
    .replace(/(?!\s)\p{Cc}|[\u200b\u200e\u200f\u2060\ufeff]/gu, '')
    .replace(MULTILINE_FIELDS.includes(field) ? /[^\S\n]+/g : /\s+/g, ' ')
    .trim();
  return MISSING_VALUE_PATTERN.test(text) ? '' : text;
}

function parseAxes(latText, lngText) {
  const point = { lat: parseCoordinate(latText), lng: parseCoordinate(lngText) };
  return point.lat === null || point.lng === null ? null : point;
}

/** Returns null unless `json` is a GeoJSON geometry with exactly one position. */
function parseGeometry(json) {
  try {
    const [lng, lat] = geometryPositionSchema.parse(JSON.parse(json).coordinates);
    return parseAxes(String(lat), String(lng));
  } catch {
    return null;
  }
}

function checkPoint(point, text) {
  if (!point) {
    return { cause: `coordinates ${quoteValue(text)} are not one point in degrees` };
  }
  if (Math.abs(point.lat) > 90 || Math.abs(point.lng) > 180) {
    return { cause: `coordinates out of range (lat ${point.lat}, lng ${point.lng})` };
  }
  const [lat, lng] = [point.lat, point.lng].map((value) => round(value, COORDINATE_PRECISION) + 0);
  return lat === 0 && lng === 0 ? { cause: 'coordinates are 0,0' } : { point: { lat, lng } };
}

/** A file can hold both forms, and the separate columns are sometimes in a projected system. */
function parseRowPoint({ lat = '', lng = '', coordinates = '' }) {
  const results = [];
  if (coordinates) {
    const parseText = coordinates.startsWith('{') ? parseGeometry : parsePoint;
    results.push(checkPoint(parseText(coordinates), coordinates));
  }
  if (lat && lng) {
    results.unshift(checkPoint(parseAxes(lat, lng), `${lat}; ${lng}`));
  }
  return results.find(({ point }) => point) ?? results[0] ?? { cause: 'no coordinates' };
}

/**
 * Converts a row's texts by field to `{ values, problems }`, where `problems` lists the optional
 * values that were ignored, or to `{ cause }` when the row cannot be imported.
 */
export function parseRow({ lat, lng, coordinates, ...texts }) {
  const { point, cause } = parseRowPoint({ lat, lng, coordinates });
  if (cause || !texts.name) {
    return { cause: cause ?? 'no name' };
  }
  const values = { ...point };
  const problems = [];
  for (const [field, text] of Object.entries(texts).filter(([, value]) => value !== '')) {
    const { value, problem } = parseField(field, text);
    if (!problem) {
      values[field] = value;
    } else if (IDENTITY_FIELDS.includes(field)) {
      return { cause: `invalid ${problem}` };
    } else {
      problems.push(problem);
    }
  }
  return { values, problems };
}
