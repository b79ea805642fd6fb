import { buildAccountDocuments } from '@setward/domain/users';

/** Writes the `users` and `profiles` documents of a member. */
export async function createMemberDocuments({ db }, uid, { user, profile } = {}) {
  const defaults = buildAccountDocuments('en', new Date());
  await db
    .batch()
    .set(db.doc(`users/${uid}`), { ...defaults.user, ...user })
    .set(db.doc(`profiles/${uid}`), { ...defaults.profile, display_name: 'Alex', ...profile })
    .commit();
}
