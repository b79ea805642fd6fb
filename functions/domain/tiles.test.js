import assert from 'node:assert/strict';
import { test } from 'node:test';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import { getCameraBounds } from './camera.js';
import { getDistanceMeters } from './geo.js';
import { createPin, createPinGrid } from './testing/createPin.js';
import {
  BRANCH_PIN_BUDGET,
  buildTiles,
  LEAF_SPLIT_PIN_COUNT,
  LeafOverflowError,
  MAX_LEAF_PIN_COUNT,
  updateTiles,
} from './tileBuilder.js';
import {
  decodeManifest,
  decodeTile,
  encodeManifest,
  getLeafId,
  getLeavesByDistance,
  getTileHash,
  getViewTileIds,
  MAX_MAP_ZOOM,
  ROOT_TILE_ID,
} from './tiles.js';

const LONDON = { lat: 51.4, lng: -0.205 };
const PHONE_SIZE = { width: 390, height: 844 };
const PINS = createPinGrid(LONDON, 30, 0.01);
const QUADTREE = buildTiles(PINS);

async function applyEdit(quadtree, removedPins, addedPins) {
  const loadTiles = async (ids) => ids.map((id) => quadtree.tiles.get(id));
  const { manifest, tiles } = await updateTiles(
    quadtree.manifest,
    { removedPins, addedPins },
    loadTiles,
  );
  return { manifest, tiles: new Map([...quadtree.tiles, ...tiles]) };
}

function getStoredTiles({ tiles }) {
  return new Map([...tiles].filter(([, record]) => record));
}

function loadView({ manifest, tiles }, center, zoom) {
  const bounds = getCameraBounds({ center, zoom }, PHONE_SIZE);
  return getViewTileIds(manifest, bounds, zoom).map((id) => decodeTile(tiles.get(id)));
}

test('decodes the pins and the manifest that it encoded', () => {
  const photoUrls = [null, 'https://a.test/b/c%20d.jpg?width=500&x=/y', 'memory://photo'];
  const pins = photoUrls.map((photo_url, index) =>
    createPin({ ...LONDON, id: `L${index}`, name: '東京 "Tower"', photo_url }),
  );
  assert.deepEqual(decodeTile(buildTiles(pins).tiles.get(ROOT_TILE_ID)), { pins, groups: [] });
  assert.deepEqual(decodeManifest(encodeManifest(QUADTREE.manifest)), QUADTREE.manifest);
});

test('has no manifest document and no view tiles for an empty catalog', () => {
  assert.equal(encodeManifest(buildTiles([]).manifest), null);
  assert.deepEqual(loadView(buildTiles([]), LONDON, 3), []);
});

test('counts every location once per media type in the root tile', () => {
  const { pins, groups } = decodeTile(QUADTREE.tiles.get(ROOT_TILE_ID));
  const countLocations = (type) =>
    sumBy([...pins, ...groups], ({ media_types, count = 1 }) =>
      media_types.includes(type) ? count : 0,
    );
  assert.deepEqual(['movie', 'tv'].map(countLocations), [600, 300]);
});

test('counts the pins of shared cells beyond BRANCH_PIN_BUDGET as groups', () => {
  const pins = createPinGrid({ lat: -60, lng: -60 }, 15, 8).map((pin, index) => ({
    ...pin,
    media_types: [
      ['movie'],
      ['tv'],
      ['other'],
      ['movie', 'tv'],
      ['other', 'tv'],
      [],
      ['movie', 'other'],
    ][index % 7],
  }));
  const isolatedPin = createPin({ id: 'Fiji', lat: -17, lng: 178, popularity: 0 });
  const root = decodeTile(buildTiles([...pins, isolatedPin]).tiles.get(ROOT_TILE_ID));
  assert.equal(root.pins.length, BRANCH_PIN_BUDGET);
  assert.ok(root.pins.some(({ id }) => id === isolatedPin.id));
  assert.equal(root.pins.length + sumBy(root.groups, 'count'), pins.length + 1);
});

test('loads 1-4 tiles for a phone view at every zoom', () => {
  for (let zoom = 0; zoom <= MAX_MAP_ZOOM; zoom += 0.5) {
    for (const center of PINS.filter((_, index) => index % 97 === 0)) {
      const tileCount = loadView(QUADTREE, center, zoom).length;
      assert.ok(tileCount >= 1 && tileCount <= 4, `${tileCount} tiles at zoom ${zoom}`);
    }
  }
});

