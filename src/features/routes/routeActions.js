import { MAX_ROUTE_STOPS, MIN_ROUTE_STOPS } from '@setward/domain/schemas/routes';
import { randomUUID } from 'expo-crypto';
import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import union from 'lodash/union';
import { navigateTo } from '../../core/navigation';
import { i18n } from '../../i18n/i18n';
import { queueWithUndo } from '../../sync/queueWithUndo';
import { showToast } from '../../ui/toast';
import { storeLocationSummary } from '../catalog/savedPages';
import { deleteRoute, saveRoute, showRouteLimit } from './routeCommands';
import { deleteDraft, saveDraft } from './routeDrafts';
import {
  EMPTY_ROUTE,
  selectEditableRoute,
  selectEditableRoutes,
  selectMaxRouteCount,
  selectRoutes,
  selectRoutesById,
} from './routeSelectors';
import { selectRouteName } from './routeText';

export function openRouteEditor(routeId = randomUUID()) {
  return navigateTo('RouteEditor', { routeId });
}

/** Applies `fields` to the route's draft, which exists only while it differs from what is saved. */
export function editRoute(routeId, fields) {
  return (dispatch, getState) => {
    const savedRoute = selectRoutesById(getState())[routeId] ?? EMPTY_ROUTE;
    const route = { ...selectEditableRoute(getState(), routeId), ...fields };
    const isUnchanged =
      route.name === savedRoute.name && isEqual(route.stop_ids, savedRoute.stop_ids);
    dispatch(isUnchanged ? deleteDraft(routeId) : saveDraft(route));
  };
}

export function editStopsWithUndo(routeId, stopIds, message) {
  return (dispatch, getState) => {
    const previousIds = selectEditableRoute(getState(), routeId).stop_ids;
    dispatch(editRoute(routeId, { stop_ids: stopIds }));
    showToast(message, {
      actionLabel: i18n.t('common.undo'),
      onAction() {
        // Stops that were added while the toast was showing are kept.
        const addedIds = difference(selectEditableRoute(getState(), routeId).stop_ids, stopIds);
        dispatch(
          editRoute(routeId, { stop_ids: union(previousIds, addedIds).slice(0, MAX_ROUTE_STOPS) }),
        );
      },
    });
  };
}

/** Discards the edits of a saved route. A route that was never saved stays as a draft. */
export function discardEdits(routeId) {
  return (dispatch, getState) => {
    const { isSaved, hasDraft } = selectEditableRoute(getState(), routeId);
    if (isSaved && hasDraft) {
      dispatch(deleteDraft(routeId));
    }
  };
}

/** Queues the save and returns true. At the route limit it keeps a draft and returns false. */
export function submitRoute(route) {
  return (dispatch, getState) => {
    const state = getState();
    const { id, stop_ids } = route;
    const name = selectRouteName(state, route);
    if (!selectRoutesById(state)[id] && selectRoutes(state).length >= selectMaxRouteCount(state)) {
      dispatch(saveDraft({ id, name, stop_ids }));
      dispatch(showRouteLimit());
      return false;
    }
    dispatch(saveRoute({ id, name, stop_ids }));
    dispatch(deleteDraft(id));
    return true;
  };
}

/** Saves a new route and returns its id, or null at the route limit. Too few stops make a draft. */
export function createRoute({ name, stop_ids }) {
  return (dispatch, getState) => {
    const route = {
      id: randomUUID(),
      name: selectRouteName(getState(), { name, stop_ids }),
      stop_ids,
    };
    if (stop_ids.length < MIN_ROUTE_STOPS) {
      dispatch(saveDraft(route));
    } else if (!dispatch(submitRoute(route))) {
      return null;
    }
    return route.id;
  };
}

/** Opens the route that has exactly these `stop_ids`, after creating it if there is none. */
export function openAsRoute({ name, stop_ids }) {
  return (dispatch, getState) => {
    const routeId =
      selectEditableRoutes(getState()).find((route) => isEqual(route.stop_ids, stop_ids))?.id ??
      dispatch(createRoute({ name, stop_ids }));
    if (!routeId) {
      return;
    }
    dispatch(openRouteEditor(routeId));
    if (!selectEditableRoute(getState(), routeId).hasDraft) {
      showToast(i18n.t('routes.saved'));
    }
  };
}

/** Changes a route from outside the editor: a saved route is saved again, and a draft stays one. */
export function updateRoute(routeId, fields) {
  return (dispatch, getState) => {
    const route = { ...selectEditableRoute(getState(), routeId), ...fields };
    dispatch(route.isSaved && !route.hasDraft ? submitRoute(route) : editRoute(routeId, fields));
  };
}

/** Appends `location` to a route, or to a new draft when `routeId` is omitted. */
export function addStop(location, routeId = randomUUID()) {
  return (dispatch, getState) => {
    const route = selectEditableRoute(getState(), routeId);
    const fields = { stop_ids: [...route.stop_ids, location.id] };
    dispatch(storeLocationSummary(location));
    dispatch(updateRoute(routeId, fields));
    const name = selectRouteName(getState(), { ...route, ...fields });
    showToast(i18n.t('routes.stopAdded', { name }), {
      actionLabel: i18n.t('routes.view'),
      onAction: () => dispatch(openRouteEditor(routeId)),
    });
  };
}

export function deleteRouteWithUndo(route) {
  return (dispatch) => {
    dispatch(deleteDraft(route.id));
    if (route.isSaved) {
      dispatch(queueWithUndo(deleteRoute(route.id), i18n.t('routes.deleted')));
    } else {
      showToast(i18n.t('routes.draftDeleted'), {
        actionLabel: i18n.t('common.undo'),
        onAction: () => dispatch(saveDraft(route)),
      });
    }
  };
}
