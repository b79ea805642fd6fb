import { purchaseTokenSchema } from '@setward/domain/schemas/premium';
import { createRemoteJWKSet, jwtVerify } from 'jose';
import { createError } from '../../core/createError.js';
import { createInvalidPurchaseError, createStoreUnavailableError } from './storeErrors.js';

const RETRY_CONFIG = { retry: 2, httpMethodsToRetry: ['GET', 'POST'] };
// Play replies 410 for a subscription that expired long ago.
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
const STATES_BY_PLAY_STATE = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'active',
  // A cancelled subscription is paid until its expiry time.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_PENDING: 'pending',
};

/** Returns the purchase token in a Pub/Sub push message, or undefined when it has none. */
function parsePurchaseToken(body) {
  try {
    const message = JSON.parse(Buffer.from(body.message.data, 'base64'));
    const notification = message.subscriptionNotification ?? message.voidedPurchaseNotification;
    return purchaseTokenSchema.optional().parse(notification?.purchaseToken);
  } catch {
    throw createInvalidPurchaseError('message.data is not a Play developer notification');
  }
}

/** `credential` is a google-auth-library client, and `jwksUrl` serves the keys of Pub/Sub tokens. */
export function createPlayVerifier(settings, { credential, apiUrl, jwksUrl, timeoutMs }) {
  const signingKeys = createRemoteJWKSet(new URL(jwksUrl), { timeoutDuration: timeoutMs });

  /** Resolves to null for an HTTP status in `ignoredStatuses`. */
  async function sendRequest(method, path, ignoredStatuses = []) {
    try {
      const response = await credential.request({
        method,
        url: `${apiUrl}/applications/${settings.APP_ID}/purchases/${path}`,
        timeout: timeoutMs,
        retryConfig: { ...RETRY_CONFIG },
      });
      return response.data;
    } catch (error) {
      if (ignoredStatuses.includes(error.status)) {
        return null;
      }
      // error.message can hold the URL, and with it the purchase token.
      throw createStoreUnavailableError(
        `Play ${method} request failed: ${error.status ?? error.code ?? error.name}`,
      );
    }
  }

  async function fetchSubscription(token) {
    const reply = await sendRequest(
      'GET',
      `subscriptionsv2/tokens/${token}`,
      UNKNOWN_TOKEN_STATUSES,
    );
    const item = reply?.lineItems?.find(
      ({ productId }) => productId === settings.PREMIUM_PRODUCT_ID,
    );
    if (!item) {
      return null;
    }
    const isPaid = !reply.subscriptionState.startsWith('SUBSCRIPTION_STATE_PENDING');
    return {
      platform: 'android',
      storeId: token,
      state: STATES_BY_PLAY_STATE[reply.subscriptionState] ?? 'inactive',
      expiresAtMs: item.expiryTime ? Date.parse(item.expiryTime) : null,
      isRenewing: Boolean(item.autoRenewingPlan?.autoRenewEnabled),
      isTest: Boolean(reply.testPurchase),
      accountToken: reply.externalAccountIdentifiers?.obfuscatedExternalAccountId,
      replacedStoreId: isPaid ? reply.linkedPurchaseToken : undefined,
      ...(reply.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' && {
        acknowledgePurchase: () =>
          sendRequest('POST', `subscriptions/${item.productId}/tokens/${token}:acknowledge`),
      }),
    };
  }

  async function authenticateSender({ authorization = '' }) {
    const { payload } = await jwtVerify(authorization.replace(/^Bearer /, ''), signingKeys, {
      issuer: ['https://accounts.google.com', 'accounts.google.com'],
      audience: `${settings.PUBLIC_BASE_URL}/receivePlayNotification`,
    }).catch((error) => {
      throw createError('unauthenticated', 'not_allowed', `Invalid OIDC token: ${error.message}`);
    });
    if (payload.email !== settings.PLAY_NOTIFICATION_SERVICE_ACCOUNT || !payload.email_verified) {
      const message = 'The token email is not PLAY_NOTIFICATION_SERVICE_ACCOUNT';
      throw createError('permission-denied', 'not_allowed', message);
    }
  }

  return {
    verifyToken: fetchSubscription,

    async verifyNotification({ headers, body }) {
      await authenticateSender(headers);
      const token = parsePurchaseToken(body);
      return token ? fetchSubscription(token) : null;
    },
  };
}
