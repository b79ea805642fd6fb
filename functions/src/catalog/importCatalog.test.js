import assert from 'node:assert/strict';
import { test } from 'node:test';
import times from 'lodash/times.js';
import { createTestServices } from '../testing/createTestServices.js';
import { publishLocations } from '../testing/publishLocations.js';
import { readPinNames } from '../testing/readCatalog.js';
import { importCatalog } from './importCatalog.js';
import { rebuildCatalog } from './rebuildCatalog.js';
import { CATALOG_COLLECTIONS } from './runCatalogTransaction.js';
import { saveLocation } from './saveLocation.js';
import { setLocationState } from './setLocationState.js';

const curatorId = 'curator-1';
const LUPIN = { title: 'Lupin', media_type: 'tv', year: 2021 };
const LOUVRE = {
  name: 'Louvre',
  lat: 48.8606,
  lng: 2.3376,
  city: 'Paris',
  story: 'A museum',
  shows: [{ ...LUPIN, scene_note: 'The auction' }, { title: 'Wonder Woman' }],
};

async function readUpdateTimes(db) {
  const snapshots = await Promise.all(
    Object.values(CATALOG_COLLECTIONS).map((name) => db.collection(name).get()),
  );
  return snapshots.flatMap(({ docs }) => docs.map(({ ref, updateTime }) => [ref.path, updateTime]));
}

test('writes no document when the same input is imported again', async () => {
  const services = createTestServices();
  await publishLocations(services, [LOUVRE]);
  const updateTimes = await readUpdateTimes(services.db);
  services.clock.nowMs += 1000;
  await publishLocations(services, [LOUVRE]);
  assert.deepEqual(await readUpdateTimes(services.db), updateTimes);
});

test('fills empty fields and adds links without overwriting a stored value', async () => {
  const services = createTestServices();
  await publishLocations(services, [LOUVRE]);
  const [location] = await publishLocations(services, [
    { ...LOUVRE, lat: 48.861, story: 'A palace', country_code: 'FR', shows: [{ title: 'Red' }] },
  ]);
  assert.deepEqual(
    [location.lat, location.story, location.country_code, location.show_count],
    [LOUVRE.lat, LOUVRE.story, 'FR', 3],
  );
  assert.equal(await rebuildCatalog(services), 0);
});

test('keeps what a curator edited, removed and unpublished', async () => {
  const services = createTestServices();
  const [imported] = await publishLocations(services, [LOUVRE]);
  await saveLocation(services, {
    locationId: imported.id,
    fields: { ...imported, name: 'Louvre Pyramid', lat: 48.9, story: '' },
    links: [{ show: LUPIN }],
    expectedUpdatedAt: imported.updated_at,
    curatorId,
  });
  await setLocationState(services, { locationId: imported.id, state: 'unpublished', curatorId });
  const updateTimes = await readUpdateTimes(services.db);

  const [location] = await publishLocations(services, [LOUVRE]);
  assert.deepEqual(
    [location.name, location.story, location.show_count, location.state],
    ['Louvre Pyramid', '', 1, 'unpublished'],
  );
  assert.deepEqual(await readUpdateTimes(services.db), updateTimes);
});

test('publishes only the drafts that no curator has edited', async () => {
  const services = createTestServices();
  const inputs = [LOUVRE, { ...LOUVRE, name: 'Pont Neuf' }];
  const [draft] = await publishLocations(services, inputs, { shouldPublish: false });
  await saveLocation(services, {
    locationId: draft.id,
    fields: draft,
    links: [],
    expectedUpdatedAt: draft.updated_at,
    curatorId,
  });
  await publishLocations(services, inputs);
  assert.deepEqual(await readPinNames(services.db), ['Pont Neuf']);
});

test('reports a source_id that names another stored place', async () => {
  const services = createTestServices();
  await publishLocations(services, [{ ...LOUVRE, source_id: '1' }]);
  const show = { title: 'Spectre', media_type: 'movie' };
  const input = { source_id: '1', name: 'Big Ben', lat: 51.5, lng: -0.12, links: [{ show }] };
  const { conflictingInputs, addedLinkCount } = await importCatalog(services, [input]);
  assert.deepEqual([conflictingInputs[0].name, addedLinkCount], ['Big Ben', 0]);
});

test('completes an interrupted import when it runs again', async () => {
  const services = createTestServices();
  const links = times(40, (index) => ({ show: { ...LUPIN, title: `Series ${index}` } }));
  const inputs = times(15, (index) => ({ ...LOUVRE, source_id: `Q${index}`, links }));
  function interruptImport() {
    throw new Error('Interrupted');
  }
  await assert.rejects(
    importCatalog(services, inputs, { shouldPublish: true, onProgress: interruptImport }),
    /Interrupted/,
  );
  assert.equal((await readPinNames(services.db)).length, 14);

  const outcome = await importCatalog(services, inputs, { shouldPublish: true });
  assert.deepEqual([outcome.addedLocationCount, outcome.addedLinkCount], [1, 40]);
  assert.equal((await readPinNames(services.db)).length, 15);
  assert.equal(await rebuildCatalog(services), 0);
});
