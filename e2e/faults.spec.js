import { connectToStack } from '../dev/stack/connectToStack.js';
import { TOWER_BRIDGE_ID } from './support/catalog.js';
import { expect, test } from './support/fixtures.js';
import { getButtonContaining } from './support/locators.js';
import { TOWER_BRIDGE_PATH } from './support/pages.js';
import { hasFavorite } from './support/stack.js';

const getTitle = (page) => page.getByRole('heading', { name: 'Tower Bridge' }).first();
const getSyncStatus = (page) => page.getByRole('status').filter({ hasText: /offline|to sync/ });

/** Applies `handleRoute` to the page's requests to an emulator, and returns its undo function. */
async function interceptEmulator(page, name, handleRoute) {
  const { host, ports } = connectToStack().addresses;
  const pattern = `http://${host}:${ports[name]}/**`;
  await page.route(pattern, handleRoute);
  return () => page.unroute(pattern);
}

async function openCachedLocation(app) {
  const account = await app.openAsMember(TOWER_BRIDGE_PATH);
  await expect(getTitle(app.page)).toBeVisible();
  await app.page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('/record/profiles/')),
  );
  return account;
}

for (const [state, handleRoute] of [
  ['stalled', () => {}],
  ['stopped', (route) => route.abort('connectionrefused')],
]) {
  test(`keeps cached pages and the queue while Firestore is ${state}, then recovers`, async ({
    app,
    page,
  }) => {
    const { uid } = await openCachedLocation(app);
    const restoreFirestore = await interceptEmulator(page, 'firestore', handleRoute);
    await page.reload();

    await getButtonContaining(page, 'Add to favorites').first().tap();
    await expect(getSyncStatus(page)).toContainText('You’re offline · 1 change waiting to sync');
    expect(await hasFavorite(uid, TOWER_BRIDGE_ID)).toBe(false);

    await restoreFirestore();
    await expect(getSyncStatus(page)).toBeHidden();
    await expect.poll(() => hasFavorite(uid, TOWER_BRIDGE_ID)).toBe(true);
  });
}

test('keeps the typed address while the functions are stopped, then recovers', async ({ page }) => {
  await page.goto('/sign-in');
  const restoreFunctions = await interceptEmulator(page, 'functions', (route) =>
    route.abort('connectionrefused'),
  );
  const emailField = page.getByRole('textbox', { name: 'Email' });
  await emailField.fill(`${crypto.randomUUID()}@setward.test`);
  await emailField.press('Enter');
  await expect(page.getByText('We couldn’t reach Setward')).toBeVisible();

  await restoreFunctions();
  await emailField.press('Enter');
  await expect(page.getByRole('textbox', { name: /code/i })).toBeVisible();
});

test('reports full storage, and stores the offline change once there is space', async ({
  app,
  page,
}) => {
  const { uid } = await openCachedLocation(app);
  await app.setOffline(true);
  await page.evaluate(() => {
    window.originalSetItem = Storage.prototype.setItem;
    Storage.prototype.setItem = () => {
      throw new DOMException('The quota is exceeded', 'QuotaExceededError');
    };
  });
  await getButtonContaining(page, 'Add to favorites').first().tap();
  await expect(page.getByText('Your phone’s storage is full')).toBeVisible();

  await page.evaluate(() => {
    Storage.prototype.setItem = window.originalSetItem;
  });
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('/command/')),
  );
  await page.reload();
  await app.setOffline(false);
  await expect.poll(() => hasFavorite(uid, TOWER_BRIDGE_ID)).toBe(true);
});

test('starts and recovers when every stored entry is corrupt', async ({ app, page }) => {
  await openCachedLocation(app);
  await getButtonContaining(page, 'Add to favorites').first().tap();
  await app.waitForEmptyQueue();

  for (const corruptValue of ['{"usedAt":1,"da', '[7]']) {
    await page.evaluate((value) => {
      Object.keys(localStorage)
        .filter((key) => key.startsWith('v1/'))
        .forEach((key) => localStorage.setItem(key, value));
    }, corruptValue);
    await page.reload();
    await expect(getTitle(page)).toBeVisible();
    await expect(getButtonContaining(page, 'Remove from favorites').first()).toBeVisible();
  }
});
