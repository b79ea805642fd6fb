import { offsetPoint } from '@setward/domain/testing/offsetPoint';
import { connectToStack } from '../dev/stack/connectToStack.js';
import { readUserTokens } from '../functions/src/alerts/pushTokens.js';
import { readNearbyPins } from '../functions/src/catalog/readNearbyPins.js';
import { readLocation } from './support/catalog.js';
import { updateDevice, waitForBackgroundTask } from './support/device.js';
import { expect, test } from './support/fixtures.js';
import { readField, requestDevServer } from './support/stack.js';

const ST_PAULS_CATHEDRAL = { lat: 51.5138, lng: -0.0983 };

const getToggle = (page) => page.getByRole('switch', { name: 'Tell me when I’m close' });
const getNotice = (page, text) =>
  page.getByTestId('app').getByRole('alert').filter({ hasText: text });
const readTokens = (uid) => readUserTokens(connectToStack().db, uid);

async function readSends(uid) {
  const [{ token }] = await readTokens(uid);
  return (await requestDevServer('GET', `/push/sends?token=${token}`)).json();
}

async function acceptDisclosure(page) {
  await getToggle(page).tap();
  await expect(page.getByRole('dialog')).toContainText('even when the app is closed');
  await page.getByRole('button', { name: 'Continue' }).tap();
}

async function enableAlerts(page) {
  await acceptDisclosure(page);
  await waitForBackgroundTask(page);
}

async function openDeviceSection(page) {
  const panel = page.getByTestId('dev-panel');
  await panel.getByRole('button', { name: 'Dev panel' }).tap();
  await panel.getByRole('checkbox', { name: 'Device' }).tap();
  return panel;
}

test('acceptance check 7: one push 600 m from an isolated location, and no second one', async ({
  app,
  page,
}) => {
  const { uid } = await app.openAsMember('/alerts');
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '1000');
  await enableAlerts(page);
  await page.reload();
  await expect(getToggle(page)).toBeChecked();

  const panel = await openDeviceSection(page);
  await panel.getByRole('searchbox').fill('alnwick castle');
  await panel.getByRole('button', { name: '600 m from Alnwick Castle' }).tap();
  await getNotice(page, /Alnwick Castle.+ was filmed 600 m from you\./)
    .getByText('Alnwick Castle')
    .tap();
  const castle = await readLocation('Alnwick Castle');
  await expect(page).toHaveURL(`/locations/${castle.id}`);

  await updateDevice(page, { position: offsetPoint(castle, 600) });
  expect(await readSends(uid)).toHaveLength(1);
  await panel.getByRole('checkbox', { name: 'Push' }).tap();
  await expect(panel.getByText('Pushes received: 1')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(
    page.getByTestId('app').getByRole('button', { name: /^Alnwick Castle (Today|Yesterday)/ }),
  ).toBeVisible();
  await getToggle(page).tap();
  await expect.poll(() => readTokens(uid)).toEqual([]);
});

test('acceptance check 7: one push in central London, where several locations are in range', async ({
  app,
  page,
}) => {
  const { db } = connectToStack();
  const position = offsetPoint(ST_PAULS_CATHEDRAL, 600, 120);
  const nearbyIds = [];
  for await (const { pin } of readNearbyPins(db, position, 1000)) {
    nearbyIds.push(pin.id);
  }
  expect(nearbyIds.length).toBeGreaterThan(2);
  const { uid } = await app.openAsMember('/alerts');
  await enableAlerts(page);

  await updateDevice(page, { position });
  await updateDevice(page, { position });
  const sends = await readSends(uid);
  expect(sends).toHaveLength(1);
  expect(nearbyIds).toContain(sends[0].data.locationId);

  // A new radius makes the phone call again, so the server has to withhold the second push.
  await page.getByRole('slider').tap();
  const readRadiusMeters = () => readField(`users/${uid}`, 'alert_radius_m');
  await expect.poll(readRadiusMeters).toBeGreaterThan(2500);
  await updateDevice(page, { position });
  expect(
    await page.evaluate(() => window.setwardDev.store.getState().alerts.lastCheck.reply),
  ).toMatchObject({ radius_m: await readRadiusMeters(), location_id: null });
  expect(await readSends(uid)).toEqual(sends);
});

test('explains a refused permission, an unreachable gateway and a revoked permission', async ({
  app,
  page,
}) => {
  const { uid } = await app.openAsMember('/alerts');
  await updateDevice(page, { permissions: { background: 'denied' }, isPushReachable: false });
  await acceptDisclosure(page);
  await expect(
    getNotice(page, 'Allow location at all times').getByRole('button', { name: 'Open settings' }),
  ).toBeVisible();
  await expect(getToggle(page)).not.toBeChecked();

  await updateDevice(page, { permissions: { background: 'granted' } });
  await acceptDisclosure(page);
  const gatewayNotice = getNotice(page, 'couldn’t reach the notification service');
  await expect(gatewayNotice).toBeVisible();
  expect(await readTokens(uid)).toEqual([]);

  await updateDevice(page, { isPushReachable: true });
  await gatewayNotice.getByRole('button', { name: 'Retry' }).tap();
  const panel = await openDeviceSection(page);
  await expect(panel.getByText('Background task running')).toBeVisible();
  expect(await readTokens(uid)).toHaveLength(1);

  await panel.getByRole('group', { name: 'Notification permission' }).getByText('Denied').tap();
  await expect(getToggle(page)).not.toBeChecked();
  await expect(
    getNotice(page, 'can’t send you notifications').getByRole('button', { name: 'Open settings' }),
  ).toBeVisible();
  await expect(panel.getByText('Background task stopped')).toBeVisible();
  await expect.poll(() => readTokens(uid)).toEqual([]);
});
