// An event can be delivered twice or late, so each handler derives its result from current data.
import { MAX_FOLLOWING_COUNT } from '@setward/domain/community';
import { getRelationId } from '@setward/domain/records';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/v2/firestore';
import difference from 'lodash/difference.js';
import { defineTrigger } from '../core/defineTrigger.js';
import { recomputePostState } from './recomputePostState.js';
import { readCount, recountProfile, recountRating } from './recounts.js';

function getEventFields({ data: { before, after } }) {
  return after.data() ?? before.data();
}

async function removePhotos({ db, mediaStore }, postId, photos) {
  const republishedPost = await db.doc(`posts/${postId}`).get();
  const unusedUrls = difference(photos, republishedPost.get('photos'));
  await Promise.all(unusedUrls.map((url) => mediaStore.removeUrl(url)));
}

// Rules cannot count documents, so a follow past the limit is deleted after it was written.
function deleteExcessFollow(db, followerId, followId) {
  return db.runTransaction(async (transaction) => {
    const profile = await transaction.get(db.doc(`profiles/${followerId}`));
    const followingCount = await readCount(db, followerId, 'following_count');
    if (profile.exists && followingCount > MAX_FOLLOWING_COUNT) {
      transaction.delete(db.doc(`follows/${followId}`));
      transaction.update(profile.ref, { following_count: followingCount - 1 });
    }
  });
}

export const onPostWritten = defineTrigger({
  trigger: onDocumentWritten,
  options: { document: 'posts/{postId}', retry: true },
  async handle(services, event) {
    const { author_id, kind, location_id, photos } = getEventFields(event);
    await Promise.all([
      recountProfile(services.db, author_id, 'post_count'),
      kind === 'recommendation' && recountRating(services.db, location_id),
    ]);
    if (!event.data.after.exists) {
      await removePhotos(services, event.params.postId, photos);
    }
  },
});

export const onFollowWritten = defineTrigger({
  trigger: onDocumentWritten,
  options: { document: 'follows/{followId}', retry: true },
  async handle({ db }, event) {
    const { follower_id, followee_id } = getEventFields(event);
    if (!event.data.before.exists) {
      await deleteExcessFollow(db, follower_id, event.params.followId);
    }
    await Promise.all([
      recountProfile(db, follower_id, 'following_count'),
      recountProfile(db, followee_id, 'follower_count'),
    ]);
  },
});

export const onBlockCreated = defineTrigger({
  trigger: onDocumentCreated,
  options: { document: 'blocks/{blockId}', retry: true },
  handle: ({ db }, { data: block }) =>
    db.runTransaction(async (transaction) => {
      const { blocker_id, blocked_id } = block.data();
      const follows = await transaction.getAll(
        db.doc(`follows/${getRelationId(blocker_id, blocked_id)}`),
        db.doc(`follows/${getRelationId(blocked_id, blocker_id)}`),
      );
      // A follow that is newer than the block was written after an unblock.
      follows
        .filter((follow) => follow.exists && follow.updateTime <= block.createTime)
        .forEach((follow) => transaction.delete(follow.ref));
    }),
});

// Only resolveReport makes a hidden post visible, even after its reporters delete their accounts.
export const onReportCreated = defineTrigger({
  trigger: onDocumentCreated,
  options: { document: 'reports/{reportId}', retry: true },
  async handle(services, { data: report }) {
    const { target_type, target_id } = report.data();
    if (target_type === 'post') {
      await services.db.runTransaction(async (transaction) => {
        const post = await transaction.get(services.db.doc(`posts/${target_id}`));
        if (post.get('state') === 'visible') {
          await recomputePostState(services, transaction, target_id);
        }
      });
    }
  },
});
