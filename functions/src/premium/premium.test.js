import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { DAY_MS } from '@setward/domain/time';
import { z } from 'zod';
import { createPurchaseVerifiers } from '../adapters/createPurchaseVerifiers.js';
import { readRecord } from '../core/readRecord.js';
import { createMemberDocuments } from '../testing/createMemberDocuments.js';
import { createTestServices, runCallable } from '../testing/createTestServices.js';
import { preparePurchase, receivePlayNotification, verifyPurchase } from './index.js';
import { saveSubscription } from './saveSubscription.js';
import { EXPIRY_TIME_MS, startPlayServer } from './testing/startPlayServer.js';

const BUYER_ID = 'kX9aB2cD3eF4gH5iJ6kL7mN8oP9q';
const OTHER_ID = 'other-member';
const OTHER_ACCOUNT_ERROR = { details: { reason: 'purchase_other_account' } };

/** Returns two members, of whom BUYER_ID has paid for the unverified purchase "token". */
async function createFixture(context, subscriptionOptions) {
  const play = await startPlayServer(context);
  const services = createTestServices({ purchaseVerifiers: { loadVerifier: () => play.verifier } });
  await Promise.all([BUYER_ID, OTHER_ID].map((uid) => createMemberDocuments(services, uid)));
  const callFunction = (callable, uid, data) =>
    runCallable(callable, services, { platform: 'android', ...data }, { uid });
  const getAccountToken = async (uid) => (await callFunction(preparePurchase, uid)).account_token;
  const getUser = (uid = BUYER_ID) => readRecord(services.db, 'users', uid);
  const subscription = { accountToken: await getAccountToken(BUYER_ID), ...subscriptionOptions };
  play.subscriptions.token = subscription;
  return {
    play,
    services,
    subscription,
    getAccountToken,
    getUser,
    verifyToken: (uid, token = 'token') =>
      callFunction(verifyPurchase, uid, { purchase_token: token }),
    countSubscriptions: async () => (await services.db.collection('subscriptions').get()).size,
    async getPremiumUserIds() {
      const users = await Promise.all([BUYER_ID, OTHER_ID].map(getUser));
      return users.filter((user) => user?.is_premium).map(({ id }) => id);
    },
    async sendNotification(token = 'token', claims = {}) {
      const notification = { subscriptionNotification: { purchaseToken: token } };
      const request = { method: 'POST', ...(await play.buildNotification(notification, claims)) };
      const sendStatus = mock.fn();
      await receivePlayNotification.run(services, request, { sendStatus });
      return sendStatus.mock.calls[0].arguments[0];
    },
  };
}

test('grants Premium until the expiry time, and then refuses a second checkout', async (context) => {
  const { verifyToken, getUser, getAccountToken } = await createFixture(context);

  assert.deepEqual(await verifyToken(BUYER_ID), { state: 'active' });

  const { is_premium, premium_until, premium_platform, premium_renews } = await getUser();
  assert.deepEqual(
    [is_premium, premium_until, premium_platform, premium_renews],
    [true, EXPIRY_TIME_MS, 'android', true],
  );
  await assert.rejects(getAccountToken(BUYER_ID), { details: { reason: 'already_premium' } });
});

test('maps a stable UUID to the buyer, so that a notification alone grants Premium', async (context) => {
  const fixture = await createFixture(context);
  const { accountToken } = fixture.subscription;

  assert.equal(z.uuid().safeParse(accountToken).success, true);
  assert.equal(await fixture.getAccountToken(BUYER_ID), accountToken);
  assert.equal(await fixture.sendNotification(), 200);
  assert.deepEqual(await fixture.getPremiumUserIds(), [BUYER_ID]);
});

test('retries an acknowledgement after status 503 and grants Premium once', async (context) => {
  const { play, ...fixture } = await createFixture(context, { isAcknowledged: false });
  const statuses = [503, 200];
  play.transformReply = (reply, { method }) =>
    method === 'POST' ? { ...reply, status: statuses.shift() } : reply;

  await fixture.verifyToken(BUYER_ID);

  assert.equal(play.requests.filter(({ method }) => method === 'POST').length, 2);
  assert.equal((await fixture.getUser()).premium_until, EXPIRY_TIME_MS);
  assert.equal(await fixture.countSubscriptions(), 1);
});

test('keeps Premium and requests redelivery while the acknowledgement fails', async (context) => {
  const { play, ...fixture } = await createFixture(context, { isAcknowledged: false });
  play.transformReply = (reply, { method }) => (method === 'POST' ? { status: 403 } : reply);

  assert.deepEqual(await fixture.verifyToken(BUYER_ID), { state: 'active' });
  assert.equal(await fixture.sendNotification(), 503);
  play.transformReply = (reply) => reply;
  assert.equal(await fixture.sendNotification(), 200);
});

