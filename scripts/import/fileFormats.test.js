import assert from 'node:assert/strict';
import { truncate } from 'node:fs/promises';
import { test } from 'node:test';
import { writeTemporaryFile } from '../testing/writeTemporaryFile.js';
import { UsageError } from '../UsageError.js';
import { readImportSource } from './readImportSource.js';
import { MAX_FILE_BYTES, MAX_ROW_COUNT } from './readTable.js';

const HEADER = 'name,lat,lng,title';
const ROW = 'Sacré-Cœur,48.8867,-2.3431,Amélie';
const CSV = `${HEADER}\n${ROW}\n`;
const WINDOWS_1252_CSV = Buffer.from(CSV.replace('œ', '\x9c'), 'latin1');
const UTF_16_CSV = Buffer.from(`\ufeff${CSV}`, 'utf16le');
const FEATURE = {
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [-2.3431, 48.8867, 130] },
  properties: { Name: 'Sacré-Cœur', Film: 'Amélie' },
};

function formatFeatures(...features) {
  return JSON.stringify({ type: 'FeatureCollection', features });
}

function formatCoordinatesCsv(coordinates) {
  return `name,coordinates,title\nSacré-Cœur,"${coordinates.replaceAll('"', '""')}",Amélie`;
}

const ACCEPTED_FILES = [
  ['commas', CSV],
  ['tabs', CSV.replaceAll(',', '\t')],
  ['semicolons and decimal commas', CSV.replaceAll(',', ';').replaceAll('.', ',')],
  ['quoted decimal commas', `${HEADER}\nSacré-Cœur,"48,8867","-2,3431",Amélie`],
  ['a byte-order mark and CRLF', `\ufeff${CSV.replaceAll('\n', '\r\n')}`],
  ['title rows', `Filming locations, Paris\nsep=,\n\n${CSV}`],
  ['empty rows and a repeated header', `${HEADER}\n\n,,,\n${ROW}\n  \n${HEADER}\n`],
  ['spaces and decomposed accents', CSV.replaceAll(',', '\u00a0, ').normalize('NFD')],
  ['common header names', `FILMING LOCATION,Latitude,Long.,Movie_Title\n${ROW}`],
  ['French header names', `adresse_lieu,coord_y,coord_x,nom_tournage\n${ROW}`],
  ['"lat, lng" in one column', formatCoordinatesCsv('48.8867, -2.3431')],
  ['a WKT column', formatCoordinatesCsv('POINT (-2.3431 48.8867)')],
  ['a GeoJSON column', formatCoordinatesCsv(JSON.stringify(FEATURE.geometry))],
  [
    'projected axes beside a point',
    'name;x;y;gps;title\nSacré-Cœur;651000;6865000;48.8867,-2.3431;Amélie',
  ],
  ['--column', `Spot,lat,lng,Name\n${ROW}`, { headers: { name: 'spot', title: 'Name' } }],
  ['--set', 'name,lat,lng\nSacré-Cœur,48.8867,-2.3431', { defaults: { title: 'Amélie' } }],
  ['--encoding windows-1252', WINDOWS_1252_CSV, { encoding: 'windows-1252' }],
  ['--encoding utf-16le', UTF_16_CSV, { encoding: 'utf-16le' }],
  ['a FeatureCollection', formatFeatures(FEATURE)],
  ['a single Feature', JSON.stringify(FEATURE)],
];

const REFUSED_FILES = [
  ['windows-1252 read as UTF-8', WINDOWS_1252_CSV, /not valid utf-8 .*--encoding/],
  ['UTF-16 read as windows-1252', UTF_16_CSV, /--encoding/, { encoding: 'windows-1252' }],
  ['an unknown encoding', CSV, /--encoding ansi is not a known/, { encoding: 'ansi' }],
  ['an empty file', ' \n', /empty/],
  [
    'a file without coordinates',
    'Title,Locations\nMilk,City Hall',
    /No coordinates.*\nHeaders found: "Title", "Locations"$/,
  ],
  ['a file without names', 'lat,lng,title\n1,2,Milk', /No name column; pass --column name=/],
  ['an unknown --column header', CSV, /--column city=Town names/, { headers: { city: 'Town' } }],
  ['a duplicate header', `${HEADER},Name\n${ROW},Other`, /More than one column is named "name"/],
  [
    'an invalid --set value',
    CSV,
    /--set has an invalid year "soon"/,
    { defaults: { year: 'soon' } },
  ],
  ['an unclosed quote', `${CSV}"Louvre,48.86,2.33,Lupin`, /line 3 is not valid CSV/],
  ['JSON that is not GeoJSON', '[{"name": "Louvre"}]', /not a GeoJSON/],
  ['more than MAX_ROW_COUNT lines', `${HEADER}\n${'x\n'.repeat(MAX_ROW_COUNT)}`, /too many lines/],
  [
    'more than MAX_ROW_COUNT features',
    `{"features":[${'0,'.repeat(MAX_ROW_COUNT)}0]}`,
    /too many features/,
  ],
];

function assertRefused(path, pattern, options) {
  return assert.rejects(readImportSource(path, options), (error) => {
    assert.ok(error instanceof UsageError, error);
    assert.match(error.message, pattern);
    return true;
  });
}

for (const [description, content, options] of ACCEPTED_FILES) {
  test(`reads a file with ${description}`, async (context) => {
    const source = await readImportSource(await writeTemporaryFile(context, content), options);
    assert.deepEqual(
      source.locations.map(({ name, lat, lng, links }) => [name, lat, lng, links[0].show.title]),
      [['Sacré-Cœur', 48.8867, -2.3431, 'Amélie']],
    );
    assert.deepEqual([...source.skippedRows, ...source.ignoredValues], []);
  });
}

for (const [description, content, pattern, options] of REFUSED_FILES) {
  test(`refuses ${description}`, async (context) => {
    await assertRefused(await writeTemporaryFile(context, content), pattern, options);
  });
}

test('refuses a missing file and a file above MAX_FILE_BYTES', async (context) => {
  const path = await writeTemporaryFile(context, CSV);
  await assertRefused(`${path}.missing`, /^Cannot read /);
  await truncate(path, MAX_FILE_BYTES + 1);
  await assertRefused(path, /The file has 251 MB/);
});

test('reports a syntax error in a .geojson file as invalid JSON', async (context) => {
  const content = `// Exported\n${formatFeatures(FEATURE)}`;
  await assertRefused(await writeTemporaryFile(context, content, 'a.GeoJSON'), /not valid JSON/);
});

test('skips a feature that is not a point, by its number', async (context) => {
  const line = {
    type: 'LineString',
    coordinates: [
      [1, 2],
      [3, 4],
    ],
  };
  const content = formatFeatures(
    FEATURE,
    { ...FEATURE, geometry: null },
    { ...FEATURE, geometry: line },
  );
  const { skippedRows } = await readImportSource(await writeTemporaryFile(context, content));
  assert.deepEqual(skippedRows[0], { position: 'feature 2', cause: 'no coordinates' });
  assert.match(skippedRows[1].cause, /LineString.* are not one point/);
});
