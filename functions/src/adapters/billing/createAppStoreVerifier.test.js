import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Status } from '@apple/app-store-server-library';
import { DAY_MS } from '@setward/domain/time';
import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';
import { createCertificateChain } from '../../premium/testing/createCertificateChain.js';
import { parseSettings } from '../../settings.js';
import { startHttpServer } from '../../testing/startHttpServer.js';
import { createAppStoreVerifier } from './createAppStoreVerifier.js';

const INVALID_ERROR = { code: 'invalid-argument', details: { reason: 'purchase_invalid' } };
const TRANSACTION = {
  originalTransactionId: '1000001',
  bundleId: 'app.setward',
  productId: 'setward_premium_monthly',
  environment: 'Production',
  expiresDate: Date.now() + 30 * DAY_MS,
  appAccountToken: '7E3FB20B-4CDB-47CC-936D-99D65F608138',
};
const GRACE_PERIOD_END_MS = TRANSACTION.expiresDate + 16 * DAY_MS;

const { rootCertificate, signPayload } = await createCertificateChain();
const apiKeys = await generateKeyPair('ES256', { extractable: true });
const settings = parseSettings({
  APP_STORE_APP_ID: '123',
  APP_STORE_ISSUER_ID: 'issuer-1',
  APP_STORE_KEY_ID: 'key-1',
  APP_STORE_PRIVATE_KEY: await exportPKCS8(apiKeys.privateKey),
  APP_STORE_ROOT_CERTIFICATES: `${(await createCertificateChain()).rootCertificate},\n${rootCertificate}`,
});
const purchaseToken = await signPayload(TRANSACTION);

async function buildStatusReply(status = Status.ACTIVE, environment = 'Production') {
  const lastTransaction = {
    status,
    originalTransactionId: TRANSACTION.originalTransactionId,
    signedTransactionInfo: await signPayload({ ...TRANSACTION, environment }),
    signedRenewalInfo: await signPayload({
      environment,
      autoRenewStatus: 1,
      gracePeriodExpiresDate: GRACE_PERIOD_END_MS,
    }),
  };
  return { body: { environment, data: [{ lastTransactions: [lastTransaction] }] } };
}

async function buildNotification(notificationType, data, signNotification = signPayload) {
  const signedPayload = await signNotification({
    notificationType,
    data: { bundleId: 'app.setward', appAppleId: 123, environment: 'Production', ...data },
  });
  return { body: { signedPayload } };
}

async function startAppStoreServer(context, getReply, timeoutMs = 20_000) {
  const { url, requests } = await startHttpServer(context, getReply);
  const verifier = createAppStoreVerifier(settings, {
    productionUrl: `${url}/production`,
    sandboxUrl: `${url}/sandbox`,
    isOcspEnabled: false,
    timeoutMs,
  });
  return { verifier, requests };
}

test('verifies a transaction and reads its status with a signed request', async (context) => {
  const { verifier, requests } = await startAppStoreServer(context, () => buildStatusReply());

  assert.deepEqual(await verifier.verifyToken(purchaseToken), {
    platform: 'ios',
    storeId: '1000001',
    state: 'active',
    expiresAtMs: TRANSACTION.expiresDate,
    isRenewing: true,
    isTest: false,
    accountToken: '7e3fb20b-4cdb-47cc-936d-99d65f608138',
  });
  assert.match(requests[0].url, /^\/production\/inApps\/v1\/subscriptions\/1000001\??$/);
  const bearerToken = requests[0].headers.authorization.replace('Bearer ', '');
  const { payload } = await jwtVerify(bearerToken, apiKeys.publicKey, { issuer: 'issuer-1' });
  assert.equal(payload.bid, 'app.setward');
});

test('takes the state from the store, not from the transaction that it receives', async (context) => {
  for (const [status, expectedState, expectedExpiryMs] of [
    [Status.BILLING_GRACE_PERIOD, 'active', GRACE_PERIOD_END_MS],
    [Status.BILLING_RETRY, 'inactive', TRANSACTION.expiresDate],
    [Status.EXPIRED, 'inactive', TRANSACTION.expiresDate],
    [Status.REVOKED, 'inactive', TRANSACTION.expiresDate],
  ]) {
    const { verifier } = await startAppStoreServer(context, () => buildStatusReply(status));
    const { state, expiresAtMs } = await verifier.verifyToken(purchaseToken);
    assert.deepEqual([state, expiresAtMs], [expectedState, expectedExpiryMs], Status[status]);
  }
});

test('reports a refund for a renewal notification that arrives after it', async (context) => {
  const { verifier } = await startAppStoreServer(context, () => buildStatusReply(Status.REVOKED));
  const request = await buildNotification('DID_RENEW', { signedTransactionInfo: purchaseToken });

  assert.equal((await verifier.verifyNotification(request)).state, 'inactive');
});

test('sends sandbox purchases and notifications to the sandbox API', async (context) => {
  const { verifier, requests } = await startAppStoreServer(context, () =>
    buildStatusReply(Status.ACTIVE, 'Sandbox'),
  );
  const sandboxToken = await signPayload({ ...TRANSACTION, environment: 'Sandbox' });
  const request = await buildNotification('SUBSCRIBED', {
    appAppleId: undefined,
    environment: 'Sandbox',
    signedTransactionInfo: sandboxToken,
  });

  assert.equal((await verifier.verifyToken(sandboxToken)).isTest, true);
  assert.equal((await verifier.verifyNotification(request)).isTest, true);
  assert.deepEqual(
    requests.map(({ url }) => url.split('/')[1]),
    ['sandbox', 'sandbox'],
  );
});

test('resolves to null for another product and for a test notification', async (context) => {
  const { verifier } = await startAppStoreServer(context, () => buildStatusReply());
  const otherToken = await signPayload({ ...TRANSACTION, productId: 'other_product' });

  assert.equal(await verifier.verifyToken(otherToken), null);
  assert.equal(await verifier.verifyNotification(await buildNotification('TEST')), null);
});

test('rejects untrusted, foreign and malformed data without an API request', async (context) => {
  const { verifier, requests } = await startAppStoreServer(context, () => buildStatusReply());
  const untrustedChain = await createCertificateChain();

  for (const token of [
    await untrustedChain.signPayload(TRANSACTION),
    await signPayload({ ...TRANSACTION, environment: 'Xcode' }),
    await signPayload({ ...TRANSACTION, environment: 'LocalTesting' }),
    await signPayload({ ...TRANSACTION, bundleId: 'app.other' }),
    'text',
  ]) {
    await assert.rejects(verifier.verifyToken(token), INVALID_ERROR);
  }
  for (const request of [
    await buildNotification('DID_RENEW', {}, untrustedChain.signPayload),
    await buildNotification('DID_RENEW', { appAppleId: 456 }),
    { body: { signedPayload: 7 } },
    {},
  ]) {
    await assert.rejects(verifier.verifyNotification(request), INVALID_ERROR);
  }
  assert.equal(requests.length, 0);
});

test('reports a failed, malformed or stalled reply as unavailable', async (context) => {
  for (const reply of [{ status: 401 }, { status: 429 }, { status: 500 }, { body: '<' }, null]) {
    const { verifier } = await startAppStoreServer(context, () => reply, 200);
    await assert.rejects(verifier.verifyToken(purchaseToken), {
      code: 'unavailable',
      details: { reason: 'store_unavailable' },
    });
  }
});
