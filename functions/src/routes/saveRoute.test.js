import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_MEMBER_ROUTES } from '@setward/domain/plans';
import { DAY_MS } from '@setward/domain/time';
import times from 'lodash/times.js';
import { createMemberDocuments } from '../testing/createMemberDocuments.js';
import { createTestServices, runCallable } from '../testing/createTestServices.js';
import { readRecords } from '../testing/readCatalog.js';
import { saveRoute } from './saveRoute.js';

const ROUTE = { name: 'Wizards in London', stop_ids: ['stop-1', 'stop-2'] };
const LIMIT_ERROR = { code: 'resource-exhausted', details: { reason: 'route_limit' } };

async function createContext({ routeCount = 0, user } = {}) {
  const services = createTestServices();
  const { db } = services;
  await Promise.all([
    createMemberDocuments(services, 'ana', { user }),
    ...times(routeCount, (index) =>
      db.doc(`routes/saved-${index}`).set({ ...ROUTE, user_id: 'ana' }),
    ),
  ]);
  return {
    ...services,
    callSaveRoute: (fields, uid = 'ana') =>
      runCallable(saveRoute, services, { ...ROUTE, route_id: 'route-1', ...fields }, { uid }),
    readRoutes: () => readRecords(db, 'routes'),
  };
}

test('creates a route for the caller, and keeps created_at on an update', async () => {
  const { clock, callSaveRoute, readRoutes } = await createContext();
  const createdAtMs = clock.nowMs;
  await callSaveRoute({ user_id: 'ben' });
  clock.nowMs += DAY_MS;
  await callSaveRoute({ name: '  Reversed ', stop_ids: ['stop-2', 'stop-1'] });
  assert.deepEqual(await readRoutes(), [
    {
      id: 'route-1',
      user_id: 'ana',
      name: 'Reversed',
      stop_ids: ['stop-2', 'stop-1'],
      created_at: createdAtMs,
      updated_at: clock.nowMs,
    },
  ]);
});

test('rejects an invalid name or stop_ids with a message that names the cause', async () => {
  const { callSaveRoute } = await createContext();
  for (const [fields, message] of [
    [{ name: '  ' }, /name/],
    [{ name: 'x'.repeat(61) }, /name/],
    [{ stop_ids: ['stop-1'] }, /2-10 ids, received 1/],
    [{ stop_ids: times(11, String) }, /2-10 ids, received 11/],
    [{ stop_ids: ['stop-1', 'stop-1'] }, /must not repeat/],
  ]) {
    await assert.rejects(callSaveRoute(fields), { code: 'invalid-argument', message });
  }
});

test('rejects the route_id of another user', async () => {
  const { callSaveRoute, readRoutes } = await createContext({ routeCount: 1 });
  await assert.rejects(callSaveRoute({ route_id: 'saved-0', name: 'Mine' }, 'ben'), {
    code: 'permission-denied',
  });
  assert.deepEqual(await readRoutes(), [{ ...ROUTE, id: 'saved-0', user_id: 'ana' }]);
});

test('holds MAX_MEMBER_ROUTES under concurrent calls', async () => {
  const { callSaveRoute, readRoutes } = await createContext({ routeCount: MAX_MEMBER_ROUTES - 1 });
  const outcomes = await Promise.allSettled(
    times(3, (index) => callSaveRoute({ route_id: `new-${index}` })),
  );
  assert.deepEqual(
    outcomes.flatMap(({ reason: error }) => error?.details.reason ?? []),
    ['route_limit', 'route_limit'],
  );
  assert.equal((await readRoutes()).length, MAX_MEMBER_ROUTES);
});

test('accepts a rejected request once a route is deleted', async () => {
  const { db, callSaveRoute, readRoutes } = await createContext({ routeCount: MAX_MEMBER_ROUTES });
  await assert.rejects(callSaveRoute({ idempotency_key: 'key-1' }), LIMIT_ERROR);
  await db.doc('routes/saved-0').delete();
  await callSaveRoute({ idempotency_key: 'key-1' });
  assert.equal((await readRoutes()).length, MAX_MEMBER_ROUTES);
});

test('has no limit with premium, and rejects only new routes after it lapses', async () => {
  const { clock, callSaveRoute, readRoutes } = await createContext({
    routeCount: MAX_MEMBER_ROUTES,
    user: { is_premium: true, premium_until: new Date(Date.now() + DAY_MS) },
  });
  await callSaveRoute();
  clock.nowMs += 2 * DAY_MS;
  await callSaveRoute({ name: 'Renamed' });
  await assert.rejects(callSaveRoute({ route_id: 'route-2' }), LIMIT_ERROR);
  assert.equal((await readRoutes()).find(({ id }) => id === 'route-1').name, 'Renamed');
});

test('ignores a repeated idempotency_key after a later save and after a delete', async () => {
  const { db, callSaveRoute, readRoutes } = await createContext();
  await callSaveRoute({ idempotency_key: 'key-1' });
  await callSaveRoute({ idempotency_key: 'key-2', name: 'Renamed' });
  await callSaveRoute({ idempotency_key: 'key-1' });
  assert.deepEqual(
    (await readRoutes()).map(({ name }) => name),
    ['Renamed'],
  );
  await db.doc('routes/route-1').delete();
  await callSaveRoute({ idempotency_key: 'key-2' });
  assert.deepEqual(await readRoutes(), []);
});
