import AsyncStorage from '@react-native-async-storage/async-storage';
import { localeSelected } from '../../i18n/localeSlice';
import { getUserPrefix } from '../../sync/storageKeys';
import { getCollectionSelector, selectPendingCount, selectUid } from '../../sync/userDataSlice';
import {
  advanceTime,
  createMemberBackend,
  createTestApp,
  TEST_UID,
} from '../../testing/createTestApp';
import { updateProfile } from './accountCommands';
import { SIGN_OUT_STEP_TIMEOUT_MS, signOutUser } from './signOutActions';

jest.mock('firebase/auth', () => require('./testing/firebaseAuthMock'));

const USER_SPEC = { collection: 'users', id: TEST_UID };

async function startMemberApp(userFields) {
  const backend = createMemberBackend({}, userFields);
  jest.spyOn(backend, 'callFunction');
  return { backend, ...(await createTestApp({ backend, auth: backend })) };
}

async function readUserKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(getUserPrefix(TEST_UID)));
}

test('stores the language at start and on a change, but not in reply to another device', async () => {
  const { backend, store } = await startMemberApp({ locale: 'fr' });
  const getServerLocale = () => backend.findRecords(USER_SPEC)[0].locale;
  expect(getServerLocale()).toBe('en');

  backend.applyServerChange({ ...USER_SPEC, operation: 'update', fields: { locale: 'es' } });
  await advanceTime();
  expect(getServerLocale()).toBe('es');

  store.dispatch(localeSelected('ja'));
  await advanceTime();
  expect(getServerLocale()).toBe('ja');
});

test('calls ensureUser for a missing document, and retries a transient failure', async () => {
  const { backend, store } = await startMemberApp();
  backend.callFunction.mockClear().mockRejectedValueOnce({ code: 'unavailable' });
  backend.applyServerChange({ ...USER_SPEC, operation: 'delete' });
  await advanceTime(10_000);

  const expectedCall = ['ensureUser', { locale: 'en' }];
  expect(backend.callFunction.mock.calls).toEqual([expectedCall, expectedCall]);
  expect(selectPendingCount(store.getState())).toBe(0);
});

test('signs out and erases the device when another device deletes the account', async () => {
  const { backend, services, store } = await startMemberApp();
  services.photoFiles.copies.set(`${TEST_UID}/photo-1`, new Uint8Array(1));
  services.photoFiles.copies.set('other-user/photo-2', new Uint8Array(1));
  expect(await readUserKeys()).not.toEqual([]);
  backend.callFunction.mockRejectedValue({
    code: 'permission-denied',
    details: { reason: 'account_deleted' },
  });
  backend.applyServerChange({ collection: 'profiles', id: TEST_UID, operation: 'delete' });
  await advanceTime();

  expect(selectUid(store.getState())).toBeNull();
  expect(await readUserKeys()).toEqual([]);
  expect([...services.photoFiles.copies.keys()]).toEqual(['other-user/photo-2']);
});

test('signs out despite a stalled or throwing step, and syncs the queue at the next sign-in', async () => {
  const { backend, services, setConnected, store } = await startMemberApp();
  services.signOutSteps.push(
    () => () => new Promise(() => {}),
    () => () => {
      throw new Error('Step failed');
    },
  );
  await setConnected(false);
  store.dispatch(updateProfile({ bio: 'offline' }));
  store.dispatch(signOutUser());
  await advanceTime(SIGN_OUT_STEP_TIMEOUT_MS - 1);
  expect(selectUid(store.getState())).toBe(TEST_UID);
  await advanceTime(1);
  expect(selectUid(store.getState())).toBeNull();

  await setConnected(true);
  backend.setUser({ uid: TEST_UID });
  await advanceTime();
  expect(backend.findRecords({ collection: 'profiles' })[0].bio).toBe('offline');
});

test('gives the next user neither a late reply nor a queued write of the previous user', async () => {
  const { backend, store } = await startMemberApp();
  const replyDelayMs = SIGN_OUT_STEP_TIMEOUT_MS + 1000;
  const writeChange = jest
    .spyOn(backend, 'writeChange')
    .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, replyDelayMs)));
  store.dispatch(updateProfile({ bio: 'in flight' }));
  store.dispatch(updateProfile({ bio: 'queued' }));
  await advanceTime();
  store.dispatch(signOutUser());
  await advanceTime(SIGN_OUT_STEP_TIMEOUT_MS);
  backend.setUser({ uid: 'user-2' });
  await advanceTime();

  backend.applyServerChange({
    operation: 'set',
    collection: 'routes',
    id: 'route-1',
    fields: { user_id: TEST_UID, name: 'London', stop_ids: [] },
  });
  await advanceTime(replyDelayMs);

  expect(selectUid(store.getState())).toBe('user-2');
  expect(getCollectionSelector('routes')(store.getState())).toEqual({});
  expect(getCollectionSelector('profiles')(store.getState())).toEqual({});
  expect(writeChange.mock.calls.map(([{ fields }]) => fields)).toEqual([{ bio: 'in flight' }]);
});
