import range from 'lodash/range.js';
import { getLegDistancesMeters } from './geo.js';

export const TRAVEL_MODES = ['walking', 'driving'];

// In a mobile browser Google Maps keeps the origin, the destination and three waypoints.
const MAX_BROWSER_LINK_STOPS = 5;
const MAX_WALKING_LEG_METERS = 5000;

function formatPoint({ lat, lng }) {
  return `${Number(lat.toFixed(6))},${Number(lng.toFixed(6))}`;
}

function buildGoogleMapsUrl(parameters) {
  return `https://www.google.com/maps/dir/?${new URLSearchParams({ api: 1, ...parameters })}`;
}

/** Returns the link that opens directions from the device to `point` in the platform's maps app. */
export function buildDestinationUrl(point, platform) {
  return platform === 'ios'
    ? `https://maps.apple.com/?${new URLSearchParams({ daddr: formatPoint(point) })}`
    : buildGoogleMapsUrl({ destination: formatPoint(point) });
}

/** Returns the Google Maps link through `stops`. A single stop is reached from the device. */
export function buildDirectionsUrl(stops, travelMode) {
  const points = stops.map(formatPoint);
  return buildGoogleMapsUrl({
    ...(points.length > 1 && { origin: points[0] }),
    destination: points.at(-1),
    ...(points.length > 2 && { waypoints: points.slice(1, -1).join('|') }),
    travelmode: travelMode,
  });
}

export function suggestTravelMode(stops) {
  return Math.max(...getLegDistancesMeters(stops)) > MAX_WALKING_LEG_METERS ? 'driving' : 'walking';
}

/**
 * Splits `stops` into `{ startIndex, stops }` parts that a mobile browser can open. Consecutive
 * parts share a stop. Returns no part when one link holds every stop.
 */
export function splitIntoLinkParts(stops) {
  return stops.length <= MAX_BROWSER_LINK_STOPS
    ? []
    : range(0, stops.length - 1, MAX_BROWSER_LINK_STOPS - 1).map((startIndex) => ({
        startIndex,
        stops: stops.slice(startIndex, startIndex + MAX_BROWSER_LINK_STOPS),
      }));
}
