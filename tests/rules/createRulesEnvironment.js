import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { after } from 'node:test';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { buildAccountDocuments } from '@setward/domain/users';
import { setLogLevel } from 'firebase/firestore';

const createdAt = new Date();
const { user, profile } = buildAccountDocuments('en', createdAt);

/** One valid document of every collection, keyed by path. */
export const DOCUMENTS = {
  'users/owner': user,
  'profiles/owner': { ...profile, display_name: 'Alex' },
  'profiles/other': { ...profile, display_name: 'Robin' },
  'profiles/third': { ...profile, display_name: 'Sam' },
  'profiles/blocked': { ...profile, display_name: 'Kim' },
  'locations/published': { state: 'published' },
  'locations/draft': { state: 'draft' },
  'locations/unpublished': { state: 'unpublished' },
  'location_shows/published_s1': { state: 'published' },
  'location_shows/draft_s1': { state: 'draft' },
  'shows/s1': { title: 'Skyfall' },
  'areas/a1': { name: 'London' },
  'map_tiles/manifest': { payload: '{}' },
  'favorites/owner_l1': { user_id: 'owner', location_id: 'l1', created_at: createdAt },
  'watchlist/owner_s1': { user_id: 'owner', show_id: 's1', created_at: createdAt },
  'routes/r1': { user_id: 'owner', name: 'Walk', stop_ids: ['l1', 'l2'] },
  'journeys/j1': { user_id: 'owner', title: 'Spies', is_saved: false, plan: [] },
  'posts/visible': { author_id: 'owner', state: 'visible' },
  'posts/hidden': { author_id: 'owner', state: 'hidden' },
  'location_ratings/l1': { rating_count: 1, rating_average: 5 },
  'follows/owner_third': { follower_id: 'owner', followee_id: 'third', created_at: createdAt },
  'blocks/owner_blocked': { blocker_id: 'owner', blocked_id: 'blocked', created_at: createdAt },
  'reports/owner_published': {
    reporter_id: 'owner',
    target_type: 'location',
    target_id: 'published',
    reason: 'wrong_info',
    state: 'open',
    created_at: createdAt,
  },
  'alert_logs/owner_l1': { user_id: 'owner', location_id: 'l1' },
  'quotas/owner': { journeys: [] },
  'push_tokens/t1': { user_id: 'owner' },
  'sign_in_codes/c1': { code_hash: 'h' },
  'subscriptions/p1': { user_id: 'owner' },
  'rate_limits/k1': { user_id: 'owner' },
  'deletions/deleted': { created_at: createdAt },
};

/** Loads firestore.rules into a new project, and returns a Firestore client for each role. */
export async function createRulesEnvironment() {
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: { rules: readFileSync(new URL('../../firestore.rules', import.meta.url), 'utf8') },
  });
  after(() => environment.cleanup());

  /** Writes `{ [path]: fields | null }` without the rules. */
  function writeDocuments(documents) {
    return environment.withSecurityRulesDisabled((context) => {
      const db = context.firestore();
      const batch = db.batch();
      Object.entries(documents).forEach(([path, fields]) =>
        fields ? batch.set(db.doc(path), fields) : batch.delete(db.doc(path)),
      );
      return batch.commit();
    });
  }

  await writeDocuments(DOCUMENTS);
  const createClient = (uid, claims) => environment.authenticatedContext(uid, claims).firestore();
  const clients = {
    guest: environment.unauthenticatedContext().firestore(),
    other: createClient('other'),
    curator: createClient('curator', { curator: true }),
    owner: createClient('owner'),
  };
  return { clients, createClient, writeDocuments };
}

/** Resolves to whether the rules allowed `request`; any other failure rejects. */
export function isAllowed(request) {
  return request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
}
