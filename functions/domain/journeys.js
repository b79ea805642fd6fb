import sortBy from 'lodash/sortBy.js';
import { getDistanceMeters } from './geo.js';
import { getPlanLimits } from './plans.js';
import { DAY_MS } from './time.js';

export const JOURNEY_RADIUS_METERS = 50_000;
export const MIN_JOURNEY_STOPS = 2;
export const MAX_JOURNEY_DAYS = 7;
export const MAX_STOPS_PER_DAY = { relaxed: 3, packed: 6 };
export const UNSAVED_JOURNEY_TTL_MS = 30 * DAY_MS;

/** An interest is one of these identifiers, or a show's title. */
export const JOURNEY_GENRES = [
  'action',
  'romance',
  'comedy',
  'fantasy',
  'crime',
  'science_fiction',
  'period_drama',
  'family',
];

export function isEligibleStop(location, center) {
  return (
    location.is_visitable !== false && getDistanceMeters(center, location) <= JOURNEY_RADIUS_METERS
  );
}

export function getPlanLocationIds(plan) {
  return plan.flatMap(({ stops }) => stops.map((stop) => stop.location_id));
}

/** Returns how many of `requestedDayCount` days can each have MIN_JOURNEY_STOPS stops. */
export function getFeasibleDayCount(requestedDayCount, locationCount) {
  return Math.min(requestedDayCount, Math.floor(locationCount / MIN_JOURNEY_STOPS));
}

/**
 * Returns `{ maxCount, remainingCount, availableAt }`. `availableAt` is the time of the next
 * journey in epoch milliseconds, and undefined while `remainingCount` is positive.
 *
 * @param entries `quotas.journeys`; each counts against the limit until its `expires_at`
 */
export function getJourneyAllowance(entries, user, nowMs) {
  const maxCount = getPlanLimits(user, nowMs).maxJourneysPerDay;
  const expiryTimes = sortBy(entries.map((entry) => entry.expires_at)).filter(
    (expiresAt) => expiresAt > nowMs,
  );
  return {
    maxCount,
    remainingCount: Math.max(0, maxCount - expiryTimes.length),
    availableAt: expiryTimes.at(-maxCount),
  };
}
