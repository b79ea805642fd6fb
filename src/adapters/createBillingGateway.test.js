import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import { createBillingGateway } from './createBillingGateway';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.setward' } } }));
jest.mock('expo-iap');

const SKU = 'premium';
const ACCOUNT_TOKEN = '7e3fb20b-4cdb-47cc-936d-99d65f608138';
const PURCHASE = { productId: SKU, purchaseToken: 'token-1', purchaseState: 'purchased' };
const UNAVAILABLE_ERROR = { details: { reason: 'store_unavailable' } };
const PAID_PHASE = { formattedPrice: '¥600', billingPeriod: 'P3M' };
const TRIAL_PHASE = { formattedPrice: 'Free', billingPeriod: 'P1W' };
const PRODUCT = Platform.select({
  ios: {
    platform: 'ios',
    displayPrice: '¥600',
    subscriptionPeriodUnitIOS: 'month',
    subscriptionPeriodNumberIOS: '3',
  },
  android: {
    platform: 'android',
    displayPrice: 'Free',
    subscriptionOffers: [
      {
        offerTokenAndroid: 'trial',
        pricingPhasesAndroid: { pricingPhaseList: [TRIAL_PHASE, PAID_PHASE] },
      },
      { offerTokenAndroid: 'base', pricingPhasesAndroid: { pricingPhaseList: [PAID_PHASE] } },
    ],
  },
});

const emitPurchase = (purchase) => Iap.purchaseUpdatedListener.mock.lastCall[0](purchase);
const emitError = (code) => Iap.purchaseErrorListener.mock.lastCall[0]({ code });
let gateway;

beforeEach(() => {
  jest.clearAllMocks();
  Iap.initConnection.mockResolvedValue(true);
  Iap.fetchProducts.mockResolvedValue([PRODUCT]);
  gateway = createBillingGateway({ settings: { premiumProductId: SKU } });
});

test('returns the recurring price and period of the store', async () => {
  expect(await gateway.getOffer()).toMatchObject({
    price: '¥600',
    periodUnit: 'month',
    periodCount: 3,
  });
});

test('reports a stalled connection or a missing product, and recovers', async () => {
  Iap.initConnection.mockReturnValueOnce(new Promise(() => {}));
  const stalledResult = gateway.getOffer().catch((error) => error);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await stalledResult).toMatchObject(UNAVAILABLE_ERROR);

  Iap.fetchProducts.mockResolvedValueOnce([]);
  await expect(gateway.getOffer()).rejects.toMatchObject(UNAVAILABLE_ERROR);

  expect((await gateway.getOffer()).price).toBe('¥600');
});

test('sends the account token, and passes only later purchases to the listener', async () => {
  const listener = jest.fn();
  const renewal = { ...PURCHASE, purchaseToken: 'token-2' };
  gateway.onPurchase(listener);
  Iap.requestPurchase.mockImplementation(async () => emitPurchase(PURCHASE));

  expect(await gateway.requestPurchase(ACCOUNT_TOKEN)).toEqual({ purchase: PURCHASE });
  emitPurchase({ productId: 'other' });
  emitPurchase(renewal);

  expect(listener.mock.calls).toEqual([[renewal]]);
  expect(Iap.requestPurchase.mock.lastCall[0]).toMatchObject({
    type: 'subs',
    request: Platform.select({
      ios: { apple: { sku: SKU, appAccountToken: ACCOUNT_TOKEN } },
      android: {
        google: {
          skus: [SKU],
          subscriptionOffers: [{ sku: SKU, offerToken: 'base' }],
          obfuscatedAccountId: ACCOUNT_TOKEN,
        },
      },
    }),
  });
});

test('returns a purchase for which the store emits no event', async () => {
  Iap.requestPurchase.mockResolvedValue(PURCHASE);
  expect(await gateway.requestPurchase(ACCOUNT_TOKEN)).toEqual({ purchase: PURCHASE });
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'alreadyOwned'],
])('maps the error %s, emitted or thrown, to the outcome %s', async (code, outcome) => {
  Iap.requestPurchase.mockImplementationOnce(async () => emitError(code));
  expect(await gateway.requestPurchase(ACCOUNT_TOKEN)).toEqual({ outcome });

  Iap.requestPurchase.mockRejectedValueOnce({ code });
  expect(await gateway.requestPurchase(ACCOUNT_TOKEN)).toEqual({ outcome });
});

test('rejects for any other checkout error', async () => {
  Iap.requestPurchase.mockImplementation(async () => emitError('billing-unavailable'));
  await expect(gateway.requestPurchase(ACCOUNT_TOKEN)).rejects.toMatchObject({
    details: { reason: 'purchase_failed' },
  });
});

test('restores, lists and finishes purchases of the product', async () => {
  Iap.isUserCancelledError.mockImplementation(jest.requireActual('expo-iap').isUserCancelledError);
  Iap.restorePurchases.mockRejectedValueOnce({ code: 'user-cancelled' }).mockResolvedValueOnce();
  Iap.getAvailablePurchases.mockResolvedValue([{ productId: 'other' }, PURCHASE]);

  expect(await gateway.restorePurchases()).toBe(false);
  expect(await gateway.restorePurchases()).toBe(true);
  expect(await gateway.getPurchases()).toEqual([PURCHASE]);
  await gateway.finishPurchase(PURCHASE);
  expect(Iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
});

test('opens the subscription in the store', async () => {
  await gateway.openSubscriptionSettings();
  expect(Iap.deepLinkToSubscriptions).toHaveBeenCalledWith({
    skuAndroid: SKU,
    packageNameAndroid: 'app.setward',
  });
});
