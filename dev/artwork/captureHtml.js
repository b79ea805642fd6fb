import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from '../stack/prerequisites.js';

/** Returns an `<img>` that shows `svgText` cropped to `width` x `height` pixels. */
export function createImageTag(svgText, width, height) {
  const source = `data:image/svg+xml;base64,${btoa(svgText)}`;
  return `<img src="${source}" width="${width}" height="${height}" style="display:block;object-fit:cover">`;
}

/** Renders each `{ html, width, height, outputPath }` to a PNG. Unpainted pixels are transparent. */
export async function captureHtml(captures) {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const { html, width, height, outputPath } of captures) {
      await page.setViewportSize({ width, height });
      await page.setContent(`<body style="margin:0">${html}</body>`);
      await page.screenshot({ path: outputPath, fullPage: true, omitBackground: true });
      console.log(outputPath);
    }
  } finally {
    await browser.close();
  }
}
