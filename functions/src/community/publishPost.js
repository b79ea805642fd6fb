import { MAX_POSTS_PER_HOUR } from '@setward/domain/community';
import { toRecord } from '@setward/domain/records';
import { publishPostSchema } from '@setward/domain/schemas/community';
import { HOUR_MS } from '@setward/domain/time';
import uniq from 'lodash/uniq.js';
import { createError } from '../core/createError.js';
import { defineCallable } from '../core/defineCallable.js';
import { checkRateLimit } from '../core/rateLimit.js';
import { buildPost } from './buildPost.js';

const POST_RATE_LIMIT = {
  name: 'posts',
  maxCount: MAX_POSTS_PER_HOUR,
  windowMs: HOUR_MS,
  reason: 'post_rate_limited',
};

function assertMayPost(uid, user) {
  if (user?.is_suspended) {
    throw createError('permission-denied', 'posting_suspended', `User ${uid} is suspended`);
  }
  if (!user?.terms_accepted_at) {
    const message = `terms_accepted_at of user ${uid} is not set`;
    throw createError('failed-precondition', 'rules_not_accepted', message);
  }
}

function assertTagsExist({ location_id, show_id }, location, show) {
  if (location_id && location?.state !== 'published') {
    const message = `location_id ${location_id} is not published`;
    throw createError('not-found', 'post_location_unavailable', message);
  }
  if (show_id && !show) {
    throw createError('not-found', 'post_show_unavailable', `show_id ${show_id} does not exist`);
  }
}

async function createPost(context, transaction, input) {
  const { db, uid, getNowMs } = context;
  const readRecord = async (collection, id) =>
    id && toRecord(await transaction.get(db.collection(collection).doc(id)));
  const [existingPost, user, location, show, reports] = await Promise.all([
    readRecord('posts', input.post_id),
    readRecord('users', uid),
    readRecord('locations', input.location_id),
    readRecord('shows', input.show_id),
    // No report can be added while the post is missing, so this query needs no lock.
    db.collection('reports').where('target_id', '==', input.post_id).limit(1).get(),
  ]);
  if (existingPost?.author_id === uid) {
    return existingPost;
  }
  // Reports outlive a deleted post, and their reporters could not report its replacement.
  if (existingPost || !reports.empty) {
    throw createError('already-exists', 'post_id_used', `post_id ${input.post_id} has been used`);
  }
  assertMayPost(uid, user);
  assertTagsExist(input, location, show);
  const recordEvent = await checkRateLimit(context, transaction, POST_RATE_LIMIT, uid);

  const photos = uniq(input.photos);
  const post = buildPost({
    ...input,
    authorId: uid,
    photos,
    location,
    show,
    createdAtMs: getNowMs(),
  });
  transaction.create(db.doc(`posts/${input.post_id}`), post);
  recordEvent();
  return { ...post, id: input.post_id };
}

/** Replies with the post. A retry replies with the post that the first request created. */
export const publishPost = defineCallable({
  access: 'member',
  schema: publishPostSchema,
  handle(context, input) {
    const { db, mediaStore, uid } = context;
    const foreignIndex = input.photos.findIndex((url) => !mediaStore.isOwnUrl(uid, url, 'posts'));
    if (foreignIndex !== -1) {
      const message = `photos[${foreignIndex}] is not an upload of user ${uid}`;
      throw createError('permission-denied', 'post_photo_not_owned', message);
    }
    return db.runTransaction((transaction) => createPost(context, transaction, input));
  },
});
