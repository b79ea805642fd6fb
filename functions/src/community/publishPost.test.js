import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_POST_TEXT_LENGTH, MAX_POSTS_PER_HOUR } from '@setward/domain/community';
import { HOUR_MS } from '@setward/domain/time';
import range from 'lodash/range.js';
import { createMemberDocuments } from '../testing/createMemberDocuments.js';
import { runCallable } from '../testing/createTestServices.js';
import { publishLocations } from '../testing/publishLocations.js';
import { publishPost } from './publishPost.js';
import { createCommunityServices, getPhotoUrl } from './testing/createCommunityServices.js';

function sendPost(services, fields, uid = 'ana') {
  const input = { post_id: 'post-1', kind: 'story', text: 'Sunrise', ...fields };
  return runCallable(publishPost, services, input, { uid });
}

async function countPosts({ db }) {
  return (await db.collection('posts').get()).size;
}

test('stores a recommendation with its tags, and ignores server-owned fields', async (testContext) => {
  const services = await createCommunityServices(testContext);
  const [location] = await publishLocations(services, [
    { name: 'Alnwick Castle', lat: 55.4, lng: -1.7, shows: [{ title: 'Elizabeth' }] },
  ]);
  const [show] = (await services.db.collection('shows').get()).docs;
  const post = await sendPost(services, {
    kind: 'recommendation',
    text: '  <b>Go early</b>\n',
    photos: [getPhotoUrl('a'), getPhotoUrl('a')],
    location_id: location.id,
    show_id: show.id,
    rating: 4,
    author_id: 'ben',
    created_at: 1,
  });
  assert.deepEqual(
    { ...post, location: post.location.name, show: post.show.title },
    {
      id: 'post-1',
      author_id: 'ana',
      kind: 'recommendation',
      text: '<b>Go early</b>',
      photos: [getPhotoUrl('a')],
      location_id: location.id,
      location: 'Alnwick Castle',
      show_id: show.id,
      show: 'Elizabeth',
      rating: 4,
      state: 'visible',
      created_at: services.clock.nowMs,
    },
  );
  assert.equal(await countPosts(services), 1);
});

test('rejects invalid content with invalid-argument', async (testContext) => {
  const services = await createCommunityServices(testContext);
  for (const fields of [
    { text: ' \n ' },
    { text: 'a'.repeat(MAX_POST_TEXT_LENGTH + 1) },
    { kind: 'poll' },
    { post_id: 'a/b' },
    { photos: range(7).map((index) => getPhotoUrl(index)) },
    { kind: 'recommendation', rating: 5 },
    ...[null, 0, 4.5, 6].map((rating) => ({ kind: 'recommendation', location_id: 'a', rating })),
  ]) {
    await assert.rejects(sendPost(services, fields), { code: 'invalid-argument' });
  }
});

test("accepts only the author's own post uploads", async (testContext) => {
  const services = await createCommunityServices(testContext);
  for (const url of [
    getPhotoUrl('a', 'users/ben/posts'),
    getPhotoUrl('a', 'users/ana/posts/../../ben/posts'),
    getPhotoUrl('a', 'users/ana/avatars'),
    getPhotoUrl('a', 'catalog'),
    'https://other.test/users/ana/posts/a.jpg',
  ]) {
    await assert.rejects(sendPost(services, { photos: [getPhotoUrl('b'), url] }), {
      details: { reason: 'post_photo_not_owned' },
    });
  }
});

test('rejects an ineligible author and an unavailable tag with their reasons', async (testContext) => {
  const services = await createCommunityServices(testContext);
  await createMemberDocuments(services, 'new');
  await services.db.doc('users/ben').update({ is_suspended: true });
  const [draftLocation] = await publishLocations(services, [{ name: 'Draft', lat: 1, lng: 1 }], {
    shouldPublish: false,
  });
  for (const [uid, fields, reason] of [
    [null, {}, 'sign_in_required'],
    ['new', {}, 'rules_not_accepted'],
    ['ben', {}, 'posting_suspended'],
    ['ana', { location_id: draftLocation.id }, 'post_location_unavailable'],
    ['ana', { location_id: 'missing' }, 'post_location_unavailable'],
    ['ana', { show_id: 'missing' }, 'post_show_unavailable'],
  ]) {
    await assert.rejects(sendPost(services, fields, uid), { details: { reason } });
  }
  assert.equal(await countPosts(services), 0);
});

test('concurrent requests with one post_id create one post and reply with it', async (testContext) => {
  const services = await createCommunityServices(testContext);
  const [firstReply, secondReply] = await Promise.all([
    sendPost(services),
    sendPost(services, { text: 'Edited' }),
  ]);
  assert.deepEqual(secondReply, firstReply);
  assert.equal(await countPosts(services), 1);
});

test('limits each author to MAX_POSTS_PER_HOUR, counting deleted posts but no retries', async (testContext) => {
  const services = await createCommunityServices(testContext);
  for (const index of [0, ...range(MAX_POSTS_PER_HOUR), 0]) {
    await sendPost(services, { post_id: `post-${index}` });
  }
  await services.db.doc('posts/post-0').delete();
  await assert.rejects(sendPost(services, { post_id: 'excess' }), {
    code: 'resource-exhausted',
    details: { reason: 'post_rate_limited', count: 60, retry_at: services.clock.nowMs + HOUR_MS },
  });
  await sendPost(services, { post_id: 'other' }, 'ben');
  services.clock.nowMs += HOUR_MS;
  await sendPost(services, { post_id: 'excess' });
});

test("rejects the post_id of another author's post and of a deleted, reported post", async (testContext) => {
  const services = await createCommunityServices(testContext);
  const expectedError = { code: 'already-exists', details: { reason: 'post_id_used' } };
  await sendPost(services);
  await assert.rejects(sendPost(services, {}, 'ben'), expectedError);

  await services.db.doc('reports/ben_post-1').set({ target_id: 'post-1', state: 'open' });
  await services.db.doc('posts/post-1').update({ state: 'hidden' });
  assert.equal((await sendPost(services)).state, 'hidden');
  await services.db.doc('posts/post-1').delete();
  await assert.rejects(sendPost(services), expectedError);
});
