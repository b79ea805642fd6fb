import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_PHOTO_BYTES } from '@setward/domain/media';
import { createMediaStore } from '../adapters/createMediaStore.js';
import { parseSettings } from '../settings.js';
import { createMemberDocuments } from '../testing/createMemberDocuments.js';
import { createTestServices, runCallable } from '../testing/createTestServices.js';
import { MEDIA_PUBLIC_URL, startMediaServer } from '../testing/startMediaServer.js';
import { onProfileUpdated } from './onProfileUpdated.js';
import { createUploadUrl, removeUpload, UPLOAD_LIMIT } from './uploads.js';

const OWN_PATH = 'users/ana/posts/photo-1.jpg';

async function createContext(testContext, status = 204) {
  const { mediaServer, mediaStore } = await startMediaServer(
    testContext,
    () => ({ status }),
    '/bucket',
  );
  return {
    services: createTestServices({ mediaStore }),
    getRequestLines: () => mediaServer.requests.map(({ method, url }) => `${method} ${url}`),
  };
}

function requestUpload(services, path, { uid = 'ana', byteCount = 290 } = {}) {
  return runCallable(createUploadUrl, services, { path, byte_count: byteCount }, { uid });
}

function assertReason(promise, expectedReason) {
  return assert.rejects(promise, (error) => error.details.reason === expectedReason);
}

test('createUploadUrl signs the length and type, and no checksum', async (testContext) => {
  const { services } = await createContext(testContext);
  const reply = await requestUpload(services, OWN_PATH);
  const { pathname, searchParams } = new URL(reply.upload_url);
  assert.equal(reply.url, `${MEDIA_PUBLIC_URL}/${OWN_PATH}`);
  assert.equal(pathname, `/bucket/${OWN_PATH}`);
  assert.equal(searchParams.get('X-Amz-SignedHeaders'), 'content-length;content-type;host');
  assert.equal(searchParams.get('X-Amz-Expires'), '300');
  assert.doesNotMatch(reply.upload_url, /checksum/i);
});

test('createUploadUrl rejects a foreign path, a malformed path and an invalid size', async (testContext) => {
  const { services } = await createContext(testContext);
  await assertReason(requestUpload(services, OWN_PATH, { uid: null }), 'sign_in_required');
  await assertReason(requestUpload(services, OWN_PATH, { uid: 'an' }), 'not_allowed');
  for (const path of [
    'users/ana/../ben/posts/a.jpg',
    'users/ana/posts/a.html',
    'users/ana/posts/a.jpg?acl',
    '',
  ]) {
    await assertReason(requestUpload(services, path), 'invalid_input');
  }
  for (const byteCount of [0, MAX_PHOTO_BYTES + 1]) {
    await assertReason(requestUpload(services, OWN_PATH, { byteCount }), 'invalid_input');
  }
});

test('only a curator writes to the catalog directory', async (testContext) => {
  const { services, getRequestLines } = await createContext(testContext);
  await createMemberDocuments(services, 'ana');
  await createMemberDocuments(services, 'camille', { user: { role: 'curator' } });
  await assertReason(requestUpload(services, 'catalog/a.jpg'), 'not_allowed');
  const { url } = await requestUpload(services, 'catalog/a.jpg', { uid: 'camille' });
  await assertReason(runCallable(removeUpload, services, { url }, { uid: 'ana' }), 'not_allowed');
  await runCallable(removeUpload, services, { url }, { uid: 'camille' });
  assert.deepEqual(getRequestLines(), ['DELETE /bucket/catalog/a.jpg']);
});

test('createUploadUrl is rate limited per user', async (testContext) => {
  const { services } = await createContext(testContext);
  for (let count = 0; count < UPLOAD_LIMIT.maxCount; count += 1) {
    await requestUpload(services, OWN_PATH);
  }
  await assertReason(requestUpload(services, OWN_PATH), 'rate_limited');
  await requestUpload(services, 'users/ben/posts/a.jpg', { uid: 'ben' });
  services.clock.nowMs += UPLOAD_LIMIT.windowMs;
  await requestUpload(services, OWN_PATH);
});

test("removeUpload deletes only the caller's files", async (testContext) => {
  const { services, getRequestLines } = await createContext(testContext);
  const removeUrl = (url) => runCallable(removeUpload, services, { url }, { uid: 'ana' });
  for (const url of [
    `${MEDIA_PUBLIC_URL}/users/ben/posts/a.jpg`,
    `${MEDIA_PUBLIC_URL}/users/ana/posts/../../ben/posts/a.jpg`,
    `${MEDIA_PUBLIC_URL}.other.test/${OWN_PATH}`,
  ]) {
    await assertReason(removeUrl(url), 'not_allowed');
  }
  await removeUrl(`${MEDIA_PUBLIC_URL}/${OWN_PATH}`);
  assert.deepEqual(getRequestLines(), [`DELETE /bucket/${OWN_PATH}`]);
});

test("onProfileUpdated deletes only the profile's own previous avatar", async (testContext) => {
  const { services, getRequestLines } = await createContext(testContext);
  const toSnapshot = (path) => new Map([['avatar_url', path && `${MEDIA_PUBLIC_URL}/${path}`]]);
  for (const [previousPath, nextPath] of [
    [null, 'users/ana/avatars/a.jpg'],
    ['users/ana/avatars/a.jpg', 'users/ana/avatars/a.jpg'],
    ['users/ben/avatars/a.jpg', null],
    [OWN_PATH, null],
    ['users/ana/avatars/b.jpg', null],
  ]) {
    await onProfileUpdated.run(services, {
      params: { uid: 'ana' },
      data: { before: toSnapshot(previousPath), after: toSnapshot(nextPath) },
    });
  }
  assert.deepEqual(getRequestLines(), ['DELETE /bucket/users/ana/avatars/b.jpg']);
});

test("onProfileUpdated clears an avatar_url that is not the user's upload", async (testContext) => {
  const { services } = await createContext(testContext);
  await createMemberDocuments(services, 'ana');
  const reference = services.db.doc('profiles/ana');
  async function writeAvatarUrl(url) {
    const before = await reference.get();
    await reference.update({ avatar_url: url });
    return { params: { uid: 'ana' }, data: { before, after: await reference.get() } };
  }
  async function assertUrlAfterEvent(event, expectedUrl) {
    await onProfileUpdated.run(services, event);
    assert.equal((await reference.get()).get('avatar_url'), expectedUrl);
  }

  const otherHostEvent = await writeAvatarUrl('https://other.test/users/ana/avatars/a.jpg');
  await assertUrlAfterEvent(otherHostEvent, null);
  await assertUrlAfterEvent(
    await writeAvatarUrl(`${MEDIA_PUBLIC_URL}/users/ben/avatars/a.jpg`),
    null,
  );

  const ownUrl = `${MEDIA_PUBLIC_URL}/users/ana/avatars/a.jpg`;
  await assertUrlAfterEvent(await writeAvatarUrl(ownUrl), ownUrl);
  await assertUrlAfterEvent(otherHostEvent, ownUrl);
});

test('removeUserFiles rejects when the server refuses the listing', async (testContext) => {
  const { services } = await createContext(testContext, 403);
  await assert.rejects(services.mediaStore.removeUserFiles('ana'), /returned 403/);
});

test('createUploadUrl replies with media_unavailable when the settings are missing', async () => {
  const services = createTestServices({ mediaStore: createMediaStore(parseSettings({})) });
  await assertReason(requestUpload(services, OWN_PATH), 'media_unavailable');
  await assert.doesNotReject(services.mediaStore.removeUserFiles('ana'));
});
