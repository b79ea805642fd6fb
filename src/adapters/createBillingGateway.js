import Constants from 'expo-constants';
import * as Iap from 'expo-iap';
import once from 'lodash/once';
import { Platform } from 'react-native';
import { applyTimeout } from '../core/applyTimeout';
import { createAppError } from '../core/errors';

const STORE_TIMEOUT_MS = 15_000;
const ISO_PERIOD_UNITS = { D: 'day', W: 'week', M: 'month', Y: 'year' };
const OUTCOMES_BY_ERROR_CODE = {
  [Iap.ErrorCode.UserCancelled]: 'cancelled',
  [Iap.ErrorCode.DeferredPayment]: 'pending',
  [Iap.ErrorCode.Pending]: 'pending',
  [Iap.ErrorCode.AlreadyOwned]: 'alreadyOwned',
  [Iap.ErrorCode.DuplicatePurchase]: 'alreadyOwned',
};

function parseOffer(product) {
  if (product.platform === 'ios') {
    return {
      price: product.displayPrice,
      periodUnit: product.subscriptionPeriodUnitIOS,
      periodCount: Number(product.subscriptionPeriodNumberIOS),
    };
  }
  // The base plan has one pricing phase; a promotional offer adds phases before it.
  const basePlan = product.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid.pricingPhaseList.length === 1,
  );
  const [{ formattedPrice, billingPeriod }] = basePlan.pricingPhasesAndroid.pricingPhaseList;
  const [, count, unit] = billingPeriod.match(/^P(\d+)([DWMY])$/);
  return {
    price: formattedPrice,
    periodUnit: ISO_PERIOD_UNITS[unit],
    periodCount: Number(count),
    offerToken: basePlan.offerTokenAndroid,
  };
}

/** Returns the BillingGateway of the phone's store. Purchases are expo-iap `Purchase` objects. */
export function createBillingGateway({ settings: { premiumProductId: sku } }) {
  let checkout = null;
  let purchaseListener = null;

  function handlePurchase(purchase) {
    if (purchase.productId === sku) {
      (checkout?.resolve ?? purchaseListener)?.(purchase);
      checkout = null;
    }
  }

  const addStoreListeners = once(() => {
    Iap.purchaseUpdatedListener(handlePurchase);
    Iap.purchaseErrorListener((error) => checkout?.reject(error));
  });

  // Play can drop the connection at any time, so each call opens it first.
  async function callStore(sendRequest) {
    try {
      addStoreListeners();
      await applyTimeout(Iap.initConnection(), STORE_TIMEOUT_MS);
      return await sendRequest();
    } catch (error) {
      throw createAppError('unavailable', 'store_unavailable', `Store error: ${error.message}`);
    }
  }

  const queryStore = (sendQuery) => callStore(() => applyTimeout(sendQuery(), STORE_TIMEOUT_MS));

  const getOffer = () =>
    queryStore(async () => {
      const [product] = await Iap.fetchProducts({ skus: [sku], type: 'subs' });
      if (!product) {
        throw new Error(`Product ${sku} does not exist`);
      }
      return parseOffer(product);
    });

  function runCheckout(request) {
    return new Promise((resolve, reject) => {
      checkout = { resolve, reject };
      // The listeners report the result, except for an iOS transaction that they reported before.
      Iap.requestPurchase({ type: 'subs', request }).then(
        (result) => result?.purchaseToken && resolve(result),
        reject,
      );
    }).finally(() => {
      checkout = null;
    });
  }

  return {
    platform: Platform.OS,

    /** Resolves to `{ price, periodUnit, periodCount }`; the store formats `price`. */
    getOffer,

    /** Resolves to `{ purchase }` or to `{ outcome: 'cancelled' | 'pending' | 'alreadyOwned' }`. */
    async requestPurchase(accountToken) {
      const { offerToken } = await getOffer();
      try {
        const purchase = await runCheckout({
          apple: { sku, appAccountToken: accountToken },
          google: {
            skus: [sku],
            subscriptionOffers: [{ sku, offerToken }],
            obfuscatedAccountId: accountToken,
          },
        });
        return { purchase };
      } catch (error) {
        const outcome = OUTCOMES_BY_ERROR_CODE[error.code];
        if (!outcome) {
          throw createAppError('aborted', 'purchase_failed', `Checkout error code ${error.code}`);
        }
        return { outcome };
      }
    },

    /** Resolves to the store account's current purchases, without a prompt. */
    async getPurchases() {
      const purchases = await queryStore(Iap.getAvailablePurchases);
      return purchases.filter(({ productId }) => productId === sku);
    },

    /** Refreshes the purchases. Resolves to false when the user dismisses the store's sign-in. */
    restorePurchases: () =>
      callStore(() =>
        Iap.restorePurchases().then(
          () => true,
          (error) => (Iap.isUserCancelledError(error) ? false : Promise.reject(error)),
        ),
      ),

    finishPurchase: (purchase) =>
      callStore(() => Iap.finishTransaction({ purchase, isConsumable: false })),

    openSubscriptionSettings: () =>
      callStore(() =>
        Iap.deepLinkToSubscriptions({
          skuAndroid: sku,
          packageNameAndroid: Constants.expoConfig.android.package,
        }),
      ),

    /** `listener(purchase)` receives renewals and approvals, which arrive outside a checkout. */
    onPurchase(listener) {
      purchaseListener = listener;
    },
  };
}
