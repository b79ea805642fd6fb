import { getDistanceMeters } from '@setward/domain/geo';
import {
  decodeManifest,
  decodeTile,
  getLeavesByDistance,
  MANIFEST_ID,
  TILE_COLLECTION,
} from '@setward/domain/tiles';

async function readLeavesByDistance(db, point, radiusMeters) {
  const manifest = decodeManifest(await readTileRecord(db, MANIFEST_ID));
  return getLeavesByDistance(manifest, point, radiusMeters);
}

async function readTileRecord(db, id) {
  return (await db.collection(TILE_COLLECTION).doc(id).get()).data();
}

/**
 * Resolves to the pins of the `maxLeafCount` nearest leaves that intersect the circle, read in one
 * batch. The pins are unordered, and some may lie beyond `radiusMeters`.
 */
export async function readLeafPins(db, point, radiusMeters, maxLeafCount) {
  const references = (await readLeavesByDistance(db, point, radiusMeters))
    .slice(0, maxLeafCount)
    .map(({ id }) => db.collection(TILE_COLLECTION).doc(id));
  const snapshots = references.length > 0 ? await db.getAll(...references) : [];
  return snapshots.flatMap((snapshot) => decodeTile(snapshot.data()).pins);
}

/**
 * Yields `{ pin, distanceMeters }` for the published locations within `radiusMeters`, nearest first.
 * It reads the manifest, and then a leaf only when the next pin could be in it.
 */
export async function* readNearbyPins(db, point, radiusMeters) {
  const leaves = await readLeavesByDistance(db, point, radiusMeters);
  const pendingMatches = [];
  for (const [index, leaf] of leaves.entries()) {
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
