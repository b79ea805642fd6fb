import { randomUUID } from 'node:crypto';
import { getRelationId } from '@setward/domain/records';

/** Writes one open report per element of `reasons`, each by a new reporter, and returns their ids. */
export async function createReports({ db, getNowMs }, targetType, targetId, reasons) {
  const batch = db.batch();
  const reportIds = reasons.map((reason) => {
    const reporterId = randomUUID();
    const reportId = getRelationId(reporterId, targetId);
    batch.create(db.doc(`reports/${reportId}`), {
      reporter_id: reporterId,
      target_type: targetType,
      target_id: targetId,
      reason,
      state: 'open',
      created_at: new Date(getNowMs()),
    });
    return reportId;
  });
  await batch.commit();
  return reportIds;
}
