import { HOUR_MS } from '@setward/domain/time';
import { completeCheckout } from '../support/checkout.js';
import { test as base, expect } from './fixtures.js';

const JOURNEY_LIMIT_PATH = `/premium?reason=journeys&availableAt=${Date.now() + 11 * HOUR_MS}`;

const test = base.extend({
  captureWithText: ({ page, t, captureScreen }, provide) =>
    provide(async (name, key) => {
      await expect(page.getByText(t(key))).toBeVisible();
      await captureScreen(name);
    }),
});

test('premium purchase', async ({ app, page, t, captureScreen, captureWithText }) => {
  const tapButton = (key) => page.getByRole('button', { name: t(key), exact: true }).tap();
  await app.openAsMember(JOURNEY_LIMIT_PATH);
  await expect(page.getByRole('button', { name: '$3.99' })).toBeEnabled();
  await captureScreen('premium-journey-limit');

  await tapButton('premium.restore');
  await captureWithText('premium-restore-empty', 'premium.outcomes.notFound');
  await completeCheckout(page, t('common.close'));
  await captureWithText('premium-cancelled', 'premium.outcomes.cancelled');
  await completeCheckout(page, 'Decline card');
  await captureWithText('premium-failed', 'errors.purchase_failed');

  const verification = new Promise((resolve) => page.route('**/verifyPurchase', resolve));
  await completeCheckout(page, 'Pay');
  await captureWithText('premium-in-progress', 'premium.progress.subscribe');
  await (await verification).abort();
  await captureWithText('premium-unverified', 'premium.outcomes.unverified');

  await page.route('**/verifyPurchase', (route) =>
    route.fulfill({ json: { result: { state: 'inactive' } } }),
  );
  await tapButton('premium.verify');
  await captureWithText('premium-inactive', 'premium.outcomes.inactive');

  await page.unroute('**/verifyPurchase');
  await tapButton('premium.restore');
  await expect(page).not.toHaveURL(/premium/);
  await page.goto('/premium');
  await captureWithText('premium-active', 'premium.manageSubscription');

  await app.openAsMember('/premium');
  await tapButton('premium.restore');
  await captureWithText('premium-other-account', 'errors.purchase_other_account');
});

test('premium without a store', async ({ app, page, t, captureScreen, captureWithText }) => {
  await page.route('**/billing/**', () => {});
  await app.openAsMember('/premium?reason=routes');
  await expect(page.getByRole('button', { name: t('premium.subscribe') })).toBeDisabled();
  await captureScreen('premium-loading');

  await page.route('**/billing/**', (route) => route.abort());
  await page.reload();
  await captureWithText('premium-store-error', 'errors.store_unavailable');

  await page.unroute('**/billing/**');
  await page.getByRole('button', { name: t('common.retry') }).tap();
  await expect(page.getByRole('button', { name: '$3.99' })).toBeEnabled();
  await captureScreen('premium-route-limit');

  await completeCheckout(page, 'Pay later');
  await captureWithText('premium-pending', 'premium.outcomes.pending');
  await app.setOffline(true);
  await captureWithText('premium-offline', 'premium.offline');
});

test('premium billed by the other store', async ({ app, captureWithText }) => {
  await app.openAsMember(JOURNEY_LIMIT_PATH, {
    kind: 'premium',
    user: { premium_platform: 'ios' },
  });
  await captureWithText('premium-other-store', 'premium.otherPlatform.ios');
});
