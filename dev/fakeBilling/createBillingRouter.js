import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@setward/domain/time';
import express from 'express';
import {
  buildKeySet,
  buildPlayNotification,
  buildPlaySubscription,
} from '../../functions/src/premium/testing/playFixtures.js';

const BILLING_PERIOD_MS = 30 * DAY_MS;
const PURCHASES_PATH = '/applications/:appId/purchases';
const EVENT_REDUCERS = {
  renew: ({ state, expiresAtMs }) => ({
    state: 'ACTIVE',
    expiresAtMs: (state === 'PENDING' ? Date.now() : expiresAtMs) + BILLING_PERIOD_MS,
  }),
  cancel: () => ({ state: 'CANCELED' }),
  expire: () => ({ state: 'EXPIRED', expiresAtMs: Date.now() }),
};

/** A store with Google Play's API and notifications for the functions, and a checkout for the app. */
export function createBillingRouter({ functionsUrl }) {
  const subscriptions = new Map();
  const router = express.Router().use(express.json());

  async function sendNotification(purchaseToken) {
    const { headers, body } = await buildPlayNotification(functionsUrl, {
      subscriptionNotification: { purchaseToken },
    });
    const url = `${functionsUrl}/receivePlayNotification`;
    const response = await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
    if (!response.ok) {
      throw new Error(`POST ${url} returned HTTP status ${response.status}`);
    }
  }

  function sendSubscriptions({ params }, response) {
    response.json(
      [...subscriptions.values()]
        .filter(({ customerId }) => customerId === params.customerId)
        .reverse(),
    );
  }

  router.param('token', (request, response, next, token) =>
    subscriptions.has(token) ? next() : response.sendStatus(404),
  );
  router.get('/keys', async (request, response) => response.json(await buildKeySet()));
  router.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, ({ params }, response) =>
    response.json(buildPlaySubscription(subscriptions.get(params.token))),
  );
  router.post(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token\\:acknowledge`,
    ({ params }, response) => {
      subscriptions.get(params.token).isAcknowledged = true;
      response.sendStatus(204);
    },
  );

  router
    .route('/customers/:customerId')
    .get(sendSubscriptions)
    .post((request, response) => {
      const token = randomUUID();
      subscriptions.set(token, {
        token,
        customerId: request.params.customerId,
        accountToken: request.body.accountToken,
        state: request.body.state,
        expiresAtMs: Date.now() + BILLING_PERIOD_MS,
      });
      sendSubscriptions(request, response);
    })
    .patch(async (request, response) => {
      const subscription = subscriptions.get(request.body.token);
      Object.assign(subscription, EVENT_REDUCERS[request.body.event](subscription));
      await sendNotification(subscription.token);
      sendSubscriptions(request, response);
    });
  return router;
}
