import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getShowId } from '@setward/domain/catalogIds';
import { isInBounds } from '@setward/domain/geo';
import { toRecord } from '@setward/domain/records';
import { createTestServices } from '../testing/createTestServices.js';
import { publishLocations } from '../testing/publishLocations.js';
import { readPinNames, readRecords, searchCatalog } from '../testing/readCatalog.js';
import { rebuildCatalog } from './rebuildCatalog.js';
import { saveLocation } from './saveLocation.js';
import { setLocationState } from './setLocationState.js';
import { updateShow } from './updateShow.js';

const curatorId = 'curator-1';
const AMELIE = { title: 'Amélie', media_type: 'movie', year: 2001, popularity: 60 };
const LUPIN = { title: 'Lupin', media_type: 'tv', year: 2021, popularity: 90 };
const BASILICA = {
  name: 'Sacré-Cœur',
  lat: 48.8867,
  lng: 2.3431,
  city: 'Paris',
  country_code: 'FR',
};

function saveEdit(services, location, fields, shows = []) {
  return saveLocation(services, {
    locationId: location.id,
    fields: { ...location, ...fields },
    links: shows.map((show) => ({ show })),
    expectedUpdatedAt: location.updated_at,
    curatorId,
  });
}

function setState(services, location, state) {
  return setLocationState(services, { locationId: location.id, state, curatorId });
}

function hasReason(reason) {
  return (error) => error.details.reason === reason;
}

test('exposes a location in tiles, search, shows and areas only while it is published', async () => {
  const services = createTestServices();
  async function readVisibleState() {
    const results = await Promise.all(
      ['sacre coeur', 'amelie', 'paris'].map((text) => searchCatalog(services.db, text)),
    );
    const [link] = await readRecords(services.db, 'location_shows');
    const [show] = await readRecords(services.db, 'shows');
    return {
      pinNames: await readPinNames(services.db),
      matchCounts: [results[0].locations.length, results[1].shows.length, results[2].areas.length],
      linkState: link.state,
      filmingData: [show.location_count, show.country_codes],
    };
  }
  const hiddenState = { pinNames: [], matchCounts: [0, 0, 0], filmingData: [0, []] };

  const location = await saveEdit(services, { id: 'L1' }, BASILICA, [AMELIE]);
  assert.equal(location.created_by, curatorId);
  assert.deepEqual(await readVisibleState(), { ...hiddenState, linkState: 'draft' });
  await setState(services, location, 'published');
  assert.deepEqual(await readVisibleState(), {
    pinNames: ['Sacré-Cœur'],
    matchCounts: [1, 1, 1],
    linkState: 'published',
    filmingData: [1, ['FR']],
  });
  await setState(services, location, 'unpublished');
  assert.deepEqual(await readVisibleState(), { ...hiddenState, linkState: 'unpublished' });
  assert.equal(await rebuildCatalog(services), 0);
});

test('allows only the specified state transitions', async () => {
  const services = createTestServices();
  const location = await saveEdit(services, { id: 'L1' }, BASILICA);
  const isInvalid = hasReason('invalid_state_transition');
  await assert.rejects(setState(services, location, 'unpublished'), isInvalid);
  const published = await setState(services, location, 'published');
  assert.deepEqual(await setState(services, location, 'published'), published);
  await assert.rejects(setState(services, location, 'draft'), isInvalid);
  await setState(services, location, 'unpublished');
  await assert.rejects(setState(services, location, 'draft'), isInvalid);
  assert.equal((await setState(services, location, 'published')).state, 'published');
  await assert.rejects(
    setState(services, { id: 'L2' }, 'published'),
    hasReason('location_not_found'),
  );
});

test('rejects a stale save and accepts a retried one', async () => {
  const services = createTestServices();
  const [location] = await publishLocations(services, [BASILICA]);
  const saved = await saveEdit(services, location, { story: 'First' }, [AMELIE]);
  assert.deepEqual(await saveEdit(services, location, { story: 'First' }, [AMELIE]), saved);
  await assert.rejects(
    saveEdit(services, location, { story: 'Second' }),
    hasReason('edit_conflict'),
  );
  await assert.rejects(
    saveEdit(services, { id: location.id }, BASILICA),
    hasReason('edit_conflict'),
  );
  assert.equal((await saveEdit(services, saved, { story: 'Second' })).story, 'Second');
});

test('changes the leaf hash on each edit of a story or a scene note', async () => {
  const services = createTestServices();
  const input = { ...BASILICA, shows: [AMELIE] };
  let [location] = await publishLocations(services, [input]);
  const edits = [
    () => publishLocations(services, [{ ...input, story: 'Imported' }]),
    () => publishLocations(services, [{ ...input, shows: [{ ...AMELIE, scene_note: 'Steps' }] }]),
    () => saveEdit(services, location, {}, [AMELIE]),
    () => saveEdit(services, location, { story: 'Edited' }, [AMELIE]),
    () => publishLocations(services, [{ ...BASILICA, name: 'Neighbor' }]),
  ];
  const readLeafHash = async () => (await services.db.doc('map_tiles/q').get()).get('hash');
  const hashes = new Set([await readLeafHash()]);
  for (const applyEdit of edits) {
    await applyEdit();
    location = toRecord(await services.db.doc(`locations/${location.id}`).get());
    hashes.add(await readLeafHash());
  }
  assert.equal(hashes.size, edits.length + 1);
  assert.equal(await rebuildCatalog(services), 0);
});

