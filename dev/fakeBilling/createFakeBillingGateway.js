import { createAppError } from '../../src/core/errors';
import { openStoreSheet, requestSubscriptions, TEST_OFFER } from './fakeStoreClient';

function toPurchase({ token, state }) {
  return { purchaseToken: token, purchaseState: state === 'PENDING' ? 'pending' : 'purchased' };
}

async function getPurchases() {
  return (await requestSubscriptions()).filter(({ state }) => state !== 'EXPIRED').map(toPurchase);
}

async function requestPurchase(accountToken) {
  if ((await getPurchases()).length > 0) {
    return { outcome: 'alreadyOwned' };
  }
  const state = await openStoreSheet('checkout');
  if (!state) {
    return { outcome: 'cancelled' };
  }
  if (state === 'DECLINED') {
    throw createAppError('aborted', 'purchase_failed', 'The test payment was declined');
  }
  const [subscription] = await requestSubscriptions('POST', { accountToken, state });
  return { purchase: toPurchase(subscription) };
}

/** A BillingGateway over the dev server's store, which answers in Google Play's format. */
export function createFakeBillingGateway() {
  return {
    platform: 'android',
    getOffer: () => requestSubscriptions().then(() => TEST_OFFER),
    requestPurchase,
    getPurchases,
    restorePurchases: async () => true,
    async finishPurchase() {},
    openSubscriptionSettings: () => openStoreSheet('subscriptions'),
    // Later changes reach the app through the store's notifications to the server.
    onPurchase() {},
  };
}
