const listeners = new Set();
let state = {
  position: { lat: 51.508, lng: -0.0925 },
  permissions: { foreground: 'undetermined' },
};

/** The simulated phone: its position and its permissions. */
export const fakeDevice = {
  getState: () => state,
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  updateState(changes) {
    state = { ...state, ...changes, permissions: { ...state.permissions, ...changes.permissions } };
    listeners.forEach((listener) => listener());
  },
};
