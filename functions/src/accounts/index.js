export { deleteAccount, finishAccountDeletions } from './accountDeletion.js';
export { receiveAppleCallback, redeemAppleHandle } from './appleSignIn.js';
export { redeemSignInCode, requestSignInLink } from './emailSignIn.js';
export { ensureUser } from './ensureUser.js';
export { exportAccountData } from './exportAccountData.js';
