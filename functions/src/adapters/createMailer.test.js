import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { createSmtpServer } from '../../../dev/fakeMail/createSmtpServer.js';
import { createMailer } from './createMailer.js';

const MAIL_FROM = 'hello@setward.test';
const MESSAGE = { to: 'a+b@setward.test', subject: 'ログイン', text: 'Código', html: '<p>é</p>' };

async function listenOnLoopback(testContext, server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  testContext.after(() => server.close());
  return `smtp://127.0.0.1:${server.address().port}`;
}

test('returns null when a setting is missing', () => {
  assert.equal(createMailer({ MAIL_FROM }), null);
});

test('delivers both parts of a mail over SMTP', async (t) => {
  const messages = [];
  const { server } = createSmtpServer((message) => messages.push(message));
  await createMailer({ SMTP_URL: await listenOnLoopback(t, server), MAIL_FROM }).sendMail(MESSAGE);
  assert.deepEqual(messages, [{ ...MESSAGE, from: MAIL_FROM }]);
});

test('times out on a server that sends no greeting', { timeout: 25_000 }, async (t) => {
  const SMTP_URL = await listenOnLoopback(
    t,
    createServer((socket) => socket.resume()),
  );
  await assert.rejects(createMailer({ SMTP_URL, MAIL_FROM }, 50).sendMail(MESSAGE), {
    code: 'ETIMEDOUT',
  });
});
