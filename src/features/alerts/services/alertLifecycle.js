import { i18n } from '../../../i18n/i18n';
import { assertOnline } from '../../../sync/api';
import { selectAreAlertsEnabled } from '../alertSelectors';
import { alertsDisabled, trackingAttempted } from '../alertsSlice';
import { readPermissions, requestPermissions } from './permissions';
import { registerDevice } from './registration';

// A start fails in the background on Android, and while location services are off. Alerts stay on,
// and resumeAlerts repeats the start when the app becomes active.
function startTracking() {
  return async (dispatch, getState, { backgroundLocation }) => {
    if (selectAreAlertsEnabled(getState())) {
      const hasStarted = await backgroundLocation
        .startUpdates({
          title: i18n.t('alerts.service.title'),
          message: i18n.t('alerts.service.message'),
        })
        .then(
          () => true,
          () => false,
        );
      dispatch(trackingAttempted(hasStarted));
    }
  };
}

/** Stops the task and queues the removal of this device's token. Needs no connection. */
export function disableAlerts(failureReason) {
  return async (dispatch, getState, { backgroundLocation, crashReporter }) => {
    dispatch(alertsDisabled(failureReason));
    await backgroundLocation.stopUpdates().catch(crashReporter.reportError);
  };
}

export function enableAlerts() {
  return async (dispatch, getState) => {
    const refusedPermission = await dispatch(requestPermissions());
    if (refusedPermission) {
      dispatch(alertsDisabled(refusedPermission));
      return;
    }
    try {
      assertOnline(getState());
      await dispatch(registerDevice());
    } catch {
      dispatch(alertsDisabled('gateway'));
    }
    await dispatch(startTracking());
  };
}

/** Turns alerts off when a permission was revoked; resolves to whether they are on. */
export function verifyPermissions() {
  return async (dispatch, getState) => {
    const missingPermission = await dispatch(readPermissions());
    if (missingPermission && selectAreAlertsEnabled(getState())) {
      await dispatch(disableAlerts(missingPermission));
    }
    return selectAreAlertsEnabled(getState());
  };
}

/** Applies what changed while the app was not active: permissions, the task and the push token. */
export function resumeAlerts() {
  return async (dispatch, getState) => {
    await dispatch(verifyPermissions());
    await dispatch(startTracking());
    if (selectAreAlertsEnabled(getState())) {
      // After a failure the stored token stays in use until the next attempt.
      await dispatch(registerDevice()).catch(() => {});
    }
  };
}
