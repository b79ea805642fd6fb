import { Firestore, GrpcStatus } from 'firebase-admin/firestore';
import once from 'lodash/once.js';

function rethrowTransactionError(error) {
  if (error.details === 'Transaction is invalid or closed.') {
    error.code = GrpcStatus.ABORTED;
  }
  throw error;
}

/**
 * Makes firebase-admin retry a transaction that the emulator closed under lock contention. A query
 * in it fails with an INVALID_ARGUMENT whose message the SDK does not recognize as retryable.
 */
export const installTransactionRetry = once(() => {
  const { runTransaction } = Firestore.prototype;
  Firestore.prototype.runTransaction = function (updateFunction, options) {
    const runAttempt = (transaction) => updateFunction(transaction).catch(rethrowTransactionError);
    return runTransaction.call(this, runAttempt, options);
  };
});
