import { createSlice } from '@reduxjs/toolkit';

function replaceRegistration(state, registration) {
  if (state.registration) {
    state.pendingRemovals.push(state.registration.request);
  }
  state.registration = registration;
  state.lastCheck = null;
}

/** The alerts of this device. A `request` is the input of registerPushToken and of its removal. */
export const alertsSlice = createSlice({
  name: 'alerts',
  initialState: {
    // { uid, request } while alerts are on.
    registration: null,
    // These belong to the device, because they must outlive the session of their user.
    pendingRemovals: [],
    lastCheck: null,
    permissions: { foreground: false, precise: false, background: false, notifications: false },
    // A key of `permissions`, 'gateway', 'token' or 'tracking'.
    failureReason: null,
    // True from an automatic shutdown until the user has seen its explanation.
    isShutdownUnread: false,
  },
  reducers: {
    alertsEnabled(state, { payload: registration }) {
      replaceRegistration(state, registration);
      state.failureReason = null;
      state.isShutdownUnread = false;
    },
    alertsDisabled(state, { payload: failureReason = null }) {
      state.isShutdownUnread = Boolean(state.registration && failureReason);
      state.failureReason = failureReason;
      replaceRegistration(state, null);
    },
    shutdownRead(state) {
      state.isShutdownUnread = false;
    },
    permissionsRead(state, { payload: permissions }) {
      Object.assign(state.permissions, permissions);
      if (permissions[state.failureReason] && !state.isShutdownUnread) {
        state.failureReason = null;
      }
    },
    trackingAttempted(state, { payload: hasStarted }) {
      if (state.registration) {
        state.failureReason = hasStarted ? null : 'tracking';
      }
    },
    checkCompleted(state, { payload: lastCheck }) {
      state.lastCheck = lastCheck;
    },
    removalQueued(state, { payload: request }) {
      state.pendingRemovals.push(request);
    },
    removalCompleted(state) {
      state.pendingRemovals.shift();
    },
  },
  selectors: {
    selectRegistration: (state) => state.registration,
    selectNextRemoval: (state) => state.pendingRemovals[0],
    selectLastCheck: (state) => state.lastCheck,
    selectPermissions: (state) => state.permissions,
    selectFailureReason: (state) => state.failureReason,
    selectIsShutdownUnread: (state) => state.isShutdownUnread,
  },
});

export const {
  alertsEnabled,
  alertsDisabled,
  shutdownRead,
  permissionsRead,
  trackingAttempted,
  checkCompleted,
  removalQueued,
  removalCompleted,
} = alertsSlice.actions;
export const {
  selectRegistration,
  selectNextRemoval,
  selectLastCheck,
  selectPermissions,
  selectFailureReason,
  selectIsShutdownUnread,
} = alertsSlice.selectors;
