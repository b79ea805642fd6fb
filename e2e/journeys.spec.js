import { getLocationIdByName, LONDON_STOP_NAMES } from './support/catalog.js';
import { expect, test } from './support/fixtures.js';
import { getButton } from './support/locators.js';
import {
  expectStops,
  queueAiReply,
  readUserRecords,
  saveFavorites,
  selectArea,
  selectMenuItem,
  submitFirstGeneration,
  takeOpenedUrl,
} from './support/plans.js';

const [KINGS_CROSS, TOWER_BRIDGE, ST_PAULS, LEADENHALL] = LONDON_STOP_NAMES;

function createDayPlan(day, stopNames) {
  return {
    day,
    stops: stopNames.map((name) => ({
      location_id: getLocationIdByName(name),
      note: `A note on ${name}.`,
    })),
  };
}

test('acceptance check 6: a journey omits an unknown location, and opens offline once saved', async ({
  app,
  page,
}) => {
  const match = { area: 'London', genres: ['science_fiction'] };
  await queueAiReply({
    match,
    finishReason: 'length',
    content: '{"title":"Paris","plan":[{"day":1',
  });
  await queueAiReply({
    match,
    content: {
      title: 'Two Days on Set',
      plan: [
        createDayPlan(1, [KINGS_CROSS, 'Unknown', ST_PAULS]),
        createDayPlan(2, [LEADENHALL, TOWER_BRIDGE]),
      ],
    },
  });
  const { uid } = await app.openAsMember('/journeys/new');
  await selectArea(page, 'London');
  await page.getByRole('checkbox', { name: 'Science fiction' }).tap();
  await submitFirstGeneration(page);
  await expect(page.getByText('The plan came back incomplete.')).toBeVisible();
  await expect(page.getByText('3 of 3 journeys left today')).toBeVisible();
  expect(await readUserRecords('journeys', uid)).toEqual([]);

  await getButton(page, 'Generate').tap();
  await expect(page.getByRole('heading', { name: 'Two Days on Set' })).toBeVisible();
  await expect(page.getByText('2 of 3 journeys left today')).toBeVisible();
  await expectStops(page, [KINGS_CROSS, ST_PAULS]);
  await getButton(page, 'Save journey').tap();
  await expect(page.getByText('Ready offline')).toBeVisible();
  await app.waitForEmptyQueue();
  expect(await readUserRecords('journeys', uid)).toMatchObject([{ is_saved: true }]);

  await app.setOffline(true);
  await page.reload();
  await page.getByRole('tab', { name: 'Day 2' }).tap();
  await expect(getButton(page, 'Regenerate')).toBeDisabled();
  await getButton(page, 'Open in Google Maps').tap();
  expect(await takeOpenedUrl(app)).toContain(
    'origin=51.5127,-0.0835&destination=51.50556,-0.07528',
  );
  await page.getByText('A note on Tower Bridge.').tap();
  await expect(page.getByRole('heading', { name: 'Fun facts' })).toBeVisible();
});

test('acceptance check 5: Generate opens Premium after three journeys and creates none', async ({
  app,
  page,
}) => {
  const { uid } = await app.openAsMember('/plan?list=journeys');
  await getButton(page, 'New journey').tap();
  await selectArea(page, 'Paris');
  await submitFirstGeneration(page);
  for (const remainingCount of [2, 1]) {
    await expect(page.getByText(`Relaxed · ${remainingCount} of 3 journeys left`)).toBeVisible();
    await selectMenuItem(page, 'Regenerate', 'Regenerate');
  }
  await expect(page.getByText('Relaxed · Next journey: ')).toBeVisible();

  await getButton(page, 'Back').tap();
  await getButton(page, 'New journey').tap();
  await selectArea(page, 'Paris');
  await getButton(page, 'Generate').tap();
  await expect(page.getByRole('heading', { name: 'Go further with Premium' })).toBeVisible();
  expect(await readUserRecords('journeys', uid)).toHaveLength(3);
});

test('acceptance check 12: offline, a favorite opens and Generate is disabled with a notice', async ({
  app,
  page,
}) => {
  async function openFavorite() {
    await getButton(page, /^Tower Bridge/).tap();
    await expect(page.getByRole('heading', { name: TOWER_BRIDGE })).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Fun facts' })).toBeVisible();
  }
  const { uid } = await app.openAsMember('/me/favorites');
  await saveFavorites(uid, [TOWER_BRIDGE]);
  await openFavorite();
  await page.goto('/journeys/new');
  await selectArea(page, 'London');
  await expect(getButton(page, 'Generate')).toBeEnabled();

  await app.setOffline(true);
  await expect(page.getByText('You’re offline. Connect to generate a journey.')).toBeVisible();
  await expect(getButton(page, 'Generate')).toBeDisabled();
  await page.goto('/me/favorites');
  await openFavorite();
});
