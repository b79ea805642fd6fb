import { offsetPoint } from '@setward/domain/testing/offsetPoint';
import { readLocation } from '../support/catalog.js';
import { updateDevice, waitForBackgroundTask } from '../support/device.js';
import { expect, test } from './fixtures.js';

const REFUSALS = {
  foreground: { foreground: 'denied' },
  precise: { foreground: 'approximate' },
  background: { foreground: 'granted', background: 'denied' },
  notifications: { background: 'granted', notifications: 'denied' },
};

test('nearby alerts', async ({ app, page, t, captureScreen }) => {
  const toggle = page.getByRole('switch', { name: t('alerts.toggle') });
  const continueButton = page.getByRole('button', { name: t('common.continue') });
  const closeButton = page
    .getByRole('alert')
    .getByRole('button', { name: t('common.close'), exact: true });
  await app.openAsMember('/alerts');
  await expect(page.getByTestId('mini-map')).toBeVisible();
  await captureScreen('alerts-off');

  await toggle.tap();
  await expect(continueButton).toBeVisible();
  await captureScreen('alerts-disclosure');
  for (const [reason, permissions] of Object.entries(REFUSALS)) {
    await updateDevice(page, { permissions });
    await continueButton.tap();
    await expect(page.getByText(t(`alerts.failure.${reason}`))).toBeVisible();
    await captureScreen(`alerts-refused-${reason}`);
    await toggle.tap();
  }

  await updateDevice(page, { permissions: { notifications: 'granted' } });
  await continueButton.tap();
  await waitForBackgroundTask(page);
  await updateDevice(page, { position: offsetPoint(await readLocation('Alnwick Castle'), 600) });
  await expect(closeButton).toBeVisible();
  await captureScreen('alerts-banner');
  await updateDevice(page, { position: { lat: 51.5095, lng: -0.087 } });
  await page.waitForFunction(() => window.setwardDev.fakeDevice.getState().receivedPushes[1]);
  await closeButton.tap();
  await captureScreen('alerts-on');

  await page.getByRole('slider').tap();
  await app.waitForEmptyQueue();
  await updateDevice(page, { areLocationServicesOn: false });
  await page.reload();
  await expect(page.getByText(t('alerts.failure.tracking'))).toBeVisible();
  await captureScreen('alerts-paused');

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
