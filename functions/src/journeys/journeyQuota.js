// quotas/{uid}.journeys lists `{ id, is_reserved, expires_at }`. An entry counts against the limit
// until it expires, so the reservation of a terminated invocation needs no cleanup.
import { getJourneyAllowance } from '@setward/domain/journeys';
import { toRecord } from '@setward/domain/records';
import { DAY_MS, HOUR_MS } from '@setward/domain/time';
import { FieldValue } from 'firebase-admin/firestore';
import isEqual from 'lodash/isEqual.js';
import { createError } from '../core/createError.js';
import { checkRateLimit } from '../core/rateLimit.js';

export const GENERATION_TIMEOUT_SECONDS = 70;
export const RESERVATION_TTL_MS = (GENERATION_TIMEOUT_SECONDS + 5) * 1000;
// A failed generation uses no quota but can still cost a model call.
export const ATTEMPT_LIMIT = { name: 'generate_journey', maxCount: 60, windowMs: HOUR_MS };

function toStoredEntry(entry) {
  return { ...entry, expires_at: new Date(entry.expires_at) };
}

async function readQuota({ db, uid, getNowMs }, transaction, excludedEntry) {
  const snapshot = await transaction.get(db.doc(`quotas/${uid}`));
  return {
    entries: (toRecord(snapshot)?.journeys ?? []).filter(
      (entry) => entry.expires_at > getNowMs() && !isEqual(entry, excludedEntry),
    ),
    writeEntries(entries) {
      transaction.set(snapshot.ref, { journeys: entries.map(toStoredEntry) }, { merge: true });
    },
  };
}

async function readUserAndJourney({ db, uid }, transaction, journeyId) {
  const [user, journey] = (
    await transaction.getAll(db.doc(`users/${uid}`), db.doc(`journeys/${journeyId}`))
  ).map(toRecord);
  if (journey && journey.user_id !== uid) {
    throw createError('permission-denied', 'not_allowed', `Journey ${journeyId} has another owner`);
  }
  return { user, journey };
}

function assertBelowLimit(entries, user, nowMs) {
  const { maxCount, remainingCount, availableAt } = getJourneyAllowance(entries, user, nowMs);
  if (remainingCount === 0) {
    throw createError(
      'resource-exhausted',
      'journey_limit',
      `The plan allows ${maxCount} journeys in 24 hours`,
      { available_at: availableAt },
    );
  }
}

/**
 * Resolves to `{ journey }` when `journeyId` exists, to `{}` while another call is generating it,
 * and otherwise to `{ reservation, user }`. The id of a deleted journey is reserved like a new one.
 */
export function reserveJourney(context, journeyId) {
  return context.db.runTransaction(async (transaction) => {
    const { entries, writeEntries } = await readQuota(context, transaction);
    const { user, journey } = await readUserAndJourney(context, transaction, journeyId);
    if (journey) {
      return { journey };
    }
    if (entries.some((entry) => entry.id === journeyId && entry.is_reserved)) {
      return {};
    }
    const nowMs = context.getNowMs();
    assertBelowLimit(entries, user, nowMs);
    const recordAttempt = await checkRateLimit(context, transaction, ATTEMPT_LIMIT, context.uid);
    const reservation = {
      id: journeyId,
      is_reserved: true,
      expires_at: nowMs + RESERVATION_TTL_MS,
    };
    recordAttempt();
    writeEntries([...entries, reservation]);
    return { reservation, user };
  });
}

/** Stores the journey and turns its reservation into a use, atomically. Resolves to the journey. */
export function commitJourney(context, reservation, fields) {
  const { db, uid, getNowMs } = context;
  const { id } = reservation;
  return db.runTransaction(async (transaction) => {
    const { entries, writeEntries } = await readQuota(context, transaction, reservation);
    const { user, journey } = await readUserAndJourney(context, transaction, id);
    if ((await transaction.get(db.doc(`deletions/${uid}`))).exists) {
      throw createError('permission-denied', 'account_deleted', `User ${uid} is deleted`);
    }
    if (journey) {
      return journey;
    }
    const nowMs = getNowMs();
    if (reservation.expires_at <= nowMs) {
      assertBelowLimit(entries, user, nowMs);
    }
    const document = { ...fields, user_id: uid, is_saved: false, created_at: new Date(nowMs) };
    transaction.create(db.doc(`journeys/${id}`), document);
    writeEntries([...entries, { id, is_reserved: false, expires_at: nowMs + DAY_MS }]);
    return { ...document, id };
  });
}

/** Removes the reservation. If this write fails, the reservation still expires. */
export async function releaseReservation({ db, uid, logger }, reservation) {
  await db
    .doc(`quotas/${uid}`)
    .update({ journeys: FieldValue.arrayRemove(toStoredEntry(reservation)) })
    .catch((error) => logger.warn(`Reservation ${reservation.id} was not released`, error));
}
