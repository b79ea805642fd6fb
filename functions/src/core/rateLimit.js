import { MINUTE_MS } from '@setward/domain/time';
import { createError } from './createError.js';

function getLimitReference(db, { name }, subjectId) {
  return db.doc(`rate_limits/${subjectId}_${name}`);
}

/**
 * Checks a sliding-window limit among the reads of `transaction`, and returns `recordEvent`, which
 * the caller invokes among its writes. At the limit it throws `resource-exhausted` with the details
 * `retry_at` (epoch ms) and `count` (minutes until then).
 *
 * @param limit `{ name, maxCount, windowMs, reason }`; `reason` defaults to 'rate_limited'
 * @param subjectId whose events are counted: a uid, or the hash of an address
 */
export async function checkRateLimit({ db, getNowMs }, transaction, limit, subjectId) {
  const { name, maxCount, windowMs, reason = 'rate_limited' } = limit;
  const reference = getLimitReference(db, limit, subjectId);
  const snapshot = await transaction.get(reference);
  const nowMs = getNowMs();
  const eventTimesMs = (snapshot.get('event_times_ms') ?? []).filter(
    (timeMs) => timeMs > nowMs - windowMs,
  );
  if (eventTimesMs.length >= maxCount) {
    const retryAtMs = eventTimesMs.at(-maxCount) + windowMs;
    throw createError(
      'resource-exhausted',
      reason,
      `Limit ${name} allows ${maxCount} events in ${windowMs} ms`,
      { retry_at: retryAtMs, count: Math.ceil((retryAtMs - nowMs) / MINUTE_MS) },
    );
  }
  return function recordEvent() {
    transaction.set(reference, {
      subject_id: subjectId,
      event_times_ms: [...eventTimesMs, nowMs],
      expires_at: new Date(nowMs + windowMs),
    });
  };
}

/** Checks `limit` and counts one event, in a transaction of its own. */
export function consumeRateLimit(services, limit, subjectId) {
  return services.db.runTransaction(async (transaction) => {
    const recordEvent = await checkRateLimit(services, transaction, limit, subjectId);
    recordEvent();
  });
}

/** Removes the latest counted event, for an operation that failed after it was counted. */
export function releaseRateLimit({ db }, limit, subjectId) {
  return db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getLimitReference(db, limit, subjectId));
    transaction.update(snapshot.ref, {
      event_times_ms: snapshot.get('event_times_ms').slice(0, -1),
    });
  });
}
