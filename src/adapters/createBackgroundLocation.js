import { MIN_CHECK_DISTANCE_METERS } from '@setward/domain/alertSchedule';
import { MINUTE_MS } from '@setward/domain/time';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { colors } from '../ui/theme';

// The system stores this name with the running task, so it must stay stable across releases.
const TASK_NAME = 'nearby-alerts';
const MAX_FIX_AGE_MS = 10 * MINUTE_MS;
const UPDATE_OPTIONS = {
  accuracy: Location.Accuracy.Balanced,
  distanceInterval: MIN_CHECK_DISTANCE_METERS,
  // Android only; its default for this accuracy is a fix every 3 seconds.
  timeInterval: 15_000,
  // iOS resumes paused updates only when the app is opened again.
  pausesUpdatesAutomatically: false,
};

export function createBackgroundLocation() {
  return {
    /** Must run while the entry point loads: a task that fires while undefined is unregistered. */
    defineTask(handleFix) {
      // `data` is null when the system reports an error, such as a temporary loss of position.
      TaskManager.defineTask(TASK_NAME, async ({ data }) => {
        const location = data?.locations?.at(-1);
        if (location && Date.now() - location.timestamp <= MAX_FIX_AGE_MS) {
          const { latitude, longitude, accuracy } = location.coords;
          await handleFix({ lat: latitude, lng: longitude, accuracy_m: accuracy });
        }
      });
    },

    getPermission: () => Location.getBackgroundPermissionsAsync(),
    requestPermission: () => Location.requestBackgroundPermissionsAsync(),

    /**
     * Starts the task, or updates a running one. `title` and `message` fill the notification of
     * Android's foreground service, which cannot start while the app is in the background.
     */
    async startUpdates({ title, message }) {
      // Android would otherwise resolve without requesting any update.
      if (!(await Location.hasServicesEnabledAsync())) {
        throw new Error('Location services are disabled');
      }
      await Location.startLocationUpdatesAsync(TASK_NAME, {
        ...UPDATE_OPTIONS,
        foregroundService: {
          notificationTitle: title,
          notificationBody: message,
          notificationColor: colors.primary,
        },
      });
    },

    async stopUpdates() {
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    },
  };
}
