import { DEV_BAR_HEIGHT } from '../../dev/panel/panelSize.js';
import baseConfig from '../../playwright.config.js';

function createProject(name, locale, width, height) {
  return { name, use: { locale, viewport: { width, height: height + DEV_BAR_HEIGHT } } };
}

export default {
  ...baseConfig,
  testDir: '.',
  testMatch: '*.capture.js',
  outputDir: '../../.cache/playwright',
  timeout: 300_000,
  projects: [
    createProject('en', 'en-IE', 390, 844),
    createProject('fr', 'fr-FR', 320, 640),
    createProject('ja', 'ja-JP', 320, 640),
  ],
};
