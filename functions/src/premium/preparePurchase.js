import { randomUUID } from 'node:crypto';
import { isPremiumUser } from '@setward/domain/plans';
import { toRecord } from '@setward/domain/records';
import { checkoutSchema } from '@setward/domain/schemas/premium';
import { createError } from '../core/createError.js';
import { defineCallable } from '../core/defineCallable.js';

/**
 * Returns the token by which the stores identify the account; the App Store accepts only a UUID.
 * It fails before any payment when the purchase could not be verified or would be a second one.
 */
export const preparePurchase = defineCallable({
  access: 'member',
  schema: checkoutSchema,
  async handle({ db, getNowMs, purchaseVerifiers, uid }, { platform }) {
    await purchaseVerifiers.loadVerifier(platform);
    return db.runTransaction(async (transaction) => {
      const reference = db.doc(`users/${uid}`);
      const user = toRecord(await transaction.get(reference));
      if (!user) {
        throw createError('failed-precondition', 'sign_in_required', `users/${uid} does not exist`);
      }
      if (isPremiumUser(user, getNowMs())) {
        throw createError('already-exists', 'already_premium', `User ${uid} is premium`);
      }
      const accountToken = user.store_account_token ?? randomUUID();
      transaction.update(reference, { store_account_token: accountToken });
      return { account_token: accountToken };
    });
  },
});
