import { nanoid } from '@reduxjs/toolkit';
import { MINUTE_MS } from '@setward/domain/time';
import { isTransientError } from '../../../core/errors';
import { waitForState } from '../../../core/waitForState';
import { selectIsOnline } from '../../../sync/connectivitySlice';
import { selectUid } from '../../../sync/userDataSlice';
import {
  alertsEnabled,
  removalCompleted,
  removalQueued,
  selectNextRemoval,
  selectRegistration,
} from '../alertsSlice';

const REMOVAL_RETRY_DELAY_MS = MINUTE_MS;

/** Stores the device's push token for the signed-in user, unless it is registered already. */
export function registerDevice() {
  return async (dispatch, getState, { backend, pushGateway }) => {
    const uid = selectUid(getState());
    const previousRegistration = selectRegistration(getState());
    const device = await pushGateway.register();
    if (device.push_token === previousRegistration?.request.push_token) {
      return;
    }
    // A replaced token keeps the id, so that concurrent refreshes send identical requests.
    const registrationId = previousRegistration?.request.registration_id ?? nanoid();
    const request = { ...device, registration_id: registrationId };
    await backend.assertUser(uid);
    try {
      await backend.callFunction('registerPushToken', request);
      if (
        selectUid(getState()) === uid &&
        selectRegistration(getState()) === previousRegistration
      ) {
        dispatch(alertsEnabled({ uid, request }));
      }
    } finally {
      // The server can hold the token although the reply was lost or alerts were turned off since.
      if (selectRegistration(getState())?.request.registration_id !== registrationId) {
        dispatch(removalQueued(request));
      }
    }
  };
}

/** Sends the pending removals for as long as the app runs, whoever is signed in. */
export async function sendRemovals(store, backend) {
  while (true) {
    await waitForState(store, (state) => selectIsOnline(state) && selectNextRemoval(state));
    const request = selectNextRemoval(store.getState());
    const shouldRetry = await backend
      .callFunction('unregisterPushToken', request)
      .then(() => false, isTransientError);
    if (shouldRetry) {
      await Promise.race([
        new Promise((resolve) => setTimeout(resolve, REMOVAL_RETRY_DELAY_MS)),
        waitForState(store, (state) => !selectIsOnline(state)),
      ]);
    } else {
      store.dispatch(removalCompleted());
    }
  }
}
