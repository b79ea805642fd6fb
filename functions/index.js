import { defineJsonSecret } from 'firebase-functions/params';
import { createAdapters } from './src/adapters/createAdapters.js';
import { createFunctions } from './src/createFunctions.js';
import { parseSettings } from './src/settings.js';

// One JSON object holds the confidential settings, so that each of them can be absent.
const secrets = defineJsonSecret('SETWARD_SECRETS');

// The deployed runtime loads this module with import(), so each function needs a named export.
export const {
  checkNearbyAlerts,
  createUploadUrl,
  deleteAccount,
  ensureUser,
  expireJourneys,
  expireShowDetails,
  exportAccountData,
  finishAccountDeletions,
  generateJourney,
  getShowDetails,
  listReports,
  listSuspendedMembers,
  onBlockCreated,
  onFollowWritten,
  onPostWritten,
  onProfileUpdated,
  onReportCreated,
  openLink,
  preparePurchase,
  publishPost,
  receiveAppStoreNotification,
  receiveAppleCallback,
  receivePlayNotification,
  redeemAppleHandle,
  redeemSignInCode,
  registerPushToken,
  removeUpload,
  requestSignInLink,
  resolveReport,
  saveLocation,
  saveRoute,
  searchTmdbShows,
  setLocationState,
  setMemberSuspension,
  unregisterPushToken,
  verifyPurchase,
} = createFunctions(() => createAdapters(parseSettings({ ...process.env, ...secrets.value() })), {
  secrets: [secrets],
  memory: '512MiB',
  maxInstances: 10,
});
