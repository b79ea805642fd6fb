import { act, fireEvent, screen } from '@testing-library/react-native';
import { signInWithCredential, signInWithCustomToken } from 'firebase/auth';
import { navigateTo, navigationRef } from '../../core/navigation';
import { selectUid } from '../../sync/userDataSlice';
import {
  advanceTime,
  createMemberBackend,
  createTestApp,
  renderApp,
  TEST_UID,
  pressButton,
  settleApp,
} from '../../testing/createTestApp';
import { onboardingCompleted } from '../onboarding/onboardingSlice';
import { updateProfile } from './accountCommands';
import { requireAccount } from './requireAccount';
import { SIGN_IN_FLOW_LIFETIME_MS } from './sessionSlice';
import { SIGN_IN_TIMEOUT_MS } from './signInActions';

jest.mock('firebase/auth', () => require('./testing/firebaseAuthMock'));

const EMAIL = 'alex@setward.test';
const CODE = 'ABCD2345';
const SIGN_IN_RESULT = { user: { uid: TEST_UID, email: EMAIL } };
const RETURN_ROUTE = { name: 'Legal', params: { document: 'terms' } };
let backend;
let app;

const getUid = () => selectUid(app.store.getState());
const getWrittenFields = () => backend.writeChange.mock.calls.map(([{ fields }]) => fields);

async function dispatchAction(action) {
  await act(async () => app.store.dispatch(action));
  await settleApp();
}

async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

async function startApp(adapters) {
  app = await createTestApp({ backend, auth: backend, ...adapters });
  app.store.dispatch(onboardingCompleted());
  await renderApp(app);
}

function resetBackend() {
  backend = createMemberBackend();
  backend.setUser(null);
  jest.spyOn(backend, 'writeChange');
  jest.spyOn(backend, 'callFunction').mockResolvedValue({ custom_token: 'token' });
}

async function restartApp() {
  screen.unmount();
  resetBackend();
  await startApp();
}

async function openGate(adapters) {
  await startApp(adapters);
  await dispatchAction(navigateTo(RETURN_ROUTE.name, RETURN_ROUTE.params));
  await dispatchAction(requireAccount(updateProfile({ bio: 'pending' })));
}

async function requestCode() {
  await typeText('Email address', ` ${EMAIL.toUpperCase()} `);
  await pressButton('Email me a sign-in link');
}

function delayNextSignIn(delayMs) {
  signInWithCustomToken.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, delayMs, SIGN_IN_RESULT)),
  );
}

beforeEach(() => {
  resetBackend();
  signInWithCustomToken.mockReset().mockResolvedValue(SIGN_IN_RESULT);
  signInWithCredential.mockReset().mockResolvedValue(SIGN_IN_RESULT);
});

test('resumes after a restart, then runs the pending action once on the original screen', async () => {
  await openGate();
  await requestCode();
  await restartApp();
  await typeText('Sign-in code', 'abcd 2345');

  expect(navigationRef.getCurrentRoute()).toMatchObject(RETURN_ROUTE);
  expect(getWrittenFields()).toEqual([{ bio: 'pending' }]);
});

test('drops the pending action after SIGN_IN_FLOW_LIFETIME_MS', async () => {
  await openGate();
  await requestCode();
  jest.setSystemTime(Date.now() + SIGN_IN_FLOW_LIFETIME_MS);
  await restartApp();
  expect(navigationRef.getCurrentRoute().name).not.toBe('SignIn');

  await dispatchAction(navigateTo('SignIn', { email: EMAIL, code: CODE }));
  expect(getUid()).toBe(TEST_UID);
  expect(getWrittenFields()).toEqual([]);
});

test('backing out cancels the running sign-in and drops the pending action', async () => {
  await openGate();
  await requestCode();
  delayNextSignIn(5000);
  await typeText('Sign-in code', CODE);
  await pressButton('Back');
  await advanceTime(5000);
  expect(getUid()).toBeNull();

  await dispatchAction(navigateTo('SignIn'));
  await typeText('Sign-in code', CODE);
  expect(getUid()).toBe(TEST_UID);
  expect(getWrittenFields()).toEqual([]);
});

test('ignores a sign-in that finishes after SIGN_IN_TIMEOUT_MS, and retries the same request', async () => {
  await openGate();
  await requestCode();
  delayNextSignIn(SIGN_IN_TIMEOUT_MS + 1000);
  await typeText('Sign-in code', CODE);
  await advanceTime(SIGN_IN_TIMEOUT_MS + 2000);
  expect(screen.getByText('We couldn’t sign you in. Please try again.')).toBeOnTheScreen();
  expect(getUid()).toBeNull();

  const [, firstRequest] = backend.callFunction.mock.lastCall;
  expect(firstRequest.request_id).toEqual(expect.any(String));
  backend.callFunction.mockClear();
  await pressButton('Retry');
  expect(getUid()).toBe(TEST_UID);
  expect(backend.callFunction).toHaveBeenCalledWith('redeemSignInCode', firstRequest);
});

test('offers Retry when the server cannot issue a token', async () => {
  await openGate();
  await requestCode();
  backend.callFunction.mockRejectedValueOnce({
    code: 'functions/unavailable',
    details: { reason: 'sign_in_failed' },
  });
  await typeText('Sign-in code', CODE);
  expect(getUid()).toBeNull();
  await pressButton('Retry');
  expect(getUid()).toBe(TEST_UID);
});

test('gives Firebase the raw Apple nonce, and holds the action until a name is chosen', async () => {
  const appleCredential = { idToken: 'id-token', rawNonce: 'abc' };
  backend.applyServerChange({
    operation: 'update',
    collection: 'profiles',
    id: TEST_UID,
    fields: { display_name: '' },
  });
  await openGate({
    appleSignIn: { requestCredential: async () => ({ ...appleCredential, suggestedName: 'Sam' }) },
  });
  await pressButton('Continue with Apple');
  expect(signInWithCredential.mock.calls[0][1]).toEqual({
    providerId: 'apple.com',
    ...appleCredential,
  });
  expect(getWrittenFields()).toEqual([]);

  await pressButton('Continue');
  expect(getWrittenFields()).toEqual([{ display_name: 'Sam' }, { bio: 'pending' }]);
  expect(navigationRef.getCurrentRoute()).toMatchObject(RETURN_ROUTE);
});
