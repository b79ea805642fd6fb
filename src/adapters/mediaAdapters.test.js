import { File, Paths } from 'expo-file-system';
import { createMediaStore, UPLOAD_IDLE_TIMEOUT_MS } from './createMediaStore';
import { createPhotoFiles } from './createPhotoFiles';

const BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

describe('createMediaStore', () => {
  const PATH = 'users/ana/posts/a.jpg';
  const REPLY = {
    upload_url: 'https://s3.setward.test/signed',
    url: 'https://media.setward.test/a.jpg',
  };
  const UPLOAD_ERROR = { code: 'unavailable', details: { reason: 'upload_failed' } };

  async function startUpload(options) {
    const request = {
      upload: {},
      open: jest.fn(),
      setRequestHeader: jest.fn(),
      send: jest.fn(),
      abort: jest.fn(() => finishRequest(0)),
    };
    const finishRequest = (status) => Object.assign(request, { status }).onloadend();
    global.XMLHttpRequest = jest.fn(() => request);
    const backend = { callFunction: jest.fn(async () => REPLY) };
    const outcome = createMediaStore({ backend })
      .upload(BYTES, PATH, options)
      .catch((error) => error);
    await jest.advanceTimersByTimeAsync(0);
    return { backend, request, finishRequest, outcome };
  }

  test('sends the signed number of bytes as the body, not a form part', async () => {
    const { backend, request, finishRequest, outcome } = await startUpload();
    finishRequest(200);
    expect(await outcome).toBe(REPLY.url);
    expect(backend.callFunction).toHaveBeenCalledWith('createUploadUrl', {
      path: PATH,
      byte_count: 4,
    });
    expect(request.open).toHaveBeenCalledWith('PUT', REPLY.upload_url);
    expect(request.setRequestHeader).toHaveBeenCalledWith('Content-Type', 'image/jpeg');
    expect(request.send).toHaveBeenCalledWith(BYTES);
  });

  test('rejects when the server refuses the upload', async () => {
    const { finishRequest, outcome } = await startUpload();
    finishRequest(403);
    expect(await outcome).toMatchObject(UPLOAD_ERROR);
  });

  test('aborts only after UPLOAD_IDLE_TIMEOUT_MS without progress', async () => {
    const onProgress = jest.fn();
    const { request, outcome } = await startUpload({ onProgress });
    jest.advanceTimersByTime(UPLOAD_IDLE_TIMEOUT_MS - 1);
    request.upload.onprogress({ loaded: 1 });
    jest.advanceTimersByTime(UPLOAD_IDLE_TIMEOUT_MS - 1);
    expect(onProgress).toHaveBeenCalledWith(0.25);
    expect(request.abort).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);
    expect(await outcome).toMatchObject(UPLOAD_ERROR);
  });
});

describe('createPhotoFiles', () => {
  test('keeps a copy after the cache is cleared, until it is removed', async () => {
    const photoFiles = createPhotoFiles();
    const cachedFile = new File(Paths.cache, 'a.jpg');
    cachedFile.create();
    cachedFile.write(BYTES);
    expect(await photoFiles.getSize(cachedFile.uri)).toBe(4);
    await photoFiles.saveCopy('ana', 'first', cachedFile.uri);
    await photoFiles.saveCopy('ana', 'second', cachedFile.uri);
    cachedFile.delete();

    await photoFiles.removeCopy('ana', 'first');
    await photoFiles.removeCopy('ana', 'first');
    await expect(photoFiles.readCopy('ana', 'first')).rejects.toThrow();
    expect(await createPhotoFiles().readCopy('ana', 'second')).toEqual(BYTES);
    await photoFiles.removeAllCopies('ana');
    await expect(photoFiles.readCopy('ana', 'second')).rejects.toThrow();
  });
});
