import { randomUUID } from 'node:crypto';
import { getRelationId } from '@setward/domain/records';
import { connectToStack } from '../dev/stack/connectToStack.js';
import { getLocationIdByName } from './support/catalog.js';
import { createPost, findPost } from './support/community.js';
import { createTestAccount } from './support/createAppDriver.js';
import { expect, test } from './support/fixtures.js';
import { getFirstButton } from './support/locators.js';
import { createPhoto, pickPhotos, readUpload, UPLOAD_URL_PATTERN } from './support/photos.js';
import { findDocuments } from './support/stack.js';

const MAVORA_LAKES_ID = getLocationIdByName('Mavora Lakes');

function createFollow(follower_id, followee_id) {
  return connectToStack()
    .db.doc(`follows/${getRelationId(follower_id, followee_id)}`)
    .set({ follower_id, followee_id, created_at: new Date() });
}

test('acceptance check 8: a post of a followed user appears in Following', async ({
  app,
  page,
  otherApp,
}) => {
  const text = `Found the bench ${randomUUID()}`;
  const author = await otherApp.openAsMember('/community', { displayName: 'Blake' });
  await app.openAsMember(`/profiles/${author.uid}`);
  await getFirstButton(page, 'Follow').tap();
  await expect(getFirstButton(page, '1 Follower')).toBeVisible();
  await getFirstButton(page, 'Back').tap();
  await page.getByRole('tab', { name: 'Community' }).tap();
  await page.getByRole('tab', { name: 'Following' }).tap();
  await expect(page.getByText('People to follow')).toBeVisible();

  await getFirstButton(otherApp.page, 'New post').tap();
  await otherApp.page.getByRole('radio', { name: 'Story' }).tap();
  await otherApp.page.getByLabel('Your story').fill(text);
  await getFirstButton(otherApp.page, 'Publish').tap();
  await getFirstButton(otherApp.page, 'Accept and publish').tap();

  await expect(findPost(otherApp.page, text)).toBeVisible();
  await expect(findPost(page, text)).toContainText('Blake');
  await connectToStack().db.doc(`profiles/${author.uid}`).update({ display_name: 'Morgan' });
  await expect(findPost(page, text)).toContainText('Morgan');
});

test('acceptance check 9: a block hides posts and disables Follow', async ({
  app,
  page,
  otherApp,
}) => {
  const text = `Sunrise at the gate ${randomUUID()}`;
  const blocker = await app.openAsMember('/me');
  const blocked = await otherApp.openAsMember(`/profiles/${blocker.uid}`, { displayName: 'Blake' });
  await getFirstButton(otherApp.page, 'Follow').tap();
  await expect(getFirstButton(otherApp.page, '1 Follower')).toBeVisible();
  await createFollow(blocker.uid, blocked.uid);
  await createPost(blocked.uid, { text });
  await page.getByRole('tab', { name: 'Community' }).tap();
  await page.getByRole('tab', { name: 'Recent' }).tap();
  await expect(findPost(page, text)).toContainText('Blake');

  await page.getByRole('tab', { name: 'Following' }).tap();
  await expect(findPost(page, text)).toContainText('Blake');
  await findPost(page, text).getByLabel('Post options').tap();
  await getFirstButton(page, 'Block Blake').tap();
  await getFirstButton(page, 'Block').tap();
  await expect(findPost(page, text)).toBeHidden();
  await expect(getFirstButton(otherApp.page, 'Follow')).toBeDisabled();
  await expect(getFirstButton(otherApp.page, '0 Followers')).toBeVisible();
  await expect.poll(() => findDocuments('follows', 'follower_id', blocker.uid)).toEqual([]);

  // Offline, Recent shows the page that was cached before the block.
  await app.setOffline(true);
  await page.getByRole('tab', { name: 'Recent' }).tap();
  await expect(page.getByRole('article').first()).toBeVisible();
  await expect(findPost(page, text)).toBeHidden();

  await app.setOffline(false);
  await page.goto('/settings/blocked');
  await getFirstButton(page, 'Unblock').tap();
  await expect(getFirstButton(otherApp.page, 'Follow')).toBeEnabled();
});

