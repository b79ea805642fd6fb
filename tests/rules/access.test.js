import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRulesEnvironment, DOCUMENTS, isAllowed } from './createRulesEnvironment.js';

const { clients, writeDocuments } = await createRulesEnvironment();

const ALL = Object.keys(clients);
const OWNER = ['owner'];
const CURATOR = ['curator'];
const CURATOR_AND_OWNER = ['curator', 'owner'];
const OWNER_WRITES = { create: OWNER, update: OWNER, delete: OWNER };

// [path, field by which the list query filters, the roles that each operation allows]
const EXPECTED_ACCESS = [
  ['users/owner', 'locale', { get: OWNER, update: OWNER }],
  ['profiles/owner', 'display_name', { get: ALL, list: ALL, update: OWNER }],
  ['locations/published', 'state', { get: ALL, list: ALL }],
  ['locations/draft', 'state', { get: CURATOR, list: CURATOR }],
  ['locations/unpublished', 'state', { get: CURATOR, list: CURATOR }],
  ['location_shows/published_s1', 'state', { get: ALL, list: ALL }],
  ['location_shows/draft_s1', 'state', { get: CURATOR, list: CURATOR }],
  ['shows/s1', 'title', { get: ALL, list: ALL }],
  ['areas/a1', 'name', { get: ALL, list: ALL }],
  ['map_tiles/manifest', 'payload', { get: ALL, list: ALL }],
  ['favorites/owner_l1', 'user_id', { get: OWNER, list: OWNER, ...OWNER_WRITES }],
  ['watchlist/owner_s1', 'user_id', { get: OWNER, list: OWNER, ...OWNER_WRITES }],
  ['routes/r1', 'user_id', { get: OWNER, list: OWNER, delete: OWNER }],
  ['journeys/j1', 'user_id', { get: OWNER, list: OWNER, update: OWNER, delete: OWNER }],
  ['posts/visible', 'state', { get: ALL, list: ALL, delete: OWNER }],
  ['posts/hidden', 'author_id', { get: CURATOR_AND_OWNER, list: CURATOR_AND_OWNER, delete: OWNER }],
  ['location_ratings/l1', 'rating_count', { get: ALL }],
  ['follows/owner_third', 'follower_id', { get: ALL, list: ALL, ...OWNER_WRITES }],
  ['blocks/owner_blocked', 'blocker_id', { get: OWNER, list: OWNER, ...OWNER_WRITES }],
  [
    'reports/owner_published',
    'reporter_id',
    { get: CURATOR_AND_OWNER, list: CURATOR_AND_OWNER, create: OWNER },
  ],
  ['alert_logs/owner_l1', 'user_id', { get: OWNER, list: OWNER }],
  ['quotas/owner', 'journeys', { get: OWNER }],
  ['push_tokens/t1', 'user_id', {}],
  ['sign_in_codes/c1', 'code_hash', {}],
  ['subscriptions/p1', 'user_id', {}],
  ['rate_limits/k1', 'user_id', {}],
  ['deletions/deleted', 'created_at', {}],
];

// The owner is the last role, so that its writes do not change what the other roles find.
async function getAllowedRoles(sendRequest) {
  const roles = [];
  for (const [role, db] of Object.entries(clients)) {
    if (await isAllowed(sendRequest(db))) {
      roles.push(role);
    }
  }
  return roles;
}

for (const [path, listField, expectedRoles] of EXPECTED_ACCESS) {
  test(`allows only the expected roles on ${path}`, async () => {
    const fields = DOCUMENTS[path];
    const roles = {
      get: await getAllowedRoles((db) => db.doc(path).get()),
      list: await getAllowedRoles((db) =>
        db.doc(path).parent.where(listField, '==', fields[listField]).get(),
      ),
      update: await getAllowedRoles((db) => db.doc(path).update(fields)),
      delete: await getAllowedRoles((db) => db.doc(path).delete()),
    };
    await writeDocuments({ [path]: null });
    roles.create = await getAllowedRoles((db) => db.doc(path).set(fields));
    await writeDocuments({ [path]: fields });
    assert.deepEqual(roles, {
      get: [],
      list: [],
      create: [],
      update: [],
      delete: [],
      ...expectedRoles,
    });
  });
}
