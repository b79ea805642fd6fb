import { stat } from 'node:fs/promises';
import mapValues from 'lodash/mapValues.js';
import { isDifferentLocation } from '../../functions/src/catalog/importCatalog.js';
import { UsageError } from '../UsageError.js';
import { resolveColumns } from './columns.js';
import { mergeRows } from './mergeRows.js';
import { parseField, quoteValue } from './parseField.js';
import { cleanCell, parseRow } from './parseRow.js';
import { readCatalogDirectory } from './readCatalogDirectory.js';
import { readTable } from './readTable.js';
import { resolveSeries } from './resolveSeries.js';

function checkDefaults({ lat, lng, coordinates, ...defaults }) {
  for (const [field, text] of Object.entries(defaults)) {
    const { problem } = parseField(field, text);
    if (problem) {
      throw new UsageError(`--set has an invalid ${problem}.`);
    }
  }
}

function parseTable({ headers, unit, forEachRow }, columns, defaults) {
  const rows = [];
  const skippedRows = [];
  const ignoredValues = [];
  const firstRowsBySourceId = new Map();

  function parseCells(cells) {
    if (cells.slice(headers.length).some((cell) => cell.trim() !== '')) {
      return {
        cause: `${cells.length} values under ${headers.length} headers; quote a value that contains the delimiter`,
      };
    }
    const texts = mapValues(
      columns,
      (index, field) => cleanCell(cells[index] ?? '', field) || (defaults[field] ?? ''),
    );
    const result = parseRow({ ...defaults, ...texts });
    const sourceId = result.values?.source_id;
    const firstRow = firstRowsBySourceId.get(sourceId);
    if (sourceId && !firstRow) {
      firstRowsBySourceId.set(sourceId, result.values);
    }
    return firstRow && isDifferentLocation(firstRow, result.values)
      ? { cause: `source_id ${quoteValue(sourceId)} already names ${quoteValue(firstRow.name)}` }
      : result;
  }

  forEachRow(({ number, cells }) => {
    const isBlank = cells.every((cell) => cell.trim() === '');
    const isRepeatedHeader = headers.every((header, index) => header === cells[index]?.trim());
    if (isBlank || isRepeatedHeader) {
      return;
    }
    const position = `${unit} ${number}`;
    const { values, problems, cause } = parseCells(cells);
    if (cause) {
      skippedRows.push({ position, cause });
    } else {
      rows.push(values);
      ignoredValues.push(...problems.map((problem) => ({ position, problem })));
    }
  });
  return { locations: mergeRows(resolveSeries(rows)), skippedRows, ignoredValues };
}

async function readSource(path, { headers = {}, defaults = {}, encoding = 'utf-8' }) {
  checkDefaults(defaults);
  if ((await stat(path)).isDirectory()) {
    if (Object.keys({ ...headers, ...defaults }).length > 0) {
      throw new UsageError('--column and --set apply to a file, not to a directory.');
    }
    const locations = await readCatalogDirectory(path);
    return { locations, skippedRows: [], ignoredValues: [], headersByField: {} };
  }
  const table = await readTable(path, { encoding, headers });
  const columns = resolveColumns(table.headers, { headers, defaults });
  const headersByField = mapValues(columns, (index) => table.headers[index]);
  return { ...parseTable(table, columns, defaults), headersByField };
}

/**
 * Reads a CSV file, a GeoJSON file or a catalog directory.
 *
 * @param options.headers the --column choices, by field
 * @param options.defaults the --set values, by field
 * @returns `{ locations, skippedRows, ignoredValues, headersByField }`
 */
export async function readImportSource(path, options = {}) {
  try {
    return await readSource(path, options);
  } catch (error) {
    throw error.syscall ? new UsageError(`Cannot read ${path}: ${error.message}`) : error;
  }
}
