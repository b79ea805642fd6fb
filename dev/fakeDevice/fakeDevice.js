import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'dev/fakeDevice';

const listeners = new Set();
let state = {
  position: { lat: 51.508, lng: -0.0925 },
  // Each is 'undetermined', 'granted' or 'denied'; `foreground` can also be 'approximate'.
  permissions: {
    foreground: 'undetermined',
    background: 'undetermined',
    notifications: 'undetermined',
  },
  areLocationServicesOn: true,
  isTaskRunning: false,
  isPushReachable: true,
  pushToken: null,
  receivedPushes: [],
};

function applyChanges(changes) {
  state = { ...state, ...changes, permissions: { ...state.permissions, ...changes.permissions } };
}

const restoration = AsyncStorage.getItem(STORAGE_KEY).then((text) =>
  applyChanges(JSON.parse(text) ?? {}),
);

/** The simulated phone. Its state survives a reload. */
export const fakeDevice = {
  getState: () => state,

  /** Waits for the stored state, so that a granted permission never reads as missing at start-up. */
  loadState: () => restoration.then(() => state),

  /** `listener(changes)` runs after each update. */
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  /** Resolves once the listeners have finished, which includes the alert check of a new position. */
  async updateState(changes) {
    await restoration;
    applyChanges(changes);
    await Promise.all([
      AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(state)),
      ...[...listeners].map((listener) => listener(changes)),
    ]);
  },
};
