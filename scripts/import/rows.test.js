import assert from 'node:assert/strict';
import { test } from 'node:test';
import { writeTemporaryFile } from '../testing/writeTemporaryFile.js';
import { readImportSource } from './readImportSource.js';

async function readLines(context, lines, options) {
  return readImportSource(await writeTemporaryFile(context, lines.join('\n')), options);
}

function getTitles({ links }) {
  return links.map(({ show }) => show.title);
}

test('merges the rows of one place and keeps distant namesakes apart', async (context) => {
  const header = 'name,lat,lng,title,fun_fact';
  const rows = [
    'City Hall,37.7793,-122.4192,Milk,Opened in 1915',
    'CITY HALL,37.7795,-122.4193,Bullitt,Has a dome',
    'City Hall,37.7793,-122.4192,Milk,Opened in 1915',
    'City Hall,40.7128,-74.006,Ghostbusters,',
  ];
  const { locations } = await readLines(context, [header, ...rows]);
  assert.deepEqual(locations.map(getTitles), [['Milk', 'Bullitt'], ['Ghostbusters']]);
  assert.deepEqual(locations[0].fun_facts, ['Opened in 1915', 'Has a dome']);

  const reversed = await readLines(context, [header, ...rows.toReversed()]);
  const getSourceIds = (list) => list.map(({ source_id }) => source_id).sort();
  assert.deepEqual(getSourceIds(reversed.locations), getSourceIds(locations));
});

test('reports each skipped row with its line number and cause', async (context) => {
  const { locations, skippedRows } = await readLines(context, [
    'My list',
    'source_id,name,lat,lng,title,story',
    'Q1,Louvre,48.86,2.33,Lupin,"First line',
    'second line"',
    '',
    'Q2,Missing,n/a,2.33,Lupin,',
    'Q3,Swapped,139.7,35.6,Lupin,',
    'Q4,Origin,0,0,Lupin,',
    'Q5,Text,about 48,2,Lupin,',
    'Q6,,48.86,2.33,Lupin,',
    'Q1,Big Ben,51.5,-0.12,Lupin,',
    'Q7,Rue Lepic, Paris,48.88,2.33,Lupin,Steep',
  ]);
  assert.deepEqual(
    locations.map(({ story }) => story),
    ['First line\nsecond line'],
  );
  assert.deepEqual(
    skippedRows.map(({ position, cause }) => `${position}: ${cause}`),
    [
      'line 6: no coordinates',
      'line 7: coordinates out of range (lat 139.7, lng 35.6)',
      'line 8: coordinates are 0,0',
      'line 9: coordinates "about 48; 2" are not one point in degrees',
      'line 10: no name',
      'line 11: source_id "Q1" already names "Louvre"',
      'line 12: 7 values under 6 headers; quote a value that contains the delimiter',
    ],
  );
});

test('converts typed values, and reports an invalid optional one', async (context) => {
  const { locations, ignoredValues } = await readLines(context, [
    'name;lat;lng;country;category;title;year;type;popularity;photo',
    'Louvre;48.86;2.33;França;MUSEUM;Lupin;2021–2023;Série TV;1 250;louvre.jpg',
  ]);
  const [{ country_code, category, photos, links }] = locations;
  const { year, media_type, popularity } = links[0].show;
  assert.deepEqual([country_code, category, photos], ['FR', 'museum', []]);
  assert.deepEqual([year, media_type, popularity], [2021, 'tv', 1250]);
  assert.deepEqual(ignoredValues, [
    { position: 'line 2', problem: 'photo_url "louvre.jpg" (not an http or https URL)' },
  ]);
});

test('applies --set only where a row has no value', async (context) => {
  const { locations } = await readLines(
    context,
    ['name,lat,lng,title,city', 'Louvre,48.86,2.33,Lupin,', 'Palace,48.8,2.12,Lupin,Versailles'],
    { defaults: { city: 'Paris' } },
  );
  assert.deepEqual(
    locations.map(({ city }) => city),
    ['Paris', 'Versailles'],
  );
});

test('defaults is_visitable to false for a studio only', async (context) => {
  const { locations } = await readLines(context, [
    'name,lat,lng,title,category,visitable',
    'Pinewood,51.55,-0.53,Skyfall,studio,',
    'Leavesden,51.69,-0.42,GoldenEye,studio,yes',
    'Big Ben,51.5,-0.12,Spectre,,',
    'Shinfield Studios,51.41,-0.93,The Acolyte,landmark,',
    'FOX STUDIO LOT,34.05,-118.41,Die Hard,,',
    'Warner Bros. Studio Tour,51.69,-0.41,Harry Potter,,',
    'Universal Studios Florida,28.47,-81.46,Matinee,nature,',
  ]);
  assert.deepEqual(
    locations.map(({ is_visitable }) => is_visitable),
    [false, true, true, false, false, true, true],
  );
});

test('moves seasons, episodes and years out of titles', async (context) => {
  const { locations } = await readLines(context, [
    'name,lat,lng,title,year',
    'A,1,1,Chance - Season 1 ep105,2016',
    'B,2,2,Chance Season 2,2017',
    'C,3,3,Star Wars: Episode 1,1999',
    'D,4,4,Vertigo (1958),',
  ]);
  assert.deepEqual(
    locations.map(({ links: [{ show, season, episode }] }) => [
      show.title,
      show.media_type,
      show.year,
      season,
      episode,
    ]),
    [
      ['Chance', 'tv', 2016, 1, 5],
      ['Chance', 'tv', 2016, 2, undefined],
      ['Star Wars: Episode 1', 'movie', 1999, undefined, undefined],
      ['Vertigo', 'movie', 1958, undefined, undefined],
    ],
  );
});
