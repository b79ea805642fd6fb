import { randomInt } from 'node:crypto';
import { SHOW_CACHE_DURATION_MS } from '@setward/domain/showDetails';
import { connectToStack } from '../dev/stack/connectToStack.js';
import { setLocationState } from '../functions/src/catalog/setLocationState.js';
import { expect, test } from './support/fixtures.js';
import { getButtonContaining, getVisibleText } from './support/locators.js';
import {
  getShowPath,
  publishLargePages,
  publishRemoteLocation,
  putTmdbShow,
  SERIES_LOCATION_COUNT,
  STUDIO_SHOW_COUNT,
  TOWER_BRIDGE_PATH,
} from './support/pages.js';

const CREDITS_NOTICE = /cast and crew aren’t available/;
const MAX_MOUNTED_ROW_COUNT = 30;

function createFilm() {
  const tmdbId = randomInt(70_000_000, 80_000_000);
  return { title: `Vault ${tmdbId}`, year: 2003, media_type: 'movie', tmdb_id: tmdbId };
}

async function expectVisibleTexts(page, texts) {
  for (const text of texts) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
}

/** Every image is decoded, and each of `containers` has at least one. */
async function expectIntactImages(page, containers) {
  for (const container of containers) {
    await expect(container.locator('img').first()).toBeVisible();
  }
  const getBrokenUrls = (images) =>
    images
      .map((image) => Object.assign(image, { loading: 'eager' }))
      .filter((image) => image.naturalWidth === 0)
      .map((image) => image.src);
  await expect.poll(() => page.locator('img').evaluateAll(getBrokenUrls)).toEqual([]);
}

/** Scrolls past the first page of links, and checks that the mounted rows stay bounded. */
async function expectPagedRows(page, rowNamePattern) {
  const rows = getButtonContaining(page, rowNamePattern);
  const seenTexts = new Set();
  await page.mouse.move(200, 400);
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 800);
        (await rows.allInnerTexts()).forEach((text) => seenTexts.add(text));
        return seenTexts.size;
      },
      { intervals: [50] },
    )
    .toBeGreaterThan(MAX_MOUNTED_ROW_COUNT);
  expect(await rows.count()).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
}

test('Location detail has every section, and its actions work', async ({ app, page }) => {
  await page.goto(TOWER_BRIDGE_PATH);
  await expectVisibleTexts(page, [
    'London, United Kingdom',
    'The Gothic towers of 1894',
    'Bridget walks across the bridge',
    'Always open; towers by day',
    'Free to cross; towers ticketed',
    'Dusk, or during a bridge lift',
    'Walk from Tower Hill station',
    'Ships pay nothing',
    'From travelers',
  ]);

  await getButtonContaining(page, 'Open photo 2 of 3').tap();
  const viewer = page.getByRole('dialog', { name: 'Photos' });
  await expect(viewer.getByAltText('Photo 2 of 3')).toBeInViewport({ ratio: 0.99 });
  await getButtonContaining(viewer, 'Next photo').tap();
  await expectVisibleTexts(viewer, ['3 / 3', 'Photo: Setward']);
  const photo = viewer.getByAltText('Photo 3 of 3');
  await expect(photo).toBeInViewport({ ratio: 0.99 });
  await photo.dblclick();
  await expect
    .poll(async () => (await photo.boundingBox()).width)
    .toBeGreaterThan(2 * page.viewportSize().width);
  await getButtonContaining(viewer, 'Close').tap();

  await getButtonContaining(page, 'Directions').tap();
  await page.getByRole('link', { name: 'Source' }).tap();
  await expect
    .poll(() => app.openedUrls)
    .toEqual([
      'https://www.google.com/maps/dir/?api=1&destination=51.50556%2C-0.07528',
      'https://en.wikipedia.org/wiki/Tower_Bridge',
    ]);

  await getButtonContaining(page, /Borough Market.*km from here/).tap();
  await expect(page.getByRole('heading', { name: 'Borough Market' })).toBeVisible();
  await getButtonContaining(page, /^Back$/).tap();

  await getButtonContaining(page, /^Share$/).tap();
  await expect(page.getByText('Copied to the clipboard.')).toBeVisible();
  const message = await page.evaluate(() => navigator.clipboard.readText());
  await page.goto(message.split('\n').at(-1));
  await expect(page.getByRole('heading')).toHaveText('Tower Bridge');
  await expect(page.getByRole('link')).toHaveAttribute('href', `setward:/${TOWER_BRIDGE_PATH}`);
});

