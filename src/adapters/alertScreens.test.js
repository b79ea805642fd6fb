import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking, Platform, Switch } from 'react-native';
import { navigationRef } from '../core/navigation';
import { enableAlerts } from '../features/alerts/services/alertLifecycle';
import { i18n } from '../i18n/i18n';
import { advanceTime, renderApp } from '../testing/createTestApp';
import {
  changeAppState,
  APPROXIMATE_PERMISSION,
  device,
  startAlertApp,
} from './testing/startAlertApp';

jest.mock('expo-location');
jest.mock('expo-notifications', () => require('./testing/notificationsMock'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const DENIED_PERMISSION = { granted: false };
const PROMPT_ORDER = ['foreground', 'background', 'notifications'];

// The testing library's role query does not recognize Android's native switch.
const getToggle = () => screen.UNSAFE_getByType(Switch);
const queryFailure = (reason) => screen.queryByText(i18n.t(`alerts.failure.${reason}`));

function buildNotification(identifier, locationId) {
  const content = { title: 'Old Bank', body: 'It is 600 m from you.', data: { locationId } };
  return { request: { identifier, content } };
}

function getOpenLocationIds() {
  return navigationRef.getRootState().routes.flatMap(({ params }) => params?.locationId ?? []);
}

async function pressText(text) {
  await act(async () => fireEvent.press(screen.getByText(text)));
  await advanceTime(500);
}

async function emitEvent(addListener, event) {
  await act(async () => addListener.mock.lastCall[0](event));
  await advanceTime(500);
}

async function answerDisclosure(buttonText) {
  device.prompts = [];
  fireEvent(getToggle(), 'valueChange', true);
  await advanceTime(500);
  expect(screen.getByText(/even when the app is closed/)).toBeOnTheScreen();
  expect(device.prompts).toEqual([]);
  await pressText(buttonText);
}

test('prompts in order after the disclosure, and explains each refusal', async () => {
  const app = await startAlertApp();
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderApp(app, 'Alerts');
  await answerDisclosure('Cancel');
  expect(device.prompts).toEqual([]);

  for (const [reason, promptResults, expectedPromptCount] of [
    ['foreground', { foreground: DENIED_PERMISSION }, 1],
    ['precise', { foreground: APPROXIMATE_PERMISSION }, 1],
    ['background', { background: DENIED_PERMISSION }, 2],
    ['notifications', { notifications: DENIED_PERMISSION }, 3],
  ]) {
    device.promptResults = promptResults;
    await answerDisclosure('Continue');
    expect(device.prompts).toEqual(PROMPT_ORDER.slice(0, expectedPromptCount));
    expect(queryFailure(reason)).toBeOnTheScreen();
    expect(getToggle().props.value).toBe(false);
    await pressText('Open settings');
  }
  expect(openSettings).toHaveBeenCalledTimes(4);
  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
  expect(app.registerPushToken).not.toHaveBeenCalled();
  expect(device.isTaskRunning).toBe(false);
});

test('shows a notice while the token request stalls or the relay is down, and recovers on Retry', async () => {
  const app = await startAlertApp();
  await renderApp(app, 'Alerts');
  Notifications.getDevicePushTokenAsync.mockReturnValueOnce(new Promise(() => {}));
  await answerDisclosure('Continue');
  expect(screen.getByText('Turning on…')).toBeOnTheScreen();
  await advanceTime(15_000);
  expect(queryFailure('gateway')).toBeOnTheScreen();
  expect(app.registerPushToken).not.toHaveBeenCalled();

  app.registerPushToken.mockRejectedValueOnce({ code: 'unavailable' });
  await pressText('Retry');
  expect(queryFailure('gateway')).toBeOnTheScreen();
  expect(device.isTaskRunning).toBe(false);

  await pressText('Retry');
  expect(queryFailure('gateway')).toBeNull();
  expect(getToggle().props.value).toBe(true);
  expect(device.isTaskRunning).toBe(true);
  expect(app.registerPushToken).toHaveBeenLastCalledWith(
    expect.objectContaining({ push_token: 'token-1', platform: Platform.OS }),
  );
});

test('turns the toggle off and explains when a permission was revoked', async () => {
  const app = await startAlertApp();
  await renderApp(app);
  for (const [reason, permissions] of [
    ['foreground', { foreground: DENIED_PERMISSION }],
    ['precise', { foreground: APPROXIMATE_PERMISSION }],
    ['background', { background: DENIED_PERMISSION }],
    ['notifications', { notifications: DENIED_PERMISSION }],
  ]) {
    await act(() => app.store.dispatch(enableAlerts()));
    Object.assign(device.permissions, permissions);
    await changeAppState('active');
    expect(queryFailure(reason)).toBeOnTheScreen();
    expect(device.isTaskRunning).toBe(false);
  }
  expect(app.unregisterPushToken).toHaveBeenCalledTimes(4);

  await pressText('Nearby alerts are off');
  expect(getToggle().props.value).toBe(false);
  expect(queryFailure('notifications')).toBeOnTheScreen();
});

test('opens the location of the tap that launched the app once, when navigation is ready', async () => {
  const response = { notification: buildNotification('push-1', 'L1') };
  device.lastResponse = response;
  const app = await startAlertApp();
  await advanceTime(500);
  await renderApp(app);
  expect(getOpenLocationIds()).toEqual(['L1']);
  expect(device.lastResponse).toBeNull();

  await act(async () => navigationRef.goBack());
  await emitEvent(Notifications.addNotificationResponseReceivedListener, response);
  await emitEvent(Notifications.addNotificationResponseReceivedListener, {
    notification: buildNotification('push-2', 'users/user-1'),
  });
  expect(getOpenLocationIds()).toEqual([]);

  await emitEvent(Notifications.addNotificationResponseReceivedListener, {
    notification: buildNotification('push-3', 'L3'),
  });
  expect(getOpenLocationIds()).toEqual(['L3']);
});

test('shows a foreground push as a banner that expires or opens its location', async () => {
  await renderApp(await startAlertApp());
  await emitEvent(Notifications.addNotificationReceivedListener, buildNotification('push-1', 'L1'));
  expect(screen.getByText('It is 600 m from you.')).toBeOnTheScreen();
  await advanceTime(10_000);
  expect(screen.queryByText('Old Bank')).toBeNull();

  await emitEvent(Notifications.addNotificationReceivedListener, buildNotification('push-2', 'L2'));
  await pressText('Old Bank');
  expect(getOpenLocationIds()).toEqual(['L2']);
});
