// A leaf holds its pins. A branch holds a 16 x 16 grid with one group per cell and set of media
// types, or the pin itself where that group would count one. A branch is computed from its four
// children alone, so an edit reads at most four tiles per level.
import countBy from 'lodash/countBy.js';
import orderBy from 'lodash/orderBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { v5 as createNameUuid } from 'uuid';
import { decodeTilePayload, encodeTilePayload, GROUP_UNITS_PER_DEGREE } from './tilePayload.js';
import {
  getChildNode,
  getQuadkey,
  getTileLevel,
  isBranchNode,
  MAX_TILE_LEVEL,
  QUADRANTS,
  ROOT_TILE_ID,
} from './tiles.js';

export const LEAF_SPLIT_PIN_COUNT = 200;
export const MAX_LEAF_PIN_COUNT = 2000;
// Firestore's limit is 1,048,576 bytes per document.
const MAX_PAYLOAD_BYTES = 1_040_000;
export const BRANCH_PIN_BUDGET = 64;
const GRID_LEVEL_COUNT = 4;
const HASH_LENGTH = 8;

export class LeafOverflowError extends Error {}

// Only leaves hold revisions, so that a story edit invalidates no branch.
function createPinGroup({ revision, ...pin }, level) {
  const lat = Math.round(pin.lat * GROUP_UNITS_PER_DEGREE);
  const lng = Math.round(pin.lng * GROUP_UNITS_PER_DEGREE);
  return {
    pin,
    cell: parseInt(getQuadkey(pin, level + GRID_LEVEL_COUNT).slice(level), 4),
    media_types: [...pin.media_types].sort(),
    count: 1,
    south: lat,
    west: lng,
    north: lat,
    east: lng,
    latSum: lat,
    lngSum: lng,
  };
}

function mergeGroups(first, second) {
  return {
    cell: first.cell,
    media_types: first.media_types,
    count: first.count + second.count,
    south: Math.min(first.south, second.south),
    west: Math.min(first.west, second.west),
    north: Math.max(first.north, second.north),
    east: Math.max(first.east, second.east),
    latSum: first.latSum + second.latSum,
    lngSum: first.lngSum + second.lngSum,
  };
}

// A cell index is the cell's quadkey within its tile, read as a base-4 number.
function getParentCell(cell, quadrant) {
  return quadrant * 4 ** (GRID_LEVEL_COUNT - 1) + Math.floor(cell / 4);
}

/**
 * Returns the groups of one that a branch stores as pins, which are six times as large. One that is
 * alone in its cell always is. The others fill BRANCH_PIN_BUDGET, best known first.
 */
function selectPinGroups(groups) {
  const groupCounts = countBy(groups, 'cell');
  const isAlone = ({ cell }) => groupCounts[cell] === 1;
  const pinGroups = orderBy(
    groups.filter((group) => group.pin),
    [isAlone, 'pin.popularity'],
    ['desc', 'desc'],
  );
  return new Set(pinGroups.filter((group, index) => index < BRANCH_PIN_BUDGET || isAlone(group)));
}

function buildBranchContent(childContents, level) {
  const groupsByKey = new Map();
  const childGroups = childContents.flatMap(({ pins, groups }, quadrant) => [
    ...pins.map((pin) => createPinGroup(pin, level)),
    ...groups.map((group) => ({ ...group, cell: getParentCell(group.cell, quadrant) })),
  ]);
  for (const group of childGroups) {
    const key = `${group.cell} ${group.media_types}`;
    groupsByKey.set(key, groupsByKey.has(key) ? mergeGroups(groupsByKey.get(key), group) : group);
  }
  const groups = [...groupsByKey.keys()].sort().map((key) => groupsByKey.get(key));
  const pinGroups = selectPinGroups(groups);
  return {
    pins: [...pinGroups].map((group) => group.pin),
    groups: groups.filter((group) => !pinGroups.has(group)).map(({ pin, ...group }) => group),
  };
}

function encodeTile(content) {
  const payload = encodeTilePayload(content);
  const byteCount = new TextEncoder().encode(payload).length;
  if (content.pins.length > MAX_LEAF_PIN_COUNT || byteCount > MAX_PAYLOAD_BYTES) {
    const [{ lat, lng }] = content.pins;
    throw new LeafOverflowError(
      `The map tile at ${lat}, ${lng} would hold ${content.pins.length} locations in ` +
        `${byteCount} bytes; the limits are ${MAX_LEAF_PIN_COUNT} and ${MAX_PAYLOAD_BYTES}`,
    );
  }
  return { hash: createNameUuid(payload, createNameUuid.URL).slice(0, HASH_LENGTH), payload };
}

