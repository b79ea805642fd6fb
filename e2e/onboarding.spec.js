import { expect, test } from './support/fixtures.js';

test.use({ locale: 'fr-CA' });

test('defaults to the device language and stores the choice across a restart', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('radio', { name: 'Français' })).toBeChecked();
  await page.getByRole('radio', { name: 'Español' }).tap();
  await page.getByRole('button', { name: 'Continuar como invitado' }).tap();
  await expect(page.getByRole('tab', { name: 'Mapa' })).toBeVisible();

  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Mapa' })).toBeVisible();
});
