import { createSelector } from '@reduxjs/toolkit';
import { getPlanLimits } from '@setward/domain/plans';
import orderBy from 'lodash/orderBy';
import uniq from 'lodash/uniq';
import { shallowEqual } from 'react-redux';
import { getCollectionSelector } from '../../sync/userDataSlice';
import { selectUser } from '../auth/accountSelectors';

/** A device-only collection. A draft with a saved route's id holds that route's unsaved edits. */
export const ROUTE_DRAFTS = 'route_drafts';
export const EMPTY_ROUTE = { name: '', stop_ids: [] };

export const selectRoutesById = getCollectionSelector('routes');
export const selectDraftsById = getCollectionSelector(ROUTE_DRAFTS);

/** The saved routes, most recently changed first. */
export const selectRoutes = createSelector([selectRoutesById], (routesById) =>
  orderBy(routesById, 'updated_at', 'desc'),
);

function toEditableRoute(id, savedRoute, draft) {
  return {
    ...EMPTY_ROUTE,
    ...savedRoute,
    ...draft,
    id,
    isSaved: Boolean(savedRoute),
    hasDraft: Boolean(draft),
  };
}

/** `(state, routeId) => { id, name, stop_ids, isSaved, hasDraft }`; an unknown id is an empty route. */
export const selectEditableRoute = createSelector(
  [
    (state, routeId) => routeId,
    (state, routeId) => selectRoutesById(state)[routeId],
    (state, routeId) => selectDraftsById(state)[routeId],
  ],
  toEditableRoute,
);

/** Every draft and saved route, drafts first. */
export const selectEditableRoutes = createSelector(
  [selectRoutesById, selectDraftsById],
  (routesById, draftsById) => {
    const routes = Object.keys({ ...routesById, ...draftsById }).map((id) =>
      toEditableRoute(id, routesById[id], draftsById[id]),
    );
    return orderBy(routes, ['hasDraft', 'updated_at'], ['desc', 'desc']);
  },
);

export const selectRouteLocationIds = createSelector(
  [selectRoutes, selectDraftsById],
  (routes, draftsById) =>
    uniq([...Object.values(draftsById), ...routes].flatMap((route) => route.stop_ids)),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export function selectMaxRouteCount(state) {
  return getPlanLimits(selectUser(state), Date.now()).maxRoutes;
}
