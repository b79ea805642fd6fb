import assert from 'node:assert/strict';
import { test } from 'node:test';
import { GrpcStatus } from 'firebase-admin/firestore';
import { z } from 'zod';
import { createTestServices, runCallable } from '../testing/createTestServices.js';
import { defineCallable } from './defineCallable.js';

const services = createTestServices();

function createCallable(access, handle = ({ uid }, input) => ({ uid, ...input })) {
  return defineCallable({ access, schema: z.object({ name: z.string().trim() }), handle });
}

test('passes the uid and the parsed input to the handler', async () => {
  const reply = await runCallable(
    createCallable('member'),
    services,
    { name: ' a ' },
    { uid: 'u1' },
  );
  assert.deepEqual(reply, { uid: 'u1', name: 'a' });
});

test('rejects a guest, a missing curator claim and malformed input', async () => {
  await assert.rejects(runCallable(createCallable('member'), services, { name: 'a' }), {
    code: 'unauthenticated',
  });
  await assert.rejects(
    runCallable(createCallable('curator'), services, { name: 'a' }, { uid: 'u1' }),
    { code: 'permission-denied' },
  );
  await assert.rejects(runCallable(createCallable('public'), services, null), {
    code: 'invalid-argument',
  });
});

test('rejects a uid that has a deletion marker', async () => {
  await services.db.doc('deletions/u2').set({});
  await assert.rejects(
    runCallable(createCallable('member'), services, { name: 'a' }, { uid: 'u2' }),
    { details: { reason: 'account_deleted' } },
  );
});

test('maps an aborted transaction to a retryable error', async () => {
  const callable = createCallable('public', () => Promise.reject({ code: GrpcStatus.ABORTED }));
  await assert.rejects(runCallable(callable, services, { name: 'a' }), { code: 'unavailable' });
});

test('returns dates as epoch milliseconds', async () => {
  const callable = createCallable('public', () => ({ created_at: new Date(5) }));
  assert.deepEqual(await runCallable(callable, services, { name: 'a' }), { created_at: 5 });
});
