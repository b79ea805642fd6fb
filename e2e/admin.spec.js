import { randomInt, randomUUID } from 'node:crypto';
import { getShowId } from '@setward/domain/catalogIds';
import { toRecord } from '@setward/domain/records';
import { DAY_MS } from '@setward/domain/time';
import { saveItems } from '../dev/seed/saveItems.js';
import { createRouteDocument } from '../dev/seed/seedPlans.js';
import { connectToStack } from '../dev/stack/connectToStack.js';
import { buildPost } from '../functions/src/community/buildPost.js';
import { publishLocations } from '../functions/src/testing/publishLocations.js';
import { createJourney, reportTarget, saveAsOtherCurator } from './support/admin.js';
import { createTestAccount } from './support/createAppDriver.js';
import { createMapDriver } from './support/createMapDriver.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getField, getVisibleText } from './support/locators.js';
import { pickPhotos, readUpload } from './support/photos.js';
import { readField } from './support/stack.js';

const services = connectToStack();

function createUniqueName(prefix) {
  return `${prefix} ${randomUUID().slice(0, 6)}`;
}

/** Returns a point in Siberia, where no other test has a location. */
function createIsolatedPoint() {
  return { lat: randomInt(6200, 6900) / 100, lng: randomInt(9000, 13_000) / 100 };
}

/** Navigates inside the running app, where page.goto would restart it. */
function openScreen(page, name, params) {
  return page.evaluate((action) => window.setwardDev.store.dispatch(action), {
    type: 'navigation/navigateTo',
    payload: { name, params },
  });
}

async function unpublishLocation(page) {
  await getButton(page, 'Unpublish').tap();
  await getButton(page.getByRole('dialog'), 'Unpublish').tap();
  await expect(page.getByText('is no longer on the map.')).toBeVisible();
}

test('a curator creates, publishes and unpublishes a location while a guest’s map follows', async ({
  app,
  page,
  otherApp,
}) => {
  const [name, neighborName, showTitle] = ['Lighthouse', 'Jetty', 'Keeper'].map(createUniqueName);
  const point = createIsolatedPoint();
  await publishLocations(services, [{ name: neighborName, ...point }]);
  const guestMap = createMapDriver(otherApp.page);
  await Promise.all([otherApp.page.goto('/map'), app.openAsMember('/me', { kind: 'curator' })]);
  await guestMap.openSearchResult(neighborName);

  await getButton(page, 'Admin').tap();
  await getButton(page, 'New').tap();
  await getField(page, 'Name').fill(name);
  await getField(page, 'Story').fill('The lamp still turns every night.');
  await getField(page, 'Coordinates').fill(`${point.lat + 0.002}, ${point.lng}`);
  const dialog = page.getByRole('dialog').last();
  await getButton(page, 'Set on the map').tap();
  await dialog.getByTestId('map').tap({ position: { x: 250, y: 320 } });
  await expect(dialog).not.toContainText(`${point.lat + 0.002}, `);
  await getButton(dialog, 'Use this position').tap();
  await getButton(page, 'Country: Not set').tap();
  await dialog.getByRole('searchbox').fill('russ');
  await getButton(dialog, 'Russia').tap();
  await getButton(page, 'Add a film or series').tap();
  await dialog.getByRole('searchbox').fill(showTitle);
  await getButton(dialog, 'Enter a title by hand').tap();
  await dialog.getByRole('tab', { name: 'Series' }).tap();
  await getButton(dialog, 'Add').tap();
  await getField(page, 'Scene').fill('The storm breaks.');
  await getField(page, 'Season').fill('2');
  await getButton(page, 'Add photos').tap();
  await pickPhotos(getButton(dialog, 'Choose from your photos'));
  await getField(page, 'Credit for photo 1').fill('Robin, CC BY 4.0');
  await getField(page, 'Entry').fill('Free');
  await getButton(page, 'Add a fun fact').tap();
  await getField(page, 'Fun fact 1').fill('It has 168 steps.');
  await getButton(page, 'Save').tap();

  await expect(page.getByText('Only curators can see it')).toBeVisible();
  const { docs } = await services.db.collection('locations').where('name', '==', name).get();
  const [draft] = docs.map(toRecord);
  expect(draft).toMatchObject({
    state: 'draft',
    country_code: 'RU',
    fun_facts: ['It has 168 steps.'],
    photo_credits: ['Robin, CC BY 4.0'],
    tourist_info: { fee: 'Free' },
    media_types: ['tv'],
  });
  expect(draft.lng).toBeGreaterThan(point.lng);
  expect(await readUpload(draft.photos[0])).not.toBeNull();
  await expect(guestMap.getMarker(name)).toHaveCount(0);

  await getButton(page, 'Preview and publish').tap();
  await expect(dialog).toContainText('The storm breaks.');
  await getButton(dialog, 'Publish').tap();
  await expect(guestMap.getMarker(name)).toBeVisible();

  await page.getByRole('searchbox', { name: 'Search by name' }).fill(name);
  const rows = page.getByTestId('admin-locations').getByRole('button');
  await expect(rows).toHaveText([/Published/]);
  await rows.tap();
  await expect(getField(page, 'Season')).toHaveValue('2');
  await unpublishLocation(page);
  await expect(rows).toHaveText([/Unpublished/]);
  await expect(guestMap.getMarker(name)).toHaveCount(0);
});

