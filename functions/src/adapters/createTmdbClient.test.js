import assert from 'node:assert/strict';
import { test } from 'node:test';
import times from 'lodash/times.js';
import { parseSettings } from '../settings.js';
import { startHttpServer } from '../testing/startHttpServer.js';
import { createTmdbClient } from './createTmdbClient.js';

const UNAVAILABLE_ERROR = { code: 'unavailable', details: { reason: 'tmdb_unavailable' } };
const EMPTY_DETAILS = { genres: [], poster_path: null, translations: { translations: [] } };

async function startClient(testContext, reply, options) {
  const { url, requests } = await startHttpServer(testContext, () => reply);
  const settings = parseSettings({
    TMDB_BASE_URL: url,
    TMDB_IMAGE_BASE_URL: 'https://images.test',
    TMDB_READ_TOKEN: 'read-token',
  });
  return { client: createTmdbClient(settings, options), requests };
}

async function parseDetails(testContext, tmdbType, fields) {
  const { client, requests } = await startClient(testContext, {
    body: { ...EMPTY_DETAILS, ...fields },
  });
  return { details: await client.getShowDetails(tmdbType, 605), requests };
}

function createPerson(name, fields) {
  return { id: name, name, profile_path: null, ...fields };
}

function createTranslation(languageTag, title, overview) {
  const [language, region] = languageTag.split('-');
  return { iso_639_1: language, iso_3166_1: region, data: { title, overview } };
}

test('reads a film in one request, and keeps ten cast members and ten crew members', async (t) => {
  const { details, requests } = await parseDetails(t, 'movie', {
    title: 'The Vault',
    poster_path: '/vault.jpg',
    genres: [{ id: 80, name: 'Crime' }],
    credits: {
      cast: times(12, (order) =>
        createPerson(`Actor ${order}`, { order, character: 'Thief', profile_path: '/a.jpg' }),
      ).reverse(),
      crew: [
        createPerson('Grip', { job: 'Key Grip' }),
        ...times(12, (index) => createPerson(`Producer ${index}`, { job: 'Producer' })),
        createPerson('Editor', { job: 'Editor' }),
        createPerson('Ada', { job: 'Screenplay' }),
        createPerson('Ada', { job: 'Director' }),
      ],
    },
  });

  assert.deepEqual(
    requests.map(({ url, headers }) => [url, headers.authorization]),
    [['/movie/605?language=en-US&append_to_response=credits%2Ctranslations', 'Bearer read-token']],
  );
  assert.equal(details.poster_url, 'https://images.test/w342/vault.jpg');
  assert.deepEqual(details.genres, ['Crime']);
  assert.deepEqual([details.cast.length, details.crew.length], [10, 10]);
  assert.deepEqual(details.cast[0], {
    name: 'Actor 0',
    character: 'Thief',
    photo_url: 'https://images.test/w185/a.jpg',
  });
  assert.deepEqual(details.crew[0].jobs, ['Director', 'Screenplay']);
  assert.deepEqual(
    details.crew.slice(0, 5).map(({ name }) => name),
    ['Ada', 'Producer 0', 'Producer 1', 'Editor', 'Producer 2'],
  );
});

test('ranks the credits of a series by episode count, after its creators', async (t) => {
  const createDirector = (name, episodeCount) =>
    createPerson(name, { jobs: [{ job: 'Director', episode_count: episodeCount }] });
  const roles = [
    { character: 'Twin', episode_count: 1 },
    { character: 'Detective', episode_count: 40 },
  ];
  const { details, requests } = await parseDetails(t, 'tv', {
    name: 'Night Shift',
    created_by: [createPerson('Creator')],
    aggregate_credits: {
      cast: [
        createPerson('Guest', { order: 0, total_episode_count: 1, roles: [] }),
        createPerson('Lead', { order: 7, total_episode_count: 40, roles }),
      ],
      crew: [createDirector('Occasional', 1), createDirector('Regular', 30)],
    },
  });

  assert.match(requests[0].url, /^\/tv\/605\?.*=aggregate_credits%2Ctranslations$/);
  assert.deepEqual(
    details.cast.map(({ name, character }) => [name, character]),
    [
      ['Lead', 'Detective'],
      ['Guest', ''],
    ],
  );
  assert.deepEqual(
    details.crew.map(({ name }) => name),
    ['Creator', 'Regular', 'Occasional'],
  );
});

