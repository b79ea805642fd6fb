import assert from 'node:assert/strict';
import { test } from 'node:test';
import { GrpcStatus } from 'firebase-admin/firestore';
import { connectToStack } from './connectToStack.js';

function runWithFailedFirstAttempt(details) {
  let attemptCount = 0;
  return connectToStack().db.runTransaction(async () => {
    attemptCount += 1;
    if (attemptCount === 1) {
      throw Object.assign(new Error(details), { code: GrpcStatus.INVALID_ARGUMENT, details });
    }
    return attemptCount;
  });
}

test('retries a closed transaction, and no other INVALID_ARGUMENT', async () => {
  assert.equal(await runWithFailedFirstAttempt('Transaction is invalid or closed.'), 2);
  await assert.rejects(runWithFailedFirstAttempt('The document is too large.'), {
    code: GrpcStatus.INVALID_ARGUMENT,
  });
});
