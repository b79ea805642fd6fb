import { RADIANS_PER_DEGREE, wrapLongitude } from './geo.js';

export const TILE_SIZE_PIXELS = 256;

/** Returns Web Mercator coordinates in [0, 1], from the north-west corner. */
export function projectPoint({ lat, lng }) {
  const y = 0.5 - Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
  return { x: lng / 360 + 0.5, y: Math.min(1, Math.max(0, y)) };
}

/** Converts a react-native-maps region to `{ bounds, zoom }`. */
export function getRegionViewport(region, widthPixels) {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  // Android reports a negative longitudeDelta when the region crosses the antimeridian.
  const lngSpan = longitudeDelta > 0 ? longitudeDelta : (longitudeDelta % 360) + 360;
  const isWholeWorld = lngSpan >= 360;
  return {
    bounds: {
      south: Math.max(-90, latitude - latitudeDelta / 2),
      west: isWholeWorld ? -180 : wrapLongitude(longitude - lngSpan / 2),
      north: Math.min(90, latitude + latitudeDelta / 2),
      east: isWholeWorld ? 180 : wrapLongitude(longitude + lngSpan / 2),
    },
    zoom: Math.max(0, Math.log2((360 * widthPixels) / (lngSpan * TILE_SIZE_PIXELS))),
  };
}
