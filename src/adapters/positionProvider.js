import * as Location from 'expo-location';
import { AppState, Linking } from 'react-native';
import { applyTimeout } from '../core/applyTimeout';

const POSITION_TIMEOUT_MS = 15_000;
const OPTIONS = { accuracy: Location.Accuracy.Balanced, distanceInterval: 25 };

function toPoint({ coords }) {
  return { lat: coords.latitude, lng: coords.longitude };
}

function toPermission({ granted, android, ios }) {
  const isApproximate = android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
  return { granted, isPrecise: granted && !isApproximate };
}

function startWatching(listener) {
  // The call rejects when location services are off, in which case there is nothing to watch.
  const subscription = Location.watchPositionAsync(
    { ...OPTIONS, mayShowUserSettingsDialog: false },
    (location) => listener(toPoint(location)),
  ).catch(() => null);
  return async () => (await subscription)?.remove();
}

// The alert task keeps the app running in the background, where these updates would waste battery.
function watchPosition(listener) {
  let stopWatching = null;
  function handleAppState(appState) {
    stopWatching?.();
    stopWatching = appState === 'background' ? null : startWatching(listener);
  }
  const subscription = AppState.addEventListener('change', handleAppState);
  handleAppState(AppState.currentState);
  return () => {
    subscription.remove();
    stopWatching?.();
  };
}

/** The foreground position. */
export const positionProvider = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(toPermission),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermission),
  openSettings: () => Linking.openSettings(),
  getPosition: () =>
    applyTimeout(Location.getCurrentPositionAsync(OPTIONS), POSITION_TIMEOUT_MS).then(toPoint),
  watchPosition,
};
