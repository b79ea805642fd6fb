import { DAY_MS } from '@setward/domain/time';
import { startHttpServer } from '../../testing/startHttpServer.js';
import {
  buildKeySet,
  buildPlayNotification,
  buildPlaySubscription,
  createLocalPlayVerifier,
} from './playFixtures.js';

export const EXPIRY_TIME_MS = Date.now() + 30 * DAY_MS;

const FUNCTIONS_URL = 'https://links.setward.test';

/**
 * Starts a loopback Play API and returns the production verifier for it. `subscriptions` maps a
 * token to the options of `buildPlaySubscription`; `transformReply(reply, request)` injects faults.
 */
export async function startPlayServer(testContext, { timeoutMs = 20_000 } = {}) {
  const play = { subscriptions: {}, transformReply: (reply) => reply };

  async function getReply({ method, url }) {
    if (url === '/keys') {
      return { body: await buildKeySet() };
    }
    const options = play.subscriptions[url.match(/tokens\/([^:]+)/)[1]];
    if (!options) {
      return { status: 404, body: {} };
    }
    const defaults = { state: 'ACTIVE', expiresAtMs: EXPIRY_TIME_MS, isAcknowledged: true };
    return { body: method === 'GET' ? buildPlaySubscription({ ...defaults, ...options }) : {} };
  }

  const { url, requests } = await startHttpServer(testContext, async (request) =>
    play.transformReply(await getReply(request), request),
  );
  return Object.assign(play, {
    requests,
    buildNotification: (notification, claims) =>
      buildPlayNotification(FUNCTIONS_URL, notification, claims),
    verifier: createLocalPlayVerifier({ storeUrl: url, functionsUrl: FUNCTIONS_URL, timeoutMs }),
  });
}
