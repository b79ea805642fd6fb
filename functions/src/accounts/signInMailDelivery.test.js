import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { createSmtpServer } from '../../../dev/fakeMail/createSmtpServer.js';
import { createMailer } from '../adapters/createMailer.js';
import { createTestServices, runCallable } from '../testing/createTestServices.js';
import { listenOnLoopback } from '../testing/listenOnLoopback.js';
import { ADDRESS_LIMIT, redeemSignInCode, requestSignInLink } from './emailSignIn.js';

const MAIL_FROM = 'hello@setward.test';
const EMAIL = 'robin+film@setward.test';
const STALL_TIMEOUT_MS = 50;
const MAIL_NOT_SENT = { code: 'unavailable', details: { reason: 'mail_not_sent' } };

/** Returns the sign-in callables, with the production mailer connected to `server`. */
async function createFixture(testContext, server, timeoutMs) {
  const port = await listenOnLoopback(testContext, server);
  const mailer = createMailer({ SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM }, timeoutMs);
  const services = createTestServices({ mailer });
  return {
    port,
    logger: services.logger,
    requestMail: (email = EMAIL) =>
      runCallable(requestSignInLink, services, { email, locale: 'ja' }),
    redeemMail: ({ subject }) =>
      runCallable(redeemSignInCode, services, {
        email: EMAIL,
        code: subject.match(/[A-Z\d]{8}/)[0],
      }),
  };
}

test('createMailer returns null when a setting is missing', () => {
  assert.equal(createMailer({ MAIL_FROM }), null);
});

test('a stopped SMTP server costs neither the previous code nor ADDRESS_LIMIT', async (t) => {
  const messages = [];
  const { server } = createSmtpServer((message) => messages.push(message));
  const { port, requestMail, redeemMail } = await createFixture(t, server);
  await requestMail();
  assert.deepEqual([messages[0].from, messages[0].to], [MAIL_FROM, EMAIL]);
  assert.match(messages[0].html, /lang="ja"/);

  await once(server.close(), 'close');
  for (let count = 0; count < ADDRESS_LIMIT.maxCount; count += 1) {
    await assert.rejects(requestMail(), MAIL_NOT_SENT);
  }
  assert.ok((await redeemMail(messages[0])).custom_token);

  await listenOnLoopback(t, server, port);
  await requestMail();
  assert.ok((await redeemMail(messages[1])).custom_token);
});

test('times out on an SMTP server that sends no greeting', async (t) => {
  const server = createServer((socket) => socket.resume());
  const { logger, requestMail } = await createFixture(t, server, STALL_TIMEOUT_MS);
  await assert.rejects(requestMail(), MAIL_NOT_SENT);
  assert.equal(logger.error.mock.calls[0].arguments[1].code, 'ETIMEDOUT');
});

test('reports a rejected recipient without logging the address', async (t) => {
  const { logger, requestMail } = await createFixture(t, createSmtpServer(assert.fail).server);
  await assert.rejects(requestMail('robin@setward.invalid'), {
    details: { reason: 'mail_refused' },
  });
  assert.doesNotMatch(JSON.stringify(logger.error.mock.calls[0].arguments), /robin/);
});
