import { randomUUID } from 'node:crypto';
import { createAccount } from '../../dev/seed/createAccount.js';
import { connectToStack } from '../../dev/stack/connectToStack.js';

/** Creates a new account. Options: `kind`, `displayName`, and `user` or `profile` fields. */
export function createTestAccount(options) {
  const uid = randomUUID();
  return createAccount(connectToStack(), {
    uid,
    email: `${uid}@setward.test`,
    displayName: 'Robin',
    ...options,
  });
}

// A phone has its bundle on disk, so the page's own files stay available while it is offline.
async function serveAppFile(route) {
  const response = await fetch(route.request().url());
  await route.fulfill({
    contentType: response.headers.get('content-type'),
    body: Buffer.from(await response.arrayBuffer()),
  });
}

/** Returns the operations that a test performs on the phone rather than on a screen. */
export async function createAppDriver(page) {
  const { appUrl } = connectToStack().addresses;
  const openedUrls = [];
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
  await page.exposeFunction('recordOpenedUrl', (url) => openedUrls.push(url));
  await page.addInitScript(() => {
    window.open = (url) => window.recordOpenedUrl(url);
  });

  return {
    page,
    /** The URLs that the app asked the system to open. */
    openedUrls,
    pageErrors,

    /** Opens `path` and signs in to a new account, which it returns. */
    async openAsMember(path, accountOptions) {
      const [account] = await Promise.all([createTestAccount(accountOptions), page.goto(path)]);
      await page.evaluate((email) => window.setwardDev.signIn(email), account.email);
      return account;
    },

    /** Airplane mode. `page.reload()` then restarts the app offline. */
    async setOffline(isOffline) {
      await page.route(`${appUrl}/**`, serveAppFile);
      await page.context().setOffline(isOffline);
    },

    waitForEmptyQueue: () =>
      page.waitForFunction(() => window.setwardDev.store.getState().userData.commands.length === 0),

    saveScreenshot: (path) => page.getByTestId('app').screenshot({ path, animations: 'disabled' }),
  };
}
