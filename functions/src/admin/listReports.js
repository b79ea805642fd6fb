import { toRecord } from '@setward/domain/records';
import { listReportsSchema } from '@setward/domain/schemas/admin';
import { FieldPath, Timestamp } from 'firebase-admin/firestore';
import compact from 'lodash/compact.js';
import countBy from 'lodash/countBy.js';
import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { queryTargetReports } from '../community/queryTargetReports.js';
import { defineCallable } from '../core/defineCallable.js';
import { readReportTarget } from './reportTargets.js';

export const REPORT_PAGE_SIZE = 20;
// Open reports are listed oldest first, and actioned reports newest first.
const SORT_DIRECTIONS = { open: 'asc', actioned: 'desc' };

function getGroupId({ target_type, target_id }) {
  return `${target_type}/${target_id}`;
}

/** Resolves to the group of `report`'s target, or to null when an earlier page has listed it. */
async function readGroup(db, report) {
  const { state, target_type, target_id, created_at } = report;
  const { docs } = await queryTargetReports(db, report).where('state', '==', state).get();
  const [firstReport] = orderBy(
    docs,
    [(document) => document.get('created_at').valueOf(), 'id'],
    [SORT_DIRECTIONS[state], SORT_DIRECTIONS[state]],
  );
  if (firstReport?.id !== report.id) {
    return null;
  }
  return {
    id: getGroupId(report),
    state,
    target_type,
    target_id,
    reported_at: created_at,
    reason_counts: countBy(docs, (document) => document.get('reason')),
    ...(await readReportTarget(db, report)),
  };
}

function toCursor(document) {
  const { seconds, nanoseconds } = document.get('created_at');
  return { seconds, nanoseconds, id: document.id };
}

async function readPage(db, state, cursor) {
  const query = db
    .collection('reports')
    .where('state', '==', state)
    .orderBy('created_at', SORT_DIRECTIONS[state])
    .orderBy(FieldPath.documentId(), SORT_DIRECTIONS[state])
    .limit(REPORT_PAGE_SIZE);
  const pageQuery = cursor
    ? query.startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.id)
    : query;
  const { docs } = await pageQuery.get();
  const reports = uniqBy(docs.map(toRecord), getGroupId);
  const groups = compact(await Promise.all(reports.map((report) => readGroup(db, report))));
  const nextCursor = docs.length === REPORT_PAGE_SIZE ? toCursor(docs.at(-1)) : null;
  return groups.length === 0 && nextCursor
    ? readPage(db, state, nextCursor)
    : { records: groups, next_cursor: nextCursor };
}

/** Replies with a page of the reports in `state`, grouped by target. Only the last can be empty. */
export const listReports = defineCallable({
  access: 'curator',
  schema: listReportsSchema,
  handle: ({ db }, { state, cursor }) => readPage(db, state, cursor),
});
