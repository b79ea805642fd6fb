import { resolveMemoryUrl } from '../../dev/fakeMedia/resolveMemoryUrl.js';
import { connectToStack } from '../../dev/stack/connectToStack.js';

export const UPLOAD_URL_PATTERN = /\/media\/files\/.*X-Amz-Signature=/;

function drawSunset({ width, height, hue }) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  const sky = context.createLinearGradient(0, 0, 0, height);
  sky.addColorStop(0, `hsl(${hue} 60% 25%)`);
  sky.addColorStop(1, `hsl(${hue + 110} 90% 65%)`);
  context.fillStyle = sky;
  context.fillRect(0, 0, width, height);
  context.fillStyle = '#ffe9b8';
  context.arc(width / 2, height * 0.65, Math.min(width, height) / 5, 0, 2 * Math.PI);
  context.fill();
  context.fillStyle = `hsl(${hue} 50% 12%)`;
  context.fillRect(0, height * 0.72, width, height);
  return canvas.toDataURL('image/jpeg').split(',')[1];
}

/** Returns a generated JPEG in the form that a file chooser accepts. */
export async function createPhoto(page, { width = 640, height = 480, hue = 270 } = {}) {
  const base64 = await page.evaluate(drawSunset, { width, height, hue });
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(base64, 'base64') };
}

/** Taps `button` and answers the picker that it opens with `files`, or with one generated photo. */
export async function pickPhotos(button, files) {
  const page = button.page();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button.tap()]);
  await chooser.setFiles(files ?? (await createPhoto(page)));
}

/** Resolves to the bytes stored at a memory:// URL, or to null when there is no such file. */
export async function readUpload(url) {
  const response = await fetch(resolveMemoryUrl(connectToStack().addresses, url));
  return response.ok ? Buffer.from(await response.arrayBuffer()) : null;
}
