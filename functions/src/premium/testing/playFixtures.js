import { PassThroughClient } from 'google-auth-library';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import once from 'lodash/once.js';
import { createPlayVerifier } from '../../adapters/billing/createPlayVerifier.js';
import { parseSettings } from '../../settings.js';

const NOTIFICATION_SERVICE_ACCOUNT = 'play-notifications@setward.test';
const { APP_ID, PREMIUM_PRODUCT_ID } = parseSettings({});
const loadKeyPair = once(() => generateKeyPair('RS256'));

/** Returns the production verifier for a local store. Its client has no Google credential. */
export function createLocalPlayVerifier({ storeUrl, functionsUrl, timeoutMs = 20_000 }) {
  const settings = parseSettings({
    PUBLIC_BASE_URL: functionsUrl,
    PLAY_NOTIFICATION_SERVICE_ACCOUNT: NOTIFICATION_SERVICE_ACCOUNT,
  });
  return createPlayVerifier(settings, {
    credential: new PassThroughClient(),
    apiUrl: storeUrl,
    jwksUrl: `${storeUrl}/keys`,
    timeoutMs,
  });
}

/** Resolves to the key set that verifies the tokens of `buildPlayNotification`. */
export async function buildKeySet() {
  return { keys: [await exportJWK((await loadKeyPair()).publicKey)] };
}

/** Returns a SubscriptionPurchaseV2. `state` has no SUBSCRIPTION_STATE_ prefix. */
export function buildPlaySubscription({
  state,
  expiresAtMs,
  accountToken,
  isAcknowledged,
  linkedPurchaseToken,
  productId = PREMIUM_PRODUCT_ID,
}) {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    externalAccountIdentifiers: { obfuscatedExternalAccountId: accountToken },
    linkedPurchaseToken,
    testPurchase: {},
    lineItems: [
      {
        productId,
        expiryTime: state === 'PENDING' ? undefined : new Date(expiresAtMs).toISOString(),
        autoRenewingPlan: { autoRenewEnabled: state !== 'CANCELED' },
      },
    ],
  };
}

/** Resolves to the `{ headers, body }` of a Pub/Sub push to `functionsUrl`. */
export async function buildPlayNotification(functionsUrl, notification, claims) {
  const token = await new SignJWT({
    iss: 'https://accounts.google.com',
    aud: `${functionsUrl}/receivePlayNotification`,
    email: NOTIFICATION_SERVICE_ACCOUNT,
    email_verified: true,
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256' })
    .setExpirationTime('1h')
    .sign((await loadKeyPair()).privateKey);
  const data = btoa(JSON.stringify({ version: '1.0', packageName: APP_ID, ...notification }));
  return {
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: { message: { data } },
  };
}
