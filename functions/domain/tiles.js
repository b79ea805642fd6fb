// The map's Web Mercator quadtree. A tile id is "q" followed by the node's quadkey.
// A manifest node is null (no locations), a leaf's hash, or [hash, ...fourChildNodes].
import { quadkeyToTile, tileToBBOX, tileToQuadkey } from '@mapbox/tilebelt';
import clamp from 'lodash/clamp.js';
import { getDistanceMeters, RADIANS_PER_DEGREE } from './geo.js';
import { projectPoint } from './viewport.js';

export { decodeTile } from './tilePayload.js';

export const TILE_COLLECTION = 'map_tiles';
export const MANIFEST_ID = 'manifest';
export const ROOT_TILE_ID = 'q';
export const QUADRANTS = [0, 1, 2, 3];
export const MAX_TILE_LEVEL = 18;
export const MAX_MAP_ZOOM = 19;
// A tile two levels above the zoom is at least 1,024 px wide, so a phone shows at most 2 x 2.
const VIEW_LEVEL_OFFSET = 2;

export function decodeManifest(record) {
  return { root: record ? JSON.parse(record.payload) : null };
}

/** An empty catalog has no manifest document. */
export function encodeManifest(manifest) {
  return manifest.root && { payload: JSON.stringify(manifest.root) };
}

export function isBranchNode(node) {
  return Array.isArray(node);
}

export function getChildNode(node, quadrant) {
  return isBranchNode(node) ? node[Number(quadrant) + 1] : null;
}

export function getTileLevel(tileId) {
  return tileId.length - ROOT_TILE_ID.length;
}

/** Points beyond the Mercator latitude limit belong to the first or last row. */
export function getQuadkey(point, level) {
  const tileCount = 2 ** level;
  const { x, y } = projectPoint(point);
  const getIndex = (fraction) => Math.min(Math.floor(fraction * tileCount), tileCount - 1);
  return tileToQuadkey([getIndex(x), getIndex(y), level]);
}

export function getTileHash(manifest, tileId) {
  const node = [...tileId.slice(ROOT_TILE_ID.length)].reduce(getChildNode, manifest.root);
  return isBranchNode(node) ? node[0] : node;
}

export function getLeafId(manifest, point) {
  const quadkey = getQuadkey(point, MAX_TILE_LEVEL);
  let node = manifest.root;
  let level = 0;
  for (; isBranchNode(node); level += 1) {
    node = getChildNode(node, quadkey[level]);
  }
  return node ? ROOT_TILE_ID + quadkey.slice(0, level) : null;
}

function getTileBounds(tileId) {
  const tile = quadkeyToTile(tileId.slice(ROOT_TILE_ID.length));
  const [west, south, east, north] = tileToBBOX(tile);
  const [, row, level] = tile;
  return { west, east, north: row === 0 ? 90 : north, south: row === 2 ** level - 1 ? -90 : south };
}

/** Returns the nodes at `maxLevel`, or the leaves above it, whose bounds satisfy `isIncluded`. */
function findTileIds(node, tileId, maxLevel, isIncluded) {
  if (!node || !isIncluded(getTileBounds(tileId))) {
    return [];
  }
  if (!isBranchNode(node) || getTileLevel(tileId) >= maxLevel) {
    return [tileId];
  }
  return QUADRANTS.flatMap((quadrant) =>
    findTileIds(getChildNode(node, quadrant), tileId + quadrant, maxLevel, isIncluded),
  );
}

/** At MAX_MAP_ZOOM the result holds only leaves, so that every pin is reachable. */
export function getViewTileIds(manifest, { south, west, north, east }, zoom) {
  const level = zoom > MAX_MAP_ZOOM - 1 ? MAX_TILE_LEVEL : Math.floor(zoom) - VIEW_LEVEL_OFFSET;
  return findTileIds(manifest.root, ROOT_TILE_ID, level, (tile) => {
    const isInLongitudeRange =
      west <= east
        ? tile.east >= west && tile.west <= east
        : tile.east >= west || tile.west <= east;
    return isInLongitudeRange && tile.north >= south && tile.south <= north;
  });
}

function getDistanceToBoundsMeters(point, { south, west, north, east }) {
  if (point.lng >= west && point.lng <= east) {
    return getDistanceMeters(point, { lat: clamp(point.lat, south, north), lng: point.lng });
  }
  const latRadians = point.lat * RADIANS_PER_DEGREE;
  const distances = [west, east].flatMap((lng) => {
    // The nearest point of a meridian lies poleward of point.lat.
    const scale = Math.cos(latRadians) * Math.cos((lng - point.lng) * RADIANS_PER_DEGREE);
    const nearestLat = Math.atan2(Math.sin(latRadians), scale) / RADIANS_PER_DEGREE;
    return [south, north, clamp(nearestLat, south, north)].map((lat) =>
      getDistanceMeters(point, { lat, lng }),
    );
  });
  return Math.min(...distances);
}

/** Returns the leaves that intersect the circle, ordered by the distance to their nearest edge. */
export function getLeavesByDistance(manifest, point, radiusMeters) {
  const isInRange = (bounds) => getDistanceToBoundsMeters(point, bounds) <= radiusMeters;
  return findTileIds(manifest.root, ROOT_TILE_ID, MAX_TILE_LEVEL, isInRange)
    .map((id) => ({ id, distanceMeters: getDistanceToBoundsMeters(point, getTileBounds(id)) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}