test('grants nothing for a pending, lapsed or unknown purchase or a wrong sender', async (context) => {
  const { subscription, verifyToken, ...fixture } = await createFixture(context, {
    isAcknowledged: false,
  });

  assert.equal(await fixture.sendNotification('token', { email: 'a@setward.test' }), 403);
  await assert.rejects(verifyToken(BUYER_ID, 'unknown'), { code: 'not-found' });
  await assert.rejects(verifyToken(BUYER_ID, '../token'), { code: 'invalid-argument' });
  assert.equal(await fixture.countSubscriptions(), 0);
  subscription.state = 'PENDING';
  assert.deepEqual(await verifyToken(BUYER_ID), { state: 'pending' });
  assert.deepEqual(await fixture.getPremiumUserIds(), []);
  Object.assign(subscription, { state: 'CANCELED', expiresAtMs: Date.now() - DAY_MS });
  assert.deepEqual(await verifyToken(BUYER_ID), { state: 'inactive' });
  assert.deepEqual(await fixture.getPremiumUserIds(), []);
  assert.ok(fixture.play.requests.every(({ method }) => method === 'GET'));
});

test('follows a renewal, a cancellation and a refund through repeated notifications', async (context) => {
  const { subscription, sendNotification, getUser } = await createFixture(context);
  const renewedExpiryMs = EXPIRY_TIME_MS + 30 * DAY_MS;

  for (const [changes, expectedFields] of [
    [{ expiresAtMs: renewedExpiryMs }, [true, renewedExpiryMs, true]],
    [{ state: 'CANCELED' }, [true, renewedExpiryMs, false]],
    [{ state: 'EXPIRED' }, [false, null, false]],
  ]) {
    Object.assign(subscription, changes);
    assert.deepEqual([await sendNotification(), await sendNotification()], [200, 200]);
    const user = await getUser();
    assert.deepEqual([user.is_premium, user.premium_until, user.premium_renews], expectedFields);
  }
});

test('ignores a store reply that is saved after a newer one', async (context) => {
  const { play, services, subscription, ...fixture } = await createFixture(context);
  const checkedAtMs = services.clock.nowMs;
  const staleSubscription = await play.verifier.verifyToken('token');
  services.clock.nowMs += 1;
  subscription.state = 'EXPIRED';
  await fixture.sendNotification();

  await saveSubscription(services, staleSubscription, { checkedAtMs });

  assert.deepEqual(await fixture.getPremiumUserIds(), []);
});

test('keeps Premium when an earlier subscription reports its expiry late', async (context) => {
  const { play, subscription, ...fixture } = await createFixture(context);
  play.subscriptions.earlier = { ...subscription, state: 'EXPIRED' };
  await fixture.verifyToken(BUYER_ID);

  await fixture.sendNotification('earlier');

  assert.equal((await fixture.getUser()).premium_until, EXPIRY_TIME_MS);
});

test('refuses a purchase to every account but the latest buyer', async (context) => {
  const { subscription, verifyToken, ...fixture } = await createFixture(context);

  await assert.rejects(verifyToken(OTHER_ID), OTHER_ACCOUNT_ERROR);
  assert.deepEqual(await fixture.getPremiumUserIds(), [BUYER_ID]);

  subscription.accountToken = await fixture.getAccountToken(OTHER_ID);
  await verifyToken(OTHER_ID);
  assert.deepEqual(await fixture.getPremiumUserIds(), [OTHER_ID]);
});

test('gives a purchase without an account token to one of two concurrent callers', async (context) => {
  const fixture = await createFixture(context, { accountToken: undefined });

  const results = await Promise.allSettled(
    [BUYER_ID, OTHER_ID].map((uid) => fixture.verifyToken(uid)),
  );

  assert.deepEqual(results.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
  assert.equal((await fixture.getPremiumUserIds()).length, 1);
});

test('ends a replaced purchase permanently', async (context) => {
  const { play, verifyToken, ...fixture } = await createFixture(context);
  await verifyToken(BUYER_ID);
  const accountToken = await fixture.getAccountToken(OTHER_ID);
  play.subscriptions.replacement = { accountToken, linkedPurchaseToken: 'token' };

  await verifyToken(OTHER_ID, 'replacement');

  assert.deepEqual(await verifyToken(BUYER_ID), { state: 'inactive' });
  assert.deepEqual(await fixture.getPremiumUserIds(), [OTHER_ID]);
});

test('writes nothing for a deleted buyer, and lets a new account restore', async (context) => {
  const fixture = await createFixture(context);
  await fixture.services.db.doc(`deletions/${BUYER_ID}`).set({});

  assert.equal(await fixture.sendNotification(), 200);
  assert.equal(await fixture.countSubscriptions(), 0);

  await fixture.verifyToken(OTHER_ID);
  assert.deepEqual(await fixture.getPremiumUserIds(), [OTHER_ID]);
});

test('refuses a checkout while the settings of its store are missing', async () => {
  const services = createTestServices({ purchaseVerifiers: createPurchaseVerifiers({}) });
  for (const [platform, message] of [
    ['ios', /APP_STORE_PRIVATE_KEY/],
    ['android', /PLAY_NOTIFICATION_SERVICE_ACCOUNT/],
  ]) {
    await assert.rejects(runCallable(preparePurchase, services, { platform }, { uid: BUYER_ID }), {
      details: { reason: 'billing_unavailable' },
      message,
    });
  }
});
