import { randomUUID } from 'node:crypto';
import { getShowId } from '@setward/domain/catalogIds';
import { getRelationId } from '@setward/domain/records';
import sortBy from 'lodash/sortBy.js';
import { saveItems } from '../dev/seed/saveItems.js';
import { connectToStack } from '../dev/stack/connectToStack.js';
import { setLocationState } from '../functions/src/catalog/setLocationState.js';
import { publishLocations } from '../functions/src/testing/publishLocations.js';
import { getLocationIdByName, TOWER_BRIDGE_ID } from './support/catalog.js';
import { updateDevice } from './support/device.js';
import { expect, test } from './support/fixtures.js';
import { getButtonContaining } from './support/locators.js';
import { readDocument } from './support/stack.js';

const RECENT_ORDER = ['Tower Bridge', 'Sacré-Cœur', 'Colosseum', 'Big Ben'];
const SKYFALL_ID = getShowId({ title: 'Skyfall', year: 2012, media_type: 'movie' });
const LIGHTHOUSE = {
  name: 'Quillon Lighthouse',
  lat: -54.87,
  lng: -68.08,
  story: 'A red and white tower on a bare islet.',
  fun_facts: ['It has no windows.', 'Solar panels power its lamp.'],
  tourist_info: { hours: 'Daylight', access: 'By boat', best_time: 'Summer', fee: 'Boat fare' },
  photos: ['dusk', 'night', 'amber'].map((palette) => `memory://artwork/coast/${palette}.svg`),
};

// FlashList recycles its rows, so their order on the screen differs from the DOM order.
function expectRowOrder(page, expectedNames) {
  const namePattern = new RegExp(`^(${RECENT_ORDER.join('|')})`);
  return expect
    .poll(async () => {
      const rows = await getButtonContaining(page, namePattern).evaluateAll((elements) =>
        elements.map((row) => ({ text: row.textContent, top: row.getBoundingClientRect().top })),
      );
      return sortBy(rows, 'top').map(({ text }) => text.match(namePattern)[0]);
    })
    .toEqual(expectedNames);
}

test('acceptance check 10: a show added from Show detail is in Me > Watchlist after a restart', async ({
  app,
  page,
}) => {
  const { uid } = await app.openAsMember(`/shows/${SKYFALL_ID}`);
  await getButtonContaining(page, 'Add to watchlist').tap();
  await expect(getButtonContaining(page, 'Remove from watchlist')).toBeVisible();

  await page.goto('/me');
  await getButtonContaining(page, 'Watchlist: See all 1').tap();
  const skyfallCard = getButtonContaining(page, 'Skyfall Movie · 2012');
  await expect(skyfallCard).toBeVisible();
  await app.waitForEmptyQueue();
  expect(await readDocument(`watchlist/${getRelationId(uid, SKYFALL_ID)}`)).toMatchObject({
    user_id: uid,
    show_id: SKYFALL_ID,
  });

  await getButtonContaining(page, 'Add a film or series').tap();
  await page.getByRole('searchbox').fill('game of thr');
  await getButtonContaining(page.getByRole('dialog'), 'Game of Thrones').tap();
  await page.getByRole('tab', { name: 'Series' }).tap();
  await expect(getButtonContaining(page, 'Game of Thrones Series · 2011')).toBeVisible();
  await expect(skyfallCard).toBeHidden();

  await page.getByRole('tab', { name: 'Movies' }).tap();
  await getButtonContaining(page, 'Remove Skyfall from watchlist').tap();
  await getButtonContaining(page, 'Undo').tap();
  await getButtonContaining(page, /Skyfall: show \d+ locations on the map/).tap();
  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});

