import { test as base, expect } from '@playwright/test';
import { createAppDriver } from './createAppDriver.js';

async function provideDriver(page, provide) {
  const app = await createAppDriver(page);
  await provide(app);
  expect(app.pageErrors).toEqual([]);
}

export const test = base.extend({
  app: [({ page }, provide) => provideDriver(page, provide), { auto: true }],

  /** A second phone. */
  async otherApp({ browser }, provide) {
    const context = await browser.newContext();
    await provideDriver(await context.newPage(), provide);
    await context.close();
  },
});

export { expect };
