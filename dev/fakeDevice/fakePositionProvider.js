import { showToast } from '../../src/ui/toast';
import { createFakePermission } from './createFakePermission';
import { fakeDevice } from './fakeDevice';

export const fakePositionProvider = {
  ...createFakePermission('foreground'),
  openSettings: async () =>
    showToast('The simulated phone’s settings are in the dev panel, under Device.', {
      tone: 'info',
    }),
  getPosition: async () => (await fakeDevice.loadState()).position,
  watchPosition(listener) {
    listener(fakeDevice.getState().position);
    return fakeDevice.subscribe(({ position }) => position && listener(position));
  },
};
