// Each operation takes the listener API, and resolves to an `outcome` of purchaseSlice, or to null
// when the account is premium.
import { isTransientError } from '../../../core/errors';
import { assertOnline } from '../../../sync/api';
import { selectIsPremium } from '../premiumSelectors';

const USER_UPDATE_TIMEOUT_MS = 15_000;

async function verifyPurchase({ extra: { backend, billingGateway }, getState }, purchase) {
  if (purchase.purchaseState === 'pending') {
    return 'pending';
  }
  try {
    assertOnline(getState());
    const { state } = await backend.callFunction('verifyPurchase', {
      platform: billingGateway.platform,
      purchase_token: purchase.purchaseToken,
    });
    if (state !== 'pending') {
      // On failure the App Store redelivers the purchase, and the server acknowledges it to Play.
      billingGateway.finishPurchase(purchase).catch(() => {});
    }
    return state;
  } catch (error) {
    if (isTransientError(error)) {
      return 'unverified';
    }
    throw error;
  }
}

export async function verifyPurchases(listenerApi, purchases) {
  const states = await Promise.all(
    purchases.map((purchase) => verifyPurchase(listenerApi, purchase)),
  );
  if (!states.includes('active')) {
    return states[0] ?? 'notFound';
  }
  // Plan limits are read from the user record, which can arrive after the function's reply.
  const isPremium =
    selectIsPremium(listenerApi.getState()) ||
    (await listenerApi.condition(
      (action, state) => selectIsPremium(state),
      USER_UPDATE_TIMEOUT_MS,
    ));
  return isPremium ? null : 'unverified';
}

async function verifyOwnedPurchases(listenerApi) {
  return verifyPurchases(listenerApi, await listenerApi.extra.billingGateway.getPurchases());
}

async function restorePurchases(listenerApi) {
  const isCompleted = await listenerApi.extra.billingGateway.restorePurchases();
  return isCompleted ? verifyOwnedPurchases(listenerApi) : 'cancelled';
}

async function purchaseSubscription(listenerApi) {
  const { backend, billingGateway } = listenerApi.extra;
  assertOnline(listenerApi.getState());
  const { account_token: accountToken } = await backend.callFunction('preparePurchase', {
    platform: billingGateway.platform,
  });
  const { purchase, outcome } = await billingGateway.requestPurchase(accountToken);
  if (outcome === 'alreadyOwned') {
    // Play does not list a subscription that is paused or on hold.
    const ownedOutcome = await verifyOwnedPurchases(listenerApi);
    return ownedOutcome === 'notFound' ? 'inactive' : ownedOutcome;
  }
  return purchase ? verifyPurchases(listenerApi, [purchase]) : outcome;
}

export const PURCHASE_OPERATIONS = {
  subscribe: purchaseSubscription,
  restore: restorePurchases,
  verify: verifyOwnedPurchases,
};
