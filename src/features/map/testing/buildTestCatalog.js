import { buildSearchFields } from '@setward/domain/search';
import { buildTiles } from '@setward/domain/tileBuilder';
import { encodeManifest, MANIFEST_ID, TILE_COLLECTION } from '@setward/domain/tiles';

export function createTestPin(name, lat, lng, fields) {
  return {
    id: name.replaceAll(/\W/g, ''),
    name,
    lat,
    lng,
    city: 'London',
    country_code: 'GB',
    category: 'street',
    artwork: null,
    photo_url: null,
    is_visitable: true,
    popularity: 1,
    media_types: ['movie'],
    show_titles: ['Skyfall'],
    show_count: 1,
    ...fields,
  };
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
