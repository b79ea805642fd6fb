import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@setward/domain/time';
import { createTestServices } from '../testing/createTestServices.js';
import { consumeRateLimit } from './rateLimit.js';

const LIMIT = { name: 'test', maxCount: 2, windowMs: 10 * MINUTE_MS };

test('counts events per subject in a sliding window, and reports when to retry', async () => {
  const services = createTestServices();
  const retryAtMs = services.clock.nowMs + LIMIT.windowMs;
  await consumeRateLimit(services, LIMIT, 'a');
  services.clock.nowMs += 4 * MINUTE_MS;
  await consumeRateLimit(services, LIMIT, 'a');
  await assert.rejects(consumeRateLimit(services, LIMIT, 'a'), {
    code: 'resource-exhausted',
    details: { reason: 'rate_limited', retry_at: retryAtMs, count: 6 },
  });
  await consumeRateLimit(services, LIMIT, 'b');

  services.clock.nowMs = retryAtMs;
  await consumeRateLimit(services, LIMIT, 'a');
  await assert.rejects(consumeRateLimit(services, LIMIT, 'a'), { code: 'resource-exhausted' });
});
