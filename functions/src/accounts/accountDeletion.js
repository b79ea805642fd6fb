import { DAY_MS, HOUR_MS } from '@setward/domain/time';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { z } from 'zod';
import { defineCallable } from '../core/defineCallable.js';
import { defineTrigger } from '../core/defineTrigger.js';
import { getAppleGrantReference } from './appleSignIn.js';
import { eraseUserDocuments } from './eraseUserDocuments.js';
import { ignoreMissingUser } from './ignoreMissingUser.js';

// Requests and upload URLs that were authorized before the marker can write until they expire.
export const FINAL_PASS_DELAY_MS = HOUR_MS;
const MARKER_RETENTION_MS = 28 * DAY_MS;
const TIMEOUT_SECONDS = 540;

async function revokeAppleGrant({ appleAuth }, marker) {
  const refreshToken = marker.get('apple_refresh_token');
  if (refreshToken) {
    await appleAuth.revokeRefreshToken(refreshToken);
    await marker.ref.update({ apple_refresh_token: null });
  }
}

/** Runs every idempotent deletion step, even if some fail. Resolves to whether all succeeded. */
async function eraseAccount(services, marker) {
  const { auth, db, logger, mediaStore } = services;
  const uid = marker.id;
  const results = await Promise.allSettled([
    auth.deleteUser(uid).catch(ignoreMissingUser),
    eraseUserDocuments(db, uid),
    mediaStore.removeUserFiles(uid),
    revokeAppleGrant(services, marker),
  ]);
  const failures = results.filter(({ status }) => status === 'rejected');
  failures.forEach(({ reason }) => logger.error(`A deletion step failed for uid ${uid}`, reason));
  return failures.length === 0;
}

// The Apple grant moves into the marker, because the same Apple ID can open a new account, and
// store a new grant, before the final pass.
async function createMarker({ auth, db, getNowMs, uid }) {
  const reference = db.doc(`deletions/${uid}`);
  const user = await auth.getUser(uid).catch(ignoreMissingUser);
  const grantReference = user && getAppleGrantReference(db, user);
  await db.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) {
      return;
    }
    const grant = grantReference && (await transaction.get(grantReference));
    transaction.create(reference, {
      requested_at: new Date(getNowMs()),
      completed_at: null,
      apple_refresh_token: grant?.get('refresh_token') ?? null,
    });
    if (grant) {
      transaction.delete(grant.ref);
    }
  });
  return reference.get();
}

/** Succeeds once the marker is written, since finishAccountDeletions repeats any failed step. */
export const deleteAccount = defineCallable({
  access: 'member',
  schema: z.object({}),
  options: { timeoutSeconds: TIMEOUT_SECONDS },
  async handle(context) {
    await eraseAccount(context, await createMarker(context));
  },
});

export const finishAccountDeletions = defineTrigger({
  trigger: onSchedule,
  options: { schedule: 'every 1 hours', timeoutSeconds: TIMEOUT_SECONDS },
  async handle(services) {
    const { db, getNowMs } = services;
    const markers = await db.collection('deletions').where('completed_at', '==', null).get();
    for (const marker of markers.docs) {
      const nowMs = getNowMs();
      const isFinalPass = nowMs - marker.get('requested_at').toMillis() >= FINAL_PASS_DELAY_MS;
      if ((await eraseAccount(services, marker)) && isFinalPass) {
        await marker.ref.update({
          completed_at: new Date(nowMs),
          expires_at: new Date(nowMs + MARKER_RETENTION_MS),
        });
      }
    }
  },
});
