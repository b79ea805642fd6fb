import { APP_URL_PREFIX } from '@setward/domain/appLinks';
import { connectToStack } from '../dev/stack/connectToStack.js';
import { TEST_LOGINS } from '../dev/testLogins.js';
import { TOWER_BRIDGE_ID } from './support/catalog.js';
import { createTestAccount } from './support/createAppDriver.js';
import { expect, test } from './support/fixtures.js';
import { getFirstButton } from './support/locators.js';
import { createEmailAddress, readSignInMail } from './support/mail.js';
import { TOWER_BRIDGE_PATH } from './support/pages.js';
import { hasFavorite } from './support/stack.js';

async function requestMail(page, email) {
  await page.getByLabel('Email address').fill(` ${email.toUpperCase()} `);
  await getFirstButton(page, 'Email me a sign-in link').tap();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  return readSignInMail(email);
}

async function expectFavorite({ page, waitForEmptyQueue }, uid) {
  await expect(getFirstButton(page, 'Remove from favorites')).toBeVisible();
  await expect(page).toHaveURL(TOWER_BRIDGE_PATH);
  await waitForEmptyQueue();
  expect(await hasFavorite(uid, TOWER_BRIDGE_ID)).toBe(true);
}

test('acceptance check 2: a favorite is added after a sign-in with a typed code', async ({
  app,
  page,
}) => {
  const { uid, email } = await createTestAccount();
  await page.goto(TOWER_BRIDGE_PATH);
  await getFirstButton(page, 'Add to favorites').tap();
  const { code } = await requestMail(page, email);

  await page.getByLabel('Sign-in code').fill('00000000');
  await expect(page.getByText('You have 4 tries left.')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(`${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase());

  await expectFavorite(app, uid);
});

test('acceptance check 2: a favorite is added when the mailed link restarts the app', async ({
  app,
  page,
}) => {
  const { auth, db } = connectToStack();
  const email = createEmailAddress();
  await page.goto(TOWER_BRIDGE_PATH);
  await getFirstButton(page, 'Add to favorites').tap();
  const { link } = await requestMail(page, email);

  // Opening the link's page closes the app. A browser cannot follow the page's setward:// link.
  await page.goto(link);
  const appLink = await page.getByRole('link').getAttribute('href');
  await page.goto(appLink.replace(APP_URL_PREFIX, '/'));
  await expect(page.getByLabel('Display name')).toHaveValue('');
  await page.getByLabel('Display name').fill('Marion');
  await getFirstButton(page, 'Continue').tap();

  const { uid } = await auth.getUserByEmail(email);
  await expectFavorite(app, uid);
  const profile = (await db.doc(`profiles/${uid}`).get()).data();
  expect(profile.display_name).toBe('Marion');
  expect(JSON.stringify(profile)).not.toMatch(/robin/i);

  await page.reload();
  await expectFavorite(app, uid);
});

test('asks before a link from another device replaces an Apple account', async ({
  page,
  otherApp,
}) => {
  const { email } = await createTestAccount({ displayName: 'Noor' });
  await Promise.all([page.goto('/me'), otherApp.page.goto('/sign-in')]);
  await requestMail(otherApp.page, email);
  await getFirstButton(page, 'Sign in').tap();
  await getFirstButton(page, 'Continue with Apple').tap();
  await expect(page.getByLabel('Display name')).toHaveValue('Sam');
  await getFirstButton(page, 'Continue').tap();
  await expect(page.getByRole('heading', { name: 'Sam' })).toBeVisible();

  await getFirstButton(page, 'Dev panel').tap();
  const panel = page.getByTestId('dev-panel');
  await panel.getByText('Inbox').tap();
  await getFirstButton(panel.getByRole('group', { name: `Mail to ${email}` }), 'Open link').tap();
  await expect(page.getByText('it wasn’t requested on this phone')).toBeVisible();
  await getFirstButton(page, 'Yes, sign me in').tap();
  await expect(page.getByRole('heading', { name: 'Noor' })).toBeVisible();

  await panel.getByText('Logins').tap();
  await getFirstButton(panel, 'Curator').tap();
  await expect(page.getByRole('heading', { name: TEST_LOGINS.curator.displayName })).toBeVisible();
});
