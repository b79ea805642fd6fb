import { getDistanceMeters } from '@setward/domain/geo';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

// Locations with the same city name that are farther apart belong to different cities.
const MAX_CITY_DIAMETER_METERS = 100_000;

/**
 * Sorts saved locations that are ordered by recency. Sorting by name or distance puts unavailable
 * locations last, and sorting by distance keeps the order while `position` is unknown.
 */
export function sortFavorites(locations, { sortOrder, position, collator }) {
  if (sortOrder === 'recent' || (sortOrder === 'distance' && !position)) {
    return locations;
  }
  const [available, unavailable] = partition(locations, 'is_available');
  const sortedLocations =
    sortOrder === 'name'
      ? available.sort((first, second) => collator.compare(first.name, second.name))
      : sortBy(available, (location) => getDistanceMeters(position, location));
  return [...sortedLocations, ...unavailable];
}

/** Returns one array of locations for each city, in the order of each city's first location. */
export function groupByCity(locations) {
  const groups = [];
  const groupsByCityKey = new Map();
  for (const location of locations) {
    const key = `${location.country_code}/${location.city.toLowerCase()}`;
    const sameNameGroups = groupsByCityKey.get(key) ?? [];
    let group = sameNameGroups.find(
      ([first]) => !location.city || getDistanceMeters(first, location) < MAX_CITY_DIAMETER_METERS,
    );
    if (!group) {
      group = [];
      groups.push(group);
      groupsByCityKey.set(key, [...sameNameGroups, group]);
    }
    group.push(location);
  }
  return groups;
}