test('rejects a link to an unknown show_id and writes nothing', async () => {
  const services = createTestServices();
  const input = { locationId: 'L1', fields: BASILICA, links: [{ show_id: 'S1' }], curatorId };
  await assert.rejects(saveLocation(services, input), hasReason('show_not_found'));
  assert.deepEqual(await readRecords(services.db, 'locations'), []);
});

test('keeps every pin when different locations are published concurrently', async () => {
  const services = createTestServices();
  const inputs = ['A', 'B'].map((name) => ({ ...BASILICA, name, shows: [AMELIE] }));
  const locations = await publishLocations(services, inputs, { shouldPublish: false });
  await Promise.all(locations.map((location) => setState(services, location, 'published')));
  assert.deepEqual(await readPinNames(services.db), ['A', 'B']);
  assert.equal(await rebuildCatalog(services), 0);
});

test('propagates updateShow to links, locations and search terms', async () => {
  const services = createTestServices();
  const [{ id }] = await publishLocations(services, [{ ...BASILICA, shows: [AMELIE, LUPIN] }]);
  const showId = getShowId(AMELIE);
  const fields = { poster_url: 'https://img.test/a.jpg', aliases: ['アメリ'], popularity: 100 };
  const show = await updateShow(services, showId, { ...fields, cached_at: new Date(5000) });

  assert.equal(show.cached_at, 5000);
  const link = toRecord(await services.db.doc(`location_shows/${id}_${showId}`).get());
  assert.equal(link.show.poster_url, fields.poster_url);
  assert.deepEqual(link.location.show_titles, ['Amélie', 'Lupin']);
  assert.deepEqual(link.location.media_types, ['movie', 'tv']);
  assert.equal(link.location.popularity, 190);
  assert.equal((await searchCatalog(services.db, 'あめり')).shows[0].id, showId);
  assert.equal(await rebuildCatalog(services), 0);
});

test('separates distant namesake cities and frames an area across the antimeridian', async () => {
  const services = createTestServices();
  const locations = await publishLocations(services, [
    { name: 'Oregon 1', lat: 45.52, lng: -122.68, city: 'Portland', country_code: 'US' },
    { name: 'Oregon 2', lat: 45.54, lng: -122.66, city: 'PORTLAND', country_code: 'US' },
    { name: 'Maine', lat: 43.66, lng: -70.26, city: 'Portland', country_code: 'US' },
    { name: 'West', lat: -16.8, lng: 179.98, city: 'Taveuni', country_code: 'FJ' },
    { name: 'East', lat: -16.8, lng: -179.96, city: 'Taveuni', country_code: 'FJ' },
  ]);
  const areas = await readRecords(services.db, 'areas');
  const getArea = (location) => areas.find(({ id }) => id === location.area_id);
  assert.deepEqual(
    locations.map((location) => getArea(location).location_count),
    [2, 2, 1, 2, 2],
  );
  assert.deepEqual([getArea(locations[0]).lat, getArea(locations[0]).lng], [45.53, -122.67]);
  assert.ok(locations.every((location) => isInBounds(location, getArea(location).bounds)));
  assert.ok(!isInBounds({ lat: -16.8, lng: 0 }, getArea(locations[3]).bounds));
});

test('produces by incremental edits the documents that a rebuild produces', async () => {
  const services = createTestServices();
  const inputs = Array.from({ length: 201 }, (_, index) => ({
    ...BASILICA,
    name: `Street ${index}`,
    lat: 48.8 + index / 2000,
    shows: index % 20 === 0 ? [AMELIE, LUPIN] : [],
  }));
  const locations = await publishLocations(services, inputs);
  const tokyo = { lat: 35.66, lng: 139.75, city: 'Tokyo', country_code: 'JP' };
  await saveEdit(services, locations[0], tokyo, [LUPIN]);
  await saveEdit(services, locations[1], { name: 'Renamed', city: '' }, [AMELIE]);
  assert.equal(await rebuildCatalog(services), 0);

  await setState(services, locations[20], 'unpublished');
  assert.equal((await readRecords(services.db, 'map_tiles')).length, 2);
  assert.equal(await rebuildCatalog(services), 0);
});

test('repairs derived documents after source documents are edited directly', async () => {
  const services = createTestServices();
  const inputs = ['Kept', 'Deleted'].map((name) => ({ ...BASILICA, name, shows: [AMELIE] }));
  const [kept, deleted] = await publishLocations(services, inputs);
  await services.db.doc(`locations/${kept.id}`).update({ name: 'Renamed' });
  await services.db.doc(`locations/${deleted.id}`).delete();
  await rebuildCatalog(services);

  assert.deepEqual(await readPinNames(services.db), ['Renamed']);
  const links = await readRecords(services.db, 'location_shows');
  assert.deepEqual(
    links.map((link) => link.location.name),
    ['Renamed'],
  );
  assert.equal((await searchCatalog(services.db, 'amelie')).shows[0].location_count, 1);
});
