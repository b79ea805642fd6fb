import { MAX_IN_FILTER_VALUE_COUNT } from '@setward/domain/records';
import chunk from 'lodash/chunk.js';
import { DELETED_USER_ID, queryUserData, USER_DATA_TABLE } from './userDataTable.js';

export const PAGE_SIZE = 300;

/** Calls `processPage(references)`, which must make them stop matching, until `query` is empty. */
async function drainQuery(query, processPage) {
  let references;
  do {
    references = (await query.select().limit(PAGE_SIZE).get()).docs.map(({ ref }) => ref);
    if (references.length > 0) {
      await processPage(references);
    }
  } while (references.length === PAGE_SIZE);
}

function deleteDocuments(db, references) {
  return references.reduce((batch, reference) => batch.delete(reference), db.batch()).commit();
}

// The client chooses post and journey ids, so an id can equal that of another user's target.
async function deleteTargetReports(db, targetType, targetReferences) {
  const query = db.collection('reports').where('target_type', '==', targetType);
  for (const references of chunk(targetReferences, MAX_IN_FILTER_VALUE_COUNT)) {
    const targetIds = references.map(({ id }) => id);
    await drainQuery(query.where('target_id', 'in', targetIds), (reports) =>
      deleteDocuments(db, reports),
    );
  }
}

async function erasePage(db, { field, targetType, isRetained }, references) {
  if (isRetained) {
    await Promise.all(references.map((reference) => reference.update(field, DELETED_USER_ID)));
    return;
  }
  // Reports are deleted first, because a retry can find them only through their targets.
  if (targetType) {
    await deleteTargetReports(db, targetType, references);
  }
  await deleteDocuments(db, references);
}

export async function eraseUserDocuments(db, uid) {
  for (const entry of USER_DATA_TABLE) {
    await drainQuery(queryUserData(db, entry, uid), (references) =>
      erasePage(db, entry, references),
    );
  }
}
