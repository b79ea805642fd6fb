import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export function createNetworkMonitor() {
  // NetInfo's probe host is blocked in some countries; the app probes its own backend instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS misses connection changes that happen in the background.
  AppState.addEventListener('change', (appState) => appState === 'active' && NetInfo.refresh());
  return {
    // `isConnected: null` means unknown, which counts as connected.
    onConnectionChange: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
