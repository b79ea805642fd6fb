// A table is { headers, unit, forEachRow }. forEachRow passes { number, cells }, where `number`
// counts in `unit`: "line" for CSV, "feature" for GeoJSON.
import { readFile, stat } from 'node:fs/promises';
import { CsvError, parse } from 'csv-parse/sync';
import orderBy from 'lodash/orderBy.js';
import { UsageError } from '../UsageError.js';
import { findColumns } from './columns.js';

export const MAX_ROW_COUNT = 600_000;
export const MAX_FILE_BYTES = 250_000_000;
export const FILE_LIMITS_TEXT = `${MAX_ROW_COUNT.toLocaleString('en-US')} lines or features, and ${MAX_FILE_BYTES / 1e6} MB`;
const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LINE_COUNT = 30;

function createLimitError(size) {
  return new UsageError(`The file has ${size}; the limits are ${FILE_LIMITS_TEXT}. Split it.`);
}

function decodeText(bytes, encoding) {
  const encodingError = new UsageError(
    `The file is not valid ${encoding} text. Pass its encoding with --encoding, such as ` +
      'windows-1252, utf-16le or shift_jis. Save a spreadsheet as CSV first.',
  );
  let text;
  try {
    const decoder = new TextDecoder(encoding, { fatal: true });
    // Without `stream`, Node 20 decodes windows-1252 as Latin-1, which has no œ, ’ or €.
    text = decoder.decode(bytes, { stream: true }) + decoder.decode();
  } catch (error) {
    throw error instanceof RangeError
      ? new UsageError(`--encoding ${encoding} is not a known encoding.`)
      : encodingError;
  }
  if (text.includes('\0')) {
    throw encodingError;
  }
  return text;
}

function forEachCsvRow(text, delimiter, firstLineNumber, visitRow) {
  let number = firstLineNumber;
  try {
    parse(text, {
      delimiter,
      record_delimiter: '\n',
      ltrim: true,
      relax_quotes: true,
      relax_column_count: true,
      on_record: (cells, { lines }) => {
        visitRow({ number, cells });
        number = firstLineNumber + lines;
      },
    });
  } catch (error) {
    throw error instanceof CsvError
      ? new UsageError(
          `The row at line ${number} is not valid CSV: ${error.message.split(':')[0]}.`,
        )
      : error;
  }
}

/** The header is the line and delimiter that give the most known fields, or else the most cells. */
function findHeader(lines, headers) {
  const candidates = lines.slice(0, HEADER_SEARCH_LINE_COUNT).flatMap((line, lineIndex) =>
    DELIMITERS.map((delimiter) => {
      const cells = line.split(delimiter).filter((cell) => cell.trim() !== '');
      const fieldCount = Object.keys(findColumns(cells, headers)).length;
      return { lineIndex, delimiter, fieldCount, cellCount: cells.length };
    }),
  );
  // One match can be a value, such as "Film" in a row under unknown headers.
  return orderBy(
    candidates,
    [({ fieldCount }) => Math.max(fieldCount, 1), 'cellCount'],
    ['desc', 'desc'],
  )[0];
}

function parseCsvTable(text, chosenHeaders) {
  const lines = text.trimEnd().split(/\r\n?|\n/, MAX_ROW_COUNT + 1);
  if (lines.length > MAX_ROW_COUNT) {
    throw createLimitError('too many lines');
  }
  const { lineIndex, delimiter } = findHeader(lines, chosenHeaders);
  const headerLineNumber = lineIndex + 1;
  let headers;
  forEachCsvRow(lines[lineIndex], delimiter, headerLineNumber, ({ cells }) => {
    headers = cells.map((cell) => cell.trim());
  });
  const body = lines.slice(lineIndex + 1).join('\n');
  return {
    headers,
    unit: 'line',
    forEachRow: (visitRow) => forEachCsvRow(body, delimiter, headerLineNumber + 1, visitRow),
  };
}

function parseFeatures(text) {
  let document;
  try {
    document = JSON.parse(text);
  } catch (error) {
    throw new UsageError(`The file is not valid JSON: ${error.message}`);
  }
  const features = document.type === 'Feature' ? [document] : document.features;
  if (!Array.isArray(features)) {
    throw new UsageError('The file is JSON, but not a GeoJSON FeatureCollection or Feature.');
  }
  if (features.length > MAX_ROW_COUNT) {
    throw createLimitError('too many features');
  }
  return features;
}

function toCell(value) {
  return value instanceof Object ? JSON.stringify(value) : String(value ?? '');
}

function parseGeoJsonTable(text) {
  const records = parseFeatures(text).map((feature) => ({
    ...feature?.properties,
    coordinates: feature?.geometry ?? feature?.properties?.coordinates,
  }));
  const headers = [...new Set(records.flatMap(Object.keys))];
  return {
    headers,
    unit: 'feature',
    forEachRow: (visitRow) =>
      records.forEach((record, index) =>
        visitRow({ number: index + 1, cells: headers.map((header) => toCell(record[header])) }),
      ),
  };
}

export async function readTable(path, { encoding, headers }) {
  const { size } = await stat(path);
  if (size > MAX_FILE_BYTES) {
    throw createLimitError(`${Math.ceil(size / 1e6)} MB`);
  }
  const text = decodeText(await readFile(path), encoding);
  if (text.trim() === '') {
    throw new UsageError('The file is empty.');
  }
  const isJson = /\.(geo)?json$/i.test(path) || /^\s*(\[\s*)?\{/.test(text);
  return isJson ? parseGeoJsonTable(text) : parseCsvTable(text, headers);
}