test('a second curator keeps their text, and the result reaches a member’s running app', async ({
  app,
  page,
  otherApp,
}) => {
  const [name, newName, neighborName, title] = ['Mill', 'Granary', 'Ford', 'Harvest'].map(
    createUniqueName,
  );
  const point = createIsolatedPoint();
  const locations = await publishLocations(services, [
    { name, ...point, shows: [{ title }] },
    { name: neighborName, ...point, lat: point.lat + 0.01, shows: [{ title }] },
  ]);
  const [{ uid }] = await Promise.all([
    otherApp.openAsMember('/me/favorites'),
    app.openAsMember(`/admin/editor/${locations[0].id}`, { kind: 'curator' }),
  ]);
  const [routeId, journeyId] = await Promise.all([
    createRouteDocument(services, uid, { name: 'River walk', sourceIds: [name, neighborName] }),
    createJourney(uid, locations),
    saveItems(services, uid, { locationIds: [locations[0].id] }),
  ]);
  const memberPage = otherApp.page;
  await expect(getVisibleText(memberPage, name)).toBeVisible();

  await getField(page, 'Name').fill(newName);
  await getField(page, 'Story').fill('My story.');
  await getField(page, 'City').fill('Turra');
  await saveAsOtherCurator(locations[0], {
    story: 'Their story.',
    city: 'Tura',
    fun_facts: ['Their fact.'],
  });
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('radiogroup', { name: 'Story' })).toContainText('Their story.');
  await page.getByRole('radiogroup', { name: 'City' }).getByText('Their version').tap();
  await getButton(page, 'Back to the editor').tap();
  await expect(getField(page, 'Story')).toHaveValue('My story.');
  await expect(getField(page, 'City')).toHaveValue('Tura');
  await expect(getField(page, 'Fun fact 1')).toHaveValue('Their fact.');
  await getButton(page, 'Save').tap();

  await expect(getVisibleText(memberPage, newName)).toBeVisible();
  await openScreen(memberPage, 'Location', { locationId: locations[0].id });
  await expect(getVisibleText(memberPage, 'My story.')).toBeVisible();
  await getField(page, 'Story').fill('A revised story.');
  await getButton(page, 'Save').tap();
  await expect(getVisibleText(memberPage, 'A revised story.')).toBeVisible();
  await openScreen(memberPage, 'Show', { showId: getShowId({ title, media_type: 'movie' }) });
  await expect(getVisibleText(memberPage, neighborName)).toBeVisible();
  await expect(getVisibleText(memberPage, newName)).toBeVisible();
  await unpublishLocation(page);
  await expect(getVisibleText(memberPage, newName)).toHaveCount(0);

  for (const [path, ...route] of [
    ['favorites', 'Favorites'],
    [routeId, 'RouteEditor', { routeId }],
    [journeyId, 'Journey', { journeyId }],
  ]) {
    await openScreen(memberPage, ...route);
    await expect(memberPage).toHaveURL(new RegExp(path));
    await expect(getVisibleText(memberPage, 'No longer available')).toBeVisible();
  }
  await openScreen(memberPage, 'Tabs', { screen: 'Map' });
  const memberMap = createMapDriver(memberPage);
  await memberMap.searchField.fill(newName);
  await expect(getVisibleText(memberPage, 'Nothing matches that.')).toBeVisible();

  await openScreen(page, 'LocationEditor', { locationId: locations[0].id });
  await getButton(page, 'Preview and publish').tap();
  await getButton(page, 'Publish').tap();
  await expect(memberMap.results).toContainText(newName);
});

test('a curator keeps a reported post hidden, suspends its author and undoes both', async ({
  app,
  page,
}) => {
  const text = createUniqueName('Cheap tickets');
  const author = await createTestAccount({ displayName: createUniqueName('Seller') });
  const postId = randomUUID();
  const post = buildPost({ authorId: author.uid, kind: 'story', text, createdAtMs: 0 });
  await services.db.doc(`posts/${postId}`).set(post);
  const readPostState = () => readField(`posts/${postId}`, 'state');
  await reportTarget('post', postId, ['spam', 'spam', 'offensive'], 30 * DAY_MS);
  await app.openAsMember('/admin', { kind: 'curator' });
  await expect.poll(readPostState).toBe('hidden');

  await page.getByRole('tab', { name: 'Reports' }).tap();
  const group = page.getByRole('group').filter({ hasText: author.displayName });
  await expect(group).toContainText(text);
  await expect(group).toContainText(/3 reports.*Spam · 2.*Offensive · 1/);
  await getButton(group, 'Suspend from posting').tap();
  await expect(group).toContainText('Member suspended');
  await getButton(group, 'Keep hidden').tap();
  await expect(group).toHaveCount(0);
  expect(await readPostState()).toBe('hidden');

  await page.getByRole('radio', { name: 'Actioned' }).tap();
  await getButton(group, 'Dismiss and show').tap();
  await expect(group).toHaveCount(0);
  expect(await readPostState()).toBe('visible');

  await page.getByRole('radio', { name: 'Suspended members' }).tap();
  await getButton(group, 'Lift suspension').tap();
  await expect(group).toHaveCount(0);
  expect(await readField(`users/${author.uid}`, 'is_suspended')).toBe(false);
});
