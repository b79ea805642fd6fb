import AxeBuilder from '@axe-core/playwright';
import { readTranslations } from '../../dev/i18n/readTranslations.js';
import { ROOT_DIRECTORY } from '../../dev/stack/environment.js';
import { createTranslator } from '../../functions/src/core/createTranslator.js';
import { test as base, expect } from '../support/fixtures.js';
import { getButton } from '../support/locators.js';

const messages = readTranslations();
const translate = createTranslator(messages);

const RAW_TEXT_PATTERN = new RegExp(
  `(?<![\\w@.])(${Object.keys(messages.en).join('|')})\\.[a-z]\\w+|\\{\\{|\\bundefined\\b|\\bNaN\\b`,
);
// Chromium and the Firestore SDK log these in the offline and error states that are captured,
// and the exported development build looks for a Metro server.
const NETWORK_LOG_PATTERN =
  /Failed to load resource|WebChannelConnection|Could not reach Cloud Firestore|WebSocket connection|Disconnected from Metro/;
const LOADING_TILE_SELECTOR = '.leaflet-tile:not([style*="opacity: 1"])';

function waitForImages() {
  return Promise.allSettled(
    [...document.images].map((image) => Object.assign(image, { loading: 'eager' }).decode()),
  );
}

export function getScreenshotPath(name) {
  return `${ROOT_DIRECTORY}screenshots/${name}.${base.info().project.name}.png`;
}

export const test = base.extend({
  /** The app's text in the language of the current project. */
  t: ({ locale }, provide) => provide((key, values) => translate(locale, key, values)),

  getButtonByKey: ({ page, t }, provide) => provide((key) => getButton(page, t(key))),

  /** Saves screenshots/<name>.<language>.png, and checks the screen's text and accessibility. */
  async captureScreen({ app, page }, provide, { project }) {
    const warnings = [];
    page.on('console', (message) => {
      if (
        ['warning', 'error'].includes(message.type()) &&
        !NETWORK_LOG_PATTERN.test(message.text())
      ) {
        warnings.push(message.text());
      }
    });
    await provide(async (name) => {
      if (await page.evaluate(() => navigator.onLine)) {
        await expect(page.locator(LOADING_TILE_SELECTOR)).toHaveCount(0, { timeout: 120_000 });
      }
      await page.evaluate(waitForImages);
      await app.saveScreenshot(getScreenshotPath(name));
      expect.soft(await page.getByTestId('app').innerText(), name).not.toMatch(RAW_TEXT_PATTERN);
      // Roles, labels and colors are the same in every language.
      if (project.name === 'en') {
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .include('[data-testid=app]')
          .analyze();
        const findings = violations
          .filter(({ impact }) => ['serious', 'critical'].includes(impact))
          .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
        expect.soft(findings, name).toEqual([]);
      }
    });
    expect([...new Set(warnings)]).toEqual([]);
  },
});

export { expect };
