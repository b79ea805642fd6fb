import { expect } from '@playwright/test';

/** Returns the locators and operations of the Map tab. They do not depend on the language. */
export function createMapDriver(page) {
  const map = page.getByTestId('map-screen').getByTestId('map');
  const searchField = page.getByTestId('map-screen').getByRole('searchbox');
  const results = page.getByTestId('search-results');

  /** Resolves to the `{ bounds, zoom, viewedAt }` at which the map last stopped, or to null. */
  function getView() {
    return page.evaluate(() => window.setwardDev.store.getState().mapView.lastView);
  }

  /** Runs `performAction` and waits until the map has come to a stop again. */
  async function waitForMove(performAction) {
    const previousView = await getView();
    await performAction();
    await expect.poll(getView, { intervals: [100] }).not.toEqual(previousView);
  }

  function getResult(title) {
    // A row's caption, its second line, can be the name of a city.
    const titleLine = page.getByText(title, { exact: true }).and(page.locator(':first-child'));
    return results.getByRole('button').filter({ has: titleLine }).first();
  }

  return {
    searchField,
    results,
    markers: map.getByRole('button'),
    card: page.getByTestId('pin-card'),
    strip: page.getByTestId('pin-strip'),
    getMarker: (name) => map.getByRole('button', { name, exact: true }),
    getResult,
    getView,
    waitForMove,

    /** Types `text` and opens the first result whose title is `title`. */
    async openSearchResult(text, title = text) {
      await searchField.fill(text);
      await getResult(title).tap();
    },
  };
}
