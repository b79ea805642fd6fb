import { createSelector } from '@reduxjs/toolkit';
import { getPlanLocationIds } from '@setward/domain/journeys';
import orderBy from 'lodash/orderBy';
import uniq from 'lodash/uniq';
import { getCollectionSelector, selectUid } from '../../sync/userDataSlice';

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

export function selectQuota(state) {
  return getCollectionSelector('quotas')(state)[selectUid(state)];
}
