import assert from 'node:assert/strict';
import { test } from 'node:test';
import range from 'lodash/range.js';
import { buildPost } from '../community/buildPost.js';
import { onReportCreated, publishPost } from '../community/index.js';
import { createMemberDocuments } from '../testing/createMemberDocuments.js';
import { createReports } from '../testing/createReports.js';
import { createTestServices, CURATOR, runCallable } from '../testing/createTestServices.js';
import { publishLocations } from '../testing/publishLocations.js';
import * as callables from './index.js';
import { REPORT_PAGE_SIZE } from './listReports.js';
import { MEMBER_PAGE_SIZE } from './suspensions.js';

async function createFixture() {
  const services = createTestServices();
  const callAsCurator = (name, data) => {
    services.clock.nowMs += 1;
    return runCallable(callables[name], services, data, CURATOR);
  };
  const post = buildPost({ authorId: 'author', kind: 'story', text: 'Buy now', createdAtMs: 0 });
  await services.db.doc('posts/P1').set(post);
  await createMemberDocuments(services, 'author', {
    user: { terms_accepted_at: new Date() },
    profile: { bio: 'Cheap tours' },
  });
  return {
    services,
    callAsCurator,
    readField: async (path, field) => (await services.db.doc(path).get()).get(field),
    resolvePost: (fields) =>
      callAsCurator('resolveReport', { target_type: 'post', target_id: 'P1', ...fields }),
    async reportPost(reasons) {
      const [reportId] = await createReports(services, 'post', 'P1', reasons);
      const report = await services.db.doc(`reports/${reportId}`).get();
      await onReportCreated.run(services, { data: report });
    },
    async readPages(name, request) {
      const pages = [await callAsCurator(name, request)];
      while (pages.at(-1).next_cursor) {
        pages.push(await callAsCurator(name, { ...request, cursor: pages.at(-1).next_cursor }));
      }
      return pages.map((page) => page.records);
    },
  };
}

test('groups open reports by target, oldest first, with the content and reasons', async () => {
  const { services, callAsCurator } = await createFixture();
  const [location] = await publishLocations(services, [{ name: 'Pier', lat: 1, lng: 1 }]);
  await services.db.doc('journeys/J1').set({
    user_id: 'author',
    title: 'A day out',
    plan: [{ day: 1, stops: [{ location_id: location.id, note: 'Jump the fence.' }] }],
  });
  for (const [targetType, targetId, reasons] of [
    ['post', 'P1', ['spam', 'offensive', 'spam']],
    ['profile', 'author', ['spam']],
    ['journey', 'J1', ['other']],
    ['location', location.id, ['wrong_info']],
    ['post', 'deleted-post', ['spam']],
  ]) {
    services.clock.nowMs += 1;
    await createReports(services, targetType, targetId, reasons);
  }

  const [post, profile, journey, pin, deleted] = (await callAsCurator('listReports')).records;
  assert.deepEqual(post.reason_counts, { spam: 2, offensive: 1 });
  assert.deepEqual([post.target.text, post.member.is_suspended], ['Buy now', false]);
  assert.equal(profile.target.bio, 'Cheap tours');
  assert.deepEqual(
    [journey.target, journey.member],
    [{ title: 'A day out', stops: [{ name: 'Pier', note: 'Jump the fence.' }] }, null],
  );
  assert.deepEqual([pin.target.name, pin.target.state], ['Pier', 'published']);
  assert.equal(deleted.target, null);

  await callAsCurator('resolveReport', { ...deleted, state: 'dismissed' });
  await callAsCurator('resolveReport', { ...pin, state: 'actioned' });
  const readGroupIds = async (state) =>
    (await callAsCurator('listReports', { state })).records.map(({ id }) => id);
  assert.deepEqual(await readGroupIds('open'), [post.id, profile.id, journey.id]);
  assert.deepEqual(await readGroupIds('actioned'), [pin.id]);
});

