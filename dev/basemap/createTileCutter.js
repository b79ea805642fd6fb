import { getMetersPerPixel } from '@setward/domain/camera';
import { projectPoint, TILE_SIZE_PIXELS } from '@setward/domain/viewport';
import { MAX_MAP_ZOOM } from '@setward/domain/tiles';
import GeoJSONVT from 'geojson-vt';
import { TILE_EXTENT } from './basemapGrid.js';

const MAX_LABEL_COUNT = 24;
const MAX_URBAN_AREA_COUNT = 400;
const MIN_DISTRICT_ZOOM = 11;
// The least population of a labelled city, by zoom.
const MIN_POPULATIONS = [Infinity, Infinity, Infinity, 5e6, 1e6, 4e5, 15e4, 8e4, 4e4, 2e4, 1e4];
const MIN_COUNTRY_AREA_AT_ZOOM_0 = 2000;

function isLabelled({ kind, population, areaSquareDegrees }, zoom) {
  if (kind === 'country') {
    return areaSquareDegrees * 4 ** zoom >= MIN_COUNTRY_AREA_AT_ZOOM_0;
  }
  return kind === 'city' ? population >= (MIN_POPULATIONS[zoom] ?? 0) : zoom >= MIN_DISTRICT_ZOOM;
}

/** Indexes a source file and returns `cutTile({ z, x, y })`. Geometry is in TILE_EXTENT units. */
export function createTileCutter({ features, toponyms }) {
  const index = new GeoJSONVT(
    { type: 'FeatureCollection', features },
    { maxZoom: MAX_MAP_ZOOM, indexMaxZoom: 0, extent: TILE_EXTENT, buffer: TILE_EXTENT / 4 },
  );
  const projectedToponyms = toponyms.map((toponym) => ({
    toponym,
    ...projectPoint(toponym),
    radius: (toponym.radiusMeters ?? 0) / getMetersPerPixel(toponym.lat, 0) / TILE_SIZE_PIXELS,
  }));

  return function cutTile({ z, x, y }) {
    const scale = 2 ** z;
    const isNearTile = (point, margin) =>
      Math.max(Math.abs(point.x * scale - x - 0.5), Math.abs(point.y * scale - y - 0.5)) <
      0.5 + margin * scale;
    const nearbyToponyms = projectedToponyms.filter((point) => isNearTile(point, point.radius));
    return {
      shapes: (index.getTile(z, x, y)?.features ?? []).map(({ tags, geometry }) => ({
        layer: tags.layer,
        lines: geometry,
      })),
      urbanAreas: nearbyToponyms
        .filter(({ radius }) => radius > 0)
        .slice(0, MAX_URBAN_AREA_COUNT)
        .map((point) =>
          [point.x * scale - x, point.y * scale - y, point.radius * scale].map((value) =>
            Math.round(value * TILE_EXTENT),
          ),
        ),
      labels: nearbyToponyms
        .filter((point) => isNearTile(point, 0) && isLabelled(point.toponym, z))
        .slice(0, MAX_LABEL_COUNT)
        .map(({ toponym }) => toponym),
    };
  };
}
