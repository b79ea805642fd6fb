import { fakeDevice } from './fakeDevice';

/** Returns an adapter's permission methods. The simulated user accepts every prompt. */
export function createFakePermission(name) {
  const getStatus = async () => (await fakeDevice.loadState()).permissions[name];

  async function getPermission() {
    const status = await getStatus();
    return {
      granted: ['granted', 'approximate'].includes(status),
      isPrecise: status === 'granted',
    };
  }

  return {
    getPermission,
    async requestPermission() {
      if ((await getStatus()) === 'undetermined') {
        await fakeDevice.updateState({ permissions: { [name]: 'granted' } });
      }
      return getPermission();
    },
  };
}
