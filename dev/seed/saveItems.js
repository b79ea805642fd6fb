import { getRelationId } from '@setward/domain/records';
import { HOUR_MS } from '@setward/domain/time';

/** Writes a user's favorites and watchlist. The first id of each list is the most recent. */
export async function saveItems({ db, getNowMs }, uid, { locationIds = [], showIds = [] }) {
  const batch = db.batch();
  const nowMs = getNowMs();
  const addRecords = (collection, idField, ids) =>
    ids.forEach((id, index) =>
      batch.set(db.doc(`${collection}/${getRelationId(uid, id)}`), {
        user_id: uid,
        [idField]: id,
        created_at: new Date(nowMs - (index + 1) * HOUR_MS),
      }),
    );
  addRecords('favorites', 'location_id', locationIds);
  addRecords('watchlist', 'show_id', showIds);
  await batch.commit();
}
