import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mock, test } from 'node:test';
import { LOCALES } from '@setward/domain/enums';
import { SIGN_IN_CODE_LIFETIME_MS } from '@setward/domain/schemas/signIn';
import { decodeJwt } from 'jose';
import range from 'lodash/range.js';
import { createTestServices, runCallable } from '../testing/createTestServices.js';
import { buildSignInMail } from './buildSignInMail.js';
import {
  ADDRESS_LIMIT,
  CALLER_LIMIT,
  MAX_CODE_ATTEMPTS,
  redeemSignInCode,
  requestSignInLink,
} from './emailSignIn.js';
import { SIGN_IN_MAIL_MESSAGES } from './signInMailMessages.js';

const EMAIL = 'robin+film@setward.test';
const WRONG_CODE = '00000000';

function createFixture() {
  const sendMail = mock.fn();
  const services = createTestServices({ mailer: { sendMail } });
  return {
    services,
    async requestCode(email = EMAIL, caller = {}) {
      const reply = await runCallable(requestSignInLink, services, { email, locale: 'en' }, caller);
      assert.deepEqual(reply, {});
      const [link] = sendMail.mock.calls.at(-1).arguments[0].text.match(/https:\S+/);
      const [requestUrl, fragment] = link.split('#');
      assert.equal(requestUrl, 'https://links.setward.test/openLink/sign-in');
      const searchParams = new URLSearchParams(fragment);
      assert.equal(searchParams.get('email'), email.trim().toLowerCase());
      return searchParams.get('code');
    },
    async redeemCode(code, email = EMAIL, requestId = undefined) {
      const reply = await runCallable(redeemSignInCode, services, {
        email,
        code,
        request_id: requestId,
      });
      return decodeJwt(reply.custom_token).uid;
    },
  };
}

test('creates a verified user, accepts the code once and stores no readable secret', async () => {
  const { services, requestCode, redeemCode } = createFixture();
  const code = await requestCode();
  assert.match(code, /^[A-Z2-9]{8}$/);
  const [stored] = (await services.db.collection('sign_in_codes').get()).docs;
  assert.doesNotMatch([stored.id, ...Object.values(stored.data())].join(), RegExp(`${code}|robin`));
  assert.deepEqual((await services.auth.listUsers()).users, []);

  const user = await services.auth.getUser(await redeemCode(code));

  assert.deepEqual([user.email, user.emailVerified], [EMAIL, true]);
  await assert.rejects(redeemCode(code), { details: { reason: 'code_expired' } });
});

test('accepts the address and the code in any case, spacing or character width', async () => {
  const { services, requestCode, redeemCode } = createFixture();
  const { uid } = await services.auth.createUser({ email: EMAIL });
  const toFullWidth = (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0);
  for (const formatCode of [
    (code) => ` ${code.slice(0, 4)} - ${code.slice(4)}\n`.toLowerCase(),
    (code) => code.replace(/./g, toFullWidth),
  ]) {
    const code = await requestCode(' Robin+Film@Setward.test ');
    assert.equal(await redeemCode(formatCode(code), EMAIL.replace('@', '＠')), uid);
  }
});

