import { createSlice } from '@reduxjs/toolkit';
import isPlainObject from 'lodash/isPlainObject';
import { observeSelector } from '../core/observeSelector';
import { DEVICE_STATE_PREFIX } from './storageKeys';

export const deviceStateSlice = createSlice({
  name: 'deviceState',
  initialState: { isLoaded: false },
  reducers: { deviceStateLoaded: () => ({ isLoaded: true }) },
  selectors: { selectIsDeviceStateLoaded: (state) => state.isLoaded },
});

const { deviceStateLoaded } = deviceStateSlice.actions;
export const { selectIsDeviceStateLoaded } = deviceStateSlice.selectors;

/** Wraps the root reducer so that it accepts the stored state of the persisted slices. */
export function addDeviceStateLoading(reducer) {
  return (state, action) =>
    reducer(deviceStateLoaded.match(action) ? { ...state, ...action.payload } : state, action);
}

/** Restores each of `slices` from its own storage key, and stores it whenever it changes. */
export async function startDeviceState({ store, services: { storage } }, slices, onStorageError) {
  const keys = slices.map(({ name }) => DEVICE_STATE_PREFIX + name);
  const entries = await storage.getEntries(keys).catch(() => []);
  const storedStates = slices.map((slice, index) => {
    const value = entries.find(({ key }) => key === keys[index])?.value;
    return [slice.name, { ...slice.getInitialState(), ...(isPlainObject(value) && value) }];
  });
  store.dispatch(deviceStateLoaded(Object.fromEntries(storedStates)));
  slices.forEach((slice, index) =>
    observeSelector(store, slice.selectSlice, (state) =>
      storage.setEntries([[keys[index], state]]).catch(onStorageError),
    ),
  );
}
