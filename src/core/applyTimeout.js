import pTimeout from 'p-timeout';
import { createAppError } from './errors';

/** Rejects with a transient error when `promise` is still pending after `timeoutMs`. */
export function applyTimeout(promise, timeoutMs) {
  return pTimeout(promise, {
    milliseconds: timeoutMs,
    fallback() {
      throw createAppError('deadline-exceeded', null, `No reply within ${timeoutMs} ms`);
    },
  });
}
