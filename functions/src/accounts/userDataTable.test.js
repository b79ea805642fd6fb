import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { mock, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import difference from 'lodash/difference.js';
import range from 'lodash/range.js';
import { globSync } from 'tinyglobby';
import { createMemberDocuments } from '../testing/createMemberDocuments.js';
import { createReports } from '../testing/createReports.js';
import { createTestServices, runCallable } from '../testing/createTestServices.js';
import { findDocumentPaths } from '../testing/findDocumentPaths.js';
import { deleteAccount, FINAL_PASS_DELAY_MS, finishAccountDeletions } from './accountDeletion.js';
import { ensureUser } from './ensureUser.js';
import { PAGE_SIZE } from './eraseUserDocuments.js';
import { exportAccountData } from './exportAccountData.js';
import { DELETED_USER_ID, USER_DATA_TABLE } from './userDataTable.js';

const UID = 'leaving-member';
const OTHER_UID = 'other-member';
const THIRD_UID = 'third-member';
const COLLECTIONS_WITHOUT_UIDS = [
  'apple_grants',
  'apple_handles',
  'areas',
  'location_ratings',
  'location_shows',
  'map_tiles',
  'shows',
  'sign_in_codes',
];

/** Returns `{ [path]: fields }` for what `uid` can store, in relation to `peerUid`. */
function buildDocuments(uid, peerUid) {
  const owned = { user_id: uid, created_at: new Date(0) };
  return {
    [`favorites/${uid}_L1`]: { ...owned, location_id: 'L1' },
    [`watchlist/${uid}_S1`]: owned,
    [`routes/route-${uid}`]: owned,
    [`route_receipts/${uid}`]: {},
    [`journeys/journey-${uid}`]: owned,
    [`posts/post-${uid}`]: { author_id: uid },
    [`follows/${uid}_${peerUid}`]: { follower_id: uid, followee_id: peerUid },
    [`blocks/${uid}_${peerUid}`]: { blocker_id: uid, blocked_id: peerUid },
    [`reports/${uid}_${peerUid}`]: { reporter_id: uid, target_type: 'profile', target_id: peerUid },
    [`reports/${uid}_post-${peerUid}`]: {
      reporter_id: uid,
      target_type: 'post',
      target_id: `post-${peerUid}`,
    },
    [`alert_logs/${uid}_L1`]: owned,
    [`quotas/${uid}`]: { journeys: [] },
    [`push_tokens/token-${uid}`]: { ...owned, token: 'secret' },
    [`subscriptions/purchase-${uid}`]: owned,
    [`rate_limits/${uid}_posts`]: { subject_id: uid },
  };
}

function writeDocuments(db, documents) {
  const batch = db.batch();
  Object.entries(documents).forEach(([path, fields]) => batch.set(db.doc(path), fields));
  return batch.commit();
}

async function createServices() {
  const services = createTestServices({ mediaStore: { removeUserFiles: mock.fn(async () => {}) } });
  await services.auth.createUser({ uid: UID, email: 'robin@setward.test' });
  await Promise.all([UID, OTHER_UID].map((uid) => createMemberDocuments(services, uid)));
  await writeDocuments(services.db, {
    ...buildDocuments(UID, OTHER_UID),
    ...buildDocuments(OTHER_UID, UID),
    ...buildDocuments(OTHER_UID, THIRD_UID),
    'locations/L1': { name: 'Tower Bridge', created_by: UID, updated_by: UID },
  });
  return services;
}

test('classifies every collection that the functions or the rules name', () => {
  const rootDirectory = fileURLToPath(new URL('../../..', import.meta.url));
  const source = globSync(['functions/src/**/*.js', 'firestore.rules', '!**/*.test.js'], {
    cwd: rootDirectory,
    absolute: true,
  }).map((path) => readFileSync(path, 'utf8'));
  const matches = source
    .join('')
    .matchAll(/(?:\.collection\('|\.doc\([`']|^ {4}match \/)(\w+)['/]/gm);
  const collections = [...new Set([...matches].map(([, name]) => name))];
  const classified = USER_DATA_TABLE.map(({ collection }) => collection);
  assert.deepEqual(difference(collections, classified, COLLECTIONS_WITHOUT_UIDS), ['deletions']);
});

test('deleteAccount leaves the uid only in deletions, and keeps unrelated documents', async () => {
  const services = await createServices();
  const { auth, db, mediaStore } = services;
  await writeDocuments(
    db,
    Object.fromEntries(range(PAGE_SIZE).map((id) => [`favorites/${UID}_${id}`, { user_id: UID }])),
  );
  const unrelatedPaths = difference(
    await findDocumentPaths(db, OTHER_UID),
    await findDocumentPaths(db, UID),
  );

  await runCallable(deleteAccount, services, {}, { uid: UID });

  assert.deepEqual(await findDocumentPaths(db, UID), [`deletions/${UID}`]);
  assert.deepEqual(await findDocumentPaths(db, OTHER_UID), unrelatedPaths);
  assert.deepEqual(await findDocumentPaths(db, DELETED_USER_ID), ['locations/L1']);
  assert.deepEqual(mediaStore.removeUserFiles.mock.calls[0].arguments, [UID]);
  await assert.rejects(auth.getUser(UID), { code: 'auth/user-not-found' });
  await assert.rejects(runCallable(ensureUser, services, { locale: 'en' }, { uid: UID }), {
    details: { reason: 'account_deleted' },
  });
});

test("deleteAccount keeps the reports about another user's target with an equal id", async () => {
  const services = await createServices();
  await writeDocuments(services.db, { [`journeys/${OTHER_UID}`]: { user_id: UID } });
  const reportIds = [
    ...(await createReports(services, 'profile', OTHER_UID, ['spam'])),
    ...(await createReports(services, 'post', UID, ['spam'])),
  ];

  await runCallable(deleteAccount, services, {}, { uid: UID });

  for (const id of reportIds) {
    assert.ok((await services.db.doc(`reports/${id}`).get()).exists, id);
  }
});

test('finishAccountDeletions repeats failed steps and removes late writes', async (t) => {
  const services = await createServices();
  const { auth, clock, db, mediaStore } = services;
  const readCompletedAt = async () => (await db.doc(`deletions/${UID}`).get()).get('completed_at');
  const failRequest = () => Promise.reject(new Error('unavailable'));
  const failingMocks = [
    t.mock.method(auth, 'deleteUser', failRequest),
    t.mock.method(db, 'collection', () => assert.fail('unavailable')),
  ];
  await runCallable(deleteAccount, services, {}, { uid: UID });
  failingMocks.forEach((method) => method.mock.restore());
  assert.ok((await findDocumentPaths(db, UID)).includes(`users/${UID}`));

  await finishAccountDeletions.run(services);
  await assert.rejects(auth.getUser(UID), { code: 'auth/user-not-found' });
  assert.equal(await readCompletedAt(), null);

  await writeDocuments(db, { 'journeys/late': { user_id: UID } });
  clock.nowMs += FINAL_PASS_DELAY_MS;
  mediaStore.removeUserFiles.mock.mockImplementationOnce(failRequest);
  await finishAccountDeletions.run(services);
  assert.equal(await readCompletedAt(), null);

  await finishAccountDeletions.run(services);
  assert.equal((await readCompletedAt()).toMillis(), clock.nowMs);
  assert.deepEqual(await findDocumentPaths(db, UID), [`deletions/${UID}`]);
});

test('exportAccountData omits tokens, and blocks and reports by other users', async () => {
  const reply = await runCallable(exportAccountData, await createServices(), {}, { uid: UID });

  assert.equal(reply.account.email, 'robin@setward.test');
  assert.equal(reply.profile.display_name, 'Alex');
  assert.deepEqual(reply.favorites, [
    { id: `${UID}_L1`, user_id: UID, location_id: 'L1', created_at: '1970-01-01T00:00:00.000Z' },
  ]);
  for (const { exportKey } of USER_DATA_TABLE.filter((entry) => entry.exportKey)) {
    assert.ok(JSON.stringify(reply[exportKey]).includes(UID), exportKey);
  }
  assert.ok([...reply.blocks, ...reply.reports].every(({ id }) => id.startsWith(UID)));
  assert.doesNotMatch(JSON.stringify(reply), /secret/);
});