test('a guest pages through Recent, and a new post does not move the list', async ({ page }) => {
  const text = `Just arrived ${randomUUID()}`;
  await page.goto('/community');
  await page.getByRole('article').first().hover();
  // The seed puts this post on the second page.
  const snapshot = await connectToStack().db.doc('posts/sample-post-22').get();
  const oldPost = findPost(page, snapshot.get('text').slice(0, 12));
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(oldPost).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await oldPost.scrollIntoViewIfNeeded();
  const expectedBox = await oldPost.boundingBox();

  await createPost((await createTestAccount()).uid, {
    text,
    photos: ['memory://artwork/castle/dusk.svg'],
  });
  await expect(getFirstButton(page, 'Show new posts')).toBeVisible();
  expect(await oldPost.boundingBox()).toEqual(expectedBox);
  // A post of a parallel test can bring up the button before this one has arrived.
  await expect(async () => {
    if (await getFirstButton(page, 'Show new posts').isVisible()) {
      await getFirstButton(page, 'Show new posts').tap();
    }
    await expect(findPost(page, text)).toBeVisible({ timeout: 1000 });
  }).toPass();
  await findPost(page, text).getByRole('button', { name: /photo/ }).tap();
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('a draft survives a failed upload and a restart, and is posted once', async ({
  app,
  page,
}) => {
  const text = `Bring insect repellent ${randomUUID()}`;
  let uploadCount = 0;
  await page.route(UPLOAD_URL_PATTERN, (route) => {
    uploadCount += 1;
    return uploadCount === 2 ? route.abort() : route.continue();
  });
  const { uid } = await app.openAsMember(`/locations/${MAVORA_LAKES_ID}`, {
    user: { terms_accepted_at: new Date() },
  });
  await getFirstButton(page, 'Write a recommendation').tap();
  await page.getByLabel('Your tip').fill(text);
  await getFirstButton(page, 'Publish').tap();
  await expect(page.getByText('Give it 1 to 5 stars.')).toBeVisible();
  await page.getByRole('radio', { name: '4 stars' }).tap();
  const files = [await createPhoto(page), await createPhoto(page, { hue: 120 })];
  await pickPhotos(getFirstButton(page, 'Add photos'), files);
  await expect(getFirstButton(page, 'Remove photo 2')).toBeEnabled();
  await getFirstButton(page, 'Publish').tap();
  await expect(page.getByText('Your post is kept as a draft.')).toBeVisible();

  await app.setOffline(true);
  await page.goto('/me/posts');
  await page.getByText(text).tap();
  await expect(getFirstButton(page, 'Remove photo 2')).toBeVisible();
  await expect(page.getByText('You can publish once you’re back online.')).toBeVisible();
  await expect(getFirstButton(page, 'Publish')).toBeDisabled();

  // The request succeeds and its reply is lost.
  await page.route('**/publishPost', (route) => route.fetch().then(() => route.abort()));
  await app.setOffline(false);
  await getFirstButton(page, 'Publish').tap();
  await expect(findPost(page, text)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Drafts' })).toBeHidden();
  const posts = await findDocuments('posts', 'author_id', uid);
  expect(posts).toMatchObject([{ rating: 4, location_id: MAVORA_LAKES_ID }]);
  expect(uploadCount).toBe(3);
  const readUploads = () => Promise.all(posts[0].photos.map(readUpload));
  expect(await readUploads()).toEqual([expect.any(Buffer), expect.any(Buffer)]);

  await findPost(page, text).getByRole('link', { name: 'Mavora Lakes' }).tap();
  await expect(page.getByText('1 rating')).toBeVisible();
  await findPost(page, text).getByLabel('Post options').tap();
  await getFirstButton(page, 'Delete post').tap();
  await expect(findPost(page, text)).toBeHidden();
  await expect.poll(readUploads).toEqual([null, null]);
});

test('the third reporter hides a post, and a repeated report counts once', async ({
  app,
  page,
}) => {
  const text = `Cheap tickets ${randomUUID()}`;
  const author = await createTestAccount();
  const postId = await createPost(author.uid, { text });
  await app.openAsMember(`/profiles/${author.uid}`);
  for (const name of [/^Spam/, /^Offensive/]) {
    await findPost(page, text).getByLabel('Post options').tap();
    await getFirstButton(page, 'Report post').tap();
    await getFirstButton(page, name).tap();
    await app.waitForEmptyQueue();
    expect(await page.getByText('A change couldn’t be saved.').count()).toBe(0);
  }
  const reports = await findDocuments('reports', 'target_id', postId);
  expect(reports).toMatchObject([{ reason: 'spam', state: 'open' }]);

  for (const { uid } of await Promise.all([createTestAccount(), createTestAccount()])) {
    await connectToStack()
      .db.doc(`reports/${getRelationId(uid, postId)}`)
      .set({ ...reports[0], reporter_id: uid });
  }
  await expect(findPost(page, text)).toBeHidden();
});