test('maps regional translations to the locales of the app', async (t) => {
  const translations = [
    createTranslation('es-MX', 'La bóveda', 'Un robo.'),
    createTranslation('es-ES', 'La cámara', ''),
    createTranslation('fr-FR', '', 'Un casse.'),
    createTranslation('pt-PT', 'O Cofre', 'Um assalto.'),
    createTranslation('zh-TW', '金庫', '一場搶案。'),
  ];
  const { details } = await parseDetails(t, 'movie', {
    title: 'The Vault',
    original_title: 'Le Coffre',
    original_language: 'fr',
    credits: { cast: [], crew: [] },
    translations: { translations },
  });

  assert.deepEqual(details.translations, {
    es: { title: 'La cámara', overview: 'Un robo.' },
    fr: { title: 'Le Coffre', overview: 'Un casse.' },
    pt: { title: 'O Cofre', overview: 'Um assalto.' },
    'zh-Hans': { title: '', overview: '' },
    ja: { title: '', overview: '' },
  });
  assert.deepEqual(details.aliases, ['The Vault', 'Le Coffre', 'La cámara', 'O Cofre']);
});

test('searchShows encodes the text, omits people and accepts an empty date', async (t) => {
  const results = [
    { id: 1, media_type: 'person', name: 'Tom Jerry' },
    { id: 2, media_type: 'movie', title: 'Tom & Jerry', release_date: '2021-02-10' },
    { id: 2, media_type: 'tv', name: 'Tom & Jerry Tales', first_air_date: '' },
  ];
  const { client, requests } = await startClient(t, { body: { results } });

  const shows = await client.searchShows('tom & jerry');

  assert.match(requests[0].url, /^\/search\/multi\?.*query=tom\+%26\+jerry&/);
  assert.deepEqual(
    shows.map(({ tmdb_type, title, year }) => [tmdb_type, title, year]),
    [
      ['movie', 'Tom & Jerry', 2021],
      ['tv', 'Tom & Jerry Tales', null],
    ],
  );
});

test('HTTP status 404 is an unknown id for details and a failure for a search', async (t) => {
  const { client } = await startClient(t, { status: 404, body: { status_code: 34 } });
  assert.equal(await client.getShowDetails('movie', 1), null);
  await assert.rejects(client.searchShows('vault'), UNAVAILABLE_ERROR);
});

for (const [label, reply, options] of [
  ['HTTP status 401', { status: 401, body: { status_code: 7 } }],
  ['HTTP status 429', { status: 429, body: { status_code: 25 } }],
  ['HTTP status 503', { status: 503, body: { status_code: 9 } }],
  ['a body that is not JSON', { body: '<html>' }],
  ['a timeout', null, { timeoutMs: 50 }],
]) {
  test(`rejects with tmdb_unavailable on ${label}`, async (t) => {
    const { client } = await startClient(t, reply, options);
    await assert.rejects(client.getShowDetails('movie', 1), UNAVAILABLE_ERROR);
  });
}

test('sends no request without TMDB_READ_TOKEN, or for an invalid type or id', async (t) => {
  const { url, requests } = await startHttpServer(t, () => ({ body: {} }));
  const createClient = (token) =>
    createTmdbClient(parseSettings({ TMDB_BASE_URL: url, TMDB_READ_TOKEN: token }));

  await assert.rejects(createClient('').searchShows('vault'), { code: 'failed-precondition' });
  await assert.rejects(createClient('token').getShowDetails('other', 1), { name: 'ZodError' });
  await assert.rejects(createClient('token').getShowDetails('movie', '1/2'), { name: 'ZodError' });
  assert.deepEqual(requests, []);
});
