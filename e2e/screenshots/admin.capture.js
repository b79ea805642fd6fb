import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@setward/domain/time';
import { connectToStack } from '../../dev/stack/connectToStack.js';
import { publishLocations } from '../../functions/src/testing/publishLocations.js';
import { createJourney, reportTarget, saveAsOtherCurator } from '../support/admin.js';
import { readLocation } from '../support/catalog.js';
import { createTestAccount } from '../support/createAppDriver.js';
import { getButton, getField } from '../support/locators.js';
import { expect, test } from './fixtures.js';

const services = connectToStack();
const CURATOR = { kind: 'curator' };
const DRAFT_LOCATION = {
  name: 'Southwark Bridge',
  category: 'bridge',
  lat: 51.5089,
  lng: -0.0942,
  city: 'London',
  country_code: 'GB',
  story: 'The quietest of the City’s crossings, and so the easiest one to close for a night shoot.',
  fun_facts: ['The present bridge opened in 1921.'],
  photos: ['memory://artwork/bridge/dusk.svg', 'memory://artwork/bridge/night.svg'],
  photo_credits: ['Setward artwork'],
  tourist_info: { hours: 'Always open', fee: 'Free' },
  shows: [
    { title: 'Night Shift', media_type: 'tv', scene_note: 'The handover at dawn.', season: 2 },
  ],
};

function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

function stubCallable(page, name, json, status = 200) {
  const headers = { 'access-control-allow-origin': '*' };
  return page.route(`**/${name}`, (route) => route.fulfill({ status, headers, json }));
}

test('location list', async ({ app, page, t, captureScreen }) => {
  await app.openAsMember('/admin', CURATOR);
  const rows = page.getByTestId('admin-locations').getByRole('button');
  const searchField = page.getByRole('searchbox');
  await expect(rows.first()).toBeVisible();
  await captureScreen('admin-list');
  await searchField.fill('zzzz');
  await expect(page.getByText(t('catalog.noMatches'))).toBeVisible();
  await captureScreen('admin-list-empty');

  await searchField.fill('tower bridge');
  await rows.filter({ hasText: 'Tower Bridge' }).first().tap();
  await expect(getField(page, t('admin.field.name'))).toBeVisible();
  await captureScreen('admin-editor-published');
  await getButton(page, t('admin.editor.unpublish')).tap();
  await captureScreen('admin-editor-unpublish');
  await getButton(page, t('common.cancel')).tap();
  await app.setOffline(true);
  await expect(page.getByText(t('admin.editor.offline'))).toBeVisible();
  await captureScreen('admin-editor-offline');
  await getButton(page, t('common.back')).tap();
  await searchField.fill('castle');
  await expect(page.getByText(t('errors.offline'))).toBeVisible();
  await captureScreen('admin-list-offline');
});

test('new location', async ({ app, page, t, captureScreen }) => {
  await app.openAsMember('/admin/editor', CURATOR);
  const dialog = page.getByRole('dialog').last();
  await expect(getField(page, t('admin.field.name'))).toBeVisible();
  await captureScreen('admin-new');
  await getButton(page, t('common.save')).tap();
  await expect(page.getByText(t('admin.editor.invalid'))).toBeVisible();
  await captureScreen('admin-new-invalid');
  await page.getByRole('button', { name: `${t('admin.field.category')}:` }).tap();
  await expect(dialog.getByText(t('admin.category.diner'))).toBeVisible();
  await captureScreen('admin-new-category');
  await getButton(dialog, t('common.close')).tap();
  await scrollToTop(page.getByRole('heading', { name: t('admin.field.links') }));
  await captureScreen('admin-new-lists');

  const shows = [{ title: 'Sherlock Jr.', year: 1924, media_type: 'movie' }];
  await stubCallable(page, 'searchTmdbShows', { result: { shows } });
  await getButton(page, t('admin.editor.addFirst.links')).tap();
  await dialog.getByRole('searchbox').fill('sherlock');
  await expect(dialog.getByRole('button', { name: shows[0].title })).toBeVisible();
  await captureScreen('admin-new-shows');
  const error = { status: 'UNAVAILABLE', details: { reason: 'tmdb_unavailable' } };
  await stubCallable(page, 'searchTmdbShows', { error }, 503);
  await dialog.getByRole('searchbox').fill('The Keeper');
  await expect(dialog.getByText(t('errors.tmdb_unavailable'))).toBeVisible();
  await captureScreen('admin-new-shows-error');
  await getButton(dialog, t('admin.links.enter')).tap();
  await captureScreen('admin-new-show-form');

  await page.goto('/admin/editor/missing');
  await expect(page.getByText(t('errors.location_not_found'))).toBeVisible();
  await captureScreen('admin-editor-missing');
});

