// An area stores integer sums of its published locations' offsets from a fixed `anchor`. Its center
// and bounds follow from those sums, so removing a location needs no read of the others.
import { getAreaId } from '@setward/domain/catalogIds';
import { getDistanceMeters, wrapLongitude } from '@setward/domain/geo';
import { buildSearchFields } from '@setward/domain/search';
import mapValues from 'lodash/mapValues.js';
import round from 'lodash/round.js';

const NAMESAKE_DISTANCE_METERS = 100_000;
const COORDINATE_PRECISION = 5;
const UNITS_PER_DEGREE = 10 ** COORDINATE_PRECISION;
const BOUNDS_DEVIATION_COUNT = 2;
// An area with more locations than a view can draw opens on its center.
const DENSE_AREA_LOCATION_COUNT = 80;
const DENSE_BOUNDS_DEVIATION_COUNT = 0.5;
const BOUNDS_MARGIN_DEGREES = 0.01;

export const EMPTY_AREA_TOTALS = {
  location_count: 0,
  popularity: 0,
  moments: { lat: { sum: 0, square_sum: 0 }, lng: { sum: 0, square_sum: 0 } },
};

function createArea({ city, country_code, lat, lng }) {
  return { name: city, country_code, aliases: [], anchor: { lat, lng }, ...EMPTY_AREA_TOTALS };
}

/** Sets `area_id` on each changed location that has a city and no area, creating areas as needed. */
export async function assignAreas(catalog, namesakeIndex = 0) {
  const locations = catalog.locations
    .getChanges()
    .map(({ after }) => after)
    .filter((location) => location.city !== '' && location.area_id === null);
  if (locations.length === 0) {
    return;
  }
  const areaIds = locations.map(({ city, country_code }) =>
    getAreaId({ name: city, country_code }, namesakeIndex),
  );
  await catalog.areas.load(areaIds);
  locations.forEach((location, index) => {
    const area = catalog.areas.get(areaIds[index]) ?? createArea(location);
    if (getDistanceMeters(area.anchor, location) <= NAMESAKE_DISTANCE_METERS) {
      catalog.areas.set(areaIds[index], area);
      catalog.locations.set(location.id, { ...location, area_id: areaIds[index] });
    }
  });
  await assignAreas(catalog, namesakeIndex + 1);
}

function countLocation(area, location, increment) {
  const offsets = {
    lat: Math.round((location.lat - area.anchor.lat) * UNITS_PER_DEGREE),
    lng: Math.round(wrapLongitude(location.lng - area.anchor.lng) * UNITS_PER_DEGREE),
  };
  return {
    ...area,
    location_count: area.location_count + increment,
    popularity: area.popularity + increment * location.popularity,
    moments: mapValues(area.moments, ({ sum, square_sum }, axis) => ({
      sum: sum + increment * offsets[axis],
      square_sum: square_sum + increment * offsets[axis] ** 2,
    })),
  };
}

function getAxisRange(area, axis) {
  const count = Math.max(area.location_count, 1);
  const mean = area.moments[axis].sum / count;
  const deviation = Math.sqrt(Math.max(0, area.moments[axis].square_sum / count - mean ** 2));
  const center = area.anchor[axis] + mean / UNITS_PER_DEGREE;
  const deviationCount =
    count > DENSE_AREA_LOCATION_COUNT ? DENSE_BOUNDS_DEVIATION_COUNT : BOUNDS_DEVIATION_COUNT;
  const radius = (deviationCount * deviation) / UNITS_PER_DEGREE + BOUNDS_MARGIN_DEGREES;
  return [center - radius, center, center + radius].map((value) =>
    round(value, COORDINATE_PRECISION),
  );
}

function deriveArea(area) {
  const [south, lat, north] = getAxisRange(area, 'lat');
  const [west, lng, east] = getAxisRange(area, 'lng').map(wrapLongitude);
  return {
    ...area,
    lat,
    lng,
    bounds: { south: Math.max(south, -90), west, north: Math.min(north, 90), east },
    ...buildSearchFields(area.location_count > 0 ? [area.name, ...area.aliases] : []),
  };
}

export async function updateAreas(catalog) {
  const increments = catalog.locations
    .getChanges()
    .flatMap(({ before, after }) => [
      { location: before, increment: -1 },
      { location: after, increment: 1 },
    ])
    .filter(({ location }) => location?.state === 'published' && location.area_id !== null);
  await catalog.areas.load(increments.map(({ location }) => location.area_id));
  for (const { location, increment } of increments) {
    const area = catalog.areas.get(location.area_id);
    catalog.areas.set(area.id, countLocation(area, location, increment));
  }
  catalog.areas.getChanges().forEach(({ id, after }) => catalog.areas.set(id, deriveArea(after)));
}
