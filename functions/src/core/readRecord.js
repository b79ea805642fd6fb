import { toRecord } from '@setward/domain/records';

/** Resolves to null for a missing document. */
export async function readRecord(db, collection, id) {
  return toRecord(await db.collection(collection).doc(id).get());
}