test('a favorite added offline survives a restart and reaches Firestore on reconnect', async ({
  app,
  page,
}) => {
  const locationId = TOWER_BRIDGE_ID;
  const { uid } = await app.openAsMember(`/locations/${locationId}`);
  const favoritePath = `favorites/${getRelationId(uid, locationId)}`;
  const { story } = await readDocument(`locations/${locationId}`);
  await expect(page.getByText(story)).toBeVisible();
  await app.setOffline(true);
  await getButtonContaining(page, 'Add to favorites').first().tap();
  await expect(getButtonContaining(page, 'Remove from favorites')).toBeVisible();

  await page.goto('/me');
  await expect(page.getByRole('status')).toContainText('1 change waiting to sync');
  await getButtonContaining(page, 'Tower Bridge').tap();
  await expect(page.getByText(story)).toBeVisible();
  expect(await readDocument(favoritePath)).toBeUndefined();

  await app.setOffline(false);
  await app.waitForEmptyQueue();
  expect(await readDocument(favoritePath)).toMatchObject({ user_id: uid, location_id: locationId });
});

test('searches, sorts and groups favorites, and Undo restores the order', async ({ app, page }) => {
  const { uid } = await app.openAsMember('/me/favorites');
  await saveItems(connectToStack(), uid, { locationIds: RECENT_ORDER.map(getLocationIdByName) });
  await expectRowOrder(page, RECENT_ORDER);

  await page.getByRole('searchbox').fill('  SACRE coeur');
  await expectRowOrder(page, ['Sacré-Cœur']);
  await getButtonContaining(page, 'Remove from favorites').tap();
  await getButtonContaining(page, 'Undo').tap();
  await getButtonContaining(page, 'Clear search').tap();
  await expectRowOrder(page, RECENT_ORDER);

  await updateDevice(page, { position: { lat: 41.9, lng: 12.5 } });
  await page.getByRole('tab', { name: 'Distance' }).tap();
  await expectRowOrder(page, ['Colosseum', 'Sacré-Cœur', 'Tower Bridge', 'Big Ben']);
  await page.getByRole('tab', { name: 'Name' }).tap();
  await expectRowOrder(page, ['Big Ben', 'Colosseum', 'Sacré-Cœur', 'Tower Bridge']);
  await page.getByRole('checkbox', { name: 'Group by city' }).tap();
  await expectRowOrder(page, ['Big Ben', 'Tower Bridge', 'Sacré-Cœur', 'Colosseum']);
  await expect(page.getByRole('heading', { name: 'Paris, France' })).toBeVisible();
});

test("opens a favorite's whole page and photos offline, and labels it once it is unpublished", async ({
  app,
  page,
}) => {
  const stack = connectToStack();
  const show = { title: `Far South ${randomUUID()}`, media_type: 'movie' };
  const sceneNote = 'The keeper lights the lamp.';
  const [location] = await publishLocations(stack, [
    { ...LIGHTHOUSE, source_id: randomUUID(), shows: [{ ...show, scene_note: sceneNote }] },
  ]);
  // The page is not opened while online, so only the download of saved pages can store it.
  await app.openAsMember(`/shows/${getShowId(show)}`);
  await getButtonContaining(page, 'Add to favorites').tap();
  await page.goto('/me/favorites');
  await expect(page.getByText('Available offline', { exact: true })).toBeVisible();

  // app.setOffline would disable the HTTP cache, which stands in for expo-image's disk cache.
  await page.reload();
  await expect(getButtonContaining(page, location.name)).toBeVisible();
  await page.context().setOffline(true);
  await getButtonContaining(page, location.name).tap();
  const { story, fun_facts: funFacts, tourist_info: touristInfo } = LIGHTHOUSE;
  for (const text of [story, sceneNote, ...funFacts, ...Object.values(touristInfo)]) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }
  for (const position of [1, 2, 3]) {
    const photo = getButtonContaining(page, `photo ${position} of 3`).locator(
      'img[src*="/media/artwork/"]',
    );
    await photo.scrollIntoViewIfNeeded();
    await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
  }

  await getButtonContaining(page, 'Back').tap();
  await page.context().setOffline(false);
  await setLocationState(stack, {
    locationId: location.id,
    state: 'unpublished',
    curatorId: 'camille',
  });
  await expect(page.getByText('No longer available')).toBeVisible();
  await expect(page.getByText(location.name)).toBeVisible();
  await getButtonContaining(page, 'Remove from favorites').tap();
  await expect(page.getByRole('heading', { name: 'No favorites yet' })).toBeVisible();
});
