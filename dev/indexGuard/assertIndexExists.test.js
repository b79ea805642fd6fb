import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertIndexExists } from './assertIndexExists.js';

function createIndex(equalityField) {
  return {
    collectionGroup: 'posts',
    fields: [
      { fieldPath: equalityField, order: 'ASCENDING' },
      { fieldPath: 'created_at', order: 'DESCENDING' },
    ],
  };
}

const INDEX_CONFIG = {
  indexes: [createIndex('state'), createIndex('author_id')],
  fieldOverrides: [{ collectionGroup: 'posts', fieldPath: 'location', indexes: [] }],
};
const NEWEST_FIRST = [
  ['created_at', 'desc'],
  ['id', 'desc'],
];
const VISIBLE = ['state', '==', 'visible'];

const CASES = [
  ['equality filters alone', { where: [VISIBLE, ['kind', '==', 'story']] }, true],
  ['a range on one field', { where: [['created_at', '<', 1]] }, true],
  ['a query that matches a composite index', { where: [VISIBLE], orderBy: NEWEST_FIRST }, true],
  [
    'a query that merges two composite indexes',
    { where: [VISIBLE, ['author_id', 'in', ['a']]], orderBy: NEWEST_FIRST },
    true,
  ],
  [
    'an ordered query with an unindexed filter',
    { where: [VISIBLE, ['kind', '==', 'story']], orderBy: NEWEST_FIRST },
    false,
  ],
  ['the opposite direction', { where: [VISIBLE], orderBy: [['created_at', 'asc']] }, false],
  ['an equality filter with a range', { where: [VISIBLE, ['rating', '>', 0]] }, false],
  ['a filter inside an exempted map', { where: [['location.id', '==', 'l1']] }, false],
];

for (const [name, spec, isIndexed] of CASES) {
  test(`${isIndexed ? 'accepts' : 'rejects'} ${name}`, () => {
    const checkSpec = () => assertIndexExists(INDEX_CONFIG, { collection: 'posts', ...spec });
    if (isIndexed) {
      assert.doesNotThrow(checkSpec);
    } else {
      assert.throws(checkSpec, /has no index on posts/);
    }
  });
}
