import { createPushGateway } from '../../adapters/createPushGateway.js';
import { createMemberDocuments } from '../../testing/createMemberDocuments.js';
import { createTestServices, runCallable } from '../../testing/createTestServices.js';
import { startHttpServer } from '../../testing/startHttpServer.js';
import { readUserTokens } from '../pushTokens.js';
import { registerPushToken } from '../registerPushToken.js';

export const SUCCESS_REPLY = { body: { counts: 1, logs: [], success: 'ok' } };

/** Returns the relay's reply when APNs or FCM refuses a push with `error`. */
export function buildFailureReply(error) {
  return { body: { ...SUCCESS_REPLY.body, logs: [{ type: 'failed-push', token: '***', error }] } };
}

/**
 * Returns services whose production push gateway calls a loopback relay. Assign `relay.getReply`
 * to change its replies.
 */
export async function createAlertFixture(testContext, baseServices = createTestServices()) {
  const relay = await startHttpServer(testContext, (request) => relay.getReply(request));
  relay.getReply = () => SUCCESS_REPLY;
  const { db } = baseServices;
  const createGateway = (url, options) =>
    createPushGateway(
      { APP_ID: 'app.setward', PUSH_RELAY_URL: url },
      { getDatabase: () => db, ...options },
    );
  const services = { ...baseServices, pushGateway: createGateway(relay.url) };
  const registerToken = (uid, token, fields) =>
    runCallable(
      registerPushToken,
      services,
      { push_token: token, platform: 'ios', ...fields },
      { uid },
    );

  return {
    services,
    relay,
    createGateway,
    registerToken,
    /** Creates a member whose device has the token `token-<uid>`. */
    async createRegisteredMember(uid, user) {
      await createMemberDocuments(services, uid, { user });
      await registerToken(uid, `token-${uid}`);
    },
    readTokens: async (uid) => (await readUserTokens(db, uid)).map(({ token }) => token).sort(),
    readAlertsEnabled: async (uid) => (await db.doc(`users/${uid}`).get()).get('alerts_enabled'),
    getNotifications: () =>
      relay.requests
        .filter(({ method }) => method === 'POST')
        .flatMap(({ body }) => JSON.parse(body).notifications),
  };
}
