import {
  getBoundsOfPoints,
  getDistanceMeters,
  getLongitudeSpan,
  isInBounds,
  wrapLongitude,
} from '@setward/domain/geo';
import { MAX_MAP_ZOOM } from '@setward/domain/tiles';
import { projectPoint, TILE_SIZE_PIXELS } from '@setward/domain/viewport';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import Supercluster from 'supercluster';

export const MAX_MARKER_COUNT = 80;
const CLUSTER_RADIUS_PIXELS = 56;
const RADIUS_GROWTH_FACTOR = 1.25;
// A marker whose center is this far outside the view is still partly visible.
const MARKER_MARGIN_PIXELS = 24;
// Points this far outside the view are clustered too, so that a pan keeps the visible clusters.
const INPUT_MARGIN_PIXELS = 256;
const TRIMMED_LOCATION_SHARE = 0.8;

function padBounds(bounds, zoom, marginPixels) {
  const lngMargin = (360 * marginPixels) / (TILE_SIZE_PIXELS * 2 ** zoom);
  const getLatMargin = (lat) => lngMargin * Math.cos((lat * Math.PI) / 180);
  const isWholeWorld = getLongitudeSpan(bounds) + 2 * lngMargin >= 360;
  return {
    south: Math.max(-90, bounds.south - getLatMargin(bounds.south)),
    west: isWholeWorld ? -180 : wrapLongitude(bounds.west - lngMargin),
    north: Math.min(90, bounds.north + getLatMargin(bounds.north)),
    east: isWholeWorld ? 180 : wrapLongitude(bounds.east + lngMargin),
  };
}

function filterPoints({ tiles = [], pins = [], mediaTypes = [] }, bounds) {
  const isIncluded = (point) =>
    isInBounds(point, bounds) &&
    (mediaTypes.length === 0 || point.media_types.some((type) => mediaTypes.includes(type)));
  return {
    pins: [{ pins }, ...tiles].flatMap((tile) => tile.pins.filter(isIncluded)),
    groups: tiles.flatMap((tile) => tile.groups.filter(isIncluded)),
  };
}

/** Returns the pins inside `bounds`, and a total that includes the locations counted in groups. */
export function getPinsInView(view) {
  const { pins, groups } = filterPoints(view, view.bounds);
  return { pins, totalCount: pins.length + sumBy(groups, 'count') };
}

function isGroup(point) {
  return point.count !== undefined;
}

function getCorners({ south, west, north, east }) {
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}

function getCount(point) {
  return point.count ?? 1;
}

/** Returns the bounds of a cluster without its outliers, which would make each tap a small zoom step. */
function getTrimmedBounds(points, count) {
  const getMean = (axis) => sumBy(points, (point) => point[axis] * getCount(point)) / count;
  const centroid = { lat: getMean('lat'), lng: getMean('lng') };
  const corners = [];
  let remainingCount = count * TRIMMED_LOCATION_SHARE;
  for (const point of sortBy(points, (member) => getDistanceMeters(centroid, member))) {
    // A group's own outliers are unknown, so its bounds are halved around its centroid.
    for (const { lat, lng } of isGroup(point) ? getCorners(point.bounds) : [point]) {
      corners.push({ lat: (lat + point.lat) / 2, lng: (lng + point.lng) / 2 });
    }
    remainingCount -= getCount(point);
    if (remainingCount <= 0) {
      break;
    }
  }
  return getBoundsOfPoints(corners);
}

function canSeparate(bounds, zoom) {
  const [first, second] = getCorners(bounds).map(projectPoint);
  const maxSpanPixels =
    Math.hypot(first.x - second.x, first.y - second.y) * TILE_SIZE_PIXELS * 2 ** MAX_MAP_ZOOM;
  return Math.round(zoom) < MAX_MAP_ZOOM && maxSpanPixels > CLUSTER_RADIUS_PIXELS;
}

function createPinItem(pin) {
  return { type: 'pin', id: pin.id, lat: pin.lat, lng: pin.lng, pin };
}

function createClusterItem(points, zoom) {
  if (points.length === 1 && !isGroup(points[0])) {
    return createPinItem(points[0]);
  }
  const count = sumBy(points, getCount);
  const bounds = getBoundsOfPoints(
    points.flatMap((point) => (isGroup(point) ? getCorners(point.bounds) : point)),
  );
  return {
    type: 'cluster',
    id: `${count}@${bounds.south},${bounds.west}`,
    // Unweighted, as in supercluster: weighting by count pulls adjacent clusters onto each other.
    lat: sumBy(points, 'lat') / points.length,
    lng: sumBy(points, 'lng') / points.length,
    count,
    media_types: points[0].media_types,
    bounds: count > MAX_MARKER_COUNT ? getTrimmedBounds(points, count) : bounds,
    pins: points.some(isGroup) || canSeparate(bounds, zoom) ? null : points,
  };
}

/** Returns the member points of each cluster whose center is inside `bounds`. */
function clusterPoints(points, { south, west, north, east }, level, radius) {
  const index = new Supercluster({
    radius,
    extent: TILE_SIZE_PIXELS,
    minZoom: level,
    maxZoom: level,
  }).load(
    points.map((point) => ({
      type: 'Feature',
      properties: point,
      geometry: { type: 'Point', coordinates: [point.lng, point.lat] },
    })),
  );
  return index
    .getClusters([west, south, east, north], level)
    .map(({ properties }) =>
      properties.cluster
        ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties)
        : [properties],
    );
}

/**
 * Clusters a view into at most MAX_MARKER_COUNT markers. A cluster has `pins` only when zooming
 * cannot separate them.
 *
 * @param view.tiles decoded tiles, or `view.pins`: location summaries
 * @param view.mediaTypes the media types to include; empty includes every location
 * @param view.selectedPin a location summary that is never clustered
 */
export function buildMarkers(view) {
  const { bounds, zoom, selectedPin } = view;
  const { pins, groups } = filterPoints(view, padBounds(bounds, zoom, INPUT_MARGIN_PIXELS));
  // supercluster seeds clusters in input order, so the largest groups go first.
  const points = [
    ...groups.sort((first, second) => second.count - first.count),
    ...pins.filter((pin) => pin.id !== selectedPin?.id),
  ];
  const selectedMarkers = selectedPin ? [createPinItem(selectedPin)] : [];
  const markerBounds = padBounds(bounds, zoom, MARKER_MARGIN_PIXELS);
  const level = Math.max(0, Math.floor(zoom));
  for (let radius = CLUSTER_RADIUS_PIXELS; ; radius *= RADIUS_GROWTH_FACTOR) {
    const clusters = clusterPoints(points, markerBounds, level, radius);
    if (clusters.length + selectedMarkers.length <= MAX_MARKER_COUNT) {
      return [...clusters.map((members) => createClusterItem(members, zoom)), ...selectedMarkers];
    }
  }
}
