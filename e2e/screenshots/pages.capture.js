import { connectToStack } from '../../dev/stack/connectToStack.js';
import {
  getShowPath,
  publishLargePages,
  publishRemoteLocation,
  putTmdbShow,
  TOWER_BRIDGE_PATH,
} from '../support/pages.js';
import { expect, getScreenshotPath, test } from './fixtures.js';

const SERIES_PATH = getShowPath({ title: 'Game of Thrones', year: 2011, media_type: 'tv' });
const HEADER_HEIGHT = 70;

function scrollToSection(page, name) {
  return page.getByRole('heading', { name, exact: true }).evaluate((heading, marginPixels) => {
    heading.style.scrollMarginTop = `${marginPixels}px`;
    heading.scrollIntoView();
  }, HEADER_HEIGHT);
}

/** Captures content that is outside the app's frame: a modal, or a page of the server. */
function captureWindow(page, name) {
  return page.screenshot({ path: getScreenshotPath(name), animations: 'disabled' });
}

test('location detail', async ({ app, page, t, captureScreen }) => {
  await page.goto(TOWER_BRIDGE_PATH);
  await expect(page.getByText(t('locations.nearby'))).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen('location');
  await page.getByRole('button', { name: t('photos.open', { position: 1, total: 3 }) }).tap();
  await expect(page.getByRole('button', { name: t('photos.next') })).toBeVisible();
  await captureWindow(page, 'location-photo');
  await page.getByRole('button', { name: t('common.close'), exact: true }).tap();
  await scrollToSection(page, t('locations.planVisit'));
  await captureScreen('location-visit');
  await scrollToSection(page, t('locations.nearby'));
  await captureScreen('location-nearby');

  await app.setOffline(true);
  await page.reload();
  await expect(page.getByRole('button', { name: /^Bridget/ })).toBeVisible();
  await captureScreen('location-offline');
  await page.goto('/locations/never-viewed');
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await captureScreen('location-offline-uncached');
  await app.setOffline(false);
  await expect(page.getByText(t('locations.unavailable'))).toBeVisible();
  await captureScreen('location-unavailable');
});

test('show detail', async ({ page, t, captureScreen }) => {
  await page.goto(SERIES_PATH);
  await expect(page.getByText('Kit Harington')).toBeVisible();
  await captureScreen('show');
  await scrollToSection(page, t('shows.cast'));
  await captureScreen('show-credits');
  await page.getByRole('button', { name: `${t('shows.filmingLocations')}:` }).tap();
  await expect(page.getByText('Kit Harington')).toBeHidden();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen('show-locations');
  await page.goto('/shows/missing');
  await expect(page.getByText(t('shows.unavailable'))).toBeVisible();
  await captureScreen('show-unavailable');
});

test('imported records', async ({ page, t, captureScreen }) => {
  const show = { title: 'The Keeper of the Light', media_type: 'movie', tmdb_id: 80_000_000 };
  await putTmdbShow(show, { is_failing: true });
  const { id } = await publishRemoteLocation({ name: 'Cape Ratmanoff', lng: 70.55, shows: [show] });
  await page.goto(`/locations/${id}`);
  await expect(page.getByRole('button', { name: show.title })).toBeVisible();
  await captureScreen('location-bare');
  await page.getByRole('button', { name: show.title }).tap();
  await expect(page.getByText(t('shows.creditsUnavailable'))).toBeVisible();
  await captureScreen('show-title-only');

  const { studio, series } = await publishLargePages();
  await page.goto(`/locations/${studio.id}`);
  await expect(page.getByRole('button', { name: /^Feature/ }).first()).toBeVisible();
  await captureScreen('location-studio');
  await page.getByRole('button', { name: `${t('locations.filmedHere')}:` }).tap();
  await expect(
    page
      .getByText(t('locations.showCount', { count: studio.show_count }))
      .filter({ visible: true }),
  ).toBeVisible();
  await captureScreen('location-shows');
  await page.getByRole('button', { name: series.title }).tap();
  await expect(page.getByRole('button', { name: /^Outpost/ }).first()).toBeVisible();
  await captureScreen('show-many-locations');
});

test('loading', async ({ page, captureScreen }) => {
  await page.route(/google\.firestore/, () => {});
  await page.goto(TOWER_BRIDGE_PATH);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('location-loading');
});

test('link pages', async ({ page }) => {
  const paths = {
    location: TOWER_BRIDGE_PATH,
    show: SERIES_PATH,
    unavailable: '/shows/missing',
    deletion: '/delete-account',
  };
  for (const [name, path] of Object.entries(paths)) {
    await page.goto(`${connectToStack().addresses.functionsUrl}/openLink${path}`);
    await expect(page.getByRole('link').first()).toBeInViewport();
    await captureWindow(page, `link-${name}`);
  }
});
