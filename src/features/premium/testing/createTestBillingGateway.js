export const TEST_PURCHASE = { purchaseToken: 'token-1', purchaseState: 'purchased' };

export function createTestBillingGateway() {
  return {
    platform: 'ios',
    getOffer: jest.fn(async () => ({ price: '€4.49', periodUnit: 'month', periodCount: 1 })),
    requestPurchase: jest.fn(async () => ({ purchase: TEST_PURCHASE })),
    getPurchases: jest.fn(async () => []),
    restorePurchases: jest.fn(async () => true),
    finishPurchase: jest.fn(async () => {}),
    openSubscriptionSettings: jest.fn(async () => {}),
    onPurchase: jest.fn(),
  };
}
