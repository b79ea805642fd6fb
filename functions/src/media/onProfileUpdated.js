import { onDocumentUpdated } from 'firebase-functions/v2/firestore';
import { defineTrigger } from '../core/defineTrigger.js';

function clearAvatarUrl(db, uid, expectedUrl) {
  return db.runTransaction(async (transaction) => {
    const profile = await transaction.get(db.doc(`profiles/${uid}`));
    if (profile.get('avatar_url') === expectedUrl) {
      transaction.update(profile.ref, { avatar_url: null });
    }
  });
}

// A trigger also covers an edit that was queued offline, and never blocks the app's write queue.
export const onProfileUpdated = defineTrigger({
  trigger: onDocumentUpdated,
  options: { document: 'profiles/{uid}', retry: true },
  async handle({ db, mediaStore }, { params: { uid }, data: { before, after } }) {
    const previousUrl = before.get('avatar_url');
    const url = after.get('avatar_url');
    if (url === previousUrl) {
      return;
    }
    // The rules cannot read MEDIA_PUBLIC_URL, and another host would see each viewer's IP address.
    if (url && !mediaStore.isOwnUrl(uid, url, 'avatars')) {
      await clearAvatarUrl(db, uid, url);
    }
    if (previousUrl && mediaStore.isOwnUrl(uid, previousUrl, 'avatars')) {
      await mediaStore.removeUrl(previousUrl);
    }
  },
});
