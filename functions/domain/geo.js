// A point is { lat, lng } in WGS-84 degrees. Bounds are { south, west, north, east }, where
// west > east means that they cross the antimeridian.

export const EARTH_RADIUS_METERS = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the equivalent longitude in [-180, 180]. */
export function wrapLongitude(lng) {
  return lng >= -180 && lng <= 180 ? lng : ((((lng + 180) % 360) + 360) % 360) - 180;
}

/** Haversine distance. */
export function getDistanceMeters(from, to) {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const scale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(latTerm + scale * lngTerm)));
}

export function getLegDistancesMeters(points) {
  return points.slice(1).map((point, index) => getDistanceMeters(points[index], point));
}

export function getPathDistanceMeters(points) {
  return getLegDistancesMeters(points).reduce((total, distance) => total + distance, 0);
}

export function getLongitudeSpan({ west, east }) {
  return west <= east ? east - west : east - west + 360;
}

export function getBoundsCenter(bounds) {
  return {
    lat: (bounds.south + bounds.north) / 2,
    lng: wrapLongitude(bounds.west + getLongitudeSpan(bounds) / 2),
  };
}

export function isInBounds({ lat, lng }, { south, west, north, east }) {
  const isInLongitudeRange = west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return isInLongitudeRange && lat >= south && lat <= north;
}

/** Returns the narrowest bounds of one or more points, by excluding the widest longitude gap. */
export function getBoundsOfPoints(points) {
  const latitudes = points.map((point) => point.lat).sort((a, b) => a - b);
  const longitudes = points.map((point) => point.lng).sort((a, b) => a - b);
  let range = { west: longitudes[0], east: longitudes.at(-1) };
  for (let index = 1; index < longitudes.length; index += 1) {
    if (longitudes[index] - longitudes[index - 1] > 360 - getLongitudeSpan(range)) {
      range = { west: longitudes[index], east: longitudes[index - 1] };
    }
  }
  return { south: latitudes[0], north: latitudes.at(-1), ...range };
}

/** Returns the bounds of a circle. A circle that contains a pole spans every longitude. */
export function getBoundsOfCircle(center, radiusMeters) {
  const radiusRadians = radiusMeters / EARTH_RADIUS_METERS;
  const south = center.lat - radiusRadians / RADIANS_PER_DEGREE;
  const north = center.lat + radiusRadians / RADIANS_PER_DEGREE;
  if (south <= -90 || north >= 90) {
    return { south: Math.max(south, -90), north: Math.min(north, 90), west: -180, east: 180 };
  }
  const lngDelta =
    Math.asin(Math.sin(radiusRadians) / Math.cos(center.lat * RADIANS_PER_DEGREE)) /
    RADIANS_PER_DEGREE;
  return {
    south,
    north,
    west: wrapLongitude(center.lng - lngDelta),
    east: wrapLongitude(center.lng + lngDelta),
  };
}
