import { onDocumentUpdated } from 'firebase-functions/v2/firestore';
import { defineTrigger } from '../core/defineTrigger.js';

// A trigger also covers an edit that was queued offline, and never blocks the app's write queue.
export const removeReplacedAvatar = defineTrigger({
  trigger: onDocumentUpdated,
  options: { document: 'profiles/{uid}', retry: true },
  async handle({ mediaStore }, { params: { uid }, data: { before, after } }) {
    const previousUrl = before.get('avatar_url');
    if (
      previousUrl &&
      previousUrl !== after.get('avatar_url') &&
      mediaStore.isOwnUrl(uid, previousUrl, 'avatars')
    ) {
      await mediaStore.removeUrl(previousUrl);
    }
  },
});
