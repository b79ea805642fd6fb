const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;
const IMPERIAL_REGION_CODES = ['US', 'GB'];

export function getUnitSystem(locale, regionCode) {
  return locale === 'en' && IMPERIAL_REGION_CODES.includes(regionCode) ? 'imperial' : 'metric';
}

function roundLargeUnit(value) {
  return value < 100 ? Math.round(value * 10) / 10 : Math.round(value);
}

/** Returns the rounded `{ value, unit }` in which a distance is displayed. */
export function getDisplayDistance(distanceMeters, unitSystem) {
  if (unitSystem === 'imperial') {
    return distanceMeters < METERS_PER_MILE / 10
      ? { value: Math.round(distanceMeters / METERS_PER_FOOT / 10) * 10, unit: 'foot' }
      : { value: roundLargeUnit(distanceMeters / METERS_PER_MILE), unit: 'mile' };
  }
  const roundedMeters = Math.round(distanceMeters / 10) * 10;
  return roundedMeters < 1000
    ? { value: roundedMeters, unit: 'meter' }
    : { value: roundLargeUnit(distanceMeters / 1000), unit: 'kilometer' };
}
