import { HttpsError, onRequest } from 'firebase-functions/v2/https';
import { defineTrigger } from '../core/defineTrigger.js';
import { saveSubscription } from './saveSubscription.js';

// A notification only names the subscription. Its state is read from the store, so notifications
// can repeat and arrive in any order.
async function applyNotification(services, platform, request) {
  const verifier = await services.purchaseVerifiers.loadVerifier(platform);
  const checkedAtMs = services.getNowMs();
  const subscription = await verifier.verifyNotification(request);
  const record = subscription && (await saveSubscription(services, subscription, { checkedAtMs }));
  if (record?.state === 'active') {
    await subscription.acknowledgePurchase?.();
  }
}

/** Both stores deliver a notification again after an error status. */
function defineNotificationEndpoint(platform) {
  return defineTrigger({
    trigger: onRequest,
    async handle(services, request, response) {
      if (request.method !== 'POST') {
        response.set('allow', 'POST').sendStatus(405);
        return;
      }
      try {
        await applyNotification(services, platform, request);
        response.sendStatus(200);
      } catch (error) {
        const status = error instanceof HttpsError ? error.httpErrorCode.status : 500;
        services.logger[status < 500 ? 'warn' : 'error'](`${platform} notification failed`, error);
        response.sendStatus(status);
      }
    },
  });
}

export const receiveAppStoreNotification = defineNotificationEndpoint('ios');
export const receivePlayNotification = defineNotificationEndpoint('android');
