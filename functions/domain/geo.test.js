import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getBoundsCenter,
  getBoundsOfCircle,
  getBoundsOfPoints,
  getDistanceMeters,
  getPathDistanceMeters,
  isInBounds,
  wrapLongitude,
} from './geo.js';

const LONDON = { lat: 51.5074, lng: -0.1278 };
const PARIS = { lat: 48.8566, lng: 2.3522 };

test('measures 344 km from London to Paris', () => {
  assert.equal(Math.round(getDistanceMeters(LONDON, PARIS) / 1000), 344);
});

test('measures the short arc across the antimeridian', () => {
  assert.equal(
    Math.round(getDistanceMeters({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })),
    111_195,
  );
});

test('sums consecutive legs, and returns 0 for a single point', () => {
  assert.equal(
    getPathDistanceMeters([LONDON, PARIS, LONDON]),
    2 * getDistanceMeters(LONDON, PARIS),
  );
  assert.equal(getPathDistanceMeters([LONDON]), 0);
});

test('wraps longitudes outside [-180, 180]', () => {
  assert.deepEqual([190, -190, 180, 725].map(wrapLongitude), [-170, 170, 180, 5]);
});

test('returns bounds that cross the antimeridian when they are narrower', () => {
  const bounds = getBoundsOfPoints([
    { lat: -38, lng: 176 },
    { lat: -14, lng: -172 },
  ]);
  assert.deepEqual(bounds, { south: -38, north: -14, west: 176, east: -172 });
  assert.deepEqual(getBoundsCenter(bounds), { lat: -26, lng: -178 });
  assert.equal(isInBounds({ lat: -20, lng: 179 }, bounds), true);
  assert.equal(isInBounds({ lat: -20, lng: 0 }, bounds), false);
});

test('spans every longitude when a circle contains a pole', () => {
  const { west, east, north } = getBoundsOfCircle({ lat: 89.99, lng: 10 }, 5000);
  assert.deepEqual({ west, east, north }, { west: -180, east: 180, north: 90 });
});
