import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { inspect } from 'node:util';
import { offsetPoint } from '@setward/domain/testing/offsetPoint';
import { DAY_MS, HOUR_MS } from '@setward/domain/time';
import times from 'lodash/times.js';
import { createTestServices, runCallable } from '../testing/createTestServices.js';
import { findDocumentPaths } from '../testing/findDocumentPaths.js';
import { publishLocations } from '../testing/publishLocations.js';
import { checkNearbyAlerts } from './checkNearbyAlerts.js';
import {
  buildFailureReply,
  createAlertFixture,
  SUCCESS_REPLY,
} from './testing/createAlertFixture.js';

const baseServices = createTestServices();
const { clock, db, logger } = baseServices;
const [castle, northPole, southPole, taveuni, ...villages] = await publishLocations(baseServices, [
  { name: 'Alnwick Castle', lat: 55.4156, lng: -1.7059, shows: [{ title: 'Tom & <Jerry>' }] },
  { name: 'North Pole Camp', lat: 89.997, lng: 10 },
  { name: 'South Pole Station', lat: -89.997, lng: -60 },
  { name: 'Taveuni', lat: -16.8, lng: -179.998 },
  ...times(4, (index) => ({ name: `Village ${index}`, lat: 40 + index, lng: 5 })),
]);

async function createChecker(testContext, user) {
  const fixture = await createAlertFixture(testContext, baseServices);
  const uid = randomUUID();
  await fixture.createRegisteredMember(uid, user);
  return {
    ...fixture,
    uid,
    /** Resolves to the id of the announced location, or null. */
    async checkPoint({ lat, lng }, fields) {
      const data = { lat, lng, accuracy_m: 20, ...fields };
      return (await runCallable(checkNearbyAlerts, fixture.services, data, { uid })).location_id;
    },
    readLog: async ({ id }) => (await db.doc(`alert_logs/${uid}_${id}`).get()).data(),
  };
}

test('alerts inside alert_radius_m only, and records the alert', async (t) => {
  const { checkPoint, getNotifications, readLog } = await createChecker(t, {
    alert_radius_m: 2500,
  });
  assert.equal(await checkPoint(offsetPoint(castle, 2505)), null);
  assert.equal(await checkPoint(castle, { accuracy_m: 2501 }), null);
  assert.equal(await checkPoint(castle, { accuracy_m: 150_000 }), null);
  assert.deepEqual(getNotifications(), []);

  assert.equal(await checkPoint(offsetPoint(castle, 2495)), castle.id);
  assert.deepEqual(
    getNotifications().map(({ data }) => data.body),
    [{ locationId: castle.id }],
  );
  assert.equal((await readLog(castle)).sent_at.toMillis(), clock.nowMs);
});

test('ignores a draft location', async (t) => {
  const { checkPoint } = await createChecker(t);
  const [draft] = await publishLocations(baseServices, [{ name: 'Draft', lat: 10, lng: 10 }], {
    shouldPublish: false,
  });
  assert.equal(await checkPoint(draft), null);
});

test('announces a location once in 7 days', async (t) => {
  const { checkPoint, getNotifications } = await createChecker(t);
  assert.equal(await checkPoint(castle), castle.id);
  clock.nowMs += 7 * DAY_MS - 1;
  assert.equal(await checkPoint(castle), null);
  clock.nowMs += 1;
  assert.equal(await checkPoint(castle), castle.id);
  assert.equal(getNotifications().length, 2);
});

test('sends 3 alerts in a rolling 24 hours', async (t) => {
  const { checkPoint } = await createChecker(t);
  const startMs = clock.nowMs;
  for (const village of villages.slice(0, 3)) {
    assert.equal(await checkPoint(village), village.id);
    clock.nowMs += HOUR_MS;
  }
  clock.nowMs = startMs + DAY_MS - 1;
  assert.equal(await checkPoint(villages[3]), null);
  clock.nowMs += 1;
  assert.equal(await checkPoint(villages[3]), villages[3].id);
  assert.equal(await checkPoint(castle), null);
});

test('applies the 7-day and daily limits to concurrent checks', async (t) => {
  const [first, second] = await Promise.all([createChecker(t), createChecker(t)]);
  await second.checkPoint(villages[0]);
  await second.checkPoint(villages[1]);
  // The transaction that loses the contention can end as `server_busy`.
  await Promise.allSettled([
    first.checkPoint(castle),
    first.checkPoint(castle),
    second.checkPoint(villages[2]),
    second.checkPoint(villages[3]),
  ]);
  assert.equal(first.getNotifications().length, 1);
  assert.equal(second.getNotifications().length, 3);
});

