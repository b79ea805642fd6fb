import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildFailureReply,
  createAlertFixture,
  SUCCESS_REPLY,
} from '../alerts/testing/createAlertFixture.js';
import { startHttpServer } from '../testing/startHttpServer.js';

const PAYLOAD = { title: 'Old Bank', message: '600 m', data: { locationId: 'L1' }, ttlSeconds: 60 };

async function createFixture(testContext) {
  const fixture = await createAlertFixture(testContext);
  await fixture.createRegisteredMember('a');
  return { ...fixture, sendPayload: () => fixture.services.pushGateway.send('a', PAYLOAD) };
}

test('posts one request per device, in the format that expo-notifications reads', async (t) => {
  const { getNotifications, registerToken, relay, sendPayload } = await createFixture(t);
  await registerToken('a', 'token-android', { platform: 'android' });
  const startSeconds = Math.floor(Date.now() / 1000);
  assert.deepEqual(await sendPayload(), { deliveredCount: 2, failureMessages: [] });

  assert.equal(relay.requests.filter(({ url }) => url === '/api/push').length, 2);
  const [{ expiration, ...iosNotification }, androidNotification] = getNotifications().sort(
    (first, second) => first.platform - second.platform,
  );
  assert.ok(expiration >= startSeconds + 60 && expiration <= Date.now() / 1000 + 60);
  assert.deepEqual(iosNotification, {
    tokens: ['token-a'],
    platform: 1,
    priority: 'high',
    title: 'Old Bank',
    message: '600 m',
    sound: 'default',
    topic: 'app.setward',
    data: { body: { locationId: 'L1' } },
  });
  assert.deepEqual(androidNotification, {
    tokens: ['token-android'],
    platform: 2,
    priority: 'high',
    android: { priority: 'high', ttl: '60s' },
    data: {
      title: 'Old Bank',
      message: '600 m',
      channelId: 'nearby-alerts',
      body: '{"locationId":"L1"}',
    },
  });
});

test('sends the credentials of PUSH_RELAY_URL as basic authentication', async (t) => {
  const { createGateway, relay } = await createFixture(t);
  await createGateway(`${relay.url.replace('//', '//relay:p%40ss@')}/gorush`).send('a', PAYLOAD);
  const { url, headers } = relay.requests.at(-1);
  assert.deepEqual(
    [url, headers.authorization],
    ['/gorush/api/push', `Basic ${btoa('relay:p@ss')}`],
  );
});

test('deletes a token that APNs or FCM refuses permanently, and delivers to the other device', async (t) => {
  const { readTokens, registerToken, relay, sendPayload } = await createFixture(t);
  for (const error of ['Unregistered', 'BadDeviceToken', 'Requested entity was not found.']) {
    await registerToken('a', 'invalid-token');
    relay.getReply = ({ body }) =>
      body.includes('invalid-token') ? buildFailureReply(error) : SUCCESS_REPLY;
    assert.deepEqual(await sendPayload(), { deliveredCount: 1, failureMessages: [] });
    assert.deepEqual(await readTokens('a'), ['token-a']);
  }
});

test('reports a failure and keeps the token when the relay is unset, stopped or stalled', async (t) => {
  const { createGateway, readTokens, relay, sendPayload } = await createFixture(t);
  async function assertFailure(gateway, expectedMessage) {
    assert.equal(await gateway.checkReachability(), false);
    const { deliveredCount, failureMessages } = await gateway.send('a', PAYLOAD);
    assert.equal(deliveredCount, 0);
    assert.match(failureMessages[0], expectedMessage);
  }

  await assertFailure(createGateway(undefined), /PUSH_RELAY_URL is not set/);

  let stopServer;
  const { url } = await startHttpServer({ after: (stop) => (stopServer = stop) }, () => null);
  stopServer();
  await assertFailure(createGateway(url), /fetch failed/);

  relay.getReply = () => null;
  await assertFailure(createGateway(relay.url, { timeoutMs: 50 }), /timeout/);

  relay.getReply = () => SUCCESS_REPLY;
  assert.deepEqual(await readTokens('a'), ['token-a']);
  assert.equal((await sendPayload()).deliveredCount, 1);
});
