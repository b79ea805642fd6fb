import { toRecord } from '@setward/domain/records';
import { resolveReportSchema } from '@setward/domain/schemas/admin';
import maxBy from 'lodash/maxBy.js';
import { queryTargetReports } from '../community/queryTargetReports.js';
import { recomputePostState } from '../community/recomputePostState.js';
import { createError } from '../core/createError.js';
import { defineCallable } from '../core/defineCallable.js';

const CLEARED_PROFILE_FIELDS = { display_name: '', bio: '', avatar_url: null };

async function clearProfile(db, transaction, uid) {
  const profile = await transaction.get(db.doc(`profiles/${uid}`));
  if (profile.exists) {
    transaction.update(profile.ref, CLEARED_PROFILE_FIELDS);
  }
}

async function applyResolution(context, transaction, input) {
  const { db, getNowMs } = context;
  const { target_type, target_id, expected_state, state } = input;
  const reports = (await transaction.get(queryTargetReports(db, input))).docs.map(toRecord);

  if (!reports.some((report) => report.state === expected_state)) {
    // A retry, or the same decision by a second curator, finds its result already stored.
    if (reports.length === 0 || maxBy(reports, 'resolved_at')?.state === state) {
      return;
    }
    const message = `No report of ${target_type} ${target_id} has the state ${expected_state}`;
    throw createError('failed-precondition', 'report_already_resolved', message);
  }

  // One actioned report keeps a post hidden, so a decision on a post also replaces earlier actions.
  const replacedStates = target_type === 'post' ? ['open', 'actioned'] : [expected_state];
  const reportIds = reports
    .filter((report) => replacedStates.includes(report.state))
    .map(({ id }) => id);
  if (target_type === 'post') {
    const pendingStates = Object.fromEntries(reportIds.map((id) => [id, state]));
    await recomputePostState(context, transaction, target_id, pendingStates);
  } else if (target_type === 'profile' && expected_state === 'open' && state === 'actioned') {
    await clearProfile(db, transaction, target_id);
  }
  for (const id of reportIds) {
    transaction.update(db.doc(`reports/${id}`), { state, resolved_at: new Date(getNowMs()) });
  }
}

/**
 * Moves a target's reports from `expected_state` to `state`. Actioning hides a post or clears a
 * profile. The reports are kept, which stops their reporters from reporting the target again.
 */
export const resolveReport = defineCallable({
  access: 'curator',
  schema: resolveReportSchema,
  async handle(context, input) {
    await context.db.runTransaction((transaction) => applyResolution(context, transaction, input));
    context.logger.info('Reports resolved', { ...input, curator_id: context.uid });
  },
});