/**
 * Applies pin changes to a quadtree. An edited pin is in `removedPins` with its old position and in
 * `addedPins` with its new one.
 *
 * @param loadTiles `(tileIds) => Promise<record[]>`, called once
 * @returns the new manifest, and `tiles`: a Map from tile id to its new record, or null to delete it
 */
export async function updateTiles(manifest, { removedPins, addedPins }, loadTiles) {
  const changes = [...toChanges(removedPins, false), ...toChanges(addedPins, true)];
  const tileIds = findRequiredTileIds(manifest.root, ROOT_TILE_ID, changes);
  const records = await loadTiles(tileIds);
  return applyChanges(manifest, changes, new Map(tileIds.map((id, index) => [id, records[index]])));
}

/** Builds the quadtree of `pins`. The result has the shape of updateTiles'. */
export function buildTiles(pins) {
  return applyChanges({ root: null }, toChanges(pins, true), new Map());
}

function toChanges(pins, isAdded) {
  return pins.map((pin) => ({ pin, isAdded, quadkey: getQuadkey(pin, MAX_TILE_LEVEL) }));
}

function filterChanges(changes, tileId, quadrant) {
  const level = getTileLevel(tileId);
  return changes.filter(({ quadkey }) => Number(quadkey[level]) === quadrant);
}

/** Returns the changed leaves, and the unchanged children of changed branches. */
function findRequiredTileIds(node, tileId, changes) {
  if (!isBranchNode(node) || changes.length === 0) {
    return node ? [tileId] : [];
  }
  return QUADRANTS.flatMap((quadrant) =>
    findRequiredTileIds(
      getChildNode(node, quadrant),
      tileId + quadrant,
      filterChanges(changes, tileId, quadrant),
    ),
  );
}

function applyChanges(manifest, allChanges, storedTiles) {
  const tiles = new Map();

  function readContent(node, tileId) {
    return node ? decodeTilePayload(storedTiles.get(tileId).payload) : { pins: [], groups: [] };
  }

  function writeLeaf(tileId, pins) {
    const content = { pins: sortBy(pins, 'id'), groups: [] };
    tiles.set(tileId, pins.length > 0 ? encodeTile(content) : null);
    return { node: tiles.get(tileId)?.hash ?? null, content };
  }

  function updateBranch(node, tileId, changes) {
    const children = QUADRANTS.map((quadrant) =>
      updateNode(
        getChildNode(node, quadrant),
        tileId + quadrant,
        filterChanges(changes, tileId, quadrant),
      ),
    );
    const contents = children.map((child) => child.content);
    const pinCount = sumBy(contents, ({ pins, groups }) => pins.length + sumBy(groups, 'count'));
    if (pinCount <= LEAF_SPLIT_PIN_COUNT) {
      QUADRANTS.forEach((quadrant) => tiles.set(tileId + quadrant, null));
      return writeLeaf(
        tileId,
        contents.flatMap((content) => content.pins),
      );
    }
    const content = buildBranchContent(contents, getTileLevel(tileId));
    tiles.set(tileId, encodeTile(content));
    return { node: [tiles.get(tileId).hash, ...children.map((child) => child.node)], content };
  }

  function updateNode(node, tileId, changes) {
    if (changes.length === 0) {
      return { node, content: readContent(node, tileId) };
    }
    if (isBranchNode(node)) {
      return updateBranch(node, tileId, changes);
    }
    const changedIds = new Set(changes.map(({ pin }) => pin.id));
    const keptPins = readContent(node, tileId).pins.filter((pin) => !changedIds.has(pin.id));
    const additions = [...toChanges(keptPins, true), ...changes.filter(({ isAdded }) => isAdded)];
    if (additions.length > LEAF_SPLIT_PIN_COUNT && getTileLevel(tileId) < MAX_TILE_LEVEL) {
      return updateBranch(null, tileId, additions);
    }
    return writeLeaf(
      tileId,
      additions.map(({ pin }) => pin),
    );
  }

  return { manifest: { root: updateNode(manifest.root, ROOT_TILE_ID, allChanges).node }, tiles };
}
