import { UNSAVED_JOURNEY_TTL_MS } from '@setward/domain/journeys';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { defineTrigger } from '../core/defineTrigger.js';

export const EXPIRY_BATCH_SIZE = 200;

export const expireJourneys = defineTrigger({
  trigger: onSchedule,
  options: { schedule: 'every 6 hours', timeoutSeconds: 540 },
  async handle({ db, getNowMs }) {
    const expiredJourneys = db
      .collection('journeys')
      .where('is_saved', '==', false)
      .where('created_at', '<=', new Date(getNowMs() - UNSAVED_JOURNEY_TTL_MS))
      .select()
      .limit(EXPIRY_BATCH_SIZE);
    let deletedCount;
    do {
      // The transaction prevents deleting a journey that is saved after the query.
      deletedCount = await db.runTransaction(async (transaction) => {
        const snapshot = await transaction.get(expiredJourneys);
        snapshot.forEach(({ ref }) => transaction.delete(ref));
        return snapshot.size;
      });
    } while (deletedCount === EXPIRY_BATCH_SIZE);
  },
});
