import assert from 'node:assert/strict';
import { test } from 'node:test';
import times from 'lodash/times.js';
import { decideAlert, UNLIMITED_DISTANCE_METERS } from './alertRules.js';
import { offsetPoint } from './testing/offsetPoint.js';
import { findPinsInRadius } from './testing/replayAlertTrace.js';
import { DAY_MS, HOUR_MS } from './time.js';

const FIX = { lat: 48.8566, lng: 2.3522, accuracy_m: 20 };
const NOW_MS = 100 * DAY_MS;

function buildPin(id, distanceMeters, popularity = 0) {
  return { id, popularity, ...offsetPoint(FIX, distanceMeters) };
}

function buildAlert(id, distanceMeters, ageMs) {
  return { location_id: id, ...offsetPoint(FIX, distanceMeters), sent_at: NOW_MS - ageMs };
}

async function getReply(pins, alerts = [], fix = FIX) {
  const decision = await decideAlert(
    { fix, radiusMeters: 1000, alerts, nowMs: NOW_MS },
    (...args) => findPinsInRadius(pins, ...args),
  );
  return decision.reply;
}

function summarizeReply(reply) {
  return [reply.location_id, reply.recheck_distance_m, reply.recheck_at - NOW_MS];
}

test('selects the most popular location in range, and the nearest on a tie', async () => {
  const pins = [
    buildPin('nearest', 100, 1),
    buildPin('farther', 900, 5),
    buildPin('expected', 600, 5),
    buildPin('outside', 1001, 99),
  ];
  assert.equal((await getReply(pins)).location_id, 'expected');
});

test('considers only the 20 nearest eligible locations', async () => {
  const pins = times(22, (index) => buildPin(`L${index}`, 10 + index * 10, index));
  assert.equal((await getReply(pins)).location_id, 'L19');
  assert.equal((await getReply(pins, [buildAlert('L0', 10, 3 * DAY_MS)])).location_id, 'L20');
});

test('suppresses alerts within the radius plus 200 m of an alert for 2 hours', async () => {
  const getSummary = async (distanceMeters, ageMs) =>
    summarizeReply(
      await getReply([buildPin('L2', 299.5)], [buildAlert('L1', distanceMeters, ageMs)]),
    );
  const expectedAlertSummary = ['L2', 900, 2 * HOUR_MS];

  assert.deepEqual(await getSummary(599.5, HOUR_MS), [null, 600, HOUR_MS]);
  assert.deepEqual(await getSummary(1199.5, 2 * HOUR_MS - 1), [null, 0, 1]);
  assert.deepEqual(await getSummary(1200.5, HOUR_MS), expectedAlertSummary);
  assert.deepEqual(await getSummary(599.5, 2 * HOUR_MS), expectedAlertSummary);
});

test('defers the next check until the oldest of 3 daily alerts expires', async () => {
  const alerts = [20, 10, 5].map((hours) => buildAlert(`L${hours}`, 9000, hours * HOUR_MS));
  const pins = [buildPin('L1', 300)];
  const expectedRecheck = [UNLIMITED_DISTANCE_METERS, 4 * HOUR_MS];

  assert.deepEqual(summarizeReply(await getReply(pins, alerts)), [null, ...expectedRecheck]);
  assert.deepEqual(summarizeReply(await getReply(pins, alerts.slice(0, 2))), [
    'L1',
    ...expectedRecheck,
  ]);
});

test('replies with the distance to the nearest eligible location, at most 20 km', async () => {
  assert.deepEqual(summarizeReply(await getReply([buildPin('L1', 4000.5)])), [null, 3000, DAY_MS]);
  assert.deepEqual(summarizeReply(await getReply([])), [null, 20_000, DAY_MS]);

  const pins = [buildPin('L1', 300), buildPin('L2', 2500.5)];
  const alerts = [buildAlert('L1', 300, 7 * DAY_MS - HOUR_MS)];
  assert.deepEqual(summarizeReply(await getReply(pins, alerts)), [null, 1500, HOUR_MS]);
});

test('ignores a fix whose accuracy_m exceeds the radius, without deferring the next check', async () => {
  const pins = [buildPin('L1', 300)];
  assert.deepEqual(summarizeReply(await getReply(pins, [], { ...FIX, accuracy_m: 1001 })), [
    null,
    0,
    0,
  ]);
  assert.equal((await getReply(pins, [], { ...FIX, accuracy_m: 1000 })).location_id, 'L1');
});
