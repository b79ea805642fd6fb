/** Returns the locators and operations of the Map tab. They do not depend on the language. */
export function createMapDriver(page) {
  const map = page.getByTestId('map-screen').getByTestId('map');
  const searchField = page.getByTestId('map-screen').getByRole('searchbox');
  const results = page.getByTestId('search-results');
  return {
    searchField,
    results,
    markers: map.getByRole('button'),
    card: page.getByTestId('pin-card'),
    strip: page.getByTestId('pin-strip'),
    getMarker: (name) => map.getByRole('button', { name, exact: true }),

    /** Types `text` and opens the first result whose title is `title`. */
    async openSearchResult(text, title = text) {
      await searchField.fill(text);
      await results
        .getByRole('button')
        .filter({ has: page.getByText(title, { exact: true }) })
        .first()
        .tap();
    },

    /** Resolves to the `{ bounds, zoom }` at which the map last stopped, or to null. */
    getView: () => page.evaluate(() => window.setwardDev.store.getState().mapView.lastView),
  };
}
