import { MAX_PHOTO_DIMENSION_PIXELS, PHOTO_CONTENT_TYPE } from '@setward/domain/media';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const PHOTO_OPTIONS = { format: SaveFormat.JPEG, compress: 0.82 };
const PREVIEW_OPTIONS = { format: SaveFormat.JPEG, compress: 0.6, base64: true };
const PREVIEW_DIMENSION_PIXELS = 480;

/**
 * Re-encodes the image at `uri` from its pixels, which drops every metadata tag, GPS included.
 * Resolves to `{ uri, width, height, previewUri }`, where `previewUri` is a small data URL.
 */
export async function encodePhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  const nativeObjects = [context];

  async function renderImage() {
    const image = await context.renderAsync();
    nativeObjects.push(image);
    return image;
  }

  // The decoded image is measured, because some pickers report width and height swapped.
  async function downscaleImage(image, maxDimensionPixels) {
    const scale = maxDimensionPixels / Math.max(image.width, image.height);
    if (scale >= 1) {
      return image;
    }
    const scaleLength = (pixels) => Math.max(1, Math.round(pixels * scale));
    context.resize({ width: scaleLength(image.width), height: scaleLength(image.height) });
    return renderImage();
  }

  try {
    const image = await downscaleImage(await renderImage(), MAX_PHOTO_DIMENSION_PIXELS);
    const file = await image.saveAsync(PHOTO_OPTIONS);
    const preview = await downscaleImage(image, PREVIEW_DIMENSION_PIXELS);
    const { base64 } = await preview.saveAsync(PREVIEW_OPTIONS);
    return { ...file, previewUri: `data:${PHOTO_CONTENT_TYPE};base64,${base64}` };
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}
