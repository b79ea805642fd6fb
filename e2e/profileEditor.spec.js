import { expect, test } from './support/fixtures.js';
import { getButton } from './support/locators.js';
import { createPhoto, pickPhotos, readUpload, UPLOAD_URL_PATTERN } from './support/photos.js';
import { readDocument } from './support/stack.js';

const GPS_LATITUDE_HEX = '00000033000000010000001e000000010000001400000001'; // 51° 30′ 20″
const EXIF_SEGMENT = Buffer.from(
  [
    'ffe10064457869660000', // APP1 marker, segment length and "Exif"
    '4d4d002a000000080002', // big-endian TIFF header and two entries
    '011200030000000100060000', // Orientation: rotate 90° clockwise
    '88250004000000010000002600000000', // offset of the GPS directory
    '000200010002000000024e000000', // two entries; GPSLatitudeRef
    '00020005000000030000004400000000', // offset of GPSLatitude
    GPS_LATITUDE_HEX,
  ].join(''),
  'hex',
);

function insertExifSegment({ buffer, ...file }) {
  return {
    ...file,
    buffer: Buffer.concat([buffer.subarray(0, 2), EXIF_SEGMENT, buffer.subarray(2)]),
  };
}

async function saveProfile(app, uid) {
  await getButton(app.page, 'Save').tap();
  await expect(getButton(app.page, 'Edit profile')).toBeVisible();
  await app.waitForEmptyQueue();
  return readProfile(uid);
}

function readProfile(uid) {
  return readDocument(`profiles/${uid}`);
}

function measureImage(page, bytes) {
  return page.evaluate(async (base64) => {
    const image = Object.assign(new Image(), { src: `data:image/jpeg;base64,${base64}` });
    await image.decode();
    return [image.width, image.height];
  }, bytes.toString('base64'));
}

test('stores an avatar upright, resized and without its GPS tag, and deletes replaced files', async ({
  app,
  page,
}) => {
  const { uid } = await app.openAsMember('/me');
  await getButton(page, 'Edit profile').tap();
  const photo = insertExifSegment(await createPhoto(page, { width: 2560, height: 640 }));
  await pickPhotos(getButton(page, 'Add photo'), photo);
  const { avatar_url: firstUrl } = await saveProfile(app, uid);
  expect(firstUrl).toMatch(`memory://files/users/${uid}/avatars/`);
  const storedBytes = await readUpload(firstUrl);
  expect(storedBytes.includes('Exif')).toBe(false);
  expect(storedBytes.includes(GPS_LATITUDE_HEX, 'hex')).toBe(false);
  expect(await measureImage(page, storedBytes)).toEqual([512, 2048]);

  await getButton(page, 'Edit profile').tap();
  await pickPhotos(getButton(page, 'Change photo'));
  const { avatar_url: secondUrl } = await saveProfile(app, uid);
  await expect.poll(() => readUpload(firstUrl)).toBeNull();
  expect(await readUpload(secondUrl)).not.toBeNull();

  await getButton(page, 'Edit profile').tap();
  await getButton(page, 'Remove photo').tap();
  expect(await saveProfile(app, uid)).toMatchObject({ avatar_url: null });
  await expect.poll(() => readUpload(secondUrl)).toBeNull();
});

test('validates the name, asks before discarding, and saves name and bio offline', async ({
  app,
  page,
}) => {
  const { uid } = await app.openAsMember('/me');
  await app.setOffline(true);
  await getButton(page, 'Edit profile').tap();
  await expect(getButton(page, 'Add photo')).toBeDisabled();
  await page.getByRole('textbox', { name: 'Name' }).fill(' Z ');
  await getButton(page, 'Save').tap();
  await expect(page.getByText('Use at least 2 characters.')).toBeVisible();

  await page.getByRole('textbox', { name: 'Name' }).fill('  Zoë   Martin ');
  await page.getByRole('textbox', { name: 'Bio' }).fill('Bridges & <b>stations</b>\n');
  await getButton(page, 'Back').tap();
  await getButton(page, 'Keep editing').tap();
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('heading', { name: 'Zoë Martin' })).toBeVisible();

  await app.setOffline(false);
  await app.waitForEmptyQueue();
  expect(await readProfile(uid)).toMatchObject({
    display_name: 'Zoë Martin',
    bio: 'Bridges & <b>stations</b>',
  });
});

test('keeps the photo while the media server is stopped or stalled, and uploads it afterwards', async ({
  app,
  page,
}) => {
  await page.clock.install();
  const { uid } = await app.openAsMember('/me');
  await getButton(page, 'Edit profile').tap();
  await page.getByRole('textbox', { name: 'Bio' }).fill('Night trains');
  await pickPhotos(getButton(page, 'Add photo'));
  const failureNotice = page.getByText('The photo couldn’t be uploaded.');

  await page.route(UPLOAD_URL_PATTERN, (route) => route.abort('connectionrefused'));
  await getButton(page, 'Save').tap();
  await expect(failureNotice).toBeVisible();
  await app.waitForEmptyQueue();
  expect(await readProfile(uid)).toMatchObject({ bio: 'Night trains', avatar_url: null });

  await page.route(UPLOAD_URL_PATTERN, () => {});
  await Promise.all([page.waitForRequest(UPLOAD_URL_PATTERN), getButton(page, 'Retry').tap()]);
  await expect(getButton(page, 'Uploading photo… 0%')).toBeDisabled();
  await page.clock.fastForward('00:30');
  await expect(failureNotice).toBeVisible();

  await page.unroute(UPLOAD_URL_PATTERN);
  const { avatar_url: avatarUrl } = await saveProfile(app, uid);
  expect(await measureImage(page, await readUpload(avatarUrl))).toEqual([640, 480]);
});
