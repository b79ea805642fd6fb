import { getDistanceMeters } from '@setward/domain/geo';
import { decodeTile, getLeavesByDistance } from '@setward/domain/tiles';
import sortBy from 'lodash/sortBy.js';

const MAX_PIN_COUNT = 6;
const MAX_LEAF_COUNT = 4;
const RADIUS_METERS = 50_000;

/**
 * Resolves to the `{ pin, distanceMeters }` of the locations nearest to `origin`, without itself.
 * `loadLeaf(id)` is called only for a leaf that could hold one of them.
 */
export async function findNearbyPins(manifest, origin, loadLeaf) {
  let matches = [];
  for (const leaf of getLeavesByDistance(manifest, origin, RADIUS_METERS).slice(
    0,
    MAX_LEAF_COUNT,
  )) {
    if (matches[MAX_PIN_COUNT - 1]?.distanceMeters <= leaf.distanceMeters) {
      break;
    }
    const leafMatches = decodeTile(await loadLeaf(leaf.id))
      .pins.map((pin) => ({ pin, distanceMeters: getDistanceMeters(origin, pin) }))
      .filter(({ pin, distanceMeters }) => pin.id !== origin.id && distanceMeters <= RADIUS_METERS);
    matches = sortBy([...matches, ...leafMatches], 'distanceMeters').slice(0, MAX_PIN_COUNT);
  }
  return matches;
}
