import { purchaseSchema } from '@setward/domain/schemas/premium';
import { HOUR_MS } from '@setward/domain/time';
import { createError } from '../core/createError.js';
import { defineCallable } from '../core/defineCallable.js';
import { consumeRateLimit } from '../core/rateLimit.js';
import { saveSubscription } from './saveSubscription.js';

// Each verification uses the store's API quota, which all users share.
const VERIFICATION_LIMIT = { name: 'verify_purchase', maxCount: 60, windowMs: HOUR_MS };

/** Replies with the subscription's `state`: 'active', 'pending' or 'inactive'. */
export const verifyPurchase = defineCallable({
  access: 'member',
  schema: purchaseSchema,
  async handle(context, { platform, purchase_token: token }) {
    const { getNowMs, logger, purchaseVerifiers, uid } = context;
    await consumeRateLimit(context, VERIFICATION_LIMIT, uid);
    const verifier = await purchaseVerifiers.loadVerifier(platform);
    const checkedAtMs = getNowMs();
    const subscription = await verifier.verifyToken(token);
    if (!subscription) {
      const message = 'purchase_token names no Premium subscription';
      throw createError('not-found', 'purchase_invalid', message);
    }

    const record = await saveSubscription(context, subscription, { checkedAtMs, claimantId: uid });
    if (!record || record.state === 'replaced') {
      return { state: 'inactive' };
    }
    if (record.state === 'active') {
      // The app and the store notification also acknowledge, so a failure does not fail the call.
      await subscription.acknowledgePurchase?.().catch((error) => logger.warn(error.message));
    }
    if (record.user_id !== uid) {
      const message = `The subscription does not belong to user ${uid}`;
      throw createError('permission-denied', 'purchase_other_account', message);
    }
    return { state: record.state };
  },
});
