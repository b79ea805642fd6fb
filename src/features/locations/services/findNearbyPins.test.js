import { getDistanceMeters } from '@setward/domain/geo';
import { locationFieldsSchema } from '@setward/domain/schemas/catalog';
import { toLocationSummary } from '@setward/domain/summaries';
import { buildTiles } from '@setward/domain/tileBuilder';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import { findNearbyPins } from './findNearbyPins';

const SHOW_FIELDS = {
  popularity: 0,
  media_types: ['movie'],
  show_titles: ['Vault'],
  show_count: 1,
};
// A spiral around (0, 0), where four leaves meet.
const PINS = times(240, (index) => {
  const radiusDegrees = (index + 1) / 1000;
  const point = { lat: radiusDegrees * Math.sin(index), lng: radiusDegrees * Math.cos(index) };
  const fields = locationFieldsSchema.parse({ name: `Location ${index}`, ...point });
  return toLocationSummary({ ...fields, ...SHOW_FIELDS, id: `L${index}` });
});
const { manifest, tiles } = buildTiles(PINS);

test.each([
  [0, 4],
  [227, 1],
])('finds the six pins nearest to pin %d in %d leaves', async (index, expectedReadCount) => {
  const origin = PINS[index];
  const loadLeaf = jest.fn((id) => tiles.get(id));
  const expectedPins = sortBy(PINS, (pin) => getDistanceMeters(origin, pin)).slice(1, 7);

  const matches = await findNearbyPins(manifest, origin, loadLeaf);

  expect(matches.map(({ pin }) => pin.id)).toEqual(expectedPins.map(({ id }) => id));
  expect(loadLeaf).toHaveBeenCalledTimes(expectedReadCount);
});

test('finds nothing when no leaf can be loaded', async () => {
  expect(await findNearbyPins(manifest, PINS[0], () => null)).toEqual([]);
});
