import { defineConfig } from '@playwright/test';
import { DEV_BAR_HEIGHT } from './dev/panel/panelSize.js';
import { TEST_ADDRESSES } from './dev/stack/environment.js';
import { getChromiumLaunchOptions } from './dev/stack/prerequisites.js';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  outputDir: '.cache/playwright',
  fullyParallel: true,
  workers: 2,
  timeout: 150_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: TEST_ADDRESSES.appUrl,
    viewport: { width: 390, height: 844 + DEV_BAR_HEIGHT },
    hasTouch: true,
    locale: 'en-IE',
    permissions: ['clipboard-read', 'clipboard-write', 'local-network-access'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
});
