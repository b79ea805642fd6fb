import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EXPIRY_TIME_MS, startPlayServer } from '../../premium/testing/startPlayServer.js';

const TOKEN = 'abc.AO-J1_x';
const UNAVAILABLE_ERROR = { code: 'unavailable', details: { reason: 'store_unavailable' } };

test('reads a subscription from the v2 path and acknowledges it on the v1 path', async (context) => {
  const play = await startPlayServer(context);
  play.subscriptions[TOKEN] = {
    accountToken: 'account-1',
    isAcknowledged: false,
    linkedPurchaseToken: 'old-token',
  };

  const { acknowledgePurchase, ...subscription } = await play.verifier.verifyToken(TOKEN);
  await acknowledgePurchase();

  assert.deepEqual(subscription, {
    platform: 'android',
    storeId: TOKEN,
    state: 'active',
    expiresAtMs: EXPIRY_TIME_MS,
    isRenewing: true,
    isTest: true,
    accountToken: 'account-1',
    replacedStoreId: 'old-token',
  });
  const basePath = '/applications/app.setward/purchases';
  assert.deepEqual(
    play.requests.map(({ method, url }) => `${method} ${url}`),
    [
      `GET ${basePath}/subscriptionsv2/tokens/${TOKEN}`,
      `POST ${basePath}/subscriptions/setward_premium_monthly/tokens/${TOKEN}:acknowledge`,
    ],
  );
});

test('maps each Play state, and lets only a paid purchase replace another', async (context) => {
  const play = await startPlayServer(context);
  for (const [playState, expectedState, expectedReplacedId] of [
    ['IN_GRACE_PERIOD', 'active', 'old-token'],
    ['CANCELED', 'active', 'old-token'],
    ['PAUSED', 'inactive', 'old-token'],
    ['ON_HOLD', 'inactive', 'old-token'],
    ['EXPIRED', 'inactive', 'old-token'],
    ['PENDING', 'pending', undefined],
    ['PENDING_PURCHASE_CANCELED', 'inactive', undefined],
  ]) {
    play.subscriptions[TOKEN] = { state: playState, linkedPurchaseToken: 'old-token' };
    const { state, replacedStoreId } = await play.verifier.verifyToken(TOKEN);
    assert.deepEqual([state, replacedStoreId], [expectedState, expectedReplacedId], playState);
  }
});

test('resolves to null for an unknown token and for another product', async (context) => {
  const play = await startPlayServer(context);
  play.subscriptions[TOKEN] = { productId: 'other_product' };

  assert.equal(await play.verifier.verifyToken('unknown'), null);
  assert.equal(await play.verifier.verifyToken(TOKEN), null);
});

test('reports a refused credential and a stalled server as unavailable', async (context) => {
  const play = await startPlayServer(context, { timeoutMs: 100 });
  for (const reply of [{ status: 403, body: {} }, null]) {
    play.transformReply = () => reply;
    await assert.rejects(play.verifier.verifyToken(TOKEN), UNAVAILABLE_ERROR);
  }
});

test('reads the subscription that a notification names', async (context) => {
  const play = await startPlayServer(context);
  play.subscriptions[TOKEN] = {};
  const verifyNotification = async (notification) =>
    play.verifier.verifyNotification(await play.buildNotification(notification));

  for (const type of ['subscriptionNotification', 'voidedPurchaseNotification']) {
    assert.equal((await verifyNotification({ [type]: { purchaseToken: TOKEN } })).storeId, TOKEN);
  }
  assert.equal(await verifyNotification({ testNotification: { version: '1.0' } }), null);
});

test('rejects a notification with the wrong sender or a malformed body', async (context) => {
  const play = await startPlayServer(context);
  const notification = { subscriptionNotification: { purchaseToken: TOKEN } };
  const validRequest = await play.buildNotification(notification);

  for (const [request, code] of [
    [{ ...validRequest, headers: {} }, 'unauthenticated'],
    [await play.buildNotification(notification, { aud: 'other' }), 'unauthenticated'],
    [await play.buildNotification(notification, { iss: 'other' }), 'unauthenticated'],
    [await play.buildNotification(notification, { email: 'a@setward.test' }), 'permission-denied'],
    [await play.buildNotification(notification, { email_verified: false }), 'permission-denied'],
    [{ ...validRequest, body: {} }, 'invalid-argument'],
    [{ ...validRequest, body: { message: { data: 'text' } } }, 'invalid-argument'],
  ]) {
    await assert.rejects(play.verifier.verifyNotification(request), { code });
  }
  assert.deepEqual(
    play.requests.map(({ url }) => url),
    ['/keys'],
  );
});
