import { getLegDistancesMeters } from '@setward/domain/geo';
import sum from 'lodash/sum';
import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { selectSavedLocations } from '../../catalog/savedPages';

/**
 * Resolves location ids to their stored summaries.
 *
 * - `path`: the available stops, which make up the map, `distanceMeters` and links
 * - `stops`: every stop; an available one has its `number` and `nextLegMeters`
 * - `isLoaded`: false while the availability of any stop is unknown
 */
export function useStops(locationIds) {
  const locations = useSelector(
    (state) => locationIds.map((id) => selectSavedLocations(state)[id] ?? id),
    shallowEqual,
  );
  return useMemo(() => {
    const path = locations.filter((location) => location.is_available);
    const legDistancesMeters = getLegDistancesMeters(path);
    const stops = locations.map((location) => {
      const index = path.indexOf(location);
      if (index === -1) {
        return typeof location === 'string' ? { id: location } : location;
      }
      return { ...location, number: index + 1, nextLegMeters: legDistancesMeters[index] };
    });
    return {
      stops,
      path,
      distanceMeters: sum(legDistancesMeters),
      isLoaded: stops.every((stop) => stop.is_available !== undefined),
      isReadyOffline: stops.every((stop) => stop.is_downloaded),
    };
  }, [locations]);
}
