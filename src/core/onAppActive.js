import { AppState } from 'react-native';

/** Calls `listener()` each time the app returns to the foreground, for as long as it runs. */
export function onAppActive(listener) {
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      listener();
    }
  });
}
