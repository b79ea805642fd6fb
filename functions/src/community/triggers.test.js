import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_FOLLOWING_COUNT } from '@setward/domain/community';
import range from 'lodash/range.js';
import { buildPost } from './buildPost.js';
import { createCommunityServices, getPhotoUrl } from './testing/createCommunityServices.js';
import { onBlockCreated, onFollowWritten, onPostWritten, onReportCreated } from './triggers.js';

/** Sets the document at `path`, or deletes it when `fields` is null, and returns the write event. */
async function writeDocument({ db }, path, fields) {
  const reference = db.doc(path);
  const before = await reference.get();
  await (fields ? reference.set(fields) : reference.delete());
  const params = { postId: reference.id, followId: reference.id };
  return { params, data: { before, after: await reference.get() } };
}

function writePost(services, postId, fields) {
  services.clock.nowMs += 1;
  const defaults = { authorId: 'ana', kind: 'story', text: 'Sunrise' };
  const post = buildPost({ ...defaults, createdAtMs: services.clock.nowMs, ...fields });
  return writeDocument(services, `posts/${postId}`, post);
}

function writeFollow(services, follower_id, followee_id) {
  return writeDocument(services, `follows/${follower_id}_${followee_id}`, {
    follower_id,
    followee_id,
  });
}

async function writeBlock(services) {
  const event = await writeDocument(services, 'blocks/ana_ben', {
    blocker_id: 'ana',
    blocked_id: 'ben',
  });
  return { data: event.data.after };
}

async function reportTarget(services, reporterIds, fields) {
  for (const reporterId of reporterIds) {
    const report = { target_type: 'post', target_id: 'post-1', state: 'open', ...fields };
    const event = await writeDocument(services, `reports/${reporterId}_post-1`, report);
    await onReportCreated.run(services, { data: event.data.after });
  }
}

async function readFields({ db }, path) {
  return (await db.doc(path).get()).data();
}

async function readFollowIds({ db }) {
  return (await db.collection('follows').get()).docs.map(({ id }) => id);
}

test('follow counts are correct after repeated and reordered events', async (testContext) => {
  const services = await createCommunityServices(testContext);
  const readCounts = async () => [
    (await readFields(services, 'profiles/ana')).following_count,
    (await readFields(services, 'profiles/ben')).follower_count,
  ];
  const creation = await writeFollow(services, 'ana', 'ben');
  await onFollowWritten.run(services, creation);
  await onFollowWritten.run(services, creation);
  assert.deepEqual(await readCounts(), [1, 1]);

  await onFollowWritten.run(services, await writeDocument(services, 'follows/ana_ben', null));
  await onFollowWritten.run(services, creation);
  assert.deepEqual(await readCounts(), [0, 0]);
});

test('a recount does not recreate a deleted profile', async (testContext) => {
  const services = await createCommunityServices(testContext);
  await onFollowWritten.run(services, await writeFollow(services, 'ana', 'deleted'));
  assert.equal(await readFields(services, 'profiles/deleted'), undefined);
});

test('deletes a follow above MAX_FOLLOWING_COUNT', async (testContext) => {
  const services = await createCommunityServices(testContext);
  const batch = services.db.batch();
  for (const index of range(MAX_FOLLOWING_COUNT - 1)) {
    batch.set(services.db.doc(`follows/ana_${index}`), { follower_id: 'ana' });
  }
  await batch.commit();
  await onFollowWritten.run(services, await writeFollow(services, 'ana', 'last'));
  await onFollowWritten.run(services, await writeFollow(services, 'ana', 'ben'));
  assert.equal(await readFields(services, 'follows/ana_ben'), undefined);
  assert.equal((await readFields(services, 'profiles/ana')).following_count, MAX_FOLLOWING_COUNT);
});

test('a block deletes the follows in both directions and no others', async (testContext) => {
  const services = await createCommunityServices(testContext);
  await writeFollow(services, 'ana', 'ben');
  await writeFollow(services, 'ben', 'ana');
  await writeFollow(services, 'ben', 'cy');
  await onBlockCreated.run(services, await writeBlock(services));
  assert.deepEqual(await readFollowIds(services), ['ben_cy']);
});

