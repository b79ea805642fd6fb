import { getCameraBounds } from '@setward/domain/camera';
import { createPin, createPinGrid } from '@setward/domain/testing/createPin';
import { buildTiles } from '@setward/domain/tileBuilder';
import { decodeTile, ROOT_TILE_ID } from '@setward/domain/tiles';
import { getRegionViewport } from '@setward/domain/viewport';
import sumBy from 'lodash/sumBy';
import { buildMarkers, getPinsInView, MAX_MARKER_COUNT } from './buildMarkers';

const STATION = createPin({ id: 'station', lat: 51.5322, lng: -0.124 });
const PLATFORM = { ...STATION, id: 'platform' };

function createView(center, zoom, size = { width: 390, height: 844 }) {
  return { bounds: getCameraBounds({ center, zoom }, size), zoom };
}

function countLocations(markers) {
  return sumBy(markers, ({ count = 1 }) => count);
}

test('shows the pins on both sides of the antimeridian for a negative longitudeDelta', () => {
  const region = { latitude: -30, longitude: 168, latitudeDelta: 50, longitudeDelta: -314 };
  const pins = [
    createPin({ id: 'hobbiton', lat: -37.87, lng: 175.68 }),
    createPin({ id: 'samoa', lat: -13.83, lng: -171.76 }),
    STATION,
  ];
  const markers = buildMarkers({ ...getRegionViewport(region, 390), pins });
  expect(markers.map(({ id }) => id).sort()).toEqual(['hobbiton', 'samoa']);
});

test('lists the pins of a cluster only when no zoom separates them', () => {
  const view = createView(STATION, 10);
  const library = createPin({ id: 'library', lat: 51.53, lng: -0.127 });
  expect(buildMarkers({ ...view, pins: [STATION, PLATFORM] })).toMatchObject([
    { type: 'cluster', count: 2, pins: [STATION, PLATFORM] },
  ]);
  expect(buildMarkers({ ...view, pins: [STATION, library] })).toMatchObject([
    { count: 2, pins: null, bounds: { south: 51.53, west: -0.127, north: 51.5322, east: -0.124 } },
  ]);
});

test('leaves outliers out of the bounds of a cluster above MAX_MARKER_COUNT', () => {
  const outlier = createPin({ id: 'outlier', lat: 52, lng: 0.5 });
  const pins = [...createPinGrid(STATION, 10, 0.001), outlier];
  const [{ count, bounds }] = buildMarkers({ ...createView(STATION, 4), pins });
  expect(count).toBe(pins.length);
  expect(bounds.north).toBeCloseTo(STATION.lat + 0.009, 4);
});

test('keeps selectedPin out of clusters', () => {
  const view = { ...createView(STATION, 10), pins: [STATION, PLATFORM], selectedPin: STATION };
  expect(buildMarkers(view).map(({ pin }) => pin)).toEqual([PLATFORM, STATION]);
});

test('counts every pin of a dense tablet view in at most MAX_MARKER_COUNT markers', () => {
  const pins = createPinGrid({ lat: -0.15, lng: -0.15 }, 30, 0.01);
  const view = createView({ lat: 0, lng: 0 }, 12, { width: 1024, height: 1366 });
  const markers = buildMarkers({ ...view, pins, selectedPin: pins[0] });
  expect(markers.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
  expect(new Set(markers.map(({ id }) => id)).size).toBe(markers.length);
  expect(countLocations(markers)).toBe(pins.length);
});

test.each([
  [[], 900],
  [['tv'], 300],
  [['tv', 'movie'], 900],
  [['other'], 0],
])('counts the tile groups that match mediaTypes %j', (mediaTypes, expectedCount) => {
  const rootTile = buildTiles(createPinGrid(STATION, 30, 0.01)).tiles.get(ROOT_TILE_ID);
  const view = { ...createView(STATION, 2), tiles: [decodeTile(rootTile)], mediaTypes };
  expect(countLocations(buildMarkers(view))).toBe(expectedCount);
  expect(getPinsInView(view)).toEqual({ pins: [], totalCount: expectedCount });
});
