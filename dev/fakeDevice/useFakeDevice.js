import { useSyncExternalStore } from 'react';
import { fakeDevice } from './fakeDevice';

export function useFakeDevice() {
  return useSyncExternalStore(fakeDevice.subscribe, fakeDevice.getState);
}
