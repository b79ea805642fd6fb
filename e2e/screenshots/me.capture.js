import { saveItems } from '../../dev/seed/saveItems.js';
import { SAMPLE_SAVED_ITEMS } from '../../dev/seed/seedSavedItems.js';
import { connectToStack } from '../../dev/stack/connectToStack.js';
import { updateDevice } from '../support/device.js';
import { getButtonContaining } from '../support/locators.js';
import { pickPhotos, UPLOAD_URL_PATTERN } from '../support/photos.js';
import { expect, test } from './fixtures.js';

const PROFILE = {
  bio: 'Collecting train-station scenes.',
  post_count: 12,
  follower_count: 48,
  following_count: 31,
};

test('me as a guest and as a new member', async ({ app, page, t, captureScreen }) => {
  await page.goto('/me');
  await expect(page.getByText(t('profile.guest.headline'))).toBeVisible();
  await captureScreen('me-guest');

  await app.openAsMember('/me', {
    kind: 'curator',
    displayName: 'Maximiliane Featherstonehaugh-Villeneuve',
  });
  await expect(getButtonContaining(page, t('favorites.emptyTitle'))).toBeVisible();
  await captureScreen('me-empty');
  for (const listName of ['favorites', 'watchlist']) {
    await getButtonContaining(page, t(`${listName}.emptyTitle`)).tap();
    await expect(page.getByRole('heading', { name: t(`${listName}.emptyTitle`) })).toBeVisible();
    await captureScreen(`${listName}-empty`);
    await getButtonContaining(page, t('common.back')).tap();
  }
});

test('me with favorites and a watchlist', async ({ app, page, t, captureScreen }) => {
  const { uid } = await app.openAsMember('/me', { displayName: 'Alex', profile: PROFILE });
  await saveItems(connectToStack(), uid, {
    ...SAMPLE_SAVED_ITEMS,
    locationIds: SAMPLE_SAVED_ITEMS.locationIds.toSpliced(4, 0, 'unpublished-location'),
  });
  await expect(getButtonContaining(page, 'Roman Holiday')).toBeAttached();
  await captureScreen('me');

  await getButtonContaining(page, `${t('watchlist.title')}:`).tap();
  await expect(page.getByRole('tab', { name: t('catalog.mediaTypeFilter.all') })).toBeVisible();
  await captureScreen('watchlist');
  await page.getByRole('tab', { name: t('catalog.mediaTypeFilter.other') }).tap();
  await captureScreen('watchlist-none-of-type');
  await getButtonContaining(page, t('common.back')).tap();

  await getButtonContaining(page, `${t('favorites.title')}:`).tap();
  await expect(page.getByText(t('favorites.allDownloaded'), { exact: true })).toBeVisible();
  await captureScreen('favorites');
  await page.getByRole('searchbox').fill('zzz');
  await expect(page.getByText(t('catalog.noMatches'))).toBeVisible();
  await captureScreen('favorites-no-matches');
  await page.getByRole('searchbox').clear();
  await updateDevice(page, { permissions: { foreground: 'denied' } });
  await page.getByRole('tab', { name: t('favorites.sort.distance') }).tap();
  await page.getByRole('checkbox', { name: t('favorites.groupByCity') }).tap();
  await expect(page.getByText(t('favorites.noPosition'))).toBeVisible();
  await captureScreen('favorites-no-position');
  await app.setOffline(true);
  await page.getByRole('tab', { name: t('favorites.sort.name') }).tap();
  await getButtonContaining(page, t('favorites.remove')).first().tap();
  await captureScreen('favorites-offline');
  await getButtonContaining(page, t('common.back')).tap();
  await captureScreen('me-offline');
});

test('profile editor', async ({ app, page, t, captureScreen }) => {
  await app.openAsMember('/me/edit', { displayName: 'Alex', profile: PROFILE });
  await pickPhotos(getButtonContaining(page, t('profile.addPhoto')));
  await expect(getButtonContaining(page, t('profile.removePhoto'))).toBeVisible();
  await captureScreen('edit-profile');

  const uploadRoute = new Promise((resolve) => page.route(UPLOAD_URL_PATTERN, resolve));
  await getButtonContaining(page, t('common.save')).tap();
  await uploadRoute;
  await captureScreen('edit-profile-uploading');
  await (await uploadRoute).abort();
  await expect(page.getByText(t('errors.upload_failed'))).toBeVisible();
  await captureScreen('edit-profile-upload-failed');

  await app.setOffline(true);
  await getButtonContaining(page, t('profile.removePhoto')).tap();
  await page.getByRole('textbox', { name: t('profile.name') }).fill('A');
  await getButtonContaining(page, t('common.save')).tap();
  await captureScreen('edit-profile-offline');
});
