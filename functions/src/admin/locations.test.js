import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { getShowId } from '@setward/domain/catalogIds';
import { parseMediaPath } from '@setward/domain/media';
import { CATALOG_LIMITS } from '@setward/domain/schemas/catalog';
import { createTmdbClient } from '../adapters/createTmdbClient.js';
import { checkNearbyAlerts } from '../alerts/index.js';
import { createMemberDocuments } from '../testing/createMemberDocuments.js';
import { createTestServices, CURATOR, runCallable } from '../testing/createTestServices.js';
import { publishLocations } from '../testing/publishLocations.js';
import { readPinNames, readRecords } from '../testing/readCatalog.js';
import { startHttpServer } from '../testing/startHttpServer.js';
import * as callables from './index.js';

const MEDIA_URL = 'https://media.test/';
const FIELDS = { name: 'Old Lighthouse', lat: 58.5, lng: -6.26 };

function createFixture(adapters) {
  const mediaStore = {
    parseUrl: (url) => parseMediaPath(url.replace(MEDIA_URL, '')),
    removeUrl: mock.fn(async () => {}),
  };
  const services = createTestServices({ mediaStore, ...adapters });
  const callAsCurator = (name, data) => runCallable(callables[name], services, data, CURATOR);
  const saveFields = ({ id, updated_at }, fields) =>
    callAsCurator('saveLocation', {
      location_id: id,
      expected_updated_at: updated_at,
      fields: { ...FIELDS, ...fields },
      links: [{ show: { title: 'The Keeper', media_type: 'tv' }, season: 1 }],
    });
  return { services, callAsCurator, saveFields };
}

test('refuses out-of-range or oversized location fields and writes nothing', async () => {
  const { services, saveFields } = createFixture();
  for (const fields of [
    { lat: 91 },
    { name: ' ' },
    { story: 'a'.repeat(CATALOG_LIMITS.storyLength + 1) },
    { fun_facts: Array(CATALOG_LIMITS.funFactCount + 1).fill('Fact') },
    { source_url: 'ftp://example.test' },
  ]) {
    await assert.rejects(saveFields({ id: 'L1' }, fields), { code: 'invalid-argument' });
  }
  assert.deepEqual(await readRecords(services.db, 'locations'), []);
});

test('creates a draft whatever state is sent, and publishes only the reviewed version', async () => {
  const { services, callAsCurator, saveFields } = createFixture();
  const setState = ({ id, updated_at }, state) =>
    callAsCurator('setLocationState', { location_id: id, expected_updated_at: updated_at, state });

  const draft = await saveFields({ id: 'L1' }, { state: 'published', created_by: 'other' });
  assert.deepEqual([draft.state, draft.created_by], ['draft', CURATOR.uid]);
  await assert.rejects(setState(draft, 'unpublished'), {
    details: { reason: 'invalid_state_transition' },
  });

  const edited = await saveFields(draft, { story: 'Second version' });
  assert.deepEqual([draft.revision, edited.revision], [1, 2]);
  assert.deepEqual(await saveFields(draft, { story: 'Second version' }), edited);
  await assert.rejects(setState(draft, 'published'), { details: { reason: 'edit_conflict' } });
  assert.deepEqual(await readPinNames(services.db), []);

  const published = await setState(edited, 'published');
  assert.deepEqual(await setState(edited, 'published'), published);
  assert.deepEqual(await readPinNames(services.db), [FIELDS.name]);

  await callAsCurator('setLocationState', { location_id: 'L1', state: 'unpublished' });
  assert.deepEqual(await readPinNames(services.db), []);
});

test('announces a location in nearby alerts only while it is published', async () => {
  const { services, callAsCurator, saveFields } = createFixture({
    pushGateway: { send: async () => ({ deliveredCount: 1, failureMessages: [] }) },
  });
  async function readAlertedId(uid) {
    await createMemberDocuments(services, uid, { user: { alerts_enabled: true } });
    const fix = { lat: FIELDS.lat, lng: FIELDS.lng, accuracy_m: 10 };
    return (await runCallable(checkNearbyAlerts, services, fix, { uid })).location_id;
  }
  await saveFields({ id: 'L1' });
  assert.equal(await readAlertedId('member-1'), null);
  await callAsCurator('setLocationState', { location_id: 'L1', state: 'published' });
  assert.equal(await readAlertedId('member-2'), 'L1');
  await callAsCurator('setLocationState', { location_id: 'L1', state: 'unpublished' });
  assert.equal(await readAlertedId('member-3'), null);
});

test('deletes a removed photo only when it is a catalog upload that no location uses', async () => {
  const { services, saveFields } = createFixture();
  const photos = ['catalog/unused.jpg', 'catalog/shared.jpg', 'users/u1/posts/own.jpg'].map(
    (path) => MEDIA_URL + path,
  );
  const location = await saveFields({ id: 'L1' }, { photos });
  await saveFields({ id: 'L2' }, { photos: [photos[1]] });
  const { mock: removeUrl } = services.mediaStore.removeUrl;
  removeUrl.mockImplementation(() => Promise.reject(new Error('HTTP status 503')));

  assert.deepEqual((await saveFields(location, { photos: [] })).photos, []);
  assert.deepEqual(
    removeUrl.calls.map((call) => call.arguments[0]),
    [photos[0]],
  );
});

test('replaces a TMDB result with the catalog show of the same type and id', async (context) => {
  const results = [
    { id: 605, media_type: 'movie', title: 'The Matrix Revolutions', release_date: '2003-11-05' },
    { id: 605, media_type: 'tv', name: 'Sabrina', first_air_date: '1996-09-27' },
  ];
  const replies = [{ status: 503 }, { body: { results: [] } }, { body: { results } }];
  const { url } = await startHttpServer(context, () => replies.shift());
  const { services, callAsCurator } = createFixture({
    tmdbClient: createTmdbClient({ TMDB_BASE_URL: url, TMDB_READ_TOKEN: 'token' }),
  });
  const catalogShow = { title: 'Matrix 3', media_type: 'movie', tmdb_id: 605 };
  await publishLocations(services, [{ ...FIELDS, shows: [catalogShow] }]);
  const searchShows = () => callAsCurator('searchTmdbShows', { text: 'matrix' });

  await assert.rejects(searchShows(), { details: { reason: 'tmdb_unavailable' } });
  assert.deepEqual(await searchShows(), { shows: [] });
  assert.deepEqual(
    (await searchShows()).shows.map(({ id, title }) => [id, title]),
    [
      [getShowId(catalogShow), 'Matrix 3'],
      [undefined, 'Sabrina'],
    ],
  );
});
