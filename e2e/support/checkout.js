import { getButton } from './locators.js';

/** Taps `buttonName` in the test store's open sheet. */
export function tapStoreButton(page, buttonName) {
  return getButton(page.getByRole('dialog'), buttonName).tap();
}

/** Taps Subscribe, in any language, then `buttonName` in the test checkout. */
export async function completeCheckout(page, buttonName) {
  await page.getByRole('button', { name: '$3.99' }).tap();
  await tapStoreButton(page, buttonName);
}
