import { EARTH_RADIUS_METERS, RADIANS_PER_DEGREE, wrapLongitude } from '../geo.js';

/** Returns the point `distanceMeters` from `point`, on a bearing measured clockwise from north. */
export function offsetPoint(point, distanceMeters, bearingDegrees = 0) {
  const { sin, cos } = Math;
  const arc = distanceMeters / EARTH_RADIUS_METERS;
  const bearing = bearingDegrees * RADIANS_PER_DEGREE;
  const startLat = point.lat * RADIANS_PER_DEGREE;
  const endLat = Math.asin(sin(startLat) * cos(arc) + cos(startLat) * sin(arc) * cos(bearing));
  const lngDelta = Math.atan2(
    sin(bearing) * sin(arc),
    cos(startLat) * cos(arc) - sin(startLat) * sin(arc) * cos(bearing),
  );
  return {
    lat: endLat / RADIANS_PER_DEGREE,
    lng: wrapLongitude(point.lng + lngDelta / RADIANS_PER_DEGREE),
  };
}
