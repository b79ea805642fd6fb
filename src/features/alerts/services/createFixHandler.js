import { buildLastCheck, isCheckDue } from '@setward/domain/alertSchedule';
import { isTransientError, serializeError } from '../../../core/errors';
import { waitForState } from '../../../core/waitForState';
import { selectLocale } from '../../../i18n/localeSlice';
import { getFormatters } from '../../../i18n/useFormatters';
import { selectIsStoreReady } from '../../../sync/selectors';
import { selectAlertRadiusMeters, selectAreAlertsEnabled } from '../alertSelectors';
import { checkCompleted, selectLastCheck, selectRegistration } from '../alertsSlice';
import { disableAlerts, verifyPermissions } from './alertLifecycle';
import { registerDevice } from './registration';

/** Returns the background task's handler, which needs no view and never rejects. */
export function createFixHandler(store, { backend, backgroundLocation, crashReporter }) {
  const { dispatch, getState } = store;
  let latestFix;
  let lastRun = Promise.resolve();

  // The server dropped the token. Alerts continue only if the system has issued another one.
  async function replaceToken(registration) {
    await dispatch(registerDevice());
    if (selectRegistration(getState()) === registration) {
      await dispatch(disableAlerts('token'));
    }
  }

  // The call does not wait for selectIsOnline: iOS misses connection changes in the background.
  async function sendCheck(fix) {
    const registration = selectRegistration(getState());
    const { unitSystem } = getFormatters(selectLocale(getState()));
    await backend.assertUser(registration.uid);
    const [{ value: reply, reason: error }] = await Promise.allSettled([
      backend.callFunction('checkNearbyAlerts', { ...fix, unit_system: unitSystem }),
    ]);
    if (selectRegistration(getState()) !== registration) {
      return;
    }
    if (reply) {
      dispatch(checkCompleted(buildLastCheck(fix, reply, Date.now())));
    } else if (serializeError(error).reason === 'alerts_disabled') {
      await replaceToken(registration);
    } else if (serializeError(error).reason === 'account_deleted') {
      await dispatch(disableAlerts());
    } else {
      throw error;
    }
  }

  async function processFix(fix) {
    await waitForState(store, selectIsStoreReady);
    const state = getState();
    if (!selectAreAlertsEnabled(state)) {
      await backgroundLocation.stopUpdates();
      return;
    }
    const isDue = isCheckDue({
      fix,
      radiusMeters: selectAlertRadiusMeters(state),
      lastCheck: selectLastCheck(state),
      nowMs: Date.now(),
    });
    if (isDue && (await dispatch(verifyPermissions()))) {
      await sendCheck(fix);
    }
  }

  // Of the fixes that arrive during a call, only the latest is processed. A failed check is not
  // recorded, so the next fix repeats it.
  return function handleFix(fix) {
    latestFix = fix;
    lastRun = lastRun
      .then(() => fix === latestFix && processFix(fix))
      .catch((error) => {
        // An error without a code is a defect rather than a failed request.
        if (!error.code || !isTransientError(error)) {
          crashReporter.reportError(error);
        }
      });
    return lastRun;
  };
}
