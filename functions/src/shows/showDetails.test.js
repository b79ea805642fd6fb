import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { getShowId } from '@setward/domain/catalogIds';
import { SHOW_CACHE_DURATION_MS } from '@setward/domain/showDetails';
import { createTestServices, runCallable } from '../testing/createTestServices.js';
import { publishLocations } from '../testing/publishLocations.js';
import { readRecords, searchCatalog } from '../testing/readCatalog.js';
import { expireShowDetails, MAX_RETENTION_MS } from './expireShowDetails.js';
import { FAILURE_RETRY_DELAY_MS } from './fetchShowFields.js';
import { getShowDetails } from './getShowDetails.js';

const UNMATCHED_FILM = { title: 'The Vault', year: 2003, media_type: 'movie' };
const FILM = { ...UNMATCHED_FILM, tmdb_id: 605 };
const DETAILS = {
  poster_url: 'https://image.tmdb.org/t/p/w342/vault.jpg',
  overview: 'A heist.',
  genres: ['Crime'],
  cast: [{ name: 'Ada Reed', photo_url: null, character: 'Thief' }],
  crew: [],
  translations: { fr: { title: 'Le Coffre', overview: 'Un casse.' } },
  aliases: ['Le Coffre'],
};

function createSearchResult(title, tmdbId) {
  return { title, aliases: [], tmdb_type: 'movie', tmdb_id: tmdbId };
}

async function rejectRequest() {
  throw new Error('HTTP status 503');
}

async function createCatalog(shows, searchResults = []) {
  const tmdbClient = {
    getShowDetails: mock.fn(async () => DETAILS),
    searchShows: mock.fn(async () => searchResults),
  };
  const services = createTestServices({ tmdbClient });
  await publishLocations(services, [{ name: 'Old Bank', lat: 51.5, lng: -0.1, shows }]);
  return {
    services,
    detailsMock: tmdbClient.getShowDetails.mock,
    searchMock: tmdbClient.searchShows.mock,
    requestShow: (show = shows[0]) =>
      runCallable(getShowDetails, services, { show_id: getShowId(show) }),
  };
}

test('caches the details for SHOW_CACHE_DURATION_MS', async () => {
  const { services, detailsMock, requestShow } = await createCatalog([FILM]);
  const show = await requestShow();
  assert.deepEqual([show.overview, show.cast, show.location_count], ['A heist.', DETAILS.cast, 1]);

  services.clock.nowMs += SHOW_CACHE_DURATION_MS - 1;
  assert.deepEqual(await requestShow(), show);
  assert.equal(detailsMock.callCount(), 1);

  services.clock.nowMs += 1;
  assert.equal((await requestShow()).cached_at, services.clock.nowMs);
  assert.equal(detailsMock.callCount(), 2);
});

test('makes translated titles searchable and copies the poster to the links', async () => {
  const { services, requestShow } = await createCatalog([FILM]);
  await requestShow();

  const { shows } = await searchCatalog(services.db, 'coffre');
  const [link] = await readRecords(services.db, 'location_shows');
  assert.equal(shows[0].title, FILM.title);
  assert.equal(link.show.poster_url, DETAILS.poster_url);
});

test('keeps a poster that the catalog supplied', async () => {
  const posterUrl = 'https://media.setward.test/vault.jpg';
  const { requestShow } = await createCatalog([{ ...FILM, poster_url: posterUrl }]);
  assert.equal((await requestShow()).poster_url, posterUrl);
});

test('caches a film and a series with the same tmdb_id separately', async () => {
  const series = { title: 'Night Shift', media_type: 'tv', tmdb_id: FILM.tmdb_id };
  const { detailsMock, requestShow } = await createCatalog([FILM, series]);
  detailsMock.mockImplementation(async (type, id) => ({ ...DETAILS, overview: `${type}/${id}` }));

  assert.equal((await requestShow(FILM)).overview, 'movie/605');
  assert.equal((await requestShow(series)).overview, 'tv/605');
});

test('replies with the title on a failure, and retries after FAILURE_RETRY_DELAY_MS', async () => {
  const { services, detailsMock, requestShow } = await createCatalog([FILM]);
  detailsMock.mockImplementationOnce(rejectRequest);

  const show = await requestShow();
  await requestShow();
  assert.deepEqual([show.title, show.cast, show.cached_at], [FILM.title, [], null]);
  assert.equal(detailsMock.callCount(), 1);

  services.clock.nowMs += FAILURE_RETRY_DELAY_MS;
  const recoveredShow = await requestShow();
  assert.deepEqual([recoveredShow.overview, recoveredShow.tmdb_retry_at], ['A heist.', null]);
});

for (const [label, getDetails] of [
  ['fails', rejectRequest],
  ['no longer has the id', async () => null],
]) {
  test(`replies with the expired cache when TMDB ${label}`, async () => {
    const { services, detailsMock, requestShow } = await createCatalog([FILM]);
    await requestShow();
    services.clock.nowMs += SHOW_CACHE_DURATION_MS;
    detailsMock.mockImplementation(getDetails);

    assert.deepEqual((await requestShow()).cast, DETAILS.cast);
    await requestShow();
    assert.equal(detailsMock.callCount(), 2);
  });
}

test('matches a show without tmdb_id on its single exact search result', async () => {
  const results = [createSearchResult('The Vault II', 1), createSearchResult('THE VAULT', 2)];
  const { searchMock, requestShow } = await createCatalog([UNMATCHED_FILM], results);

  const show = await requestShow();

  assert.deepEqual(searchMock.calls[0].arguments, ['The Vault', { tmdbType: 'movie', year: 2003 }]);
  assert.deepEqual([show.tmdb_id, show.overview], [2, 'A heist.']);
});

test('leaves an ambiguous title unmatched and does not search again', async () => {
  const results = [createSearchResult('The Vault', 1), createSearchResult('The Vault', 2)];
  const { services, searchMock, requestShow } = await createCatalog([UNMATCHED_FILM], results);

  await requestShow();
  services.clock.nowMs += SHOW_CACHE_DURATION_MS;

  assert.equal((await requestShow()).tmdb_id, null);
  assert.equal(searchMock.callCount(), 1);
});

test('repeats a search that failed', async () => {
  const results = [createSearchResult('The Vault', 2)];
  const { services, searchMock, requestShow } = await createCatalog([UNMATCHED_FILM], results);
  searchMock.mockImplementationOnce(rejectRequest);

  assert.equal((await requestShow()).tmdb_id, null);
  services.clock.nowMs += FAILURE_RETRY_DELAY_MS;
  assert.equal((await requestShow()).tmdb_id, 2);
});

test('rejects an unknown show_id with not-found', async () => {
  await assert.rejects(runCallable(getShowDetails, createTestServices(), { show_id: 'missing' }), {
    code: 'not-found',
  });
});

test('expireShowDetails deletes content older than MAX_RETENTION_MS', async () => {
  const { services, requestShow } = await createCatalog([FILM]);
  await requestShow();
  async function runExpiry(elapsedMs) {
    services.clock.nowMs += elapsedMs;
    await expireShowDetails.run(services);
    const [{ overview, cast, poster_url }] = await readRecords(services.db, 'shows');
    return { overview, cast, poster_url };
  }

  assert.equal((await runExpiry(MAX_RETENTION_MS)).overview, 'A heist.');
  assert.deepEqual(await runExpiry(1), { overview: '', cast: [], poster_url: null });
  assert.equal((await requestShow()).overview, 'A heist.');
});
