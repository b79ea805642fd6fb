import { getDistanceMeters } from '@setward/domain/geo';
import {
  decodeManifest,
  decodeTile,
  getLeavesByDistance,
  MANIFEST_ID,
  TILE_COLLECTION,
} from '@setward/domain/tiles';

async function readTileRecord(db, id) {
  return (await db.collection(TILE_COLLECTION).doc(id).get()).data();
}

/**
 * Yields `{ pin, distanceMeters }` for the published locations within `radiusMeters`, nearest first.
 * It reads the manifest, and then a leaf only when the next pin could be in it.
 *
 * @param options.maxLeafCount ends the iteration where it would need more leaves than this
 */
export async function* readNearbyPins(db, point, radiusMeters, { maxLeafCount = Infinity } = {}) {
  const manifest = decodeManifest(await readTileRecord(db, MANIFEST_ID));
  const leaves = getLeavesByDistance(manifest, point, radiusMeters);
  const pendingMatches = [];
  for (const [index, leaf] of leaves.slice(0, maxLeafCount).entries()) {
    const matches = decodeTile(await readTileRecord(db, leaf.id))
      .pins.map((pin) => ({ pin, distanceMeters: getDistanceMeters(point, pin) }))
      .filter(({ distanceMeters }) => distanceMeters <= radiusMeters);
    pendingMatches.push(...matches);
    pendingMatches.sort((first, second) => second.distanceMeters - first.distanceMeters);
    const nextLeafDistanceMeters = leaves[index + 1]?.distanceMeters ?? Infinity;
    while (pendingMatches.at(-1)?.distanceMeters <= nextLeafDistanceMeters) {
      yield pendingMatches.pop();
    }
  }
}
