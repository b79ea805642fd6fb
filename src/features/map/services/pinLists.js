import { getDistanceMeters } from '@setward/domain/geo';
import sortBy from 'lodash/sortBy';
import { getPinsInView } from './buildMarkers';

const WORLD_BOUNDS = { south: -90, west: -180, north: 90, east: 180 };

export function filterByMediaTypes(pins, mediaTypes) {
  return getPinsInView({ pins, mediaTypes, bounds: WORLD_BOUNDS }).pins;
}

export function sortByDistance(pins, origin) {
  return sortBy(pins, (pin) => getDistanceMeters(origin, pin));
}
