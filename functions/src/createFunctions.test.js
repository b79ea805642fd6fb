import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as deployedFunctions from '../index.js';
import { createFunctions } from './createFunctions.js';
import * as endpoints from './endpoints.js';
import { parseSettings } from './settings.js';

test('index.js has a named export for every endpoint', () => {
  assert.deepEqual(
    Object.entries(deployedFunctions).map(([name, value]) => [name, typeof value]),
    Object.keys(endpoints).map((name) => [name, 'function']),
  );
});

test('every request reports an invalid setting', () => {
  const { expireJourneys } = createFunctions(() => parseSettings({ SMTP_URL: 'not a URL' }));
  assert.throws(() => expireJourneys.run(), /SMTP_URL/);
  assert.throws(() => expireJourneys.run(), /SMTP_URL/);
});
