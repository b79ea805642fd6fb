// The request's position is used in memory only: it reaches no document, log entry or error message.
import { decideAlert } from '@setward/domain/alertRules';
import { getDistanceMeters } from '@setward/domain/geo';
import { getRelationId, toRecord } from '@setward/domain/records';
import { alertCheckSchema } from '@setward/domain/schemas/alerts';
import { FieldValue } from 'firebase-admin/firestore';
import { readNearbyPins } from '../catalog/readNearbyPins.js';
import { createError } from '../core/createError.js';
import { defineCallable } from '../core/defineCallable.js';
import { buildAlertPayload } from './buildAlertPayload.js';

function toStoredAlert(alert) {
  return { ...alert, sent_at: new Date(alert.sent_at) };
}

function createDisabledError(uid) {
  return createError('failed-precondition', 'alerts_disabled', `User ${uid} has no push token`);
}

/** Decides and counts the alert in one transaction, so that concurrent checks send one push. */
function reserveAlert({ db, getNowMs, uid }, fix) {
  return db.runTransaction(async (transaction) => {
    const quotaReference = db.doc(`quotas/${uid}`);
    const snapshots = await transaction.getAll(db.doc(`users/${uid}`), quotaReference);
    const [user, quota] = snapshots.map(toRecord);
    if (!user?.alerts_enabled) {
      throw createDisabledError(uid);
    }
    const decision = await decideAlert(
      { fix, radiusMeters: user.alert_radius_m, alerts: quota?.alerts ?? [], nowMs: getNowMs() },
      (point, radiusMeters) => readNearbyPins(db, point, radiusMeters),
    );
    if (decision.pin) {
      const alerts = decision.alerts.map(toStoredAlert);
      transaction.set(quotaReference, { alerts }, { merge: true });
    }
    return { ...decision, locale: user.locale };
  });
}

async function sendAlert({ logger, pushGateway, uid }, payload) {
  const { deliveredCount, failureMessages } = await pushGateway.send(uid, payload);
  if (failureMessages.length > 0) {
    logger.warn('The push relay did not accept an alert', { failureMessages });
  }
  if (deliveredCount === 0) {
    throw failureMessages.length > 0
      ? createError('unavailable', 'push_unavailable', 'The push relay accepted no message')
      : createDisabledError(uid);
  }
}

export const checkNearbyAlerts = defineCallable({
  access: 'member',
  schema: alertCheckSchema,
  async handle(context, { unit_system: unitSystem, ...fix }) {
    const { db, uid } = context;
    const { pin, alerts, reply, locale } = await reserveAlert(context, fix);
    if (!pin) {
      return reply;
    }
    const quotaReference = db.doc(`quotas/${uid}`);
    const alert = toStoredAlert(alerts.at(-1));
    try {
      const distanceMeters = getDistanceMeters(fix, pin);
      await sendAlert(context, buildAlertPayload({ pin, distanceMeters, locale, unitSystem }));
    } catch (error) {
      await quotaReference.update({ alerts: FieldValue.arrayRemove(alert) });
      throw error;
    }
    await db
      .batch()
      // This changes nothing, but fails the batch when the account was deleted during the send.
      .update(quotaReference, { alerts: FieldValue.arrayUnion(alert) })
      .set(db.doc(`alert_logs/${getRelationId(uid, pin.id)}`), {
        user_id: uid,
        location_id: pin.id,
        sent_at: alert.sent_at,
        location: pin,
      })
      .commit();
    return reply;
  },
});
