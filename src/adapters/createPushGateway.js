import { ALERT_CHANNEL_ID } from '@setward/domain/pushChannel';
import * as Notifications from 'expo-notifications';
import { applyTimeout } from '../core/applyTimeout';

const TOKEN_TIMEOUT_MS = 15_000;
// In the foreground the app draws the banner; the notification still goes to the system's list.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: false,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

function toPush({ request: { identifier, content } }) {
  return { id: identifier, title: content.title, message: content.body, data: content.data };
}

/** Listeners receive a push as `{ id, title, message, data }`. */
export function createPushGateway() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  return {
    getPermission: () => Notifications.getPermissionsAsync(),

    async requestPermission({ channelName }) {
      // Android 13 shows its prompt only once a channel exists. The call does nothing on iOS.
      await Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
      return Notifications.requestPermissionsAsync();
    },

    /** Resolves to the APNs or FCM token. Without a connection, iOS never answers the request. */
    async register() {
      const { data, type } = await applyTimeout(
        Notifications.getDevicePushTokenAsync(),
        TOKEN_TIMEOUT_MS,
      );
      return { push_token: data, platform: type };
    },

    onReceive(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        listener(toPush(notification)),
      );
      return () => subscription.remove();
    },

    /** The tap that launches the app arrives as the last response, as an event, or as both. */
    onOpen(listener) {
      let lastPushId;
      function handleResponse(response) {
        const push = response && toPush(response.notification);
        if (push && push.id !== lastPushId) {
          lastPushId = push.id;
          Notifications.clearLastNotificationResponse();
          listener(push);
        }
      }
      Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
    },
  };
}
