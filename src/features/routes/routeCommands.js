import { navigateTo } from '../../core/navigation';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { i18n } from '../../i18n/i18n';
import { defineCommand } from '../../sync/defineCommand';
import { showToast } from '../../ui/toast';
import { saveDraft } from './routeDrafts';
import { selectDraftsById, selectRoutesById } from './routeSelectors';

export function showRouteLimit() {
  return navigateTo('Premium', { reason: 'routes' });
}

function restoreDraft({ payload: route, queuedAt }, error) {
  return (dispatch, getState) => {
    // A draft that was edited after the command was queued holds newer work.
    if (!(selectDraftsById(getState())[route.id]?.updated_at > queuedAt)) {
      dispatch(saveDraft(route, queuedAt));
    }
    if (error.reason === 'route_limit') {
      dispatch(showRouteLimit());
    } else {
      showToast(i18n.t('routes.saveRejected', { reason: getErrorMessage(error) }), {
        tone: 'error',
      });
    }
  };
}

export const saveRoute = defineCommand('routes/save', {
  getChange: ({ id, name, stop_ids }, { uid, nowMs, state }) => ({
    operation: 'set',
    collection: 'routes',
    id,
    fields: {
      user_id: uid,
      name,
      stop_ids,
      created_at: selectRoutesById(state)[id]?.created_at ?? nowMs,
      updated_at: nowMs,
    },
  }),
  send: ({ backend }, { id: commandId, payload: { id, name, stop_ids } }) =>
    backend.callFunction('saveRoute', { route_id: id, name, stop_ids, idempotency_key: commandId }),
  onRejected: restoreDraft,
});

export const deleteRoute = defineCommand('routes/delete', {
  getChange: (id) => ({ operation: 'delete', collection: 'routes', id }),
});
