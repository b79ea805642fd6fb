import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestServices } from '../../functions/src/testing/createTestServices.js';

test('installs the index guard in each test process', () => {
  const query = createTestServices().db.collection('posts').where('kind', '==', 'story');
  assert.throws(() => query.orderBy('rating').get(), /index/i);
});
