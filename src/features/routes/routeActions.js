import { MIN_ROUTE_STOPS } from '@setward/domain/schemas/routes';
import { randomUUID } from 'expo-crypto';
import isEqual from 'lodash/isEqual';
import { navigateTo } from '../../core/navigation';
import { i18n } from '../../i18n/i18n';
import { queueWithUndo } from '../../sync/queueWithUndo';
import { showToast } from '../../ui/toast';
import { storeLocationSummary } from '../catalog/savedPages';
import { deleteRoute, saveRoute, showRouteLimit } from './routeCommands';
import { deleteDraft, saveDraft } from './routeDrafts';
import {
  selectDraftsById,
  selectMaxRouteCount,
  selectRoutes,
  selectRoutesById,
} from './routeSelectors';
import { selectRouteName } from './routeText';

export const EMPTY_ROUTE = { name: '', stop_ids: [] };

export function openRouteEditor(routeId = randomUUID()) {
  return navigateTo('RouteEditor', { routeId });
}

/** Applies `fields` to the route's draft, which exists only while it differs from what is saved. */
export function editRoute(routeId, fields) {
  return (dispatch, getState) => {
    const savedRoute = selectRoutesById(getState())[routeId] ?? EMPTY_ROUTE;
    const route = { ...savedRoute, ...selectDraftsById(getState())[routeId], ...fields };
    const isUnchanged =
      route.name === savedRoute.name && isEqual(route.stop_ids, savedRoute.stop_ids);
    dispatch(isUnchanged ? deleteDraft(routeId) : saveDraft({ ...route, id: routeId }));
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

/** Appends `location` to an editable route, or to a new draft. */
export function addStop(location, route = { ...EMPTY_ROUTE, id: randomUUID() }) {
  return (dispatch, getState) => {
    const extendedRoute = { ...route, stop_ids: [...route.stop_ids, location.id] };
    dispatch(storeLocationSummary(location));
    dispatch(
      route.isSaved && !route.hasDraft ? submitRoute(extendedRoute) : saveDraft(extendedRoute),
    );
    showToast(i18n.t('routes.stopAdded', { name: selectRouteName(getState(), extendedRoute) }), {
      actionLabel: i18n.t('routes.view'),
      onAction: () => dispatch(openRouteEditor(route.id)),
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
