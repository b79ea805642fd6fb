import { FieldPath } from 'firebase-admin/firestore';

// Not null, which marks a location that only the importer has written.
export const DELETED_USER_ID = 'deleted-user';

/**
 * Every Firestore field or id that holds a uid. Account deletion and the data export both read it.
 *
 * - `field`: holds the uid; without it, the document id is the uid
 * - `filter`: an additional `[field, operator, value]` condition
 * - `exportKey`: the key in the export; absent for other users' documents and internal state
 * - `privateFields`: left out of the export
 * - `targetType`: the `target_type` of the reports about the document, which are deleted with it
 * - `isRetained`: the document outlives the account, with DELETED_USER_ID in `field`
 */
export const USER_DATA_TABLE = [
  { collection: 'users', exportKey: 'settings' },
  { collection: 'profiles', exportKey: 'profile' },
  { collection: 'quotas', exportKey: 'usage' },
  { collection: 'route_receipts' },
  { collection: 'favorites', field: 'user_id', exportKey: 'favorites' },
  { collection: 'watchlist', field: 'user_id', exportKey: 'watchlist' },
  { collection: 'routes', field: 'user_id', exportKey: 'routes' },
  { collection: 'journeys', field: 'user_id', exportKey: 'journeys', targetType: 'journey' },
  { collection: 'posts', field: 'author_id', exportKey: 'posts', targetType: 'post' },
  { collection: 'follows', field: 'follower_id', exportKey: 'following' },
  { collection: 'follows', field: 'followee_id', exportKey: 'followers' },
  { collection: 'blocks', field: 'blocker_id', exportKey: 'blocks' },
  { collection: 'blocks', field: 'blocked_id' },
  { collection: 'reports', field: 'reporter_id', exportKey: 'reports' },
  { collection: 'reports', field: 'target_id', filter: ['target_type', '==', 'profile'] },
  { collection: 'alert_logs', field: 'user_id', exportKey: 'alerts' },
  { collection: 'push_tokens', field: 'user_id', exportKey: 'devices', privateFields: ['token'] },
  { collection: 'subscriptions', field: 'user_id', exportKey: 'subscriptions' },
  { collection: 'rate_limits', field: 'subject_id' },
  { collection: 'locations', field: 'created_by', isRetained: true },
  { collection: 'locations', field: 'updated_by', isRetained: true },
];

export function queryUserData(db, { collection, field = FieldPath.documentId(), filter }, uid) {
  const query = db.collection(collection).where(field, '==', uid);
  return filter ? query.where(...filter) : query;
}
