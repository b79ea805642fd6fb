// Runs the app on its production location and push adapters, over mocks of the Expo modules.
import { DAY_MS } from '@setward/domain/time';
import { act } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { advanceTime, createMemberBackend, createTestApp } from '../../testing/createTestApp';
import { createBackgroundLocation } from '../createBackgroundLocation';
import { createPushGateway } from '../createPushGateway';
import { positionProvider } from '../positionProvider';

export const START_POINT = { lat: 51.5, lng: -0.1 };
const PERMISSION_METHODS = {
  foreground: [Location.getForegroundPermissionsAsync, Location.requestForegroundPermissionsAsync],
  background: [Location.getBackgroundPermissionsAsync, Location.requestBackgroundPermissionsAsync],
  notifications: [Notifications.getPermissionsAsync, Notifications.requestPermissionsAsync],
};
const CHECK_REPLY = {
  location_id: null,
  checked_at: 0,
  recheck_at: DAY_MS,
  recheck_distance_m: 3000,
  radius_m: 1000,
  announced_point: null,
  candidate_points: [],
  candidate_range_m: 0,
};
export const APPROXIMATE_PERMISSION = {
  granted: true,
  ...Platform.select({
    ios: { ios: { accuracy: 'reduced' } },
    android: { android: { accuracy: 'coarse' } },
  }),
};

/** The operating system's state, which outlives the app. A prompt grants unless `promptResults` differs. */
export const device = {};

beforeEach(() => {
  AppState.currentState = 'active';
  Object.assign(device, {
    permissions: {},
    promptResults: {},
    prompts: [],
    isTaskRunning: false,
    pushToken: 'token-1',
    lastResponse: null,
  });
  for (const [name, [getPermission, requestPermission]] of Object.entries(PERMISSION_METHODS)) {
    getPermission.mockImplementation(async () => device.permissions[name] ?? { granted: false });
    requestPermission.mockImplementation(async () => {
      device.prompts.push(name);
      device.permissions[name] = device.promptResults[name] ?? { granted: true };
      return device.permissions[name];
    });
  }
  const subscription = { remove() {} };
  Location.watchPositionAsync.mockResolvedValue(subscription);
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.hasStartedLocationUpdatesAsync.mockImplementation(async () => device.isTaskRunning);
  Location.startLocationUpdatesAsync.mockImplementation(async () => (device.isTaskRunning = true));
  Location.stopLocationUpdatesAsync.mockImplementation(async () => (device.isTaskRunning = false));
  Notifications.getDevicePushTokenAsync.mockImplementation(async () => ({
    type: Platform.OS,
    data: device.pushToken,
  }));
  Notifications.addNotificationReceivedListener.mockReturnValue(subscription);
  Notifications.getLastNotificationResponse.mockImplementation(() => device.lastResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(
    () => (device.lastResponse = null),
  );
});

export async function changeAppState(appState) {
  AppState.currentState = appState;
  const listeners = AppState.addEventListener.mock.calls.filter(([name]) => name === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener(appState)));
  await advanceTime();
}

/** Runs the background task with one location, as the system does. */
export function runLocationTask({ lat, lng }, { accuracy = 20, timestamp = Date.now() } = {}) {
  const [, executeTask] = TaskManager.defineTask.mock.lastCall;
  const location = { coords: { latitude: lat, longitude: lng, accuracy }, timestamp };
  return executeTask({ data: { locations: [location] }, error: null });
}

/** Starts the app without a view, as a member. A second call is a restart. */
export async function startAlertApp(backend = createMemberBackend(), { isConnected } = {}) {
  jest.clearAllMocks();
  const callables = {
    checkNearbyAlerts: jest.fn(async () => CHECK_REPLY),
    registerPushToken: jest.fn(),
    unregisterPushToken: jest.fn(),
  };
  backend.callFunction = async (name, data) => (await callables[name]?.(data)) ?? {};
  const app = await createTestApp({
    backend,
    auth: backend,
    isConnected,
    positionProvider,
    backgroundLocation: createBackgroundLocation(),
    pushGateway: createPushGateway(),
  });
  return { ...app, ...callables, backend };
}
