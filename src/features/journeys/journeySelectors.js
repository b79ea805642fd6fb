import { createSelector } from '@reduxjs/toolkit';
import { getJourneyAllowance, getPlanLocationIds } from '@setward/domain/journeys';
import orderBy from 'lodash/orderBy';
import uniq from 'lodash/uniq';
import { getCollectionSelector, selectUid } from '../../sync/userDataSlice';
import { selectUser } from '../auth/accountSelectors';

export const selectJourneysById = getCollectionSelector('journeys');

/** Saved and unsaved journeys, newest first. */
export const selectJourneys = createSelector([selectJourneysById], (journeysById) =>
  orderBy(journeysById, 'created_at', 'desc'),
);

export const selectSavedJourneys = createSelector([selectJourneys], (journeys) =>
  journeys.filter((journey) => journey.is_saved),
);

export const selectJourneyLocationIds = createSelector([selectJourneys], (journeys) =>
  uniq(journeys.flatMap(({ plan }) => getPlanLocationIds(plan))),
);

/**
 * The result of getJourneyAllowance. Reservations are left out, because a
 * generation that is still running may fail and use nothing.
 */
export function selectJourneyAllowance(state, nowMs) {
  const entries = getCollectionSelector('quotas')(state)[selectUid(state)]?.journeys ?? [];
  return getJourneyAllowance(
    entries.filter((entry) => !entry.is_reserved),
    selectUser(state),
    nowMs,
  );
}