test('lists a target once when its reports span several pages', async () => {
  const { services, readPages } = await createFixture();
  const reportCount = 2 * REPORT_PAGE_SIZE + 1;
  await createReports(services, 'post', 'P1', Array(reportCount).fill('spam'));
  services.clock.nowMs += 1;
  await createReports(services, 'profile', 'author', ['other']);

  assert.deepEqual(
    (await readPages('listReports')).map((groups) => groups.map((group) => group.reason_counts)),
    [[{ spam: reportCount }], [{ other: 1 }]],
  );
});

test('shows a dismissed post again and no longer counts the dismissed reports', async () => {
  const { readField, reportPost, resolvePost } = await createFixture();
  await reportPost(['spam', 'spam', 'spam']);
  assert.equal(await readField('posts/P1', 'state'), 'hidden');
  await resolvePost({ state: 'dismissed' });
  assert.equal(await readField('posts/P1', 'state'), 'visible');
  await reportPost(['spam', 'spam']);
  assert.equal(await readField('posts/P1', 'state'), 'visible');
  await reportPost(['spam']);
  assert.equal(await readField('posts/P1', 'state'), 'hidden');
});

test('keeps an actioned post hidden through a retry and a stale dismissal', async () => {
  const { readField, reportPost, resolvePost } = await createFixture();
  await reportPost(['other']);
  await resolvePost({ state: 'dismissed' });
  await reportPost(['offensive']);
  await resolvePost({ state: 'actioned' });
  await resolvePost({ state: 'actioned' });
  await assert.rejects(resolvePost({ state: 'dismissed' }), {
    details: { reason: 'report_already_resolved' },
  });
  assert.equal(await readField('posts/P1', 'state'), 'hidden');

  await resolvePost({ expected_state: 'actioned', state: 'dismissed' });
  assert.equal(await readField('posts/P1', 'state'), 'visible');
});

test('clears an actioned profile once, and leaves a dismissed one unchanged', async () => {
  const { services, callAsCurator, readField } = await createFixture();
  async function resolveProfile(state) {
    await callAsCurator('resolveReport', { target_type: 'profile', target_id: 'author', state });
    return readField('profiles/author', 'bio');
  }
  await createReports(services, 'profile', 'author', ['spam']);
  assert.equal(await resolveProfile('dismissed'), 'Cheap tours');
  await createReports(services, 'profile', 'author', ['spam']);
  assert.equal(await resolveProfile('actioned'), '');
  await services.db.doc('profiles/author').update({ bio: 'Rewritten' });
  assert.equal(await resolveProfile('actioned'), 'Rewritten');
});

test('stops a suspended member from posting until the suspension is lifted', async () => {
  const { services, callAsCurator } = await createFixture();
  const setSuspension = (user_id, is_suspended) =>
    callAsCurator('setMemberSuspension', { user_id, is_suspended });
  const post = { post_id: 'P2', kind: 'story', text: 'Hello' };
  const publishStory = () => runCallable(publishPost, services, post, { uid: 'author' });

  await setSuspension('author', true);
  await assert.rejects(publishStory(), { details: { reason: 'posting_suspended' } });
  await setSuspension('author', false);
  assert.equal((await publishStory()).id, 'P2');

  await createMemberDocuments(services, CURATOR.uid, { user: { role: 'curator' } });
  await assert.rejects(setSuspension(CURATOR.uid, true), { code: 'failed-precondition' });
  await assert.rejects(setSuspension('missing', true), { code: 'not-found' });
});

test('lists only suspended members, in pages', async () => {
  const { services, readPages } = await createFixture();
  const uids = range(MEMBER_PAGE_SIZE + 1).map((index) => `member-${100 + index}`);
  await Promise.all(
    uids.map((uid) => createMemberDocuments(services, uid, { user: { is_suspended: true } })),
  );
  assert.deepEqual(
    (await readPages('listSuspendedMembers')).map((members) => members.map(({ id }) => id)),
    [uids.slice(0, -1), uids.slice(-1)],
  );
});