test('alerts across the poles and the antimeridian', async (t) => {
  const { checkPoint } = await createChecker(t);
  assert.equal(await checkPoint({ lat: 89.997, lng: -170 }), northPole.id);
  assert.equal(await checkPoint({ lat: -90, lng: 180 }), southPole.id);
  assert.equal(await checkPoint({ lat: -16.8, lng: 179.998 }), taveuni.id);
});

test('counts no alert when the send fails', async (t) => {
  const { checkPoint, readLog, relay } = await createChecker(t);
  for (const reply of [{ status: 503 }, { body: '<html>' }, buildFailureReply('TooManyRequests')]) {
    relay.getReply = () => reply;
    await assert.rejects(checkPoint(castle), {
      code: 'unavailable',
      details: { reason: 'push_unavailable' },
    });
  }
  assert.equal(await readLog(castle), undefined);

  relay.getReply = () => SUCCESS_REPLY;
  assert.equal(await checkPoint(castle), castle.id);
});

test('turns alerts off and counts no alert when the only token is invalid', async (t) => {
  const { checkPoint, getNotifications, readTokens, registerToken, relay, uid } =
    await createChecker(t);
  const expectedError = { code: 'failed-precondition', details: { reason: 'alerts_disabled' } };
  relay.getReply = () => buildFailureReply('Unregistered');
  await assert.rejects(checkPoint(castle), expectedError);
  assert.deepEqual(await readTokens(uid), []);
  await assert.rejects(checkPoint(castle), expectedError);
  assert.equal(getNotifications().length, 1);

  relay.getReply = () => SUCCESS_REPLY;
  await registerToken(uid, 'replacement-token');
  assert.equal(await checkPoint(castle), castle.id);
});

test('names the location, a show and the distance in the locale of the user', async (t) => {
  const cases = [
    ['en', 'metric', castle, 'Tom & <Jerry> was filmed 600 m from you.'],
    ['en', 'imperial', taveuni, 'This filming location is 0.4 mi from you.'],
    ['es', 'metric', castle, 'Tom & <Jerry> se rodó a 600 m de ti.'],
    ['fr', 'metric', castle, 'Tom & <Jerry> : un lieu de tournage à 600 m de vous.'],
    ['pt', 'metric', castle, 'Tom & <Jerry> teve cenas gravadas a 600 m de você.'],
    ['zh-Hans', 'metric', castle, '《Tom & <Jerry>》的取景地距你600米。'],
    ['ja', 'metric', castle, '『Tom & <Jerry>』のロケ地まで600 mです。'],
  ];
  for (const [locale, unitSystem, location, expectedMessage] of cases) {
    const { checkPoint, getNotifications } = await createChecker(t, { locale });
    await checkPoint(offsetPoint(location, 600), { unit_system: unitSystem });
    const [{ title, message }] = getNotifications();
    assert.deepEqual([title, message.replace(/\s/g, ' ')], [location.name, expectedMessage]);
  }
});

test('writes the position to no document, log entry, error or relay request', async (t) => {
  const { checkPoint, relay } = await createChecker(t);
  const point = { lat: 55.411987, lng: -1.701987 };
  relay.getReply = () => ({ status: 500 });
  const errors = [
    await checkPoint(point).catch((error) => error),
    await checkPoint(point, { accuracy_m: -1 }).catch((error) => error),
  ];
  assert.deepEqual(
    errors.map(({ code }) => code),
    ['unavailable', 'invalid-argument'],
  );
  relay.getReply = () => SUCCESS_REPLY;
  assert.equal(await checkPoint(point), castle.id);

  const logEntries = Object.values(logger).flatMap(({ mock }) =>
    mock.calls.map((call) => call.arguments),
  );
  const requestBodies = relay.requests.map(({ body }) => String(body));
  const output = inspect([errors, logEntries, requestBodies], { depth: null });
  assert.match(output, /HTTP status 500/);
  for (const coordinatePrefix of ['55.411', '1.701']) {
    assert.equal(output.includes(coordinatePrefix), false);
    assert.deepEqual(await findDocumentPaths(db, coordinatePrefix), []);
  }
});
