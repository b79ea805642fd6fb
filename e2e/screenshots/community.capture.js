import { connectToStack } from '../../dev/stack/connectToStack.js';
import { TOWER_BRIDGE_ID } from '../support/catalog.js';
import { createPost, findPost } from '../support/community.js';
import { createTestAccount } from '../support/createAppDriver.js';
import { getFirstButton } from '../support/locators.js';
import { createPhoto, pickPhotos, UPLOAD_URL_PATTERN } from '../support/photos.js';
import { expect, test } from './fixtures.js';

test('feeds and profiles', async ({ app, page, t, captureScreen }) => {
  const { uid } = await app.openAsMember('/community?feed=following');
  await expect(page.getByText('Mika Tanaka')).toBeVisible();
  await captureScreen('community-suggestions');
  const profileRow = getFirstButton(page, /^Mika Tanaka/).locator('..');
  await getFirstButton(profileRow, t('community.follow.follow')).tap();
  await expect(findPost(page, 'broomstick lawn')).toContainText('Mika');
  await captureScreen('community-following');

  await findPost(page, 'broomstick lawn').getByLabel(t('community.post.options')).tap();
  await page.getByText(t('community.post.report')).tap();
  await captureScreen('community-report');

  await page.goto('/community/people');
  await expect(getFirstButton(page, t('community.follow.unfollow'))).toBeVisible();
  await captureScreen('community-people');

  await page.goto('/community/rules');
  await expect(page.getByText(t('community.rules.heading.respect'))).toBeVisible();
  await captureScreen('community-rules-page');

  await page.goto('/profiles/missing');
  await expect(page.getByText(t('community.profile.missing'))).toBeVisible();
  await captureScreen('community-profile-missing');

  const blocker = await createTestAccount({
    displayName: 'Maximiliana Featherstonehaugh-Villanueva',
    profile: { bio: 'Location scout by day. '.repeat(8) },
  });
  await connectToStack()
    .db.doc(`blocks/${blocker.uid}_${uid}`)
    .set({ blocker_id: blocker.uid, blocked_id: uid, created_at: new Date() });
  await page.goto(`/profiles/${blocker.uid}`);
  await expect(page.getByText(t('community.follow.unavailable'))).toBeVisible();
  await captureScreen('community-profile-unavailable');
  await getFirstButton(page, `0 ${t('community.stat.followers', { count: 0 })}`).tap();
  await expect(page.getByText(t('community.follow.empty.followers'))).toBeVisible();
  await captureScreen('community-followers-empty');

  await page.goto('/profiles/sample-oliver');
  await expect(findPost(page, 'A Bond finale')).toContainText('Oliver');
  await captureScreen('community-profile');
  await getFirstButton(page, t('common.moreActions')).tap();
  await page.getByText(t('community.block.menu', { name: 'Oliver Hale' })).tap();
  await captureScreen('community-block');
  await getFirstButton(page, t('community.block.confirm')).tap();
  await captureScreen('community-profile-blocked');

  await page.goto('/settings/blocked');
  await expect(page.getByText('Oliver Hale')).toBeVisible();
  await captureScreen('community-blocked-users');
  await getFirstButton(page, t('community.block.unblock')).tap();
  await captureScreen('community-blocked-users-empty');

  await page.goto('/profiles/sample-lucia/followers');
  await expect(page.getByText('Mika Tanaka').last()).toBeVisible();
  await captureScreen('community-followers');

  await page.goto(`/locations/${TOWER_BRIDGE_ID}`);
  await expect(findPost(page, 'Waited forty minutes')).toContainText('Alex');
  await page
    .getByRole('heading', { name: t('community.location.title') })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await captureScreen('community-location-section');

  await page.goto(`/locations/${TOWER_BRIDGE_ID}/posts`);
  await expect(findPost(page, 'Waited forty minutes')).toContainText('Alex');
  await captureScreen('community-location-posts');

  await page.goto('/community?feed=following');
  await expect(findPost(page, 'broomstick lawn')).toBeVisible();
  await app.setOffline(true);
  await page.getByRole('tab', { name: t('community.feed.name.recent') }).tap();
  await expect(page.getByText(t('errors.offline'))).toBeVisible();
  await captureScreen('community-offline');
  await app.setOffline(false);
  await expect(findPost(page, 'broomstick lawn')).toContainText('Mika');
  await captureScreen('community');

  const postId = await createPost(blocker.uid, { text: 'Just reached the castle.' });
  await expect(getFirstButton(page, t('community.feed.newPosts'))).toBeVisible();
  await captureScreen('community-new-posts');
  await connectToStack().db.doc(`posts/${postId}`).delete();
});

test('compose and own posts', async ({ app, page, t, captureScreen }) => {
  const { uid } = await app.openAsMember('/me/posts');
  await expect(page.getByText(t('community.mine.empty'))).toBeVisible();
  await captureScreen('community-my-posts-empty');
  await getFirstButton(page, t('community.compose.open')).tap();
  await captureScreen('community-compose-empty');
  const files = [await createPhoto(page), await createPhoto(page, { hue: 190 })];
  await pickPhotos(getFirstButton(page, t('community.compose.addPhotos')), files);
  await expect(
    getFirstButton(page, t('community.compose.removePhoto', { position: 2 })),
  ).toBeVisible();
  await page.getByRole('radio', { name: t('community.kind.recommendation') }).tap();
  await getFirstButton(page, t('community.compose.publish')).tap();
  await expect(page.getByText(t('community.compose.ratingRequired'))).toBeVisible();
  await captureScreen('community-compose-invalid');

  await getFirstButton(page, t('community.compose.choose.location')).tap();
  await page.getByRole('dialog').getByRole('searchbox').fill('alnwick');
  await page.getByRole('dialog').getByText('Alnwick Castle').tap();
  await page.getByRole('radio', { name: t('community.rating.stars', { count: 4 }) }).tap();
  await page.getByRole('textbox').fill('Go early and start with the outer bailey.');
  await captureScreen('community-compose');

  const uploadRoute = new Promise((resolve) => page.route(UPLOAD_URL_PATTERN, resolve));
  await getFirstButton(page, t('community.compose.publish')).tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('community-rules');
  await getFirstButton(page, t('community.rules.accept')).tap();
  const route = await uploadRoute;
  await captureScreen('community-compose-uploading');
  await route.abort();
  await expect(page.getByText(t('errors.upload_failed'))).toBeVisible();
  await captureScreen('community-compose-error');

  await createPost(uid, { text: 'Cheap tickets at my shop!', state: 'hidden' });
  await app.setOffline(true);
  await expect(page.getByText(t('community.compose.offline'))).toBeVisible();
  await captureScreen('community-compose-offline');
  await app.setOffline(false);
  await getFirstButton(page, t('common.back')).tap();
  await expect(page.getByText(t('community.post.hidden'))).toBeVisible();
  await captureScreen('community-my-posts');
  await page.goto('/community');
  await expect(findPost(page, 'broomstick lawn')).toContainText('Mika');
  await captureScreen('community-draft-count');
});
