import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { getPathDistanceMeters } from './geo.js';
import { MAX_STOPS_PER_DAY } from './journeys.js';
import { MAX_ROUTE_STOPS } from './schemas/routes.js';
import { findShortestOpenOrder, findShortestOrder } from './shortestOrder.js';
import { getBruteForceDistanceMeters } from './testing/getBruteForceDistanceMeters.js';

const SEED = 1;
const TOLERANCE_METERS = 0.01;

function createPointArbitrary(center, stepDegrees, maxStepCount) {
  const stepCount = fc.integer({ min: -maxStepCount, max: maxStepCount });
  return fc.tuple(stepCount, stepCount).map(([latStepCount, lngStepCount]) => ({
    lat: center.lat + latStepCount * stepDegrees,
    lng: center.lng + lngStepCount * stepDegrees * 2,
  }));
}

// A city, the globe with its poles and antimeridian, and a grid with ties and coincident points.
function createStopsArbitrary(minLength, maxLength) {
  const pointArbitraries = [
    createPointArbitrary({ lat: 51.5, lng: -0.1 }, 0.0001, 500),
    createPointArbitrary({ lat: 0, lng: 0 }, 0.5, 180),
    createPointArbitrary({ lat: 0, lng: 0 }, 0.01, 1),
  ];
  return fc.oneof(...pointArbitraries.map((point) => fc.array(point, { minLength, maxLength })));
}

function assertShortest(path, stops, expectedMeters) {
  const actualMeters = getPathDistanceMeters(path);
  assert.deepEqual(path.map((stop) => stops.indexOf(stop)).sort(), [...stops.keys()]);
  assert.ok(
    Math.abs(actualMeters - expectedMeters) < TOLERANCE_METERS,
    `The path has ${actualMeters} m, expected ${expectedMeters} m`,
  );
}

for (const { minLength, maxLength, numRuns } of [
  { minLength: 1, maxLength: 8, numRuns: 500 },
  { minLength: 9, maxLength: MAX_ROUTE_STOPS, numRuns: 20 },
]) {
  test(`findShortestOrder equals brute force for ${minLength}-${maxLength} stops`, () => {
    const stopsArbitrary = createStopsArbitrary(minLength, maxLength);
    const property = fc.property(stopsArbitrary, fc.boolean(), (stops, keepsLast) => {
      const path = findShortestOrder(Object.freeze(stops), { keepsLast });
      assertShortest(path, stops, getBruteForceDistanceMeters(stops, { keepsLast }));
      assert.equal(path[0], stops[0]);
      assert.ok(!keepsLast || path.at(-1) === stops.at(-1));
      assert.equal(findShortestOrder(path, { keepsLast }), path);
    });
    fc.assert(property, { seed: SEED, numRuns });
  });
}

test('findShortestOpenOrder equals brute force over every first stop', () => {
  const property = fc.property(createStopsArbitrary(1, MAX_STOPS_PER_DAY.packed), (stops) => {
    const distances = stops.map((stop, index) =>
      getBruteForceDistanceMeters([stop, ...stops.toSpliced(index, 1)]),
    );
    assertShortest(findShortestOpenOrder(stops), stops, Math.min(...distances));
  });
  fc.assert(property, { seed: SEED, numRuns: 200 });
});
