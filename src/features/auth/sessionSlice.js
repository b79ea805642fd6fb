import { MINUTE_MS } from '@setward/domain/time';
import { createSlice } from '@reduxjs/toolkit';

export const SIGN_IN_FLOW_LIFETIME_MS = 30 * MINUTE_MS;

export function isFlowActive(flow, nowMs) {
  return Boolean(flow) && Math.abs(nowMs - flow.updatedAt) < SIGN_IN_FLOW_LIFETIME_MS;
}

/**
 * - `user`: persisted because Firebase Auth waits for the network before it reports a restored user
 * - `flow`: the sign-in in progress, `{ pendingAction, returnRoutes, suggestedName, updatedAt }`
 * - `codeRequest`: this device's last request for a sign-in mail, `{ email, requestedAt }`
 */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { user: null, flow: null, codeRequest: null },
  reducers: {
    userChanged(state, { payload: user }) {
      state.user = user;
      state.codeRequest = user ? null : state.codeRequest;
    },
    flowUpdated: {
      prepare: (fields) => ({ payload: { ...fields, updatedAt: Date.now() } }),
      reducer(state, { payload: fields }) {
        state.flow = { ...(isFlowActive(state.flow, fields.updatedAt) && state.flow), ...fields };
      },
    },
    flowEnded(state) {
      state.flow = null;
    },
    codeRequestChanged(state, { payload: codeRequest }) {
      state.codeRequest = codeRequest;
    },
  },
  selectors: {
    selectSessionUser: (state) => state.user,
    selectSignInFlow: (state) => state.flow,
    selectCodeRequest: (state) => state.codeRequest,
  },
});

export const { userChanged, flowUpdated, flowEnded, codeRequestChanged } = sessionSlice.actions;
export const { selectSessionUser, selectSignInFlow, selectCodeRequest } = sessionSlice.selectors;
