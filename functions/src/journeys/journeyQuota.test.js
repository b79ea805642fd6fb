import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MAX_MEMBER_JOURNEYS_PER_DAY, MAX_PREMIUM_JOURNEYS_PER_DAY } from '@setward/domain/plans';
import { DAY_MS, HOUR_MS } from '@setward/domain/time';
import times from 'lodash/times.js';
import { createTestServices } from '../testing/createTestServices.js';
import { publishLocations } from '../testing/publishLocations.js';
import { ATTEMPT_LIMIT, RESERVATION_TTL_MS, reserveJourney } from './journeyQuota.js';
import {
  createJourneyContext,
  createLocationInput,
  planEveryCandidate,
} from './testing/createJourneyContext.js';

const PREMIUM_USER = { is_premium: true, premium_until: new Date(Date.now() + 7 * DAY_MS) };

const services = createTestServices();
await publishLocations(services, [createLocationInput('A', 100), createLocationInput('B', 200)]);

function writeQuota({ db, uid, clock }, entryCount) {
  const journeys = times(entryCount, (index) => ({
    id: `used-${index}`,
    is_reserved: false,
    expires_at: new Date(clock.nowMs + HOUR_MS),
  }));
  return db.doc(`quotas/${uid}`).set({ journeys });
}

// Contended transactions spend seconds in backoff, so the tests overlap.
describe('the journey quota', { concurrency: true }, () => {
  for (const [user, maxCount] of [
    [{}, MAX_MEMBER_JOURNEYS_PER_DAY],
    [PREMIUM_USER, MAX_PREMIUM_JOURNEYS_PER_DAY],
  ]) {
    test(`rejects journey ${maxCount + 1} until available_at`, async (testContext) => {
      const context = await createJourneyContext(testContext, services, { user });
      const { clock, requestJourney, requests } = context;
      await writeQuota(context, maxCount - 1);
      await requestJourney();
      await assert.rejects(requestJourney(), {
        code: 'resource-exhausted',
        details: { reason: 'journey_limit', available_at: clock.nowMs + HOUR_MS },
      });
      clock.nowMs += HOUR_MS;
      await requestJourney();
      assert.equal(requests.length, 2);
    });
  }

  test('holds under concurrent calls, before the model is called', async (testContext) => {
    const context = await createJourneyContext(testContext, services);
    await writeQuota(context, MAX_MEMBER_JOURNEYS_PER_DAY - 1);
    const outcomes = await Promise.allSettled(times(3, () => context.requestJourney()));
    assert.deepEqual(
      outcomes.flatMap(({ reason: error }) => error?.details.reason ?? []),
      ['journey_limit', 'journey_limit'],
    );
    assert.deepEqual(await context.readUsage(), {
      journeyCount: 1,
      quotaEntryCount: MAX_MEMBER_JOURNEYS_PER_DAY,
    });
    assert.equal(context.requests.length, 1);
  });

  test('returns one journey for concurrent and later calls with one id, also at the limit', async (testContext) => {
    const context = await createJourneyContext(testContext, services);
    await writeQuota(context, MAX_MEMBER_JOURNEYS_PER_DAY - 1);
    const repeatRequest = () => context.requestJourney({ journey_id: 'repeated' });
    const [journey, concurrentJourney] = await Promise.all([repeatRequest(), repeatRequest()]);
    assert.deepEqual(concurrentJourney, journey);
    assert.deepEqual(await repeatRequest(), journey);
    assert.equal(context.requests.length, 1);
  });

  test('rejects the journey_id of another user', async (testContext) => {
    const owner = await createJourneyContext(testContext, services);
    const otherUser = await createJourneyContext(testContext, services);
    const { id } = await owner.requestJourney();
    await assert.rejects(otherUser.requestJourney({ journey_id: id }), {
      code: 'permission-denied',
    });
    assert.deepEqual(await owner.readUsage(), { journeyCount: 1, quotaEntryCount: 1 });
    assert.deepEqual(await otherUser.readUsage(), { journeyCount: 0, quotaEntryCount: 0 });
  });

  test('counts a deleted journey for 24 hours, and each reuse of its id', async (testContext) => {
    const { db, clock, requestJourney } = await createJourneyContext(testContext, services);
    for (let count = 0; count < MAX_MEMBER_JOURNEYS_PER_DAY; count += 1) {
      await requestJourney({ journey_id: 'deleted' });
      await db.doc('journeys/deleted').delete();
    }
    await assert.rejects(requestJourney({ journey_id: 'deleted' }), {
      details: { reason: 'journey_limit', available_at: clock.nowMs + DAY_MS },
    });
  });

  test('frees the reservation of an interrupted call after RESERVATION_TTL_MS', async (testContext) => {
    const context = await createJourneyContext(testContext, services);
    await writeQuota(context, MAX_MEMBER_JOURNEYS_PER_DAY - 1);
    await reserveJourney(context, 'interrupted');
    await assert.rejects(context.requestJourney(), { code: 'resource-exhausted' });
    context.clock.nowMs += RESERVATION_TTL_MS;
    assert.equal((await context.requestJourney({ journey_id: 'interrupted' })).id, 'interrupted');
  });

  test('does not call the model after a long wait for the reservation of another call', async (testContext) => {
    const db = Object.create(services.db);
    const context = await createJourneyContext(testContext, { ...services, db });
    await reserveJourney(context, 'stalled');
    context.clock.nowMs += RESERVATION_TTL_MS / 2;
    db.runTransaction = (update) =>
      services.db.runTransaction(update).finally(() => {
        context.clock.nowMs += RESERVATION_TTL_MS / 2;
      });
    await assert.rejects(context.requestJourney({ journey_id: 'stalled' }), {
      details: { reason: 'ai_timeout' },
    });
    assert.deepEqual(context.requests, []);
    assert.deepEqual(await context.readUsage(), { journeyCount: 0, quotaEntryCount: 0 });
  });

  test('counts a failed attempt against ATTEMPT_LIMIT', async (testContext) => {
    const { db, uid, clock, requestJourney } = await createJourneyContext(testContext, services, {
      getReply: () => ({ status: 503 }),
    });
    await db
      .doc(`rate_limits/${uid}_${ATTEMPT_LIMIT.name}`)
      .set({ event_times_ms: Array(ATTEMPT_LIMIT.maxCount - 1).fill(clock.nowMs) });
    await assert.rejects(requestJourney(), { code: 'unavailable' });
    await assert.rejects(requestJourney(), ({ details }) => details.reason === 'rate_limited');
  });

  test('stores nothing when the account is deleted during the model call', async (testContext) => {
    const context = await createJourneyContext(testContext, services, {
      async getReply(input) {
        await services.db.doc(`deletions/${context.uid}`).set({});
        await services.db.doc(`quotas/${context.uid}`).delete();
        return planEveryCandidate(input);
      },
    });
    await assert.rejects(context.requestJourney(), { details: { reason: 'account_deleted' } });
    assert.deepEqual(await context.readUsage(), { journeyCount: 0, quotaEntryCount: 0 });
  });
});
