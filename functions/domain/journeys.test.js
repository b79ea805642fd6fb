import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getFeasibleDayCount, getJourneyAllowance } from './journeys.js';

const NOW_MS = 100;
const PREMIUM_USER = { is_premium: true, premium_until: NOW_MS + 1 };
const LAPSED_USER = { is_premium: true, premium_until: NOW_MS };

for (const [description, user, expiryTimes, expected] of [
  ['ignores an expired entry', {}, [100, 200, 300], { maxCount: 3, remainingCount: 1 }],
  [
    'reports the first expiry at the limit',
    {},
    [400, 200, 300],
    { maxCount: 3, remainingCount: 0, availableAt: 200 },
  ],
  ['allows 30 with premium', PREMIUM_USER, [200, 300, 400], { maxCount: 30, remainingCount: 27 }],
  [
    'reports the expiry that ends the excess after premium lapses',
    LAPSED_USER,
    [200, 300, 400, 500, 600],
    { maxCount: 3, remainingCount: 0, availableAt: 400 },
  ],
]) {
  test(`getJourneyAllowance ${description}`, () => {
    const entries = expiryTimes.map((expires_at) => ({ expires_at }));
    assert.deepEqual(getJourneyAllowance(entries, user, NOW_MS), {
      availableAt: undefined,
      ...expected,
    });
  });
}

test('getFeasibleDayCount requires two locations per day', () => {
  assert.deepEqual(
    [1, 2, 5, 80].map((locationCount) => getFeasibleDayCount(3, locationCount)),
    [0, 1, 2, 3],
  );
});
