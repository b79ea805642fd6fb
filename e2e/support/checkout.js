/** Taps `buttonName` in the test store's open sheet. */
export function tapStoreButton(page, buttonName) {
  return page.getByRole('dialog').getByRole('button', { name: buttonName, exact: true }).tap();
}

/** Taps Subscribe, in any language, then `buttonName` in the test checkout. */
export async function completeCheckout(page, buttonName) {
  await page.getByRole('button', { name: '$3.99' }).tap();
  await tapStoreButton(page, buttonName);
}
