import { DAY_MS, HOUR_MS } from '@setward/domain/time';
import { act, screen } from '@testing-library/react-native';
import { createAppError } from '../../core/errors';
import { navigationRef } from '../../core/navigation';
import {
  advanceTime,
  createMemberBackend,
  createTestApp,
  renderApp,
  TEST_UID,
  pressButton,
} from '../../testing/createTestApp';
import { selectIsPremium } from './premiumSelectors';
import { operationRequested, selectPurchaseState } from './purchaseSlice';
import { createTestBillingGateway, TEST_PURCHASE } from './testing/createTestBillingGateway';

const SUBSCRIBE_LABEL = 'Subscribe · €4.49 a month';
const USER_UPDATE_DELAY_MS = 2000;
const PREMIUM_FIELDS = { is_premium: true, premium_until: Date.now() + 30 * DAY_MS };

function createAdapters(userFields) {
  const backend = createMemberBackend({}, userFields);
  const change = { operation: 'update', collection: 'users', id: TEST_UID, fields: PREMIUM_FIELDS };
  const handlers = {
    preparePurchase: jest.fn(async () => ({ account_token: 'account-1' })),
    verifyPurchase: jest.fn(async () => {
      setTimeout(() => backend.applyServerChange(change), USER_UPDATE_DELAY_MS);
      return { state: 'active' };
    }),
  };
  backend.callFunction = async (name, data) => handlers[name]?.(data) ?? {};
  return { handlers, backend, billingGateway: createTestBillingGateway() };
}

async function runOperation({ store }, operation) {
  store.dispatch(operationRequested(operation));
  await advanceTime(USER_UPDATE_DELAY_MS);
  return selectPurchaseState(store.getState());
}

const getRouteName = () => navigationRef.getCurrentRoute().name;

test('closes only once the user record is premium', async () => {
  const { handlers, ...adapters } = createAdapters();
  await renderApp(await createTestApp(adapters), 'Premium', { reason: 'routes' });
  expect(screen.getByText(/all 10 routes/)).toBeOnTheScreen();

  await pressButton(SUBSCRIBE_LABEL);
  expect(getRouteName()).toBe('Premium');
  await advanceTime(USER_UPDATE_DELAY_MS);

  expect(getRouteName()).not.toBe('Premium');
  expect(adapters.billingGateway.requestPurchase).toHaveBeenCalledWith('account-1');
  expect(handlers.verifyPurchase.mock.calls).toEqual([
    [{ platform: 'ios', purchase_token: 'token-1' }],
  ]);
  expect(adapters.billingGateway.finishPurchase).toHaveBeenCalledWith(TEST_PURCHASE);
});

test('keeps an unverified purchase unfinished, and verifies it without a second checkout', async () => {
  const { handlers, backend, billingGateway } = createAdapters();
  handlers.verifyPurchase.mockRejectedValueOnce(createAppError('internal', null, 'No connection'));
  const app = await createTestApp({ backend, billingGateway });
  await renderApp(app, 'Premium');

  await pressButton(SUBSCRIBE_LABEL);
  expect(screen.getByText(/won’t be charged again/)).toBeOnTheScreen();
  expect(billingGateway.finishPurchase).not.toHaveBeenCalled();

  billingGateway.getPurchases.mockResolvedValue([TEST_PURCHASE]);
  await pressButton('Confirm my purchase');
  await advanceTime(USER_UPDATE_DELAY_MS);
  expect(selectIsPremium(app.store.getState())).toBe(true);
  expect(billingGateway.requestPurchase).toHaveBeenCalledTimes(1);
});

test('shows a premium user their own limit and Manage', async () => {
  const { backend, billingGateway } = createAdapters(PREMIUM_FIELDS);
  await renderApp(await createTestApp({ backend, billingGateway }), 'Premium', {
    reason: 'journeys',
    availableAt: Date.now() + HOUR_MS,
  });

  expect(screen.getByText(/your 30 journeys/)).toBeOnTheScreen();
  expect(screen.getByText(/^Next journey: /)).toBeOnTheScreen();
  await pressButton('Manage subscription');
  expect(billingGateway.openSubscriptionSettings).toHaveBeenCalled();
});

test('sends a guest to Sign in before any checkout', async () => {
  const app = await createTestApp();
  await renderApp(app, 'Premium');

  await pressButton(SUBSCRIBE_LABEL);

  expect(getRouteName()).toBe('SignIn');
  expect(app.services.billingGateway.requestPurchase).not.toHaveBeenCalled();
});

test('verifies a purchase that completed while the app was closed, once it is online', async () => {
  const { handlers, ...adapters } = createAdapters();
  adapters.billingGateway.getPurchases.mockResolvedValue([TEST_PURCHASE]);
  const app = await createTestApp({ ...adapters, isConnected: false });
  expect(handlers.verifyPurchase).not.toHaveBeenCalled();

  await app.setConnected(true);
  await advanceTime(USER_UPDATE_DELAY_MS);

  expect(selectIsPremium(app.store.getState())).toBe(true);
});

test('verifies only delivered renewals for a premium user', async () => {
  const { handlers, backend, billingGateway } = createAdapters(PREMIUM_FIELDS);
  billingGateway.getPurchases.mockResolvedValue([TEST_PURCHASE]);
  await createTestApp({ backend, billingGateway });
  expect(handlers.verifyPurchase).not.toHaveBeenCalled();

  await act(async () => billingGateway.onPurchase.mock.lastCall[0](TEST_PURCHASE));

  expect(billingGateway.finishPurchase).toHaveBeenCalledWith(TEST_PURCHASE);
});

test('opens no checkout when the server refuses it, and one for a double tap', async () => {
  const { handlers, ...adapters } = createAdapters();
  const refusal = createAppError('failed-precondition', 'billing_unavailable', 'Missing settings');
  handlers.preparePurchase.mockRejectedValueOnce(refusal);
  const app = await createTestApp(adapters);

  expect((await runOperation(app, 'subscribe')).error.reason).toBe('billing_unavailable');
  expect(adapters.billingGateway.requestPurchase).not.toHaveBeenCalled();

  app.store.dispatch(operationRequested('subscribe'));
  await runOperation(app, 'subscribe');
  expect(adapters.billingGateway.requestPurchase).toHaveBeenCalledTimes(1);
});

test('reports why a restore gave no Premium', async () => {
  const { handlers, ...adapters } = createAdapters();
  const app = await createTestApp(adapters);
  expect((await runOperation(app, 'restore')).outcome).toBe('notFound');

  adapters.billingGateway.getPurchases.mockResolvedValue([TEST_PURCHASE]);
  handlers.verifyPurchase
    .mockResolvedValueOnce({ state: 'inactive' })
    .mockRejectedValueOnce(createAppError('permission-denied', 'purchase_other_account', 'Denied'));
  expect((await runOperation(app, 'restore')).outcome).toBe('inactive');
  expect((await runOperation(app, 'restore')).error.reason).toBe('purchase_other_account');
});
