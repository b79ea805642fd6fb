import { createSelector } from '@reduxjs/toolkit';
import { getPlanLimits } from '@setward/domain/plans';
import orderBy from 'lodash/orderBy';
import uniq from 'lodash/uniq';
import { shallowEqual } from 'react-redux';
import { getCollectionSelector } from '../../sync/userDataSlice';
import { selectUser } from '../auth/accountSelectors';

/** A device-only collection. A draft with a saved route's id holds that route's unsaved edits. */
export const ROUTE_DRAFTS = 'route_drafts';

export const selectRoutesById = getCollectionSelector('routes');
export const selectDraftsById = getCollectionSelector(ROUTE_DRAFTS);

/** The saved routes, most recently changed first. */
export const selectRoutes = createSelector([selectRoutesById], (routesById) =>
  orderBy(routesById, 'updated_at', 'desc'),
);

/** Drafts and saved routes as `{ id, name, stop_ids, isSaved, hasDraft }`, drafts first. */
export const selectEditableRoutes = createSelector(
  [selectRoutesById, selectDraftsById],
  (routesById, draftsById) => {
    const routes = Object.values({ ...routesById, ...draftsById }).map((route) => ({
      ...route,
      isSaved: route.id in routesById,
      hasDraft: route.id in draftsById,
    }));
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
