import { createSlice } from '@reduxjs/toolkit';

// `user` is persisted because Firebase Auth waits for the network before it reports a restored user.
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { user: null, pendingAction: null },
  reducers: {
    userChanged(state, { payload: user }) {
      state.user = user;
    },
    pendingActionChanged(state, { payload: action }) {
      state.pendingAction = action;
    },
  },
  selectors: {
    selectSessionUser: (state) => state.user,
    selectPendingAction: (state) => state.pendingAction,
  },
});

export const { userChanged, pendingActionChanged } = sessionSlice.actions;
export const { selectSessionUser, selectPendingAction } = sessionSlice.selectors;