test('Show detail displays the reply of TMDB, and its cache once TMDB fails', async ({ page }) => {
  const film = createFilm();
  await putTmdbShow(film, {
    titles: { en: film.title },
    overviews: { en: 'A heist.' },
    genres: ['Crime'],
    cast: [['Ada Reed', 'The Safecracker']],
    crew: [['Ben Ito', 'Director']],
  });
  const link = { ...film, scene_note: 'The crew lands here.' };
  await publishRemoteLocation({ name: `Cove ${film.tmdb_id}`, country_code: 'FR', shows: [link] });
  const expectedTexts = [
    'Movie · 2003',
    'Crime',
    'A heist.',
    'France',
    link.scene_note,
    'Ada Reed',
    'The Safecracker',
    'Ben Ito',
    'Director',
  ];
  await page.goto(getShowPath(film));
  await expectVisibleTexts(page, expectedTexts);

  // The app is closed first: any catalog change would make an open page request the expired show.
  await page.goto('about:blank');
  const reference = connectToStack().db.doc(getShowPath(film));
  await putTmdbShow(film, { is_failing: true });
  await reference.update({ cached_at: new Date(Date.now() - SHOW_CACHE_DURATION_MS) });
  const [response] = await Promise.all([
    page.waitForResponse(/getShowDetails/),
    page.goto(getShowPath(film)),
  ]);
  expect((await response.json()).result.tmdb_retry_at).toBeGreaterThan(Date.now());
  await expectVisibleTexts(page, expectedTexts);
  await expect(page.getByText(CREDITS_NOTICE)).toBeHidden();
});

test('a bare import has finished pages while TMDB fails, until it is unpublished', async ({
  page,
}) => {
  const film = createFilm();
  await putTmdbShow(film, { is_failing: true });
  const { id, name } = await publishRemoteLocation({ name: `Cape ${film.tmdb_id}`, shows: [film] });

  await page.goto(getShowPath(film));
  await expect(page.getByText(CREDITS_NOTICE)).toBeVisible();
  await expect(page.getByRole('heading')).toHaveText([film.title, 'Filming locations']);
  await expectIntactImages(page, [getButtonContaining(page, name)]);

  await getButtonContaining(page, name).tap();
  await expect(page.getByRole('heading').filter({ hasNotText: 'Also filmed nearby' })).toHaveText([
    name,
    'Filmed here',
    'On the map',
    'From travelers',
    'About this page',
  ]);
  await expectIntactImages(page, [getButtonContaining(page, `${film.title} Movie`)]);

  await setLocationState(connectToStack(), {
    locationId: id,
    state: 'unpublished',
    curatorId: 'curator',
  });
  await expect(page.getByRole('heading', { name: 'No longer available' })).toBeVisible();
  await getButtonContaining(page, /^Back$/).tap();
  await expectVisibleTexts(page, ['The guide has no filming locations for this title']);
});

test('viewed pages have no broken or empty image after an offline restart', async ({
  app,
  page,
}) => {
  const showButton = getButtonContaining(page, /^Bridget Jones's Diary Movie/);
  const locationButton = getButtonContaining(page, /^Tower Bridge London/);
  await page.goto(TOWER_BRIDGE_PATH);
  await showButton.tap();
  await expect(locationButton).toBeVisible();

  await app.setOffline(true);
  await page.goto(TOWER_BRIDGE_PATH);
  await expectVisibleTexts(page, ['You’re offline']);
  await expectIntactImages(page, [getButtonContaining(page, 'Open photo 1 of 3'), showButton]);
  await getButtonContaining(page, 'Open photo 1 of 3').tap();
  await expectIntactImages(page, [page.getByRole('dialog', { name: 'Photos' })]);
  await getButtonContaining(page, /^Close$/).tap();
  await showButton.tap();
  await expectIntactImages(page, [locationButton]);
});

test('a location with 824 shows and a show with 200 locations load by page', async ({ page }) => {
  const { studio, series } = await publishLargePages();
  await page.goto(`/locations/${studio.id}`);
  await getButtonContaining(page, `See all ${STUDIO_SHOW_COUNT}`).tap();
  await expectPagedRows(page, /^Feature/);

  await getButtonContaining(page, /^Back$/).tap();
  await getButtonContaining(page, `${series.title} Series`).tap();
  await getButtonContaining(page, `See all ${SERIES_LOCATION_COUNT}`).tap();
  await expectPagedRows(page, /^Outpost.*Season \d+ · Episode \d+/);
});
