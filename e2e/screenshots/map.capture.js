import { saveItems } from '../../dev/seed/saveItems.js';
import { connectToStack } from '../../dev/stack/connectToStack.js';
import { getLocationIdByName } from '../support/catalog.js';
import { createMapDriver } from '../support/createMapDriver.js';
import { updateDevice } from '../support/device.js';
import { test as base, expect } from './fixtures.js';

const FAVORITE_IDS = ['Tower Bridge', "St Paul's Cathedral", 'Big Ben', "King's Cross Station"].map(
  getLocationIdByName,
);
const BACKEND_ERROR = { code: 'unavailable', message: 'Simulated failure' };
const MIDLANDS_POSITION = { lat: 52.41, lng: -1.51 };

const test = base.extend({
  map: ({ page }, provide) => provide(createMapDriver(page)),

  locateUser: ({ page, t, map }, provide) =>
    provide(() => map.waitForMove(() => page.getByRole('button', { name: t('map.locate') }).tap())),
});

test('browsing', async ({ page, t, map, captureScreen, locateUser }) => {
  await page.goto('/map');
  await expect(map.strip).toBeVisible();
  await captureScreen('map-world');

  await locateUser();
  await captureScreen('map-city');

  await map.strip.evaluate((strip) => strip.scrollBy({ left: strip.clientWidth }));
  await expect(map.getMarker('Millennium Bridge')).toBeVisible();
  await captureScreen('map-strip-swiped');

  await page.getByTestId('open-pin-list').tap();
  await expect(page.getByRole('dialog').getByText('Tower Bridge')).toBeAttached();
  await captureScreen('map-list');

  await map.waitForMove(() => page.getByRole('dialog').getByText('Tower Bridge').tap());
  await captureScreen('map-pin-card');

  await page.getByRole('checkbox', { name: t('catalog.mediaTypeFilter.tv') }).tap();
  await map.waitForMove(() => map.openSearchResult('london', 'London'));
  await captureScreen('map-series');

  await updateDevice(page, { position: MIDLANDS_POSITION });
  await locateUser();
  await expect(page.getByText(t('map.empty'))).toBeVisible();
  await captureScreen('map-empty');
});

test('search', async ({ page, t, map, captureScreen }) => {
  await page.goto('/map');
  await map.waitForMove(() => map.openSearchResult('thrones', 'Game of Thrones'));
  await captureScreen('map-show');

  await map.searchField.tap();
  await expect(page.getByText(t('map.search.popular.shows'))).toBeVisible();
  await expect(map.getResult('London')).toBeVisible();
  await captureScreen('search-suggestions');

  await map.searchField.fill('par');
  await expect(map.getResult('Notre-Dame de Paris')).toBeVisible();
  await expect(map.getResult('Midnight in Paris')).toBeVisible();
  await captureScreen('search-results');

  await map.searchField.fill('zzzz');
  await expect(page.getByText(t('catalog.noMatches'))).toBeVisible();
  await captureScreen('search-empty');
});

test('favorites', async ({ app, page, t, map, captureScreen }) => {
  const { uid } = await app.openAsMember('/map');
  await map.waitForMove(() => map.openSearchResult('paris', 'Paris'));
  await page.getByRole('checkbox', { name: t('map.favorites') }).tap();
  await expect(page.getByText(t('map.noFavorites'))).toBeVisible();
  await captureScreen('map-favorites-empty');

  await map.waitForMove(() => saveItems(connectToStack(), uid, { locationIds: FAVORITE_IDS }));
  await captureScreen('map-favorites');
});

test('loading and error', async ({ app, page, t, captureScreen }) => {
  await page.goto('/me');
  await page.evaluate(() => {
    const { promise, reject } = Promise.withResolvers();
    window.setwardDev.services.backend.getRecord = () => promise;
    window.rejectReads = reject;
  });
  await page.getByRole('tab', { name: t('map.tab') }).tap();
  await expect(page.locator('.leaflet-tile').first()).toBeAttached();
  await captureScreen('map-loading');

  await page.evaluate((error) => window.rejectReads(error), BACKEND_ERROR);
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await captureScreen('map-error');

  await app.setOffline(true);
  await expect(page.getByText(t('map.offlineArea'))).toBeVisible();
  await captureScreen('map-offline-uncached');
});

test('offline', async ({ app, page, t, map, captureScreen, locateUser }) => {
  await page.goto('/map');
  await expect(map.strip).toBeVisible();
  await locateUser();
  await expect(page.locator('.leaflet-tile:not(.leaflet-tile-loaded)')).toHaveCount(0);
  await app.setOffline(true);
  await expect(page.getByText(t('common.offline'))).toBeVisible();
  await captureScreen('map-offline');

  await map.searchField.fill('bridge');
  await expect(map.getResult('Tower Bridge')).toBeVisible();
  await captureScreen('search-offline');

  await page.evaluate((error) => {
    window.setwardDev.services.backend.getRecords = () => Promise.reject(error);
  }, BACKEND_ERROR);
  await app.setOffline(false);
  await expect(map.results.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await captureScreen('search-error');
});
