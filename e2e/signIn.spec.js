import { APP_URL_PREFIX } from '@setward/domain/appLinks';
import { getRelationId } from '@setward/domain/records';
import { SAMPLE_SAVED_ITEMS } from '../dev/seed/seedSavedItems.js';
import { connectToStack } from '../dev/stack/connectToStack.js';
import { TEST_LOGINS } from '../dev/testLogins.js';
import { createTestAccount } from './support/createAppDriver.js';
import { expect, test } from './support/fixtures.js';
import { createEmailAddress, readSignInMail } from './support/mail.js';

const [LOCATION_ID] = SAMPLE_SAVED_ITEMS.locationIds;
const LOCATION_PATH = `/locations/${LOCATION_ID}`;

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true }).first();
}

async function requestMail(page, email) {
  await page.getByLabel('Email address').fill(` ${email.toUpperCase()} `);
  await getButton(page, 'Email me a sign-in link').tap();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  return readSignInMail(email);
}

async function expectFavorite({ page, waitForEmptyQueue }, uid) {
  await expect(getButton(page, 'Remove from favorites')).toBeVisible();
  await expect(page).toHaveURL(LOCATION_PATH);
  await waitForEmptyQueue();
  const favorite = connectToStack().db.doc(`favorites/${getRelationId(uid, LOCATION_ID)}`);
  expect((await favorite.get()).exists).toBe(true);
}

test('acceptance check 2: a favorite is added after a sign-in with a typed code', async ({
  app,
  page,
}) => {
  const { uid, email } = await createTestAccount();
  await page.goto(LOCATION_PATH);
  await getButton(page, 'Add to favorites').tap();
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
  await page.goto(LOCATION_PATH);
  await getButton(page, 'Add to favorites').tap();
  const { link } = await requestMail(page, email);

  // Opening the link's page closes the app. A browser cannot follow the page's setward:// link.
  await page.goto(link);
  const appLink = await page.getByRole('link').getAttribute('href');
  await page.goto(appLink.replace(APP_URL_PREFIX, '/'));
  await expect(page.getByLabel('Display name')).toHaveValue('');
  await page.getByLabel('Display name').fill('Marion');
  await getButton(page, 'Continue').tap();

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
  await getButton(page, 'Sign in').tap();
  await getButton(page, 'Continue with Apple').tap();
  await expect(page.getByLabel('Display name')).toHaveValue('Sam');
  await getButton(page, 'Continue').tap();
  await expect(page.getByRole('heading', { name: 'Sam' })).toBeVisible();

  await getButton(page, 'Dev panel').tap();
  const panel = page.getByTestId('dev-panel');
  await panel.getByText('Inbox').tap();
  await getButton(panel.getByRole('group', { name: `Mail to ${email}` }), 'Open link').tap();
  await expect(page.getByText('it wasn’t requested on this phone')).toBeVisible();
  await getButton(page, 'Yes, sign me in').tap();
  await expect(page.getByRole('heading', { name: 'Noor' })).toBeVisible();

  await panel.getByText('Logins').tap();
  await getButton(panel, 'Curator').tap();
  await expect(page.getByRole('heading', { name: TEST_LOGINS.curator.displayName })).toBeVisible();
});
