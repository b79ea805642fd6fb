import { createMediaStore, UPLOAD_IDLE_TIMEOUT_MS } from '../../adapters/createMediaStore';
import { createAppError } from '../../core/errors';
import { createTestPhotoFiles } from '../../media/testing/createTestPhotoFiles';
import {
  advanceTime,
  createMemberBackend,
  createTestApp,
  TEST_UID,
} from '../../testing/createTestApp';
import { selectDrafts, selectOwnPosts } from './communitySelectors';
import { deleteDraft, publishDraft, saveDraft } from './draftActions';
import { selectPublishingProgress } from './publishingSlice';
import { createPostRecord } from './testing/createPostRecord';

const DRAFT_ID = 'draft-1';
const PHOTO_IDS = ['a', 'b', 'c'];
const DRAFT_FIELDS = { kind: 'story', text: 'Sunrise', photos: PHOTO_IDS.map((id) => ({ id })) };
const [URL_A, URL_B, URL_C] = PHOTO_IDS.map((id) => `users/${TEST_UID}/posts/${id}.jpg`);

/** `statusesByUrl` sets the reply to a PUT; null never replies. */
function installMediaServer() {
  const server = { statusesByUrl: {}, requestedUrls: [], removedUrls: [] };
  global.XMLHttpRequest = class {
    upload = {};
    status = 0;
    setRequestHeader() {}
    open(method, url) {
      this.url = url;
    }
    send() {
      server.requestedUrls.push(this.url);
      const { [this.url]: status = 200 } = server.statusesByUrl;
      if (status !== null) {
        this.status = status;
        this.onloadend();
      }
    }
    abort() {
      this.onloadend();
    }
  };
  return server;
}

async function createContext() {
  const mediaServer = installMediaServer();
  const backend = createMemberBackend({}, { terms_accepted_at: 1 });
  const publishPost = jest.fn(({ post_id: id, text, photos }) => {
    const fields = createPostRecord(1, TEST_UID, { id, text, photos });
    backend.applyServerChange({ operation: 'set', collection: 'posts', id, fields });
    return fields;
  });
  const handlers = {
    publishPost,
    createUploadUrl: ({ path }) => ({ upload_url: path, url: path }),
    removeUpload: ({ url }) => mediaServer.removedUrls.push(url),
  };
  backend.callFunction = async (name, data) => handlers[name]?.(data);
  const photoFiles = createTestPhotoFiles();
  PHOTO_IDS.forEach((id) => photoFiles.copies.set(`${TEST_UID}/${id}`, new Uint8Array(8)));
  const startApp = () =>
    createTestApp({ backend, photoFiles, mediaStore: createMediaStore({ backend }) });
  const app = await startApp();
  app.store.dispatch(saveDraft(DRAFT_ID, DRAFT_FIELDS));
  return { ...app, backend, mediaServer, photoFiles, publishPost, startApp };
}

/** Resolves to the error of publishDraft, if there is one. */
async function runPublish(store) {
  const outcome = store.dispatch(publishDraft(DRAFT_ID)).catch((error) => error);
  await advanceTime(UPLOAD_IDLE_TIMEOUT_MS);
  return outcome;
}

test.each([
  ['fails', 503],
  ['stalls', null],
])(
  'after an upload %s and a restart, a retry uploads only the missing photos',
  async (name, status) => {
    const { store, mediaServer, photoFiles, publishPost, startApp } = await createContext();
    mediaServer.statusesByUrl = { [URL_B]: status };
    expect(await runPublish(store)).toMatchObject({ details: { reason: 'upload_failed' } });
    expect(publishPost).not.toHaveBeenCalled();
    expect(selectPublishingProgress(store.getState(), DRAFT_ID)).toBeUndefined();

    mediaServer.statusesByUrl = {};
    const { store: restartedStore } = await startApp();
    expect(selectDrafts(restartedStore.getState())).toMatchObject([DRAFT_FIELDS]);
    expect(await runPublish(restartedStore)).toBeUndefined();
    expect(mediaServer.requestedUrls).toEqual([URL_A, URL_B, URL_B, URL_C]);
    expect(selectOwnPosts(restartedStore.getState())).toMatchObject([
      { photos: [URL_A, URL_B, URL_C] },
    ]);
    expect(selectDrafts(restartedStore.getState())).toEqual([]);
    expect(photoFiles.copies.size).toBe(0);
    expect(mediaServer.removedUrls).toEqual([]);
  },
);

test('reports progress, and ignores a second publishDraft while the first is pending', async () => {
  const { store, mediaServer } = await createContext();
  mediaServer.statusesByUrl = { [URL_B]: null };
  store.dispatch(publishDraft(DRAFT_ID));
  store.dispatch(publishDraft(DRAFT_ID));
  await advanceTime();
  expect(mediaServer.requestedUrls).toEqual([URL_A, URL_B]);
  expect(selectPublishingProgress(store.getState(), DRAFT_ID)).toEqual({
    uploadedCount: 1,
    photoCount: 3,
  });
});

test('keeps the draft and sends nothing while offline', async () => {
  const { store, setConnected, mediaServer } = await createContext();
  await setConnected(false);
  expect(await runPublish(store)).toMatchObject({ details: { reason: 'offline' } });
  expect(mediaServer.requestedUrls).toEqual([]);
  expect(selectDrafts(store.getState())).toMatchObject([DRAFT_FIELDS]);
});

test('retries a failed publishPost with the same post_id and no further upload', async () => {
  const { store, mediaServer, publishPost } = await createContext();
  const error = createAppError('deadline-exceeded', null, 'publishPost did not reply');
  publishPost.mockRejectedValueOnce(error);
  expect(await runPublish(store)).toBe(error);
  await runPublish(store);
  expect(publishPost.mock.calls).toMatchObject([[{ post_id: DRAFT_ID }], [{ post_id: DRAFT_ID }]]);
  expect(mediaServer.requestedUrls).toEqual([URL_A, URL_B, URL_C]);
});

test('completes the draft from the listener when the reply of publishPost is lost', async () => {
  const { store, publishPost } = await createContext();
  const createPost = publishPost.getMockImplementation();
  publishPost.mockImplementationOnce((data) => {
    createPost(data);
    throw createAppError('deadline-exceeded', null, 'publishPost did not reply');
  });
  expect(await runPublish(store)).toBeUndefined();
  expect(selectDrafts(store.getState())).toEqual([]);
  expect(selectOwnPosts(store.getState())).toHaveLength(1);
});

test('removes the upload of a photo that was dropped before the retry', async () => {
  const { store, mediaServer } = await createContext();
  mediaServer.statusesByUrl = { [URL_C]: 503 };
  await runPublish(store);
  store.dispatch(saveDraft(DRAFT_ID, { photos: [{ id: 'b' }] }));
  await runPublish(store);
  expect(selectOwnPosts(store.getState())).toMatchObject([{ photos: [URL_B] }]);
  expect(mediaServer.removedUrls).toEqual([URL_A]);
});

test('deleteDraft removes local copies at once, and uploads after reconnecting', async () => {
  const { store, setConnected, mediaServer, photoFiles } = await createContext();
  mediaServer.statusesByUrl = { [URL_C]: 503 };
  await runPublish(store);
  await setConnected(false);
  store.dispatch(deleteDraft(DRAFT_ID));
  await advanceTime();
  expect(photoFiles.copies.size).toBe(0);
  expect(mediaServer.removedUrls).toEqual([]);
  await setConnected(true);
  await advanceTime();
  expect(mediaServer.removedUrls).toEqual([URL_A, URL_B]);
});
