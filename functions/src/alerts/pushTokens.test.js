import assert from 'node:assert/strict';
import { test } from 'node:test';
import times from 'lodash/times.js';
import { createMemberDocuments } from '../testing/createMemberDocuments.js';
import { runCallable } from '../testing/createTestServices.js';
import { MAX_TOKENS_PER_USER } from './pushTokens.js';
import { createAlertFixture } from './testing/createAlertFixture.js';
import { unregisterPushToken } from './unregisterPushToken.js';

async function createFixture(testContext) {
  const fixture = await createAlertFixture(testContext);
  await fixture.createRegisteredMember('a');
  await createMemberDocuments(fixture.services, 'b');
  const unregisterToken = (uid, token, fields) =>
    runCallable(
      unregisterPushToken,
      fixture.services,
      { push_token: token, platform: 'ios', ...fields },
      { uid },
    );
  return { ...fixture, unregisterToken };
}

test('moves a token to the user who registered it last', async (t) => {
  const { readAlertsEnabled, readTokens, registerToken } = await createFixture(t);
  await registerToken('b', 'token-a');
  await registerToken('b', 'token-a');
  assert.deepEqual([await readTokens('a'), await readAlertsEnabled('a')], [[], false]);
  assert.deepEqual([await readTokens('b'), await readAlertsEnabled('b')], [['token-a'], true]);
});

test('keeps alerts_enabled until the last device is unregistered', async (t) => {
  const { readAlertsEnabled, readTokens, registerToken, unregisterToken } = await createFixture(t);
  await registerToken('a', 'token-2');
  await unregisterToken('a', 'token-2');
  await unregisterToken('a', 'token-2');
  assert.deepEqual([await readTokens('a'), await readAlertsEnabled('a')], [['token-a'], true]);
  await unregisterToken('a', 'token-a');
  assert.deepEqual([await readTokens('a'), await readAlertsEnabled('a')], [[], false]);
});

test('lets a guest or another user remove a token only with its current registration_id', async (t) => {
  const { readTokens, registerToken, unregisterToken } = await createFixture(t);
  const staleRegistration = { registration_id: 'stale-registration-id' };
  const currentRegistration = { registration_id: 'current-registration-id' };
  await registerToken('a', 'token-a', staleRegistration);
  await registerToken('a', 'token-a', currentRegistration);

  await assert.rejects(unregisterToken(undefined, 'token-a'), { code: 'unauthenticated' });
  await unregisterToken('b', 'token-a');
  await unregisterToken('a', 'token-a', staleRegistration);
  assert.deepEqual(await readTokens('a'), ['token-a']);

  await unregisterToken(undefined, 'token-a', currentRegistration);
  assert.deepEqual(await readTokens('a'), []);
});

test('drops the oldest token beyond MAX_TOKENS_PER_USER', async (t) => {
  const { readTokens, registerToken, services } = await createFixture(t);
  const expectedTokens = times(MAX_TOKENS_PER_USER, (index) => `token-${index}`);
  for (const token of expectedTokens) {
    services.clock.nowMs += 1;
    await registerToken('a', token);
  }
  assert.deepEqual(await readTokens('a'), expectedTokens);
});

test('stores no token without a users document or while the relay is unreachable', async (t) => {
  const { readAlertsEnabled, readTokens, registerToken, relay } = await createFixture(t);
  await assert.rejects(registerToken('c', 'token-c'), { code: 'failed-precondition' });
  assert.deepEqual(await readTokens('c'), []);

  relay.getReply = () => ({ status: 502 });
  await assert.rejects(registerToken('b', 'token-b'), {
    code: 'unavailable',
    details: { reason: 'push_unavailable' },
  });
  assert.deepEqual([await readTokens('b'), await readAlertsEnabled('b')], [[], false]);
});
