// A camera is { center, zoom }. A size is { width, height } in density-independent pixels.
import clamp from 'lodash/clamp.js';
import {
  EARTH_RADIUS_METERS,
  getBoundsCenter,
  getLongitudeSpan,
  RADIANS_PER_DEGREE,
  wrapLongitude,
} from './geo.js';
import { MAX_MAP_ZOOM } from './tiles.js';
import { projectPoint, TILE_SIZE_PIXELS } from './viewport.js';

function unprojectLatitude(y) {
  return (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
}

function projectLatitude(lat) {
  return projectPoint({ lat, lng: 0 }).y;
}

/** The inverse of projectPoint. */
export function unprojectPoint({ x, y }) {
  return { lat: unprojectLatitude(y), lng: (x - 0.5) * 360 };
}

export function getMetersPerPixel(lat, zoom) {
  const parallelMeters = 2 * Math.PI * EARTH_RADIUS_METERS * Math.cos(lat * RADIANS_PER_DEGREE);
  return parallelMeters / (TILE_SIZE_PIXELS * 2 ** zoom);
}

/** Returns the point that a Mercator map draws in the middle of `bounds`. */
export function getProjectedCenter(bounds) {
  const y = (projectLatitude(bounds.south) + projectLatitude(bounds.north)) / 2;
  return { lat: unprojectLatitude(y), lng: getBoundsCenter(bounds).lng };
}

/** Returns the camera that shows `bounds` in `size`, at least `marginPixels` from each edge. */
export function fitCamera(bounds, size, { marginPixels = 36, maxZoom = MAX_MAP_ZOOM } = {}) {
  const getWorldPixels = (lengthPixels, worldFraction) =>
    Math.max(1, lengthPixels - 2 * marginPixels) / worldFraction;
  const worldPixels = Math.min(
    getWorldPixels(size.width, getLongitudeSpan(bounds) / 360),
    getWorldPixels(size.height, projectLatitude(bounds.south) - projectLatitude(bounds.north)),
  );
  return {
    center: getProjectedCenter(bounds),
    zoom: clamp(Math.log2(worldPixels / TILE_SIZE_PIXELS), 0, maxZoom),
  };
}

/** Returns the bounds of an area of `size` around the camera's center, extended by `padding`. */
export function getCameraBounds({ center, zoom }, size, padding = { top: 0, bottom: 0 }) {
  const worldPixels = TILE_SIZE_PIXELS * 2 ** zoom;
  const y = projectLatitude(center.lat);
  const northY = y - (size.height / 2 + padding.top) / worldPixels;
  const southY = y + (size.height / 2 + padding.bottom) / worldPixels;
  const lngRadius = (180 * size.width) / worldPixels;
  const isWholeWorld = lngRadius >= 180;
  return {
    south: southY >= 1 ? -90 : unprojectLatitude(southY),
    west: isWholeWorld ? -180 : wrapLongitude(center.lng - lngRadius),
    north: northY <= 0 ? 90 : unprojectLatitude(northY),
    east: isWholeWorld ? 180 : wrapLongitude(center.lng + lngRadius),
  };
}
