// The relay speaks the HTTP protocol of gorush (https://github.com/appleboy/gorush), in sync mode.
import { ALERT_CHANNEL_ID } from '@setward/domain/pushChannel';
import { getFirestore } from 'firebase-admin/firestore';
import { deleteToken, readUserTokens } from '../alerts/pushTokens.js';

const RELAY_TIMEOUT_MS = 10_000;
const RELAY_PLATFORM_CODES = { ios: 1, android: 2 };
// The reasons with which APNs and FCM refuse a token permanently.
const INVALID_TOKEN_PATTERN =
  /unregistered|not.?registered|BadDeviceToken|ExpiredToken|entity was not found|not a valid FCM registration token/i;

// expo-notifications reads the app's data from the `body` key on both platforms.
function buildNotification({ token, platform }, { title, message, data, ttlSeconds }, appId) {
  const target = { tokens: [token], platform: RELAY_PLATFORM_CODES[platform], priority: 'high' };
  if (platform === 'android') {
    // On Android `topic` would broadcast, and a top-level title would bypass expo-notifications.
    return {
      ...target,
      android: { priority: 'high', ttl: `${ttlSeconds}s` },
      data: { title, message, channelId: ALERT_CHANNEL_ID, body: JSON.stringify(data) },
    };
  }
  const expiration = Math.floor(Date.now() / 1000) + ttlSeconds;
  return {
    ...target,
    title,
    message,
    sound: 'default',
    topic: appId,
    expiration,
    data: { body: data },
  };
}

export function createPushGateway(
  { APP_ID, PUSH_RELAY_URL },
  { getDatabase = getFirestore, timeoutMs = RELAY_TIMEOUT_MS } = {},
) {
  async function requestRelay(path, options) {
    if (!PUSH_RELAY_URL) {
      throw new Error('PUSH_RELAY_URL is not set');
    }
    // fetch refuses a URL with credentials, so they move to the Authorization header.
    const { origin, pathname, username, password } = new URL(PUSH_RELAY_URL + path);
    const credentials = Buffer.from(decodeURIComponent(`${username}:${password}`));
    return fetch(origin + pathname, {
      ...options,
      headers: {
        'content-type': 'application/json',
        ...(username && { authorization: `Basic ${credentials.toString('base64')}` }),
      },
      signal: AbortSignal.timeout(timeoutMs),
    });
  }

  /** Resolves to false for an invalid token. The relay masks tokens, so each has its own request. */
  async function sendToDevice(device, payload) {
    const response = await requestRelay('/api/push', {
      method: 'POST',
      body: JSON.stringify({ notifications: [buildNotification(device, payload, APP_ID)] }),
    });
    if (!response.ok) {
      throw new Error(`The push relay returned HTTP status ${response.status}`);
    }
    const failure = (await response.json()).logs?.find(({ type }) => type === 'failed-push');
    if (!failure) {
      return true;
    }
    if (!INVALID_TOKEN_PATTERN.test(failure.error)) {
      throw new Error(`The push relay reported "${failure.error}" for platform ${device.platform}`);
    }
    await deleteToken(getDatabase(), device.token, 'user_id', device.user_id);
    return false;
  }

  return {
    /** A proxy in front of the relay need not expose /healthz, so status 404 counts as reachable. */
    checkReachability: () =>
      requestRelay('/healthz').then(
        ({ ok, status }) => ok || status === 404,
        () => false,
      ),

    /**
     * Sends `{ title, message, data, ttlSeconds }` to each of the user's devices. An invalid token
     * is deleted, and counts in neither `deliveredCount` nor `failureMessages`.
     */
    async send(userId, payload) {
      const devices = await readUserTokens(getDatabase(), userId);
      const results = await Promise.allSettled(
        devices.map((device) => sendToDevice(device, payload)),
      );
      return {
        deliveredCount: results.filter(({ value }) => value).length,
        failureMessages: results.flatMap(({ reason }) => reason?.message ?? []),
      };
    },
  };
}
