import { json } from 'node:stream/consumers';
import { saveItems } from '../dev/seed/saveItems.js';
import { connectToStack } from '../dev/stack/connectToStack.js';
import { findDocumentPaths } from '../functions/src/testing/findDocumentPaths.js';
import { TOWER_BRIDGE_ID } from './support/catalog.js';
import { expect, test } from './support/fixtures.js';
import { getVisibleText } from './support/locators.js';
import { TOWER_BRIDGE_PATH } from './support/pages.js';
import { pickPhotos, readUpload } from './support/photos.js';
import { readField } from './support/stack.js';

const CATALOG_COLLECTIONS = ['areas', 'location_shows', 'locations', 'map_tiles', 'shows'];

test('acceptance check 11: selecting Japanese translates every screen without a restart', async ({
  app,
  page,
}) => {
  const { uid } = await app.openAsMember('/me');
  await saveItems(connectToStack(), uid, { locationIds: [TOWER_BRIDGE_ID] });
  await page.getByRole('button', { name: 'Settings' }).tap();
  await page.getByRole('radio', { name: '日本語' }).tap();

  await expect(page.getByRole('heading', { name: '設定', exact: true })).toBeVisible();
  const labels = await page.getByTestId('app').getByRole('button').allInnerTexts();
  expect(labels.join(' ').replace(/\S+@\S+|Setward|JSON/g, '')).not.toMatch(/[a-z]/i);
  await page.getByRole('button', { name: '戻る' }).tap();
  await expect(page.getByRole('tab')).toHaveText(Array(4).fill(/^[^a-z]+$/i));
  await expect(page.getByRole('heading', { name: 'お気に入り' })).toBeVisible();
  await page.getByRole('button', { name: 'Tower Bridge' }).tap();
  await expect(getVisibleText(page, 'イギリス')).toBeVisible();

  await app.waitForEmptyQueue();
  expect(await readField(`users/${uid}`, 'locale')).toBe('ja');
});

test('asks before signing out with a pending change', async ({ app, page }) => {
  await app.openAsMember(TOWER_BRIDGE_PATH);
  const favoriteButton = page.getByRole('button', { name: 'Add to favorites' }).first();
  await favoriteButton.waitFor();
  await app.setOffline(true);
  await favoriteButton.tap();
  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByRole('tab', { name: 'Me' }).tap();
  await page.getByRole('button', { name: 'Settings' }).tap();

  await page.getByRole('button', { name: 'Sign out' }).tap();
  await expect(page.getByRole('dialog').last()).toContainText('1 change hasn’t synced yet');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();

  await expect(page.getByText('Make it your own story.')).toBeVisible();
});

test('exports an account, then deletes it from the server and from two devices', async ({
  app,
  page,
  otherApp,
}) => {
  const { auth, db } = connectToStack();
  const [{ uid, email }] = await Promise.all([app.openAsMember('/me'), otherApp.page.goto('/me')]);
  await otherApp.page.evaluate((address) => window.setwardDev.signIn(address), email);
  await saveItems(connectToStack(), uid, { locationIds: [TOWER_BRIDGE_ID] });
  await page.getByRole('button', { name: 'Edit profile' }).tap();
  await pickPhotos(page.getByRole('button', { name: 'Add photo' }));
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
  await page.getByRole('button', { name: 'Save' }).tap();
  await page.getByRole('button', { name: 'Settings' }).tap();
  await app.waitForEmptyQueue();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export my data' }).tap(),
  ]);
  const exported = await json(await download.createReadStream());
  expect(exported).toMatchObject({
    account: { id: uid, email },
    profile: { display_name: 'Robin' },
    favorites: [{ location_id: TOWER_BRIDGE_ID }],
  });
  expect(await readUpload(exported.profile.avatar_url)).not.toBeNull();

  await page.getByRole('button', { name: 'Delete account' }).tap();
  await page.getByRole('button', { name: 'Delete my account' }).tap();
  await page.getByRole('button', { name: 'Delete forever' }).tap();

  for (const devicePage of [page, otherApp.page]) {
    await expect(devicePage.getByText('Make it your own story.')).toBeVisible();
    await expect
      .poll(() => devicePage.evaluate(() => JSON.stringify(window.localStorage)))
      .not.toContain(uid);
  }
  await expect
    .poll(() => findDocumentPaths(db, uid, CATALOG_COLLECTIONS))
    .toEqual([`deletions/${uid}`]);
  await expect.poll(() => readUpload(exported.profile.avatar_url)).toBeNull();
  await expect.poll(async () => (await auth.getUsers([{ uid }])).users).toEqual([]);
});
