import { randomUUID } from 'expo-crypto';
import {
  OAuthProvider,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
  updateCurrentUser,
} from 'firebase/auth';
import { applyTimeout } from '../../core/applyTimeout';
import { createAppError } from '../../core/errors';
import { selectLocale } from '../../i18n/localeSlice';
import { assertOnline } from '../../sync/api';
import { selectUid } from '../../sync/userDataSlice';
import { codeRequestChanged, flowUpdated } from './sessionSlice';
import { runSignOutSteps } from './signOutActions';

export const SIGN_IN_TIMEOUT_MS = 20_000;

// Constant until a sign-in succeeds, so that a retry can redeem the code that its first try spent.
let redemptionRequestId = null;

function throwSignInError(error) {
  throw createAppError('unavailable', 'sign_in_failed', error.message);
}

/**
 * A Firebase sign-in cannot be cancelled. It therefore runs on `stagingAuth`, which nothing
 * observes, and its user becomes the app's only if it finishes in time and `signal` is not aborted.
 */
function establishSession(signIn, signal) {
  return async (dispatch, getState, { auth, stagingAuth }) => {
    const attempt = signIn(stagingAuth).finally(() => signOut(stagingAuth));
    const { user } = await applyTimeout(attempt, SIGN_IN_TIMEOUT_MS).catch(throwSignInError);
    if (signal.aborted) {
      return;
    }
    if (selectUid(getState())) {
      await dispatch(runSignOutSteps());
    }
    await updateCurrentUser(auth, user);
    redemptionRequestId = null;
  };
}

export function requestSignInMail(email) {
  return async (dispatch, getState, { backend }) => {
    assertOnline(getState());
    // Extends the flow, so that it outlasts the new code.
    dispatch(flowUpdated());
    await backend.callFunction('requestSignInLink', { email, locale: selectLocale(getState()) });
    dispatch(codeRequestChanged({ email, requestedAt: Date.now() }));
  };
}

export function signInWithCode({ email, code }, signal) {
  return async (dispatch, getState, { backend }) => {
    assertOnline(getState());
    redemptionRequestId ??= randomUUID();
    const { custom_token: customToken } = await backend.callFunction('redeemSignInCode', {
      email,
      code,
      request_id: redemptionRequestId,
    });
    await dispatch(establishSession((auth) => signInWithCustomToken(auth, customToken), signal));
  };
}

export function signInWithApple(signal) {
  return async (dispatch, getState, { appleSignIn }) => {
    assertOnline(getState());
    const result = await appleSignIn.requestCredential().catch(throwSignInError);
    if (!result || signal.aborted) {
      return;
    }
    const { idToken, rawNonce, suggestedName } = result;
    const credential = new OAuthProvider('apple.com').credential({ idToken, rawNonce });
    dispatch(flowUpdated({ suggestedName }));
    await dispatch(establishSession((auth) => signInWithCredential(auth, credential), signal));
  };
}
