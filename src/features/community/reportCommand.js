import { getRelationId } from '@setward/domain/records';
import { i18n } from '../../i18n/i18n';
import { defineCommand } from '../../sync/defineCommand';
import { showToast } from '../../ui/toast';

async function isReportRedundant(backend, { collection, id, fields }) {
  const [report, target] = await Promise.all([
    backend.getRecord({ collection, id }),
    backend.getRecord({ collection: `${fields.target_type}s`, id: fields.target_id }),
  ]);
  return report !== null || target === null;
}

export const submitReport = defineCommand('community/submitReport', {
  getChange: ({ targetType, targetId, reason }, { uid, nowMs }) => ({
    operation: 'set',
    collection: 'reports',
    id: getRelationId(uid, targetId),
    fields: {
      reporter_id: uid,
      target_type: targetType,
      target_id: targetId,
      reason,
      state: 'open',
      created_at: nowMs,
    },
  }),

  // The rules refuse a second report and a report of a deleted target. Neither is a failure.
  async send({ backend }, { change }) {
    try {
      await backend.writeChange(change);
    } catch (error) {
      if (error.code !== 'permission-denied' || !(await isReportRedundant(backend, change))) {
        throw error;
      }
    }
  },
});

/** Listens for the command, because a guest's report is queued only after the sign-in. */
export function startReportConfirmation({ startListening }) {
  startListening({
    actionCreator: submitReport,
    effect: () => showToast(i18n.t('community.report.sent')),
  });
}
