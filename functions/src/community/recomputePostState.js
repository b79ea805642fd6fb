import { getPostState } from '@setward/domain/community';
import { queryTargetReports } from './queryTargetReports.js';

/**
 * Derives a post's `state` from its reports and writes it. It reads and then writes, so call it
 * after the transaction's other reads and before its other writes.
 *
 * @param pendingStates `{ [reportId]: state }` of the reports that the transaction is about to update
 * @returns the state, or null when the post is deleted
 */
export async function recomputePostState({ db }, transaction, postId, pendingStates = {}) {
  const post = await transaction.get(db.doc(`posts/${postId}`));
  if (!post.exists) {
    return null;
  }
  const reports = await transaction.get(
    queryTargetReports(db, { target_type: 'post', target_id: postId }).select('state'),
  );
  const state = getPostState(
    reports.docs.map((report) => pendingStates[report.id] ?? report.get('state')),
  );
  if (state !== post.get('state')) {
    transaction.update(post.ref, { state });
  }
  return state;
}
