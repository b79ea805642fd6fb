import { fakeDevice } from './fakeDevice';

async function getPermission() {
  return { granted: fakeDevice.getState().permissions.foreground === 'granted' };
}

export const fakePositionProvider = {
  getPermission,
  async requestPermission() {
    if (fakeDevice.getState().permissions.foreground === 'undetermined') {
      fakeDevice.updateState({ permissions: { foreground: 'granted' } });
    }
    return getPermission();
  },
  getPosition: async () => fakeDevice.getState().position,
  watchPosition(listener) {
    listener(fakeDevice.getState().position);
    return fakeDevice.subscribe(() => listener(fakeDevice.getState().position));
  },
};
