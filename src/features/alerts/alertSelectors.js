import { createSelector } from '@reduxjs/toolkit';
import { DEFAULT_ALERT_RADIUS_METERS } from '@setward/domain/users';
import orderBy from 'lodash/orderBy';
import { getCollectionSelector, selectUid } from '../../sync/userDataSlice';
import { selectUser } from '../auth/accountSelectors';
import { selectRegistration } from './alertsSlice';

/** Whether the signed-in user has nearby alerts on for this device. */
export function selectAreAlertsEnabled(state) {
  return selectRegistration(state)?.uid === selectUid(state);
}

export function selectAlertRadiusMeters(state) {
  return selectUser(state)?.alert_radius_m ?? DEFAULT_ALERT_RADIUS_METERS;
}

export const selectRecentAlerts = createSelector([getCollectionSelector('alert_logs')], (logs) =>
  orderBy(logs, 'sent_at', 'desc'),
);
