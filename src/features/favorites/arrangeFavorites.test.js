import { groupByCity, sortFavorites } from './arrangeFavorites';

const getNames = (locations) => locations.map(({ name }) => name);

test('sorts names by collation, with unavailable locations last', () => {
  const locations = [
    { is_available: false },
    ...['Zoo', 'Église', 'abbey'].map((name) => ({ name, is_available: true })),
  ];
  const options = { sortOrder: 'name', collator: new Intl.Collator('fr') };
  expect(getNames(sortFavorites(locations, options))).toEqual([
    'abbey',
    'Église',
    'Zoo',
    undefined,
  ]);
});

test('separates namesake cities, and groups locations without a city by country', () => {
  const locations = [
    ['Oregon bridge', 'Portland', 45.52, -122.68],
    ['Maine lighthouse', 'Portland', 43.66, -70.26],
    ['Desert', '', 36.5, -117],
    ['Oregon diner', 'PORTLAND', 45.5, -122.6],
    ['Glacier', '', 60, -149],
  ].map(([name, city, lat, lng]) => ({ name, city, lat, lng, country_code: 'US' }));
  expect(groupByCity(locations).map(getNames)).toEqual([
    ['Oregon bridge', 'Oregon diner'],
    ['Maine lighthouse'],
    ['Desert', 'Glacier'],
  ]);
});
