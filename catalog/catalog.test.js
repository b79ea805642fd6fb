import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { getLocationId, getShowId } from '@setward/domain/catalogIds';
import { MEDIA_TYPES } from '@setward/domain/enums';
import { getDistanceMeters } from '@setward/domain/geo';
import {
  linkFieldsSchema,
  locationFieldsSchema,
  showFieldsSchema,
} from '@setward/domain/schemas/catalog';
import { rankMatches } from '@setward/domain/search';

const MIN_LOCATION_COUNT_BY_CITY = {
  London: 25,
  Paris: 8,
  'New York City': 8,
  'Los Angeles': 8,
  'San Francisco': 8,
  Rome: 8,
  Tokyo: 8,
  Dubrovnik: 8,
};
const SAMPLE_COUNTRY_BY_CONTINENT = {
  Africa: 'MA',
  Asia: 'CN',
  Europe: 'ES',
  'North America': 'MX',
  Oceania: 'NZ',
  'South America': 'BR',
};
const TOURIST_FIELDS = ['hours', 'access', 'best_time', 'fee'];
const MAX_TOURIST_FIELD_LENGTH = 32;
const MAX_CITY_SPAN_METERS = 50_000;
const CJK_PATTERN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u;

function readJson(...pathSegments) {
  return JSON.parse(readFileSync(path.join(import.meta.dirname, ...pathSegments), 'utf8'));
}

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

const shows = readJson('shows.json');
const cities = readJson('cities.json');
const locations = readdirSync(path.join(import.meta.dirname, 'locations')).flatMap((fileName) =>
  readJson('locations', fileName),
);
const links = locations.flatMap((location) => location.shows);

test('has at least 150 locations and 60 shows, covering every media type', () => {
  assert.ok(locations.length >= 150, `location count is ${locations.length}`);
  assert.ok(shows.length >= 60, `show count is ${shows.length}`);
  assert.deepEqual(new Set(shows.map((show) => show.media_type)), new Set(MEDIA_TYPES));
});

test('has locations on six continents', () => {
  const countryCodes = new Set(locations.map((location) => location.country_code));
  for (const [continent, countryCode] of Object.entries(SAMPLE_COUNTRY_BY_CONTINENT)) {
    assert.ok(countryCodes.has(countryCode), `no location in ${countryCode} (${continent})`);
  }
});

test('meets the minimum location count of each featured city', () => {
  for (const [city, minCount] of Object.entries(MIN_LOCATION_COUNT_BY_CITY)) {
    const locationCount = locations.filter((location) => location.city === city).length;
    assert.ok(locationCount >= minCount, `${city} has ${locationCount}, expected ${minCount}`);
  }
});

test('every record satisfies its import schema', () => {
  for (const location of locations) assert.ifError(locationFieldsSchema.safeParse(location).error);
  for (const show of shows) assert.ifError(showFieldsSchema.safeParse(show).error);
  for (const link of links) assert.ifError(linkFieldsSchema.safeParse(link).error);
});

test('every location has a source, a story, two fun facts and four short tourist fields', () => {
  for (const location of locations) {
    assert.match(location.source_id, /^(Q\d+|setward:[a-z0-9-]+)$/);
    assert.match(location.source_url, /^https:\/\//);
    assert.ok(location.story, `${location.name}: story is empty`);
    assert.equal(location.fun_facts.length, 2, `${location.name}: fun_facts count`);
    for (const field of TOURIST_FIELDS) {
      const value = location.tourist_info[field];
      assert.ok(
        value && value.length <= MAX_TOURIST_FIELD_LENGTH,
        `${location.name}: ${field} must have 1 to ${MAX_TOURIST_FIELD_LENGTH} characters`,
      );
    }
  }
});

test('every photo has an HTTPS URL and a credit', () => {
  for (const location of locations) {
    for (const photoUrl of location.photos) assert.match(photoUrl, /^https:\/\//);
    const creditCount = location.photo_credits.filter(Boolean).length;
    assert.equal(creditCount, location.photos.length, `${location.name}: photo_credits count`);
  }
});

test('every location links to distinct shows, each with a scene note', () => {
  for (const location of locations) {
    assert.ok(location.shows.length > 0, `${location.name}: shows is empty`);
    assert.deepEqual(findDuplicates(location.shows.map((link) => link.key)), []);
    for (const link of location.shows) {
      assert.ok(link.scene_note, `${location.name}: scene_note of ${link.key} is empty`);
    }
  }
});

test('a season requires a tv show, and an episode requires a season', () => {
  const seriesKeys = shows.filter((show) => show.media_type === 'tv').map((show) => show.key);
  const invalidLinks = links.filter((link) =>
    link.season === null ? link.episode !== null : !seriesKeys.includes(link.key),
  );
  assert.deepEqual(invalidLinks, []);
});

test('tmdb_id and tmdb_type are both set or both null', () => {
  const invalidShows = shows.filter(
    (show) => (show.tmdb_id === null) !== (show.tmdb_type === null),
  );
  assert.deepEqual(invalidShows, []);
});

test('locations reference exactly the declared shows and cities', () => {
  assert.deepEqual(new Set(links.map((link) => link.key)), new Set(shows.map((show) => show.key)));
  assert.deepEqual(
    new Set(locations.map((location) => `${location.city}, ${location.country_code}`)),
    new Set(cities.map((city) => `${city.name}, ${city.country_code}`)),
  );
});

test('ids, keys and coordinates are unique', () => {
  const identifiers = [
    ...locations.map((location) => `location ${getLocationId(location.source_id)}`),
    ...locations.map((location) => `point ${location.lat},${location.lng}`),
    ...shows.map((show) => `show ${getShowId(show)}`),
    ...shows.map((show) => `key ${show.key}`),
    ...shows.filter((show) => show.tmdb_id).map((show) => `${show.tmdb_type} ${show.tmdb_id}`),
    ...cities.map((city) => `city ${city.name}, ${city.country_code}`),
  ];
  assert.deepEqual(findDuplicates(identifiers), []);
});

test('no sentence repeats across stories, fun facts and scene notes', () => {
  const texts = [
    ...locations.flatMap((location) => [location.story, ...location.fun_facts]),
    ...links.map((link) => link.scene_note),
  ];
  const sentences = texts.flatMap((text) => text.split(/(?<=\p{Ll}[.?!]) /u));
  assert.deepEqual(findDuplicates(sentences), []);
});

test('every location is within MAX_CITY_SPAN_METERS of the first location in its city', () => {
  for (const location of locations) {
    const firstLocation = locations.find((candidate) => candidate.city === location.city);
    const distanceMeters = getDistanceMeters(firstLocation, location);
    assert.ok(
      distanceMeters <= MAX_CITY_SPAN_METERS,
      `${location.name} is ${Math.round(distanceMeters)} m from ${firstLocation.name}`,
    );
  }
});

test('every city, show and landmark has a Chinese or Japanese alias', () => {
  const landmarks = locations.filter((location) => location.artwork);
  for (const record of [...cities, ...shows, ...landmarks]) {
    assert.match(record.aliases.join(), CJK_PATTERN, `${record.name ?? record.title}: aliases`);
  }
});

test('search matches translated names through aliases', () => {
  const records = [...cities, ...shows].map((record, index) => ({ ...record, id: `${index}` }));
  assert.equal(rankMatches(records, 'Londres', { limit: 1 })[0].name, 'London');
  assert.equal(rankMatches(records, '東京', { limit: 1 })[0].name, 'Tokyo');
  assert.match(rankMatches(records, 'ハリー・ポッター', { limit: 1 })[0].title, /^Harry Potter/);
});
