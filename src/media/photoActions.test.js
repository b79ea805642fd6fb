import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { showToast } from '../ui/toast';
import { discardPhotos, pickPhotos, uploadPhoto } from './photoActions';
import { createTestPhotoFiles } from './testing/createTestPhotoFiles';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('../ui/toast', () => ({ showToast: jest.fn() }));

const MEGABYTE = 1024 * 1024;
const HEADERS = { jpeg: '\xff\xd8\xff', png: '\x89PNG', heic: '\0\0\0\x18ftypheic', gif: 'GIF89a' };

let services;
let unreleasedObjects;

beforeEach(() => {
  jest.clearAllMocks();
  unreleasedObjects = new Set();
  services = {
    photoFiles: createTestPhotoFiles(),
    mediaStore: { upload: jest.fn(async (file, path) => `https://media.setward.test/${path}`) },
  };
});

function runThunk(thunk, { isOnline = true } = {}) {
  const state = { connectivity: { isOnline }, userData: { uid: 'ana' } };
  return thunk(jest.fn(), () => state, services);
}

function createNativeObject(members) {
  const nativeObject = { ...members, release: () => unreleasedObjects.delete(nativeObject) };
  unreleasedObjects.add(nativeObject);
  return nativeObject;
}

// An encoded file's bytes describe it, as in "jpeg 800x600".
function createManipulatorContext({ width = 800, height = 600, isCorrupt }) {
  let currentSize = { width, height };
  return createNativeObject({
    resize: (size) => (currentSize = size),
    async renderAsync() {
      if (isCorrupt) {
        throw new Error('The image cannot be decoded');
      }
      const size = currentSize;
      return createNativeObject({
        ...size,
        async saveAsync({ format }) {
          const bytes = Buffer.from(`${format} ${size.width}x${size.height}`);
          const uri = `file:///cache/${services.photoFiles.files.size}`;
          services.photoFiles.files.set(uri, bytes);
          return { ...size, uri, base64: bytes.toString('base64') };
        },
      });
    },
  });
}

function pickFiles(files, maxCount = 6) {
  const assets = files.map(({ format = 'jpeg', byteCount = 1000, assetFields }, index) => {
    const uri = `file:///${index}/a.jpg`;
    const bytes = Buffer.alloc(byteCount);
    bytes.write(HEADERS[format], 'latin1');
    services.photoFiles.files.set(uri, bytes);
    return { uri, fileName: 'a.jpg', mimeType: 'image/jpeg', ...assetFields };
  });
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  ImageManipulator.manipulate.mockImplementation((uri) =>
    createManipulatorContext(files[assets.findIndex((asset) => asset.uri === uri)]),
  );
  return runThunk(pickPhotos({ maxCount }));
}

function describeCopies(photos) {
  return photos.map(({ id }) => services.photoFiles.copies.get(`ana/${id}`).toString());
}

test.each(['jpeg', 'png', 'heic'])('re-encodes a small %s labelled as JPEG', async (format) => {
  expect(describeCopies(await pickFiles([{ format }]))).toEqual(['jpeg 800x600']);
  expect(showToast).not.toHaveBeenCalled();
});

test('resizes by the decoded dimensions when the picker reports them swapped', async () => {
  const photos = await pickFiles([
    { width: 3024, height: 4032, assetFields: { width: 4032, height: 3024 } },
    { width: 9000, height: 1 },
  ]);
  expect(describeCopies(photos)).toEqual(['jpeg 1536x2048', 'jpeg 2048x1']);
  expect(photos[0].uri).toBe(`data:image/jpeg;base64,${btoa('jpeg 360x480')}`);
});

test('checks the size limit when the picker reports no fileSize', async () => {
  const photos = await pickFiles(
    [11, 1, 10].map((megabytes) => ({ byteCount: megabytes * MEGABYTE, width: megabytes })),
  );
  expect(photos.map(({ width }) => width)).toEqual([1, 10]);
  expect(showToast.mock.lastCall[0]).toMatch('larger than 10 MB');
});

test.each([
  [{ format: 'gif' }, 'isn’t a JPEG, PNG or HEIC'],
  [{ byteCount: 0 }, 'isn’t a JPEG, PNG or HEIC'],
  [{ isCorrupt: true }, 'couldn’t be opened'],
])('refuses %j and keeps the other photo', async (file, expectedMessage) => {
  expect(await pickFiles([file, {}])).toHaveLength(1);
  expect(showToast.mock.lastCall[0]).toMatch(expectedMessage);
  expect(unreleasedObjects.size).toBe(0);
});

test('enforces maxCount, and opens no picker when it is 0', async () => {
  expect(await pickFiles([{}], 0)).toEqual([]);
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  expect(await pickFiles([{}, {}, {}], 2)).toHaveLength(2);
  expect(showToast.mock.lastCall[0]).toMatch('only 2 more photos');
});

test('returns no photo and shows no toast when the picker is canceled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await runThunk(pickPhotos({ maxCount: 1 }))).toEqual([]);
  expect(showToast).not.toHaveBeenCalled();
});

test("uploads the re-encoded bytes to the user's path, while online and not discarded", async () => {
  const [photo] = await pickFiles([{}]);
  expect(await runThunk(uploadPhoto(photo, 'posts'))).toBe(
    `https://media.setward.test/users/ana/posts/${photo.id}.jpg`,
  );
  expect(services.mediaStore.upload.mock.lastCall[0]).toEqual(Buffer.from('jpeg 800x600'));

  await expect(runThunk(uploadPhoto(photo, 'posts'), { isOnline: false })).rejects.toMatchObject({
    details: { reason: 'offline' },
  });
  await runThunk(discardPhotos([photo]));
  await expect(runThunk(uploadPhoto(photo, 'posts'))).rejects.toMatchObject({
    details: { reason: 'photo_missing' },
  });
});