test('a late block event keeps a follow written after the unblock', async (testContext) => {
  const services = await createCommunityServices(testContext);
  const event = await writeBlock(services);
  await event.data.ref.delete();
  await writeFollow(services, 'ana', 'ben');
  await onBlockCreated.run(services, event);
  assert.deepEqual(await readFollowIds(services), ['ana_ben']);
});

test('the third open report hides a post, and a later event does not show it', async (testContext) => {
  const services = await createCommunityServices(testContext);
  const readState = async () => (await readFields(services, 'posts/post-1')).state;
  await writePost(services, 'post-1');
  await reportTarget(services, ['dismissed'], { state: 'dismissed' });
  await reportTarget(services, ['other-type'], { target_type: 'profile' });
  await reportTarget(services, ['ben', 'ben', 'cy']);
  assert.equal(await readState(), 'visible');
  await reportTarget(services, ['dee']);
  assert.equal(await readState(), 'hidden');

  await services.db.doc('reports/ben_post-1').delete();
  await reportTarget(services, ['dee']);
  assert.equal(await readState(), 'hidden');
});

test('a report event does not recreate a deleted post', async (testContext) => {
  const services = await createCommunityServices(testContext);
  await reportTarget(services, ['ben', 'cy', 'dee']);
  assert.equal(await readFields(services, 'posts/post-1'), undefined);
});

test("a location's rating averages each author's latest visible recommendation", async (testContext) => {
  const services = await createCommunityServices(testContext);
  const readRating = () => readFields(services, 'location_ratings/castle');
  async function rateLocation(index, author_id, rating, state = 'visible') {
    const post = { kind: 'recommendation', location_id: 'castle', created_at: new Date(index) };
    const event = await writeDocument(services, `posts/${index}`, {
      ...post,
      author_id,
      rating,
      state,
    });
    await onPostWritten.run(services, event);
  }
  await rateLocation(1, 'ana', 1);
  await rateLocation(2, 'ana', 5);
  await rateLocation(3, 'ben', 4);
  assert.deepEqual(await readRating(), { rating_count: 2, rating_average: 4.5 });
  assert.equal((await readFields(services, 'profiles/ana')).post_count, 2);

  await rateLocation(2, 'ana', 5, 'hidden');
  assert.deepEqual(await readRating(), { rating_count: 2, rating_average: 2.5 });
  assert.equal((await readFields(services, 'profiles/ana')).post_count, 1);

  for (const path of ['posts/1', 'posts/3']) {
    await onPostWritten.run(services, await writeDocument(services, path, null));
  }
  assert.equal(await readRating(), undefined);
});

test("a deletion removes the post's photos, and rejects for a retry when that fails", async (testContext) => {
  const statuses = [403, 204];
  const services = await createCommunityServices(testContext, () => ({ status: statuses.shift() }));
  await onPostWritten.run(
    services,
    await writePost(services, 'post-1', { photos: [getPhotoUrl('a')] }),
  );
  assert.deepEqual(services.mediaServer.requests, []);

  const deletion = await writeDocument(services, 'posts/post-1', null);
  await assert.rejects(onPostWritten.run(services, deletion), /returned 403/);
  assert.equal((await readFields(services, 'profiles/ana')).post_count, 0);
  await onPostWritten.run(services, deletion);
  const { method, url } = services.mediaServer.requests[1];
  assert.equal(`${method} ${url}`, 'DELETE /users/ana/posts/a.jpg');
});

test('a late deletion event keeps the photos of a post that reuses the id', async (testContext) => {
  const services = await createCommunityServices(testContext);
  await writePost(services, 'post-1', { photos: [getPhotoUrl('a'), getPhotoUrl('b')] });
  const deletion = await writeDocument(services, 'posts/post-1', null);
  await writePost(services, 'post-1', { photos: [getPhotoUrl('a')] });
  await onPostWritten.run(services, deletion);
  assert.deepEqual(
    services.mediaServer.requests.map(({ url }) => url),
    ['/users/ana/posts/b.jpg'],
  );
});
