import { MAX_PHOTO_BYTES, MAX_PHOTO_MEGABYTES } from '@setward/domain/media';
import { createAppError } from '../core/errors';

const HEIC_BRANDS = ['heic', 'heix', 'heim', 'heis', 'hevc', 'hevx', 'mif1', 'msf1'];
const SIGNATURES = [
  { offset: 0, text: '\xff\xd8\xff' },
  { offset: 0, text: '\x89PNG' },
  ...HEIC_BRANDS.map((brand) => ({ offset: 4, text: `ftyp${brand}` })),
];
const HEADER_BYTE_COUNT = 12;

/** Checks the file itself, because the picker's size can be missing and its type can be wrong. */
export async function validatePhoto(photoFiles, uri) {
  const byteCount = await photoFiles.getSize(uri);
  if (byteCount > MAX_PHOTO_BYTES) {
    throw createAppError(
      'invalid-argument',
      'photo_too_large',
      `The photo must have at most ${MAX_PHOTO_BYTES} bytes, received ${byteCount}`,
      { megabytes: MAX_PHOTO_MEGABYTES },
    );
  }
  const bytes = await photoFiles.readBytes(uri);
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_BYTE_COUNT));
  if (!SIGNATURES.some(({ offset, text }) => header.startsWith(text, offset))) {
    throw createAppError(
      'invalid-argument',
      'photo_type_unsupported',
      'The file has no JPEG, PNG or HEIC signature',
    );
  }
}
