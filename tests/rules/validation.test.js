import assert from 'node:assert/strict';
import { test } from 'node:test';
import truncate from 'lodash/truncate.js';
import { createRulesEnvironment, DOCUMENTS, isAllowed } from './createRulesEnvironment.js';

const {
  clients: { owner, other },
  createClient,
  writeDocuments,
} = await createRulesEnvironment();

// { [path]: [accepted updates, refused updates] }
const UPDATES = {
  'users/owner': [
    [
      { locale: 'ja' },
      { alerts_enabled: true, alert_radius_m: 5000 },
      { terms_accepted_at: new Date(0) },
    ],
    [
      { role: 'curator' },
      { is_premium: true },
      { premium_until: new Date(4e12) },
      { is_suspended: true },
      { locale: 'de' },
      { alerts_enabled: 'yes' },
      { alert_radius_m: 499 },
      { alert_radius_m: 5001 },
      { alert_radius_m: 600.5 },
      { terms_accepted_at: 'today' },
      { extra: 1 },
    ],
  ],
  'profiles/owner': [
    [
      { display_name: '漢'.repeat(40), bio: 'x'.repeat(300) },
      { avatar_url: 'https://media.test/a.jpg' },
    ],
    [
      { display_name: 'A' },
      { display_name: '   ' },
      { display_name: 'x'.repeat(41) },
      { bio: 'x'.repeat(301) },
      { avatar_url: 'x'.repeat(1001) },
      { follower_count: 99 },
      { role: 'curator' },
    ],
  ],
  'journeys/j1': [
    [{ title: 'Renamed', is_saved: true }],
    [
      { title: '' },
      { title: 'x'.repeat(81) },
      { is_saved: 1 },
      { plan: [1] },
      { user_id: 'other' },
    ],
  ],
  'favorites/owner_l1': [
    [{ created_at: new Date(0) }],
    [{ user_id: 'other' }, { location_id: 'l2' }, { created_at: 1 }, { extra: 1 }],
  ],
  'watchlist/owner_s1': [
    [{ created_at: new Date(0) }],
    [{ user_id: 'other' }, { show_id: 's2' }, { extra: 1 }],
  ],
  'follows/owner_third': [[], [{ follower_id: 'other' }, { followee_id: 'other' }, { extra: 1 }]],
  'blocks/owner_blocked': [[], [{ blocker_id: 'other' }, { extra: 1 }]],
  'posts/hidden': [[], [{ state: 'visible' }]],
};

for (const [path, [accepted, refused]] of Object.entries(UPDATES)) {
  for (const fields of [...accepted, ...refused]) {
    const expected = accepted.includes(fields);
    test(`${expected ? 'accepts' : 'refuses'} ${truncate(JSON.stringify(fields), { length: 50 })} on ${path}`, async () => {
      assert.equal(await isAllowed(owner.doc(path).update(fields)), expected);
    });
  }
}

function createFollow(db, followerId, followeeId) {
  const fields = { follower_id: followerId, followee_id: followeeId, created_at: new Date() };
  return isAllowed(db.doc(`follows/${followerId}_${followeeId}`).set(fields));
}

test("refuses a favorite under another user's id or with an oversized location_id", async () => {
  const fields = DOCUMENTS['favorites/owner_l1'];
  const oversizedId = 'x'.repeat(65);
  assert.equal(await isAllowed(owner.doc('favorites/other_l1').set(fields)), false);
  assert.equal(
    await isAllowed(
      owner.doc(`favorites/owner_${oversizedId}`).set({ ...fields, location_id: oversizedId }),
    ),
    false,
  );
});

test('allows a repeated delete of a missing document', async () => {
  for (const path of [
    'favorites/owner_x',
    'watchlist/owner_x',
    'follows/owner_x',
    'blocks/owner_x',
    'routes/x',
    'journeys/x',
    'posts/x',
  ]) {
    assert.equal(await isAllowed(owner.doc(path).delete()), true, path);
  }
});

test('refuses a follow of oneself, of a missing profile, and across a block in either direction', async () => {
  assert.equal(await createFollow(owner, 'owner', 'other'), true);
  assert.equal(await createFollow(owner, 'owner', 'owner'), false);
  assert.equal(await createFollow(owner, 'owner', 'missing'), false);
  assert.equal(await createFollow(owner, 'owner', 'blocked'), false);
  assert.equal(await createFollow(createClient('blocked'), 'blocked', 'owner'), false);
});

test('lets the blocked user get that block, but not list or delete it', async () => {
  const blocked = createClient('blocked');
  assert.equal(await isAllowed(blocked.doc('blocks/owner_blocked').get()), true);
  assert.equal(
    await isAllowed(blocked.collection('blocks').where('blocked_id', '==', 'blocked').get()),
    false,
  );
  assert.equal(await isAllowed(blocked.doc('blocks/owner_blocked').delete()), false);
});

test('accepts one valid report for each reporter and target', async () => {
  const report = {
    ...DOCUMENTS['reports/owner_published'],
    reporter_id: 'other',
    target_type: 'post',
    target_id: 'visible',
  };
  const createReport = (fields, id = 'other_visible') =>
    isAllowed(other.doc(`reports/${id}`).set({ ...report, ...fields }));
  for (const fields of [
    { state: 'actioned' },
    { reason: 'boring' },
    { reporter_id: 'owner' },
    { target_type: 'profile' },
    { extra: 1 },
  ]) {
    assert.equal(await createReport(fields), false, JSON.stringify(fields));
  }
  assert.equal(await createReport({}, 'other_second'), false);
  assert.equal(await createReport({}), true);
  assert.equal(await createReport({}), false);
});

test('refuses the ID token of an account that has a deletion marker', async () => {
  const deleted = createClient('deleted');
  await writeDocuments({ 'profiles/deleted': DOCUMENTS['profiles/owner'] });
  const favorite = { ...DOCUMENTS['favorites/owner_l1'], user_id: 'deleted' };
  assert.equal(await isAllowed(deleted.doc('favorites/deleted_l1').set(favorite)), false);
  assert.equal(await isAllowed(deleted.doc('profiles/deleted').update({ bio: 'x' })), false);
  assert.equal(await createFollow(deleted, 'deleted', 'other'), false);
});
