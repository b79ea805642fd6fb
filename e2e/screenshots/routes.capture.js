import { getLocationIdByName, LONDON_STOP_NAMES } from '../support/catalog.js';
import { createRoute, openItinerary, saveFavorites } from '../support/plans.js';
import { expect, test } from './fixtures.js';

test('routes', async ({ app, page, t, captureScreen, getButtonByKey }) => {
  async function captureSheet(name, button) {
    await button.tap();
    await expect(page.getByRole('dialog')).toHaveCSS('opacity', '1');
    await captureScreen(name);
    await getButtonByKey('common.close').tap();
  }

  const { uid } = await app.openAsMember('/plan');
  await expect(page.getByText(t('routes.emptyTitle'))).toBeVisible();
  await captureScreen('routes-empty');
  await getButtonByKey('routes.new').tap();
  await expect(page.getByText(t('routes.noStops'))).toBeVisible();
  await captureScreen('route-editor-empty');
  await captureSheet('route-favorites-empty', getButtonByKey('routes.addFromFavorites'));

  await saveFavorites(uid, LONDON_STOP_NAMES);
  await getButtonByKey('routes.addFromFavorites').tap();
  await page.getByRole('checkbox', { name: 'Tower Bridge' }).tap();
  await captureScreen('route-favorites');
  await getButtonByKey('common.done').tap();
  await page.getByLabel(t('routes.name')).fill('A very long walk along the Thames. '.repeat(2));
  await captureScreen('route-editor-invalid');
  await page.getByLabel(t('routes.name')).clear();
  await getButtonByKey('common.back').tap();

  await createRoute(uid, 'A long weekend of spies and detectives', LONDON_STOP_NAMES);
  await createRoute(uid, 'Riverside', ['Big Ben', 'Unpublished', 'Tate Modern']);
  await createRoute(uid, 'Wizards in London', LONDON_STOP_NAMES.slice(0, 4));
  await expect(page.getByText(t('routes.readyOffline')).first()).toBeVisible();
  await captureScreen('routes');

  await openItinerary(page, 'Wizards in London');
  await captureSheet('route-shortest-order', getButtonByKey('routes.shortestOrder'));
  await captureScreen('route-editor');
  await captureSheet('route-menu', getButtonByKey('common.moreActions'));
  await captureSheet('route-stop-menu', page.getByRole('button', { name: /^2 Tower Bridge/ }));
  await getButtonByKey('common.back').tap();

  await openItinerary(page, 'A long weekend');
  await captureSheet('route-link-parts', getButtonByKey('routes.openInGoogleMaps'));
  await page.getByText(t('routes.stopHint')).scrollIntoViewIfNeeded();
  await captureScreen('route-editor-full');
  await getButtonByKey('common.back').tap();

  await page.goto(`/locations/${getLocationIdByName('Big Ben')}`);
  await captureSheet('route-picker', getButtonByKey('routes.addToRoute'));

  await page.goto('/routes');
  await expect(page.getByText('Wizards in London')).toBeVisible();
  await app.setOffline(true);
  await captureScreen('routes-offline');
  await openItinerary(page, 'Riverside');
  await expect(page.getByText(t('catalog.noLongerAvailable'))).toBeVisible();
  await captureScreen('route-editor-offline');
});
