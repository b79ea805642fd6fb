import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { test } from 'node:test';
import { jwtVerify, UnsecuredJWT } from 'jose';
import { createAppleAuth } from '../adapters/createAppleAuth.js';
import { createTestServices, runCallable } from '../testing/createTestServices.js';
import { startHttpServer } from '../testing/startHttpServer.js';
import { deleteAccount, finishAccountDeletions } from './accountDeletion.js';
import { HANDLE_LIFETIME_MS, receiveAppleCallback, redeemAppleHandle } from './appleSignIn.js';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const APPLE_SETTINGS = {
  APPLE_SERVICES_ID: 'app.setward.web',
  APPLE_TEAM_ID: 'TEAM',
  APPLE_KEY_ID: 'KEY',
  APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
};
const SUBJECT = '001234.abcdef';
const RAW_NONCE = 'abc';
const HASHED_NONCE = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';
const ID_TOKEN = new UnsecuredJWT({ sub: SUBJECT, nonce: HASHED_NONCE }).encode();
const TOKEN_REPLY = { body: { id_token: ID_TOKEN, refresh_token: 'refresh-1' } };

async function createFixture(testContext) {
  const apple = { reply: TOKEN_REPLY };
  const { url, requests } = await startHttpServer(testContext, () => apple.reply);
  const services = createTestServices({
    appleAuth: createAppleAuth(APPLE_SETTINGS, url),
    mediaStore: { async removeUserFiles() {} },
  });
  return {
    apple,
    services,
    getForms: (path) =>
      requests
        .filter((request) => request.url === path)
        .map(({ body }) => Object.fromEntries(new URLSearchParams(String(body)))),
    postCallback: (fields) =>
      new Promise((resolve) =>
        receiveAppleCallback.run(
          services,
          { method: 'POST', body: { state: 's&1', code: 'code-1', id_token: ID_TOKEN, ...fields } },
          {
            redirect: (status, location) => resolve(location),
            status: (status) => ({ send: () => resolve(status) }),
          },
        ),
      ),
    redeemHandle: (location, rawNonce = RAW_NONCE) =>
      runCallable(redeemAppleHandle, services, {
        handle: new URL(location).searchParams.get('handle'),
        raw_nonce: rawNonce,
      }),
  };
}

test('exchanges the code and hands the ID token over once, for the matching nonce', async (t) => {
  const { getForms, postCallback, redeemHandle } = await createFixture(t);
  const location = await postCallback({ user: '{"name":{"firstName":" Sam ","lastName":"Lee"}}' });

  assert.match(location, /^setward:\/\/apple-callback\?handle=[\w-]{43}&state=s%261$/);
  const [{ client_secret, ...form }] = getForms('/auth/token');
  assert.deepEqual(form, {
    grant_type: 'authorization_code',
    code: 'code-1',
    client_id: 'app.setward.web',
    redirect_uri: 'https://links.setward.test/receiveAppleCallback',
  });
  const { protectedHeader } = await jwtVerify(client_secret, publicKey, {
    issuer: 'TEAM',
    subject: 'app.setward.web',
    audience: 'https://appleid.apple.com',
  });
  assert.deepEqual(protectedHeader, { alg: 'ES256', kid: 'KEY' });

  await assert.rejects(redeemHandle(location, HASHED_NONCE), { code: 'permission-denied' });
  assert.deepEqual(await redeemHandle(location), { id_token: ID_TOKEN, suggested_name: 'Sam' });
  await assert.rejects(redeemHandle(location), { code: 'permission-denied' });
});

test('ignores a malformed user field, and expires a handle', async (t) => {
  const { services, postCallback, redeemHandle } = await createFixture(t);
  assert.equal((await redeemHandle(await postCallback({ user: '{' }))).suggested_name, '');
  const location = await postCallback();
  services.clock.nowMs += HANDLE_LIFETIME_MS;
  await assert.rejects(redeemHandle(location), { code: 'permission-denied' });
});

test('stores nothing for a cancellation, a refused code or a malformed post', async (t) => {
  const { apple, services, postCallback } = await createFixture(t);
  const otherToken = new UnsecuredJWT({ sub: 'other', nonce: HASHED_NONCE }).encode();
  assert.equal(await postCallback({ state: undefined }), 400);
  assert.match(await postCallback({ error: 'user_cancelled_authorize' }), /error=user_cancelled/);
  assert.match(await postCallback({ id_token: otherToken }), /error=server_error/);
  apple.reply = { status: 400, body: { error: 'invalid_grant' } };
  assert.match(await postCallback(), /error=server_error/);
  services.appleAuth = createAppleAuth({});
  assert.match(await postCallback(), /error=server_error/);
  assert.deepEqual(await services.db.listCollections(), []);
});

test('revokes the grant of a deleted account, retrying until Apple accepts', async (t) => {
  const { apple, services, getForms, postCallback, redeemHandle } = await createFixture(t);
  await redeemHandle(await postCallback());
  await services.auth.importUsers([
    { uid: 'u1', providerData: [{ providerId: 'apple.com', uid: SUBJECT }] },
  ]);
  apple.reply = { status: 503 };
  await runCallable(deleteAccount, services, {}, { uid: 'u1' });
  apple.reply = {};
  await finishAccountDeletions.run(services);
  await finishAccountDeletions.run(services);

  assert.deepEqual(
    getForms('/auth/revoke').map(({ token, token_type_hint }) => `${token_type_hint} ${token}`),
    ['refresh_token refresh-1', 'refresh_token refresh-1'],
  );
  assert.ok((await services.db.collection('apple_grants').get()).empty);
});
