import { createSlice } from '@reduxjs/toolkit';

const MIN_PROBE_DELAY_MS = 1000;
const MAX_PROBE_DELAY_MS = 15_000;

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true },
  reducers: {
    connectivityChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
  },
  selectors: { selectIsOnline: (state) => state.isOnline },
});

export const { connectivityChanged } = connectivitySlice.actions;
export const { selectIsOnline } = connectivitySlice.selectors;

/**
 * The app is online when the device has a connection and the backend answers on it. The backend is
 * probed on each new connection, after a failed request, and repeatedly until it answers.
 */
export function startConnectivity({ store, services: { backend, networkMonitor } }) {
  let isConnected = null;
  let currentProbe = null;
  let timer;

  function setOnline(isOnline) {
    if (isOnline !== selectIsOnline(store.getState())) {
      store.dispatch(connectivityChanged(isOnline));
    }
  }

  async function probeBackend(retryDelayMs = MIN_PROBE_DELAY_MS) {
    const probe = {};
    currentProbe = probe;
    if (!selectIsOnline(store.getState())) {
      await backend.resetConnection();
    }
    const isReachable = await backend.checkReachability();
    if (currentProbe !== probe) {
      return;
    }
    setOnline(isReachable);
    if (isReachable) {
      currentProbe = null;
    } else {
      const nextDelayMs = Math.min(retryDelayMs * 2, MAX_PROBE_DELAY_MS);
      timer = setTimeout(() => probeBackend(nextDelayMs), retryDelayMs);
    }
  }

  networkMonitor.onConnectionChange((hasConnection) => {
    if (hasConnection === isConnected) {
      return;
    }
    isConnected = hasConnection;
    clearTimeout(timer);
    currentProbe = null;
    if (isConnected) {
      probeBackend();
    } else {
      setOnline(false);
    }
  });

  backend.onRequestFailure(() => {
    if (isConnected && !currentProbe) {
      probeBackend();
    }
  });
}
