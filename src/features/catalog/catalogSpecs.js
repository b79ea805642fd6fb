const LINK_PAGE_SIZE = 20;

export const MANIFEST_CACHE_KEY = 'manifest';

export function getTileCacheKey(tileId) {
  return `tiles/${tileId}`;
}

export function getLocationSpec(id) {
  return { collection: 'locations', id, cacheKey: `locations/${id}` };
}

export function getShowSpec(id) {
  return { collection: 'shows', id, cacheKey: `shows/${id}` };
}

function getLinkSpec(idField, id, popularityField) {
  return {
    collection: 'location_shows',
    where: [
      [idField, '==', id],
      ['state', '==', 'published'],
    ],
    orderBy: [
      [popularityField, 'desc'],
      ['id', 'desc'],
    ],
    limit: LINK_PAGE_SIZE,
    cacheKey: `links/${idField}/${id}`,
  };
}

/** The links of a location, best-known show first. */
export function getLocationLinksSpec(locationId) {
  return getLinkSpec('location_id', locationId, 'show.popularity');
}

/** The links of a show, best-known location first. */
export function getShowLinksSpec(showId) {
  return getLinkSpec('show_id', showId, 'location.popularity');
}
