import { signOut } from 'firebase/auth';
import { applyTimeout } from '../../core/applyTimeout';
import { navigateTo } from '../../core/navigation';
import { i18n } from '../../i18n/i18n';
import { discardAllPhotos } from '../../media/photoActions';
import { eraseUserData } from '../../sync/eraseUserData';
import { selectUid } from '../../sync/userDataSlice';
import { showToast } from '../../ui/toast';
import { userChanged } from './sessionSlice';

export const SIGN_OUT_STEP_TIMEOUT_MS = 3000;

/** Runs the features' `prepareSignOut` thunks. A slow or failing one never blocks the sign-out. */
export function runSignOutSteps() {
  return (dispatch, getState, { signOutSteps }) =>
    Promise.allSettled(
      signOutSteps.map(async (createStep) =>
        applyTimeout(Promise.resolve(dispatch(createStep())), SIGN_OUT_STEP_TIMEOUT_MS),
      ),
    );
}

/** Signs out and returns to the tabs. The user's records and queue stay stored under their uid. */
export function signOutUser() {
  return async (dispatch, getState, { auth }) => {
    await dispatch(runSignOutSteps());
    await signOut(auth);
    dispatch(userChanged(null));
    dispatch(navigateTo('Tabs'));
  };
}

/** Signs out of an account that the server has deleted, and erases it from this device. */
export function closeDeletedAccount(uid) {
  return async (dispatch, getState) => {
    // Firebase Auth signs a deleted user out by itself when it refreshes the ID token.
    if (selectUid(getState()) === uid) {
      await dispatch(signOutUser());
    }
    await Promise.all([dispatch(eraseUserData(uid)), dispatch(discardAllPhotos(uid))]);
    showToast(i18n.t('auth.accountDeleted'));
  };
}
