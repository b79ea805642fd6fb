import { readFile } from 'node:fs/promises';
import { MAX_MEMBER_ROUTES } from '@setward/domain/plans';
import clamp from 'lodash/clamp.js';
import times from 'lodash/times.js';
import { getLocationIdByName, LONDON_STOP_NAMES } from './support/catalog.js';
import { expect, test } from './support/fixtures.js';
import { getButton } from './support/locators.js';
import {
  createRoute,
  expectStops,
  openItinerary,
  readUserRecords,
  saveFavorites,
  selectMenuItem,
  takeOpenedUrl,
} from './support/plans.js';

const [KINGS_CROSS, TOWER_BRIDGE, ST_PAULS, LEADENHALL] = LONDON_STOP_NAMES;
const DRAG_STEP_PIXELS = 20;

async function addFavorites(page, stopNames) {
  await getButton(page, 'Add from favorites').tap();
  for (const name of stopNames) {
    await page.getByRole('checkbox', { name }).tap();
  }
  await getButton(page, 'Done').tap();
}

/** Returns a pointer with the interface of `page.mouse` that sends touch events. */
async function createTouchPointer(page) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let point;
  let isDown = false;
  return {
    async move(x, y) {
      point = { x, y };
      if (isDown) {
        await sendTouch('touchMove', [point]);
      }
    },
    down() {
      isDown = true;
      return sendTouch('touchStart', [point]);
    },
    up() {
      isDown = false;
      return sendTouch('touchEnd', []);
    },
  };
}

/** Drags a stop until it lies exactly where the stop `targetName` was, and drops it. */
async function dragStop(page, pointer, stopName, targetName) {
  async function getHandleCenter(name) {
    const { x, y, width, height } = await page.getByLabel(`Reorder ${name}`).boundingBox();
    return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
  }
  const target = await getHandleCenter(targetName);
  const point = await getHandleCenter(stopName);
  async function moveTowardTarget() {
    await page.evaluate(() => new Promise(requestAnimationFrame));
    const remainingPixels = target.y - (await getHandleCenter(stopName)).y;
    point.y += clamp(remainingPixels, -DRAG_STEP_PIXELS, DRAG_STEP_PIXELS);
    await pointer.move(point.x, point.y);
    return remainingPixels;
  }
  await pointer.move(point.x, point.y);
  await pointer.down();
  await expect.poll(moveTowardTarget, { intervals: [20] }).toBe(0);
  await pointer.up();
}

test('acceptance checks 3 and 4: Save needs two stops, and Google Maps gets three in order', async ({
  app,
  page,
}) => {
  const stopNames = [KINGS_CROSS, ST_PAULS, TOWER_BRIDGE];
  const { uid } = await app.openAsMember('/plan');
  await saveFavorites(uid, stopNames);
  await getButton(page, 'New route').tap();
  await getButton(page, 'Add from favorites').tap();
  await page.getByLabel('Search favorites').fill('kings cross');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('checkbox', { name: KINGS_CROSS }).tap();
  await getButton(page, 'Done').tap();
  await expect(page.getByText('Add one more stop to save this route.')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();

  await addFavorites(page, [ST_PAULS, TOWER_BRIDGE]);
  await page.getByLabel('Route name').fill(' Wizards & <spies> ');
  await getButton(page, 'Save').tap();
  await openItinerary(page, 'Wizards & <spies>');
  await getButton(page, 'Open in Google Maps').tap();
  expect(await takeOpenedUrl(app)).toBe(
    'https://www.google.com/maps/dir/?api=1&origin=51.53097,-0.12333' +
      '&destination=51.50556,-0.07528&waypoints=51.51378,-0.0983&travelmode=walking',
  );
  await selectMenuItem(page, 'Getting around: Walking', 'Driving');
  await getButton(page, 'Open in Google Maps').tap();
  expect(await takeOpenedUrl(app)).toContain('travelmode=driving');
  await selectMenuItem(page, /^2 St Paul/, 'Directions');
  expect(await takeOpenedUrl(app)).toContain('api=1&destination=51.51378,-0.0983');

  const download = page.waitForEvent('download');
  await selectMenuItem(page, 'More actions', 'Export as GPX');
  const gpxNames = await page.evaluate(
    (contents) => {
      const gpx = new DOMParser().parseFromString(contents, 'application/xml');
      return [...gpx.querySelectorAll('rte name')].map((element) => element.textContent);
    },
    await readFile(await (await download).path(), 'utf8'),
  );
  expect(gpxNames).toEqual(['Wizards & <spies>', ...stopNames]);

  await app.waitForEmptyQueue();
  expect(await readUserRecords('routes', uid)).toMatchObject([
    { name: 'Wizards & <spies>', stop_ids: stopNames.map(getLocationIdByName) },
  ]);
});

test('reorders stops by mouse, by touch and by shortest order', async ({ app, page }) => {
  const { uid } = await app.openAsMember('/plan');
  await createRoute(uid, 'Wizards', [KINGS_CROSS, TOWER_BRIDGE, ST_PAULS, LEADENHALL]);
  await openItinerary(page, 'Wizards');
  await expectStops(page, [KINGS_CROSS, TOWER_BRIDGE, ST_PAULS, LEADENHALL]);

  await selectMenuItem(page, 'Shortest order', 'Keep the first stop');
  await expect(page.getByText('Your route is now 2.6 km shorter.')).toBeVisible();
  await expectStops(page, [KINGS_CROSS, ST_PAULS, LEADENHALL, TOWER_BRIDGE]);
  await getButton(page, 'Undo').tap();
  await expectStops(page, [KINGS_CROSS, TOWER_BRIDGE, ST_PAULS, LEADENHALL]);

  await dragStop(page, page.mouse, KINGS_CROSS, ST_PAULS);
  await expectStops(page, [TOWER_BRIDGE, ST_PAULS, KINGS_CROSS, LEADENHALL]);
  await dragStop(page, await createTouchPointer(page), ST_PAULS, TOWER_BRIDGE);
  await expectStops(page, [ST_PAULS, TOWER_BRIDGE, KINGS_CROSS, LEADENHALL]);

  await selectMenuItem(page, 'Back', 'Discard');
  await openItinerary(page, 'Wizards');
  await expectStops(page, [KINGS_CROSS, TOWER_BRIDGE, ST_PAULS, LEADENHALL]);
});

test('keeps a route that was saved offline and is rejected at the limit', async ({ app, page }) => {
  const { uid } = await app.openAsMember(`/locations/${getLocationIdByName(TOWER_BRIDGE)}`);
  await saveFavorites(uid, [ST_PAULS]);
  await selectMenuItem(page, 'Add to route', 'New route');
  await getButton(page, 'View').tap();
  await addFavorites(page, [ST_PAULS]);
  await app.setOffline(true);
  await getButton(page, 'Save').tap();
  await expect(page.getByText('Route saved')).toBeVisible();

  await page.goto('/routes');
  await expect(page.getByText('1 of 10 routes saved')).toBeVisible();
  await Promise.all(times(MAX_MEMBER_ROUTES, (index) => createRoute(uid, `Other phone ${index}`)));
  await app.setOffline(false);

  await expect(page.getByText('Your new route is kept as a draft.')).toBeVisible();
  await page.goBack();
  await expect(getButton(page, /^London on screen/)).toContainText('Draft');
  await openItinerary(page, 'London on screen');
  await expectStops(page, [TOWER_BRIDGE, ST_PAULS]);
  expect(await readUserRecords('routes', uid)).toHaveLength(MAX_MEMBER_ROUTES);
});
