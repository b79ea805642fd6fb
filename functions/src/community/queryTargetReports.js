export function queryTargetReports(db, { target_type, target_id }) {
  return db
    .collection('reports')
    .where('target_type', '==', target_type)
    .where('target_id', '==', target_id);
}
