import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDisplayDistance, getUnitSystem } from './distanceFormat.js';

test('uses miles only for English with a US or GB region', () => {
  assert.equal(getUnitSystem('en', 'US'), 'imperial');
  assert.equal(getUnitSystem('en', 'GB'), 'imperial');
  assert.equal(getUnitSystem('en', 'AU'), 'metric');
  assert.equal(getUnitSystem('es', 'US'), 'metric');
});

test('selects the unit after rounding', () => {
  assert.deepEqual(getDisplayDistance(604, 'metric'), { value: 600, unit: 'meter' });
  assert.deepEqual(getDisplayDistance(998, 'metric'), { value: 1, unit: 'kilometer' });
  assert.deepEqual(getDisplayDistance(343_556, 'metric'), { value: 344, unit: 'kilometer' });
  assert.deepEqual(getDisplayDistance(100, 'imperial'), { value: 330, unit: 'foot' });
  assert.deepEqual(getDisplayDistance(2000, 'imperial'), { value: 1.2, unit: 'mile' });
});
