import { expect, test } from './fixtures.js';

test('onboarding', async ({ page, t, captureScreen }) => {
  await page.goto('/');
  await expect(page.getByText(t('onboarding.headline'))).toBeVisible();
  await captureScreen('onboarding');
});