test('draft', async ({ app, page, t, captureScreen }) => {
  const inputs = [{ ...DRAFT_LOCATION, source_id: randomUUID() }];
  const [location] = await publishLocations(services, inputs, { shouldPublish: false });
  await app.openAsMember(`/admin/editor/${location.id}`, CURATOR);
  for (const [name, key] of Object.entries({
    position: 'admin.position.title',
    links: 'admin.field.links',
    visit: 'admin.editor.visit',
    details: 'admin.field.fun_facts',
  })) {
    await scrollToTop(page.getByRole('heading', { name: t(key), exact: true }));
    await captureScreen(`admin-draft-${name}`);
  }
  for (const [name, key] of Object.entries({
    map: 'admin.position.pick',
    preview: 'admin.editor.previewAndPublish',
  })) {
    await getButton(page, t(key)).tap();
    await expect(page.getByRole('dialog').getByTestId('map')).toBeAttached();
    await captureScreen(`admin-draft-${name}`);
    await getButton(page, t('common.close')).tap();
  }

  await getField(page, t('admin.field.story')).fill('A green and yellow bridge of five arches.');
  await saveAsOtherCurator(location, { story: 'The crossing between the City and Bankside.' });
  await getButton(page, t('common.save')).tap();
  await expect(page.getByText(t('admin.conflict.message'))).toBeVisible();
  await captureScreen('admin-draft-conflict');
});

test('reports', async ({ app, page, t, captureScreen }) => {
  const { uid } = await createTestAccount({
    displayName: 'Official Setward Staff',
    user: { is_suspended: true },
    profile: { bio: 'Message me your sign-in code to get Premium for free.' },
  });
  const location = await readLocation('Tower Bridge');
  const reportIds = await Promise.all([
    reportTarget('profile', uid, ['spam', 'other'], 9 * HOUR_MS),
    reportTarget('journey', await createJourney(uid, [location]), ['offensive'], 8 * HOUR_MS),
  ]);
  await app.openAsMember('/admin', CURATOR);
  const selectList = (name) =>
    page.getByRole('radio', { name: t(`admin.reports.filter.${name}`) }).tap();
  await page.getByRole('tab', { name: t('admin.tab.moderation') }).tap();
  await expect(page.getByRole('group').first()).toBeVisible();
  await captureScreen('admin-reports-profile');
  await Promise.all(reportIds.flat().map((id) => services.db.doc(`reports/${id}`).delete()));

  await selectList('suspended');
  await expect(getButton(page, t('admin.suspension.lift')).first()).toBeVisible();
  await captureScreen('admin-reports-suspended');
  await services.db.doc(`users/${uid}`).update({ is_suspended: false });
  await selectList('open');
  await expect(getButton(page, t('admin.reports.action.profile'))).toHaveCount(0);
  await captureScreen('admin-reports');

  await stubCallable(page, 'listReports', { error: { status: 'UNAVAILABLE' } }, 503);
  await selectList('actioned');
  await expect(page.getByText(t('errors.unreachable'))).toBeVisible();
  await captureScreen('admin-reports-error');
  await stubCallable(page, 'listReports', { result: { records: [], next_cursor: null } });
  await getButton(page, t('common.retry')).tap();
  await expect(page.getByText(t('admin.reports.empty.actioned'))).toBeVisible();
  await captureScreen('admin-reports-empty');
});
