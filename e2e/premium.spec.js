import { completeCheckout, tapStoreButton } from './support/checkout.js';
import { expect, test } from './support/fixtures.js';
import {
  exhaustJourneyQuota,
  readUserRecords,
  selectArea,
  submitFirstGeneration,
} from './support/plans.js';

test('a member at the journey limit subscribes and generates; a second account cannot restore', async ({
  app,
  page,
}) => {
  const { uid } = await app.openAsMember('/journeys/new');
  await exhaustJourneyQuota(uid);
  await selectArea(page, 'London');
  await page.getByRole('button', { name: 'Generate', exact: true }).tap();
  await expect(page.getByText('You’ve made your 3 journeys for the day.')).toBeVisible();

  await completeCheckout(page, 'Close');
  await expect(page.getByText('You haven’t been charged')).toBeVisible();
  await completeCheckout(page, 'Decline card');
  await expect(page.getByText('Check your payment method')).toBeVisible();
  await completeCheckout(page, 'Pay');

  await submitFirstGeneration(page);
  await expect(page.getByRole('button', { name: 'Open in Google Maps' })).toBeVisible();
  expect(await readUserRecords('journeys', uid)).toHaveLength(1);

  await app.openAsMember('/premium');
  await page.getByRole('button', { name: 'Restore purchases' }).tap();
  await expect(page.getByText('belongs to another Setward account')).toBeVisible();
});

test('store notifications carry a pending payment to its approval, cancellation and expiry', async ({
  app,
  page,
}) => {
  await app.openAsMember('/me');
  const premiumRow = page.getByRole('button', { name: /^Premium/ });
  await premiumRow.tap();
  await completeCheckout(page, 'Pay later');
  await expect(page.getByText('Your payment is waiting for approval')).toBeVisible();

  await page.getByRole('button', { name: 'Dev panel' }).tap();
  await page.getByRole('checkbox', { name: 'Store', exact: true }).tap();
  await page.getByRole('button', { name: 'Approve payment' }).tap();
  await expect(premiumRow).toContainText('Active');
  await page.getByRole('button', { name: 'Dev panel' }).tap();

  await premiumRow.tap();
  await expect(page.getByText('Your subscription renews on')).toBeVisible();
  await page.getByRole('button', { name: 'Manage subscription' }).tap();
  await tapStoreButton(page, 'Cancel renewal');
  await expect(page.getByText('with no renewal')).toBeVisible();
  await tapStoreButton(page, 'Expire');
  await expect(page.getByRole('heading', { name: 'Go further with Premium' })).toBeVisible();

  await tapStoreButton(page, 'Close');
  await page.getByRole('link', { name: 'Terms' }).tap();
  await expect(page).toHaveURL(/legal\/terms/);
});
