import { configureStore, createSlice } from '@reduxjs/toolkit';
import once from 'lodash/once';
import { useSyncExternalStore } from 'react';
import { createAppError } from '../../src/core/errors';
import { loadDeviceId } from '../app/loadDeviceId';
import { stackAddresses } from '../app/stackAddresses';

export const TEST_OFFER = { price: '$3.99', periodUnit: 'month', periodCount: 1 };

const { reducer, actions } = createSlice({
  name: 'fakeStoreClient',
  initialState: { isReachable: true, sheet: null, subscriptions: [] },
  reducers: { stateChanged: (state, { payload }) => ({ ...state, ...payload }) },
});
const store = configureStore({ reducer, middleware: () => [] });

export function updateClientState(changes) {
  store.dispatch(actions.stateChanged(changes));
}

export function useClientState() {
  return useSyncExternalStore(store.subscribe, store.getState);
}

/** Shows the store's sheet `name`, and resolves to the value that closes it. */
export function openStoreSheet(name) {
  return new Promise((close) => updateClientState({ sheet: { name, close } })).finally(() =>
    updateClientState({ sheet: null }),
  );
}

// The store account belongs to the device, so it outlives a sign-out of the app.
const loadCustomerId = once(() => loadDeviceId('storeCustomerId'));

/** Sends a request for this device's subscriptions, and resolves to all of them, newest first. */
export async function requestSubscriptions(method = 'GET', body) {
  const url = `${stackAddresses.devServerUrl}/billing/customers/${await loadCustomerId()}`;
  const options = body && {
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
  const response =
    store.getState().isReachable && (await fetch(url, { method, ...options }).catch(() => null));
  if (!response?.ok) {
    throw createAppError('unavailable', 'store_unavailable', `${method} ${url} failed`);
  }
  const subscriptions = await response.json();
  updateClientState({ subscriptions });
  return subscriptions;
}
