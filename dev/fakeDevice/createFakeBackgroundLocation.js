import { createFakePermission } from './createFakePermission';
import { fakeDevice } from './fakeDevice';

const ACCURACY_METERS_BY_PERMISSION = { granted: 20, approximate: 6000 };

/** Calls `handleFix` each time the simulated position is set, even to the same point. */
export function createFakeBackgroundLocation() {
  return {
    ...createFakePermission('background'),
    defineTask(handleFix) {
      fakeDevice.subscribe(async ({ position }) => {
        const { isTaskRunning, permissions } = fakeDevice.getState();
        const accuracyMeters = ACCURACY_METERS_BY_PERMISSION[permissions.foreground];
        if (position && isTaskRunning && accuracyMeters) {
          await handleFix({ lat: position.lat, lng: position.lng, accuracy_m: accuracyMeters });
        }
      });
    },
    async startUpdates() {
      const { areLocationServicesOn } = await fakeDevice.loadState();
      await fakeDevice.updateState({ isTaskRunning: areLocationServicesOn });
      if (!areLocationServicesOn) {
        throw new Error('areLocationServicesOn is false');
      }
    },
    stopUpdates: () => fakeDevice.updateState({ isTaskRunning: false }),
  };
}
