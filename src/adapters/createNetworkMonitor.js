import NetInfo from '@react-native-community/netinfo';
import { onAppActive } from '../core/onAppActive';

export function createNetworkMonitor() {
  // NetInfo's probe host is blocked in some countries; the app probes its own backend instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS misses connection changes that happen in the background.
  onAppActive(() => NetInfo.refresh());
  return {
    // `isConnected: null` means unknown, which counts as connected.
    onConnectionChange: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
