import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMissingDocumentPolling, POLL_INTERVAL_MS } from './addMissingDocumentPolling.js';

const DOCUMENT_SPEC = { collection: 'blocks', id: 'block-1' };
const RECORD = { id: 'block-1' };

function createFixture({ mock }) {
  mock.timers.enable({ apis: ['setTimeout'] });
  const events = [];
  const callbacks = new Set();
  const { listenToRecords } = addMissingDocumentPolling({
    listenToRecords(spec, onRecords) {
      events.push('open');
      callbacks.add(onRecords);
      return () => {
        events.push('close');
        callbacks.delete(onRecords);
      };
    },
  });
  return {
    events,
    listenToRecords,
    emitRecords: (records) => callbacks.forEach((callback) => callback(records)),
    advanceInterval: () => mock.timers.tick(POLL_INTERVAL_MS),
  };
}

test('polls until the document exists, and reports its absence once', (context) => {
  const { events, listenToRecords, emitRecords, advanceInterval } = createFixture(context);
  const snapshots = [];
  listenToRecords(DOCUMENT_SPEC, (records) => snapshots.push(records));
  for (const records of [[], [], [RECORD]]) {
    emitRecords(records);
    advanceInterval();
  }
  assert.deepEqual(snapshots, [[], [RECORD]]);
  assert.deepEqual(events, ['open', 'close', 'open', 'close', 'open']);
});

test('closes every listener of a missing document before it opens one', (context) => {
  const { events, listenToRecords, emitRecords, advanceInterval } = createFixture(context);
  listenToRecords(DOCUMENT_SPEC, () => {});
  listenToRecords(DOCUMENT_SPEC, () => {});
  emitRecords([]);
  advanceInterval();
  assert.deepEqual(events, ['open', 'open', 'close', 'close', 'open', 'open']);
});

test('polls neither an empty query nor a closed listener', (context) => {
  const { events, listenToRecords, emitRecords, advanceInterval } = createFixture(context);
  listenToRecords({ collection: 'blocks' }, () => {});
  const unsubscribe = listenToRecords(DOCUMENT_SPEC, () => {});
  emitRecords([]);
  unsubscribe();
  advanceInterval();
  assert.deepEqual(events, ['open', 'open', 'close']);
});