test('issues one token when the same code is redeemed concurrently', async () => {
  const { requestCode, redeemCode } = createFixture();
  const code = await requestCode();
  const results = await Promise.allSettled([redeemCode(code), redeemCode(code)]);
  assert.deepEqual(results.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
});

test('accepts a spent code again only with the same request_id', async () => {
  const { requestCode, redeemCode } = createFixture();
  const code = await requestCode();
  const requestId = randomUUID();
  const uid = await redeemCode(code, EMAIL, requestId);
  assert.equal(await redeemCode(code, EMAIL, requestId), uid);
  await assert.rejects(redeemCode(WRONG_CODE, EMAIL, requestId), { code: 'permission-denied' });
  await assert.rejects(redeemCode(code, EMAIL, randomUUID()), {
    details: { reason: 'code_expired' },
  });
});

test('locks a code after MAX_CODE_ATTEMPTS wrong attempts, until a new request', async () => {
  const { requestCode, redeemCode } = createFixture();
  const code = await requestCode();
  for (const count of range(MAX_CODE_ATTEMPTS - 1, 0)) {
    await assert.rejects(redeemCode(WRONG_CODE), { details: { reason: 'code_incorrect', count } });
  }
  for (const attemptedCode of [WRONG_CODE, code]) {
    await assert.rejects(redeemCode(attemptedCode), {
      details: { reason: 'code_locked', count: 0 },
    });
  }
  const newCode = await requestCode();
  await assert.rejects(redeemCode(code), { code: 'permission-denied' });
  assert.ok(await redeemCode(newCode));
});

test('rejects a code for another address, and after SIGN_IN_CODE_LIFETIME_MS', async () => {
  const { services, requestCode, redeemCode } = createFixture();
  const code = await requestCode();
  const expectedError = { details: { reason: 'code_expired' } };
  await assert.rejects(redeemCode(code, 'other@setward.test'), expectedError);
  services.clock.nowMs += SIGN_IN_CODE_LIFETIME_MS;
  await assert.rejects(redeemCode(code), expectedError);
});

test('limits requests per address and per caller, and keeps the last code valid', async () => {
  const { requestCode, redeemCode } = createFixture();
  const expectedError = { code: 'resource-exhausted' };
  const otherCaller = { ip: '192.0.2.1' };
  let code;
  for (let count = 0; count < ADDRESS_LIMIT.maxCount; count += 1) {
    code = await requestCode();
  }
  await assert.rejects(requestCode(EMAIL, otherCaller), expectedError);
  assert.ok(await redeemCode(code));

  for (const index of range(ADDRESS_LIMIT.maxCount, CALLER_LIMIT.maxCount)) {
    await requestCode(`user${index}@setward.test`);
  }
  await assert.rejects(requestCode('last@setward.test'), expectedError);
  assert.ok(await requestCode('last@setward.test', otherCaller));
});

test('keeps the code valid when createCustomToken fails', async (t) => {
  const { services, requestCode, redeemCode } = createFixture();
  t.mock
    .method(services.auth, 'createCustomToken')
    .mock.mockImplementationOnce(() => Promise.reject({ code: 'auth/insufficient-permission' }));
  const code = await requestCode();
  await assert.rejects(redeemCode(code), {
    code: 'unavailable',
    details: { reason: 'sign_in_failed' },
  });
  assert.ok(await redeemCode(code));
});

test('gives a new uid to an address whose deletion was interrupted', async () => {
  const { services, requestCode, redeemCode } = createFixture();
  const { uid } = await services.auth.createUser({ email: EMAIL });
  await services.db.doc(`deletions/${uid}`).set({ completed_at: null });
  assert.notEqual(await redeemCode(await requestCode()), uid);
});

test('names the cause for a malformed address and for a missing mailer', async () => {
  const { services, requestCode } = createFixture();
  for (const email of ['robin', 'a@setward.test, b@setward.test', `${'a'.repeat(250)}@b.test`]) {
    await assert.rejects(requestCode(email), { code: 'invalid-argument' });
  }
  services.mailer = null;
  await assert.rejects(requestCode(), { details: { reason: 'email_sign_in_unavailable' } });
});

test('renders the mail in every locale, with values escaped in the HTML part', () => {
  const values = {
    email: "o'neil@setward.test",
    code: 'ABCD2345',
    link: 'https://a.test/?a=1&b=2',
  };
  for (const locale of LOCALES) {
    const messages = SIGN_IN_MAIL_MESSAGES[locale];
    const { subject, text, html } = buildSignInMail({ ...values, locale });
    assert.deepEqual(Object.keys(messages), Object.keys(SIGN_IN_MAIL_MESSAGES.en));
    assert.match(subject, /ABCD2345/);
    assert.ok([messages.heading, ...Object.values(values)].every((part) => text.includes(part)));
    assert.match(html, /o&#39;neil@.+href="https:\/\/a.test\/\?a=1&amp;b=2".+ABCD2345/s);
  }
});
