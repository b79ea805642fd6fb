export { checkNearbyAlerts } from './checkNearbyAlerts.js';
export { registerPushToken } from './registerPushToken.js';
export { unregisterPushToken } from './unregisterPushToken.js';
