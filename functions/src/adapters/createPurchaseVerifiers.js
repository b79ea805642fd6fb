import memoize from 'lodash/memoize.js';
import { createError } from '../core/createError.js';

const REQUEST_TIMEOUT_MS = 8000;

// The store libraries load on first use, which keeps them out of other functions' cold starts.
async function loadAppStoreVerifier(settings) {
  const { createAppStoreVerifier } = await import('./billing/createAppStoreVerifier.js');
  return createAppStoreVerifier(settings, {
    productionUrl: 'https://api.storekit.apple.com',
    sandboxUrl: 'https://api.storekit-sandbox.apple.com',
    isOcspEnabled: true,
    timeoutMs: REQUEST_TIMEOUT_MS,
  });
}

async function loadPlayVerifier(settings) {
  const { GoogleAuth } = await import('google-auth-library');
  const { createPlayVerifier } = await import('./billing/createPlayVerifier.js');
  return createPlayVerifier(settings, {
    credential: new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' }),
    apiUrl: 'https://androidpublisher.googleapis.com/androidpublisher/v3',
    jwksUrl: 'https://www.googleapis.com/oauth2/v3/certs',
    timeoutMs: REQUEST_TIMEOUT_MS,
  });
}

const STORES = {
  ios: {
    loadVerifier: loadAppStoreVerifier,
    requiredSettings: [
      'APP_STORE_APP_ID',
      'APP_STORE_ISSUER_ID',
      'APP_STORE_KEY_ID',
      'APP_STORE_PRIVATE_KEY',
      'APP_STORE_ROOT_CERTIFICATES',
    ],
  },
  android: {
    loadVerifier: loadPlayVerifier,
    requiredSettings: ['PLAY_NOTIFICATION_SERVICE_ACCOUNT', 'PUBLIC_BASE_URL'],
  },
};

/**
 * `loadVerifier(platform)` resolves to `{ verifyToken(token), verifyNotification(request) }`. Both
 * read the subscription's current state from the store, and resolve to null when their argument
 * names no Premium subscription. A subscription has:
 *
 * - `platform`, and `storeId`, which is constant across renewals
 * - `state`: 'active', 'pending' or 'inactive'
 * - `expiresAtMs` (null when pending), `isRenewing`, `isTest`
 * - `accountToken`: the value that the app passed to the checkout, if any
 * - `replacedStoreId`: the earlier subscription that this one ends, if any
 * - `acknowledgePurchase()`: present while the store awaits an acknowledgement
 */
export function createPurchaseVerifiers(settings) {
  return {
    loadVerifier: memoize(async (platform) => {
      const { loadVerifier, requiredSettings } = STORES[platform];
      const missingNames = requiredSettings.filter((name) => !settings[name]);
      if (missingNames.length > 0) {
        const message = `Missing settings: ${missingNames.join(', ')}`;
        throw createError('failed-precondition', 'billing_unavailable', message);
      }
      return loadVerifier(settings);
    }),
  };
}
