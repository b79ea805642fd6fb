import assert from 'node:assert/strict';
import { createServer } from 'node:http';
import { test } from 'node:test';
import express from 'express';
import { createMediaStore } from '../../functions/src/adapters/createMediaStore.js';
import { parseSettings } from '../../functions/src/settings.js';
import { listenOnLoopback } from '../../functions/src/testing/listenOnLoopback.js';
import { createBucketRouter } from './createBucketRouter.js';

const BYTE_COUNT = 290;

async function startBucket(testContext) {
  const application = express();
  const port = await listenOnLoopback(testContext, createServer(application));
  const bucketUrl = `http://127.0.0.1:${port}/bucket`;
  const settings = parseSettings({
    MEDIA_ENDPOINT: bucketUrl,
    MEDIA_PUBLIC_URL: bucketUrl,
    MEDIA_ACCESS_KEY_ID: 'key-id',
    MEDIA_SECRET_ACCESS_KEY: 'secret',
  });
  application.use('/bucket', createBucketRouter(settings, { pageSize: 2 }));
  return createMediaStore(settings);
}

async function putFile(uploadUrl, byteCount = BYTE_COUNT, type = 'image/jpeg') {
  const body = new Blob([new Uint8Array(byteCount)], { type });
  return (await fetch(uploadUrl, { method: 'PUT', body })).status;
}

test('a presigned URL accepts only its signed path, length and type', async (testContext) => {
  const mediaStore = await startBucket(testContext);
  const { uploadUrl, url } = await mediaStore.signUpload('users/ana/posts/a.jpg', BYTE_COUNT);
  assert.equal(await putFile(uploadUrl, BYTE_COUNT + 1), 403);
  assert.equal(await putFile(uploadUrl, BYTE_COUNT, 'text/html'), 403);
  assert.equal(await putFile(uploadUrl.replace('/ana/', '/ben/')), 403);
  assert.equal((await fetch(url)).status, 404);
  assert.equal(await putFile(uploadUrl), 200);
  assert.equal((await (await fetch(url)).blob()).size, BYTE_COUNT);
});

test("removeUserFiles deletes every page of one user's files", async (testContext) => {
  const mediaStore = await startBucket(testContext);
  const ownPaths = [...'abcde'].map((id) => `users/ana/posts/${id}.jpg`);
  const otherPaths = ['users/anabel/avatars/a.jpg', 'catalog/a.jpg'];
  const uploads = await Promise.all(
    [...ownPaths, ...otherPaths].map((path) => mediaStore.signUpload(path, BYTE_COUNT)),
  );
  await Promise.all(uploads.map(({ uploadUrl }) => putFile(uploadUrl)));

  await mediaStore.removeUserFiles('ana');

  const statuses = await Promise.all(uploads.map(async ({ url }) => (await fetch(url)).status));
  assert.deepEqual(statuses, [404, 404, 404, 404, 404, 200, 200]);
});
