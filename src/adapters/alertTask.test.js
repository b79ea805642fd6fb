import { offsetPoint } from '@setward/domain/testing/offsetPoint';
import { HOUR_MS, MINUTE_MS } from '@setward/domain/time';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { createAppError } from '../core/errors';
import { selectAreAlertsEnabled } from '../features/alerts/alertSelectors';
import { selectFailureReason, selectLastCheck } from '../features/alerts/alertsSlice';
import { disableAlerts, enableAlerts } from '../features/alerts/services/alertLifecycle';
import { updateUser } from '../features/auth/accountCommands';
import { signOutUser } from '../features/auth/signOutActions';
import { deleteAccount } from '../features/settings/settingsActions';
import { advanceTime, createMemberBackend } from '../testing/createTestApp';
import {
  changeAppState,
  device,
  runLocationTask,
  START_POINT,
  startAlertApp,
} from './testing/startAlertApp';

jest.mock('expo-location');
jest.mock('expo-notifications', () => require('./testing/notificationsMock'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('firebase/auth', () => require('../features/auth/testing/firebaseAuthMock'));

const NETWORK_ERROR = createAppError('unavailable', 'offline', 'The request failed');

async function startEnabledApp() {
  const app = await startAlertApp();
  await app.store.dispatch(enableAlerts());
  await advanceTime();
  return app;
}

function getStatus({ store }) {
  return {
    isEnabled: selectAreAlertsEnabled(store.getState()),
    isTaskRunning: device.isTaskRunning,
    failureReason: selectFailureReason(store.getState()),
  };
}

const RUNNING_STATUS = { isEnabled: true, isTaskRunning: true, failureReason: null };
const STOPPED_STATUS = { isEnabled: false, isTaskRunning: false, failureReason: null };

test('checks a fix that launches the app, with the stored session and radius', async () => {
  const { store } = await startEnabledApp();
  store.dispatch(updateUser({ alert_radius_m: 3000 }));
  await advanceTime(1000);
  await changeAppState('background');

  // No listener replies during the launch, and only the stored radius admits this accuracy.
  const launch = startAlertApp({ ...createMemberBackend(), listenToRecords: () => () => {} });
  const task = runLocationTask(START_POINT, { accuracy: 2000 });
  const [app] = await Promise.all([launch, task]);

  expect(app.checkNearbyAlerts.mock.calls).toEqual([
    [expect.objectContaining({ ...START_POINT, accuracy_m: 2000 })],
  ]);
  expect(app.registerPushToken).not.toHaveBeenCalled();
  expect(getStatus(app)).toEqual(RUNNING_STATUS);
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    TaskManager.defineTask.mock.lastCall[0],
    expect.objectContaining({ distanceInterval: 100, pausesUpdatesAutomatically: false }),
  );
});

test('waits for recheck_distance_m across a restart, until the radius changes', async () => {
  await startEnabledApp();
  await runLocationTask(START_POINT);
  await advanceTime();

  const { checkNearbyAlerts, store } = await startAlertApp();
  await runLocationTask(offsetPoint(START_POINT, 2900));
  expect(checkNearbyAlerts).toHaveBeenCalledTimes(0);
  await runLocationTask(offsetPoint(START_POINT, 3100));
  expect(checkNearbyAlerts).toHaveBeenCalledTimes(1);
  store.dispatch(updateUser({ alert_radius_m: 500 }));
  await runLocationTask(offsetPoint(START_POINT, 3100));
  expect(checkNearbyAlerts).toHaveBeenCalledTimes(2);
});

test('sends no stale or inaccurate fix, and tolerates a task error', async () => {
  const { checkNearbyAlerts } = await startEnabledApp();
  for (const accuracy of [null, -1, 1001, 1e308]) {
    await runLocationTask(START_POINT, { accuracy });
  }
  await runLocationTask(START_POINT, { timestamp: Date.now() - HOUR_MS });
  await TaskManager.defineTask.mock.lastCall[1]({ data: null, error: { code: 0 } });
  expect(checkNearbyAlerts).not.toHaveBeenCalled();
});

test('after a stalled check fails, sends only the latest of the fixes that arrived meanwhile', async () => {
  const { checkNearbyAlerts, services } = await startEnabledApp();
  checkNearbyAlerts.mockImplementationOnce(
    () => new Promise((resolve, reject) => setTimeout(reject, 1000, NETWORK_ERROR)),
  );
  for (const accuracy of [10, 20, 30]) {
    runLocationTask(START_POINT, { accuracy });
    await advanceTime();
  }
  await advanceTime(1000);
  expect(checkNearbyAlerts.mock.calls.map(([fix]) => fix.accuracy_m)).toEqual([10, 30]);
  expect(services.crashReporter.reportError).not.toHaveBeenCalled();
});

test.each([
  ['toggle-off', ({ store }) => store.dispatch(disableAlerts())],
  ['sign-out', ({ store }) => store.dispatch(signOutUser())],
  ['account deletion', ({ store }) => store.dispatch(deleteAccount())],
  ['session expiry', ({ backend }) => backend.setUser(null)],
])(
  'stops the task, removes the token and erases the last position on %s',
  async (name, endAlerts) => {
    const app = await startEnabledApp();
    await runLocationTask(START_POINT);
    await endAlerts(app);
    await advanceTime();

    expect(getStatus(app)).toEqual(STOPPED_STATUS);
    expect(app.unregisterPushToken.mock.calls).toEqual([app.registerPushToken.mock.lastCall]);
    expect(selectLastCheck(app.store.getState())).toBeNull();
    await runLocationTask(START_POINT);
    expect(app.checkNearbyAlerts).toHaveBeenCalledTimes(1);
  },
);

test('removes the token of an offline sign-out after a restart, retrying a failure', async () => {
  const firstApp = await startEnabledApp();
  const expectedCall = firstApp.registerPushToken.mock.lastCall;
  await firstApp.setConnected(false);
  await firstApp.store.dispatch(signOutUser());
  await advanceTime();
  expect(firstApp.unregisterPushToken).not.toHaveBeenCalled();
  expect(getStatus(firstApp)).toEqual(STOPPED_STATUS);

  const { setConnected, unregisterPushToken } = await startAlertApp(firstApp.backend, {
    isConnected: false,
  });
  unregisterPushToken.mockRejectedValueOnce(NETWORK_ERROR);
  await setConnected(true);
  await advanceTime(3 * MINUTE_MS);
  expect(unregisterPushToken.mock.calls).toEqual([expectedCall, expectedCall]);
});

test('turns alerts off from the task when a permission was revoked', async () => {
  const app = await startEnabledApp();
  device.permissions.notifications = { granted: false };
  await runLocationTask(START_POINT);
  expect(app.checkNearbyAlerts).not.toHaveBeenCalled();
  expect(getStatus(app)).toEqual({ ...STOPPED_STATUS, failureReason: 'notifications' });
});

test('changes nothing on the server from a second device without permissions', async () => {
  const app = await startAlertApp(createMemberBackend({}, { alerts_enabled: true }));
  await changeAppState('active');
  expect(getStatus(app)).toEqual(STOPPED_STATUS);
  await app.store.dispatch(signOutUser());
  await advanceTime();
  expect(app.unregisterPushToken).not.toHaveBeenCalled();
  expect(app.backend.findRecords({ collection: 'users' })[0].alerts_enabled).toBe(true);
});

test('repeats a start that failed in the background when the app becomes active', async () => {
  await startEnabledApp();
  await changeAppState('background');
  device.isTaskRunning = false;
  Location.startLocationUpdatesAsync.mockRejectedValueOnce(
    new Error('Foreground service cannot be started when the application is in the background'),
  );
  const app = await startAlertApp();
  expect(getStatus(app)).toEqual({
    isEnabled: true,
    isTaskRunning: false,
    failureReason: 'tracking',
  });

  await changeAppState('active');
  expect(getStatus(app)).toEqual(RUNNING_STATUS);
  expect(app.services.crashReporter.reportError).not.toHaveBeenCalled();
});

test('replaces a token that the server dropped, and turns alerts off without a new one', async () => {
  const app = await startEnabledApp();
  const getTokens = (callable) => callable.mock.calls.map(([request]) => request.push_token);
  app.checkNearbyAlerts.mockRejectedValue(
    createAppError('failed-precondition', 'alerts_disabled', 'The user has no push token'),
  );
  device.pushToken = 'token-2';
  await runLocationTask(START_POINT);
  await advanceTime();
  expect(getTokens(app.registerPushToken)).toEqual(['token-1', 'token-2']);
  expect(getTokens(app.unregisterPushToken)).toEqual(['token-1']);
  expect(getStatus(app)).toEqual(RUNNING_STATUS);

  await runLocationTask(START_POINT);
  expect(getStatus(app)).toEqual({ ...STOPPED_STATUS, failureReason: 'token' });
});

test('watches the foreground position only outside the background', async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValue({ remove });
  await startEnabledApp();
  await changeAppState('background');
  expect(remove).toHaveBeenCalledTimes(1);

  await startAlertApp();
  expect(Location.watchPositionAsync).toHaveBeenCalledTimes(0);
  await changeAppState('active');
  expect(Location.watchPositionAsync).toHaveBeenCalledTimes(1);
});
