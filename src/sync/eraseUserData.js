import { getUserPrefix } from './storageKeys';

/** Removes a signed-out user's records, drafts and queue from this device. */
export function eraseUserData(uid) {
  return async (dispatch, getState, { storage }) => {
    await storage.removeKeys(await storage.getKeys(getUserPrefix(uid)));
  };
}
