import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { decideAlert } from './alertRules.js';
import { buildLastCheck, isCheckDue } from './alertSchedule.js';
import { offsetPoint } from './testing/offsetPoint.js';
import { findPinsInRadius, replayAlertTrace } from './testing/replayAlertTrace.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time.js';

const ORIGIN = { lat: 48.8566, lng: 2.3522, accuracy_m: 20 };
const SERVER_TIME_MS = 100 * DAY_MS;
const DEVICE_TIME_MS = SERVER_TIME_MS + 3 * DAY_MS;

// The last check found one location, 3,000 m north of ORIGIN.
const { reply } = await decideAlert(
  { fix: ORIGIN, radiusMeters: 1000, alerts: [], nowMs: SERVER_TIME_MS },
  (...args) => findPinsInRadius([{ id: 'L1', ...offsetPoint(ORIGIN, 3000) }], ...args),
);

function isDueAfter({ movedMeters = 0, bearing = 0, elapsedMs = 0, accuracy = 20, ...overrides }) {
  return isCheckDue({
    fix: { ...offsetPoint(ORIGIN, movedMeters, bearing), accuracy_m: accuracy },
    radiusMeters: 1000,
    lastCheck: buildLastCheck(ORIGIN, reply, DEVICE_TIME_MS),
    nowMs: DEVICE_TIME_MS + elapsedMs,
    ...overrides,
  });
}

test('is due before the first check and after a radius change, without movement', () => {
  assert.equal(isDueAfter({}), false);
  assert.equal(isDueAfter({ lastCheck: null }), true);
  assert.equal(isDueAfter({ radiusMeters: 500 }), true);
});

test('is never due for an accuracy_m that is unknown, negative or above the radius', () => {
  for (const accuracy of [null, NaN, -1, 1001, 1e308, Infinity]) {
    assert.equal(isDueAfter({ accuracy, lastCheck: null }), false, `accuracy_m ${accuracy}`);
  }
});

test('is due after recheck_distance_m only toward a location or beyond the searched range', () => {
  assert.equal(isDueAfter({ movedMeters: 1990 }), false);
  assert.equal(isDueAfter({ movedMeters: 2010 }), true);
  assert.equal(isDueAfter({ movedMeters: 19_990, bearing: 180 }), false);
  assert.equal(isDueAfter({ movedMeters: 20_010, bearing: 180 }), true);
});

test('is due at recheck_at only after 100 m of movement, whatever the device clock offset', () => {
  assert.equal(isDueAfter({ movedMeters: 99, elapsedMs: DAY_MS }), false);
  assert.equal(isDueAfter({ movedMeters: 100, elapsedMs: DAY_MS - 1 }), false);
  assert.equal(isDueAfter({ movedMeters: 100, elapsedMs: DAY_MS }), true);
  assert.equal(isDueAfter({ movedMeters: 100, elapsedMs: -HOUR_MS }), true);
});

test('alerts at the same fixes as a check of every fix', async () => {
  const bearingArbitrary = fc.integer({ min: 0, max: 359 });
  const pinArbitrary = fc.tuple(fc.nat(12_000), bearingArbitrary, fc.nat(5));
  const stepArbitrary = fc.tuple(
    fc.integer({ min: 150, max: 1500 }),
    // Every step leads east, so that no fix is within 100 m of an earlier one.
    fc.integer({ min: 45, max: 135 }),
    fc.constantFrom(MINUTE_MS, 20 * MINUTE_MS, 9 * HOUR_MS, 4 * DAY_MS),
  );
  const property = fc.asyncProperty(
    fc.array(pinArbitrary, { maxLength: 80, size: 'max' }),
    fc.array(stepArbitrary, { minLength: 30, maxLength: 40 }),
    fc.constantFrom(500, 1000, 5000),
    async (pinValues, steps, radiusMeters) => {
      const pins = pinValues.map(([distanceMeters, bearing, popularity], id) => ({
        id,
        popularity,
        ...offsetPoint(ORIGIN, distanceMeters, bearing),
      }));
      const trace = [{ fix: { ...ORIGIN, ...offsetPoint(ORIGIN, 12_000, 270) }, timeMs: 0 }];
      for (const [distanceMeters, bearing, durationMs] of steps) {
        const { fix, timeMs } = trace.at(-1);
        trace.push({
          fix: { ...fix, ...offsetPoint(fix, distanceMeters, bearing) },
          timeMs: timeMs + durationMs,
        });
      }
      const findNearbyPins = (...args) => findPinsInRadius(pins, ...args);
      const input = { trace, radiusMeters, findNearbyPins };
      const expected = await replayAlertTrace(input, () => true);
      const actual = await replayAlertTrace(input, isCheckDue);
      assert.deepEqual(actual.alertFixIndexes, expected.alertFixIndexes);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 300 });
});
