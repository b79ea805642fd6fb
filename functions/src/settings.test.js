import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { settingsSchema } from './settings.js';

test('.env.example lists every setting once', () => {
  const text = readFileSync(new URL('../.env.example', import.meta.url), 'utf8');
  const listedNames = text.match(/\b[A-Z_]+(?==|":)/g);
  assert.deepEqual(listedNames.sort(), Object.keys(settingsSchema.shape).sort());
});
