import { toRecord } from '@setward/domain/records';

/** Resolves to the public profile with `is_suspended` and `role`, or null for a deleted account. */
export async function readMember(db, uid) {
  const [profile, user] = await db.getAll(db.doc(`profiles/${uid}`), db.doc(`users/${uid}`));
  return profile.exists && user.exists
    ? { ...toRecord(profile), is_suspended: user.get('is_suspended'), role: user.get('role') }
    : null;
}
