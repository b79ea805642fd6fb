import { getVisibleText } from '../support/locators.js';
import { createEmailAddress, readSignInMail } from '../support/mail.js';
import { test as base, expect, getScreenshotPath } from './fixtures.js';

const test = base.extend({
  tapButton: ({ page, t }, provide) =>
    provide((key) =>
      page
        .getByRole('button', { name: t(key) })
        .last()
        .tap(),
    ),

  /** Captures the screen once the text of `key` is in view. */
  captureState: ({ page, t, captureScreen }, provide) =>
    provide(async (name, key, values) => {
      await getVisibleText(page, t(key, values)).scrollIntoViewIfNeeded();
      await captureScreen(name);
    }),
});

test('sign-in', async ({ app, page, t, tapButton, captureState }) => {
  const email = createEmailAddress();
  async function submitEmail(address) {
    await page.getByLabel(t('auth.email.label')).fill(address);
    await tapButton('auth.email.submit');
  }

  await page.goto('/delete-account');
  await captureState('sign-in-gate', 'auth.gate.title');
  await tapButton('common.signIn');
  await captureState('sign-in', 'auth.email.title');
  await submitEmail('robin@');
  await captureState('sign-in-invalid', 'validation.email');
  await submitEmail('robin@setward.invalid');
  await captureState('sign-in-error', 'errors.mail_refused');
  await submitEmail(email);
  await captureState('sign-in-code', 'auth.code.title');
  await page.getByLabel(t('auth.code.label')).fill('7KQ2M0XP');
  await captureState('sign-in-code-error', 'errors.code_incorrect', { count: 4 });

  const { code, htmlUrl } = await readSignInMail(email);
  const pendingRoute = new Promise((resolve) => page.route('**/ensureUser', resolve));
  await page.getByLabel(t('auth.code.label')).fill(code);
  await captureState('sign-in-loading', 'auth.completionDelayed');
  await (await pendingRoute).continue();
  await captureState('sign-in-name', 'auth.name.title');
  await tapButton('common.back');
  await captureState('sign-in-name-leave', 'auth.name.leaveMessage');
  await tapButton('auth.signOut');
  await expect(page.getByRole('tab', { name: t('profile.tab') })).toBeVisible();

  await page.goto(htmlUrl);
  await page.screenshot({ path: getScreenshotPath('sign-in-mail'), fullPage: true });

  await page.goto('/sign-in?email=noor@setward.test&code=ABCD2345');
  await captureState('sign-in-link', 'auth.link.title');
  await tapButton('auth.link.confirm');
  await captureState('sign-in-link-expired', 'errors.code_expired');
  await tapButton('auth.link.renew');
  await expect(page.getByLabel(t('auth.email.label'))).toHaveValue('noor@setward.test');
  await app.setOffline(true);
  await submitEmail(email);
  await captureState('sign-in-offline', 'errors.offline');
  await app.setOffline(false);
  await expect(page.getByText(t('errors.offline'))).toBeHidden();
});

test('settings as a guest', async ({ page, tapButton, captureState }) => {
  await page.goto('/settings');
  await captureState('settings-guest', 'settings.preferences');
  await tapButton('settings.about.title');
  await captureState('settings-about', 'settings.about.description');
  await captureState('settings-credits', 'settings.credits.icons');
  for (const name of ['privacy', 'terms']) {
    await tapButton(`settings.legal.${name}.title`);
    await captureState(`settings-${name}`, `settings.legal.${name}.account.body`);
    await tapButton('common.back');
  }
});

test('settings as a member', async ({ app, page, tapButton, captureState }) => {
  await app.openAsMember('/settings', { kind: 'premium', email: createEmailAddress() });
  await app.waitForEmptyQueue();
  await captureState('settings', 'settings.premiumActive');
  await captureState('settings-account', 'settings.contact');
  await tapButton('settings.deletion.title');
  await captureState('settings-delete', 'settings.deletion.subscriptionTitle');
  await tapButton('settings.deletion.submit');
  await captureState('settings-delete-confirm', 'settings.deletion.confirmMessage');
  await tapButton('common.cancel');
  await app.setOffline(true);
  await captureState('settings-delete-offline', 'errors.offline');
  await tapButton('common.back');

  const language = await page.getByRole('radio', { checked: true }).innerText();
  await page.getByRole('radio', { checked: false }).first().tap();
  await page.getByRole('radio', { name: language }).tap();
  await tapButton('auth.signOut');
  await captureState('settings-sign-out', 'settings.signOutTitle');
  await tapButton('common.cancel');
  await tapButton('settings.export');
  await captureState('settings-offline', 'errors.offline');
});
