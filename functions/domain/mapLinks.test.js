import assert from 'node:assert/strict';
import { test } from 'node:test';
import range from 'lodash/range.js';
import {
  buildDestinationUrl,
  buildDirectionsUrl,
  splitIntoLinkParts,
  suggestTravelMode,
} from './mapLinks.js';
import { offsetPoint } from './testing/offsetPoint.js';

const BASE_URL = 'https://www.google.com/maps/dir/?api=1';

function createStops(stopCount) {
  return range(1, stopCount + 1).map((number) => ({ number, lat: number, lng: -number - 0.5 }));
}

for (const [stopCount, expectedQuery] of [
  [1, 'destination=1%2C-1.5'],
  [2, 'origin=1%2C-1.5&destination=2%2C-2.5'],
  [4, 'origin=1%2C-1.5&destination=4%2C-4.5&waypoints=2%2C-2.5%7C3%2C-3.5'],
]) {
  test(`buildDirectionsUrl encodes ${stopCount} stops in order`, () => {
    assert.equal(
      buildDirectionsUrl(createStops(stopCount), 'driving'),
      `${BASE_URL}&${expectedQuery}&travelmode=driving`,
    );
  });
}

test('buildDestinationUrl selects the maps app by platform and prints no exponent', () => {
  const point = { lat: 51.47780049, lng: -1e-7 };
  assert.equal(buildDestinationUrl(point, 'ios'), 'https://maps.apple.com/?daddr=51.4778%2C0');
  assert.equal(buildDestinationUrl(point, 'android'), `${BASE_URL}&destination=51.4778%2C0`);
});

for (const [stopCount, expectedParts] of [
  [5, []],
  [6, ['1,2,3,4,5', '5,6']],
  [9, ['1,2,3,4,5', '5,6,7,8,9']],
  [10, ['1,2,3,4,5', '5,6,7,8,9', '9,10']],
]) {
  test(`splitIntoLinkParts splits ${stopCount} stops into ${expectedParts.length} parts`, () => {
    const parts = splitIntoLinkParts(createStops(stopCount));
    assert.deepEqual(
      parts.map(({ stops }) => stops.map(({ number }) => number).join()),
      expectedParts,
    );
    assert.ok(parts.every(({ startIndex, stops }) => stops[0].number === startIndex + 1));
  });
}

test('suggestTravelMode returns driving only when a leg exceeds 5 km', () => {
  const start = { lat: 48.85, lng: 2.35 };
  const suggestMode = (...distances) =>
    suggestTravelMode(distances.map((meters) => offsetPoint(start, meters)));
  assert.equal(suggestMode(0), 'walking');
  assert.equal(suggestMode(0, 4900, 9800), 'walking');
  assert.equal(suggestMode(0, 100, 5200), 'driving');
});
