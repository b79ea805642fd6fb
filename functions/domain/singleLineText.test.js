import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toSingleLine } from './singleLineText.js';

test('replaces line breaks and bidirectional overrides with one space', () => {
  assert.equal(toSingleLine(' Roman\r\n\tHoliday\u202E '), 'Roman Holiday');
});

test('truncates to maxLength without splitting a surrogate pair', () => {
  assert.equal(toSingleLine('Rome', 4), 'Rome');
  assert.equal(toSingleLine('Roman', 4), 'Rom…');
  assert.equal(toSingleLine('🎬🎬🎬', 4), '🎬…');
});
