import { offsetPoint } from '@setward/domain/testing/offsetPoint';
import { readAlnwickCastle, updateDevice } from '../support/alerts.js';
import { expect, test } from './fixtures.js';

test('nearby alerts', async ({ app, page, t, captureScreen }) => {
  const toggle = page.getByRole('switch', { name: t('alerts.toggle') });
  const continueButton = page.getByRole('button', { name: t('common.continue') });
  const closeButton = page
    .getByRole('alert')
    .getByRole('button', { name: t('common.close'), exact: true });
  await app.openAsMember('/alerts');
  await expect(page.getByTestId('mini-map')).toBeVisible();
  await captureScreen('alerts-off');

  await updateDevice(page, { permissions: { foreground: 'approximate' } });
  await toggle.tap();
  await expect(continueButton).toBeVisible();
  await captureScreen('alerts-disclosure');
  await continueButton.tap();
  await expect(page.getByText(t('alerts.failure.precise'))).toBeVisible();
  await captureScreen('alerts-refused');

  await updateDevice(page, { permissions: { foreground: 'granted' } });
  await toggle.tap();
  await continueButton.tap();
  await page.waitForFunction(() => window.setwardDev.fakeDevice.getState().isTaskRunning);
  await updateDevice(page, { position: offsetPoint(await readAlnwickCastle(), 600) });
  await expect(closeButton).toBeVisible();
  await captureScreen('alerts-banner');
  await updateDevice(page, { position: { lat: 51.5095, lng: -0.087 } });
  await page.waitForFunction(() => window.setwardDev.fakeDevice.getState().receivedPushes[1]);
  await closeButton.tap();
  await captureScreen('alerts-on');

  await updateDevice(page, { permissions: { background: 'denied' } });
  await page.goto('/map');
  await expect(page.getByText(t('alerts.turnedOff'))).toBeVisible();
  await captureScreen('alerts-revoked');

  await page.getByText(t('alerts.turnedOff')).tap();
  await updateDevice(page, { permissions: { background: 'granted' } });
  await app.setOffline(true);
  await toggle.tap();
  await continueButton.tap();
  await expect(page.getByText(t('alerts.failure.gateway'))).toBeVisible();
  await captureScreen('alerts-offline');
});
