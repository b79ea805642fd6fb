import { createMapDriver } from './support/createMapDriver.js';
import { expect, test } from './support/fixtures.js';
import { readDocument } from './support/stack.js';

test('acceptance check 1: a guest opens a pin, its card and the location', async ({ page }) => {
  const map = createMapDriver(page);
  await page.goto('/');
  await page.getByRole('button', { name: 'Continue as guest' }).tap();
  await map.waitForMove(() => map.openSearchResult('london', 'London'));

  const pin = map.getMarker('Hampton Court Palace');
  await map.waitForMove(() => pin.tap());
  const pinBox = await pin.boundingBox();
  const cardBox = await map.card.boundingBox();
  expect(Math.abs(pinBox.x + pinBox.width / 2 - cardBox.x - cardBox.width / 2)).toBeLessThan(2);
  expect(pinBox.y + pinBox.height).toBeLessThan(cardBox.y);

  await map.card.getByText('Hampton Court Palace').tap();
  await expect(page).toHaveURL(/\/locations\//);
  const locationId = new URL(page.url()).pathname.split('/').at(-1);
  const location = await readDocument(`locations/${locationId}`);
  await expect(page.getByRole('button', { name: /^Open photo 1 of/ })).toBeVisible();
  await expect(page.getByText(location.story)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Filmed here' })).toBeVisible();
  await expect(page.getByRole('button', { name: location.show_titles[0] }).first()).toBeVisible();
  await expect(page.getByText(location.fun_facts[0])).toBeVisible();
  await expect(page.getByText(location.tourist_info.hours)).toBeVisible();
});

test('searches, filters, gets directions, and restores the area offline', async ({ app, page }) => {
  const map = createMapDriver(page);
  await page.goto('/map');

  await test.step('a show fits the map to its locations, and a cluster zooms in', async () => {
    await map.waitForMove(() => map.openSearchResult('THRONES game', 'Game of Thrones'));
    await expect(map.getMarker('Kirkjufell')).toBeInViewport();
    const { zoom } = await map.getView();
    await map.waitForMove(() =>
      map
        .getMarker(/^\d+ locations$/)
        .first()
        .tap(),
    );
    expect((await map.getView()).zoom).toBeGreaterThan(zoom);
    await page.getByRole('checkbox', { name: 'Game of Thrones' }).tap();
    await expect(page.getByRole('checkbox', { name: 'All' })).toBeChecked();
  });

  await test.step('a location opens its pin, whose card gives directions', async () => {
    await map.searchField.tap();
    await expect(map.results.getByText('Recent searches')).toBeVisible();
    await map.searchField.fill('タワーブリッジ');
    await expect(map.getResult('Tower Bridge')).toBeVisible();
    await map.searchField.fill('sacre coeur');
    await map.waitForMove(() => map.searchField.press('Enter'));
    await expect(map.card).toContainText('Sacré-Cœur');
    await map.card.getByRole('button', { name: 'Directions' }).tap();
    await expect
      .poll(() => app.openedUrls)
      .toEqual(['https://www.google.com/maps/dir/?api=1&destination=48.88665%2C2.34295']);
  });

  await test.step('the Series chip filters the pins and the list', async () => {
    await map.waitForMove(() => map.openSearchResult('london', 'London'));
    await map.waitForMove(() => page.getByRole('button', { name: 'Show my position' }).tap());
    await expect(map.getMarker('Tower Bridge')).toBeVisible();
    await expect(map.strip.getByRole('button').first()).toContainText('Borough Market');
    await page.getByRole('checkbox', { name: 'Series' }).tap();
    await expect(map.getMarker('Tower Bridge')).toBeHidden();
    await page.getByTestId('open-pin-list').tap();
    await expect(page.getByRole('dialog')).toContainText("St Bartholomew's Hospital");
    await expect(page.getByRole('dialog')).not.toContainText('Tower Bridge');
  });

  await test.step('an offline restart shows and searches the same area', async () => {
    await app.setOffline(true);
    await page.reload();
    await expect(map.getMarker('Tower Bridge')).toBeInViewport();
    await map.openSearchResult('leadenh', 'Leadenhall Market');
    await expect(map.card).toContainText('Leadenhall Market');
  });
});

test('saves a favorite and starts a route from the pin card', async ({ app, page }) => {
  const map = createMapDriver(page);
  await app.openAsMember('/map');
  await map.waitForMove(() => page.getByRole('button', { name: 'Show my position' }).tap());
  await map.getMarker('Tower Bridge').tap();

  await map.card.getByRole('button', { name: 'Add to favorites' }).tap();
  await map.card.getByRole('button', { name: 'Add to route' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'New route' }).tap();
  await expect(page.getByText('Added to “London on screen”')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Favorites' }).tap();
  await expect(map.markers).toHaveCount(1);
  await expect(map.getMarker('Tower Bridge, favorite')).toBeVisible();
});
