import { buildAccountDocuments } from '@setward/domain/users';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../App';
import { navigateTo } from '../core/navigation';
import { createAlertAdapters } from '../features/alerts/testing/createAlertAdapters';
import TestMapView from '../features/map/testing/TestMapView';
import { createTestBillingGateway } from '../features/premium/testing/createTestBillingGateway';
import { createTestPhotoFiles } from '../media/testing/createTestPhotoFiles';
import { createAppStore } from '../store';
import { createFakeBackend } from './createFakeBackend';

export const TEST_UID = 'user-1';

/** Runs pending promises, and the fake timers that are due within `durationMs`. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Returns a fake backend with `records`, on which TEST_UID is signed in. */
export function createMemberBackend(records, userFields) {
  const { user, profile } = buildAccountDocuments('en', 0);
  const backend = createFakeBackend({
    ...records,
    users: [{ ...user, ...userFields, id: TEST_UID }],
    profiles: [{ ...profile, display_name: 'Alex', id: TEST_UID }, ...(records?.profiles ?? [])],
  });
  backend.setUser({ uid: TEST_UID, email: 'alex@setward.test' });
  return backend;
}

/** Starts the app's store without a view. A second call with the same storage is a restart. */
export async function createTestApp({ isConnected = true, ...adapters } = {}) {
  let connectionListener;
  const app = createAppStore({
    settings: { publicBaseUrl: 'https://links.setward.test', contactEmail: 'hello@setward.test' },
    backend: createFakeBackend(),
    MapView: TestMapView,
    crashReporter: { reportError: jest.fn((error) => console.error(error)) },
    mediaStore: { resolveUrl: (url) => url },
    positionProvider: { getPermission: async () => ({ granted: false }) },
    shareSheet: { shareText: jest.fn(), shareFile: jest.fn() },
    networkMonitor: {
      onConnectionChange(listener) {
        connectionListener = listener;
        listener(isConnected);
      },
    },
    ...createAlertAdapters(),
    billingGateway: createTestBillingGateway(),
    photoFiles: createTestPhotoFiles(),
    ...adapters,
  });
  await advanceTime();
  return { ...app, setConnected: (value) => act(async () => connectionListener(value)) };
}

/** Renders the whole app, on the screen `name` when one is given. */
export async function renderApp(app, name, params) {
  render(<App store={app.store} services={app.services} />);
  await advanceTime();
  await advanceTime(500);
  if (name) {
    await act(async () => app.store.dispatch(navigateTo(name, params)));
    await advanceTime(500);
  }
}

/** Runs three rounds of timers, with the renders and effects that each round causes. */
export async function settleApp() {
  for (const durationMs of [100, 100, 300]) {
    await advanceTime(durationMs);
  }
}

export function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  return settleApp();
}