test('loads both sides of the antimeridian and stores pins at the poles', () => {
  const points = [
    [-16.8, 179.99],
    [-16.8, -179.99],
    [90, 180],
    [-90, -180],
  ];
  const pins = points.map(([lat, lng], index) => createPin({ id: `E${index}`, lat, lng }));
  const quadtree = buildTiles([...PINS, ...pins]);
  const viewIds = loadView(quadtree, pins[0], 10).flatMap((tile) => tile.pins.map(({ id }) => id));
  assert.ok(viewIds.includes('E0') && viewIds.includes('E1'));
  for (const pin of pins) {
    const leaf = decodeTile(quadtree.tiles.get(getLeafId(quadtree.manifest, pin)));
    assert.ok(leaf.pins.some(({ id }) => id === pin.id));
  }
});

test('produces by splits, moves and merges the tiles that a full build produces', async () => {
  const revisedPins = PINS.map((pin, index) => ({ ...pin, revision: index % 5 }));
  const movedPins = revisedPins.map((pin, index) =>
    index % 4 ? pin : { ...pin, lng: pin.lng + 90 },
  );
  const pinLists = [
    revisedPins.slice(0, LEAF_SPLIT_PIN_COUNT),
    revisedPins.slice(0, LEAF_SPLIT_PIN_COUNT + 1),
    revisedPins,
    movedPins,
    movedPins.slice(-LEAF_SPLIT_PIN_COUNT),
    [],
  ];
  let quadtree = buildTiles([]);
  for (const [index, pins] of pinLists.entries()) {
    const previousPins = pinLists[index - 1] ?? [];
    quadtree = await applyEdit(
      quadtree,
      previousPins.filter((pin) => !pins.includes(pin)),
      pins.filter((pin) => !previousPins.includes(pin)),
    );
    const expected = buildTiles(pins.toReversed());
    assert.deepEqual(quadtree.manifest, expected.manifest);
    assert.deepEqual(getStoredTiles(quadtree), getStoredTiles(expected));
  }
});

test('updates a branch above BRANCH_PIN_BUDGET as a full build does', async () => {
  const mediaTypeSets = [['movie'], ['tv'], ['other'], ['movie', 'tv'], []];
  const pins = createPinGrid({ lat: 1, lng: 1 }, 16, 4).map((pin, index) => ({
    ...pin,
    lng: pin.lng * 2.9,
    media_types: mediaTypeSets[index % mediaTypeSets.length],
  }));
  const addedPin = createPin({ id: 'Rio', lat: -23, lng: -43 });
  const { manifest } = await applyEdit(buildTiles(pins), [], [addedPin]);
  assert.deepEqual(manifest, buildTiles([...pins, addedPin]).manifest);
});

test('changes only the leaf hash when a revision changes', async () => {
  const pin = createPin({ id: 'Tokyo', lat: 35.66, lng: 139.75 });
  const before = buildTiles([...PINS, pin]);
  const after = await applyEdit(before, [pin], [{ ...pin, revision: 1 }]);
  const changedIds = [...after.tiles.keys()].filter(
    (id) => getTileHash(before.manifest, id) !== getTileHash(after.manifest, id),
  );
  assert.deepEqual(changedIds, [getLeafId(after.manifest, pin)]);
});

test('holds MAX_LEAF_PIN_COUNT pins at one point and rejects one more', () => {
  const pins = times(MAX_LEAF_PIN_COUNT + 1, (index) => createPin({ ...LONDON, id: `L${index}` }));
  const [leaf] = loadView(buildTiles(pins.slice(1)), LONDON, MAX_MAP_ZOOM);
  assert.equal(leaf.pins.length, MAX_LEAF_PIN_COUNT);
  assert.throws(() => buildTiles(pins), LeafOverflowError);
});

test('lists the leaves in a radius by a lower bound of their pin distances', () => {
  const radiusMeters = 15_000;
  const leaves = getLeavesByDistance(QUADTREE.manifest, LONDON, radiusMeters);
  assert.deepEqual(leaves, sortBy(leaves, 'distanceMeters'));
  assert.ok(leaves.length < getLeavesByDistance(QUADTREE.manifest, LONDON, Infinity).length);
  for (const pin of PINS.filter((point) => getDistanceMeters(LONDON, point) <= radiusMeters)) {
    const leaf = leaves.find(({ id }) => id === getLeafId(QUADTREE.manifest, pin));
    assert.ok(leaf.distanceMeters <= getDistanceMeters(LONDON, pin));
  }
});
