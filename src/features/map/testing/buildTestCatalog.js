import { buildSearchFields } from '@setward/domain/search';
import { createPin } from '@setward/domain/testing/createPin';
import { buildTiles } from '@setward/domain/tileBuilder';
import { encodeManifest, MANIFEST_ID, TILE_COLLECTION } from '@setward/domain/tiles';

export function createTestPin(name, lat, lng, fields) {
  return createPin({ id: name.replaceAll(/\W/g, ''), name, lat, lng, ...fields });
}

/** Returns the tiles, the manifest and the searchable locations of `pins`, for a fake backend. */
export function buildTestCatalog(pins) {
  const { manifest, tiles } = buildTiles(pins);
  return {
    [TILE_COLLECTION]: [...tiles, [MANIFEST_ID, encodeManifest(manifest)]].map(([id, record]) => ({
      ...record,
      id,
    })),
    locations: pins.map((pin) => ({
      ...pin,
      ...buildSearchFields([pin.name]),
      state: 'published',
    })),
  };
}
