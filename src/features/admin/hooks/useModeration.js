import remove from 'lodash/remove';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { api, invalidateCollections } from '../../../sync/api';
import { useCallable } from '../../../sync/hooks';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { showErrorToast, showToast } from '../../../ui/toast';
import { getDisplayName } from '../../community/getDisplayName';
import { getReportsSpec, SUSPENDED_MEMBERS_SPEC } from '../adminSpecs';

function removeListedRecord(spec, id) {
  return api.util.updateQueryData('getCallablePages', spec, ({ pages }) => {
    pages.forEach(({ records }) => remove(records, { id }));
  });
}

/** `pendingActions` maps the id of a report group or member to the change that is being sent. */
export function useModeration() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { confirmAction } = useDialogs();
  const [callResolveReport] = useCallable('resolveReport');
  const [callSetMemberSuspension] = useCallable('setMemberSuspension');
  const [pendingActions, setPendingActions] = useState({});

  async function runAction(id, name, sendRequest) {
    setPendingActions((actions) => ({ ...actions, [id]: name }));
    await sendRequest().catch(showErrorToast);
    setPendingActions((actions) => ({ ...actions, [id]: null }));
    dispatch(invalidateCollections(['reports', 'users', 'posts', 'profiles']));
  }

  function setSuspension(member, isSuspended) {
    const name = getDisplayName(t, member);
    return runAction(member.id, 'suspension', async () => {
      await callSetMemberSuspension({ user_id: member.id, is_suspended: isSuspended });
      if (isSuspended) {
        showToast(t('admin.suspension.started', { name }), {
          actionLabel: t('common.undo'),
          onAction: () => setSuspension(member, false),
        });
      } else {
        dispatch(removeListedRecord(SUSPENDED_MEMBERS_SPEC, member.id));
        showToast(t('admin.suspension.lifted', { name }));
      }
    });
  }

  async function resolveGroup({ id, target_type, target_id, state: expectedState }, state) {
    const isConfirmed =
      target_type !== 'profile' ||
      state !== 'actioned' ||
      (await confirmAction({
        title: t('admin.reports.clearTitle'),
        message: t('admin.reports.clearMessage'),
        confirmLabel: t('admin.reports.action.profile'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await runAction(id, state, async () => {
        await callResolveReport({ target_type, target_id, expected_state: expectedState, state });
        dispatch(removeListedRecord(getReportsSpec(expectedState), id));
        showToast(t(`admin.reports.resolved.${state}`));
      });
    }
  }

  return { pendingActions, resolveGroup, setSuspension };
}
