import { saveItems } from '../../dev/seed/saveItems.js';
import { seedPlans } from '../../dev/seed/seedPlans.js';
import { SAMPLE_SAVED_ITEMS } from '../../dev/seed/seedSavedItems.js';
import { connectToStack } from '../../dev/stack/connectToStack.js';
import { exhaustJourneyQuota, openItinerary, queueAiReply, selectArea } from '../support/plans.js';
import { expect, test } from './fixtures.js';

test('journeys', async ({ app, page, t, captureScreen, getButtonByKey }) => {
  async function captureSheet(name, buttonKey, closeKey = 'common.close') {
    await getButtonByKey(buttonKey).tap();
    await expect(page.getByRole('dialog')).toHaveCSS('opacity', '1');
    await captureScreen(name);
    await getButtonByKey(closeKey).tap();
  }

  const { uid } = await app.openAsMember('/plan?list=journeys');
  await expect(page.getByText(t('journeys.emptyTitle'))).toBeVisible();
  await captureScreen('journeys-empty');
  await getButtonByKey('journeys.new').tap();
  await expect(getButtonByKey('journeys.generate')).toBeDisabled();
  await captureScreen('journey-generator-empty');
  await saveItems(connectToStack(), uid, { showIds: SAMPLE_SAVED_ITEMS.showIds });
  await seedPlans(connectToStack(), uid);
  await page.getByText(t('journeys.chooseArea')).tap();
  await expect(page.getByRole('dialog').getByText('London')).toBeVisible();
  await captureScreen('journey-area');
  await getButtonByKey('common.close').tap();

  await selectArea(page, 'Rome', t('journeys.chooseArea'));
  await page.getByRole('radio', { name: t('journeys.dayCount', { count: 7 }) }).tap();
  await page.getByRole('checkbox', { name: t('journeys.genres.romance') }).tap();
  await expect(page.getByText(t('journeys.filmedHere'))).toBeVisible();
  await captureScreen('journey-generator');

  await queueAiReply({ match: { area: 'Rome', genres: ['romance'] }, status: 429 });
  await captureSheet('journey-consent', 'journeys.generate', 'journeys.consentConfirm');
  await expect(page.getByText(t('errors.ai_busy'))).toBeVisible();
  await captureScreen('journey-generator-error');

  await page.route(
    '**/generateJourney',
    async (route) => {
      await captureScreen('journey-progress');
      await route.continue();
    },
    { times: 1 },
  );
  await getButtonByKey('journeys.generate').tap();
  await expect(getButtonByKey('journeys.save')).toBeVisible();
  await captureScreen('journey-unsaved');
  await captureSheet('journey-day-picker', 'journeys.makeRoute');
  await captureSheet('journey-menu', 'common.moreActions');
  await captureSheet('journey-regenerate', 'journeys.regenerate');
  await getButtonByKey('common.back').tap();
  await expect(page.getByText(t('routes.readyOffline'))).toBeVisible();
  await captureScreen('journeys');

  await openItinerary(page, 'Spies on the Thames');
  await expect(page.getByTestId('stop')).toHaveCount(3);
  await captureScreen('journey');
  await page.getByText(t('journeys.aiNotice')).scrollIntoViewIfNeeded();
  await captureScreen('journey-stops');

  await exhaustJourneyQuota(uid);
  await page.goto('/journeys/expired');
  await expect(page.getByText(t('journeys.notFound'))).toBeVisible();
  await captureScreen('journey-not-found');
  await getButtonByKey('journeys.new').tap();
  await app.setOffline(true);
  await expect(page.getByText(t('journeys.offline'))).toBeVisible();
  await captureScreen('journey-generator-offline');
});
