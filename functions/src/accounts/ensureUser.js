import { localeSchema } from '@setward/domain/schemas/common';
import { buildAccountDocuments } from '@setward/domain/users';
import { z } from 'zod';
import { defineCallable } from '../core/defineCallable.js';

/** Creates whichever of the caller's `users` and `profiles` documents is missing. */
export const ensureUser = defineCallable({
  access: 'member',
  schema: z.object({ locale: localeSchema }),
  async handle({ auth, db, getNowMs, uid }, { locale }) {
    const { customClaims } = await auth.getUser(uid);
    const defaults = buildAccountDocuments(locale, new Date(getNowMs()));
    await db.runTransaction(async (transaction) => {
      const [deletion, user, profile] = await transaction.getAll(
        ...['deletions', 'users', 'profiles'].map((collection) => db.doc(`${collection}/${uid}`)),
      );
      // The deletion can start after this request was authorized.
      if (deletion.exists) {
        return;
      }
      if (!user.exists) {
        const role = customClaims?.curator ? 'curator' : defaults.user.role;
        transaction.create(user.ref, { ...defaults.user, role });
      }
      if (!profile.exists) {
        transaction.create(profile.ref, defaults.profile);
      }
    });
  },
});
