// The server's decision for one fix, { lat, lng, accuracy_m }. An alert is
// { location_id, lat, lng, sent_at }, where the point is the location's and never the user's.
import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import { getDistanceMeters } from './geo.js';
import { DAY_MS, HOUR_MS } from './time.js';

export const MAX_DAILY_ALERT_COUNT = 3;
const LOCATION_COOLDOWN_MS = 7 * DAY_MS;
// No alert is sent while a location announced this recently is within the radius plus the margin.
const SUPPRESSION_DURATION_MS = 2 * HOUR_MS;
export const SUPPRESSION_MARGIN_METERS = 200;
const MAX_RECHECK_DISTANCE_METERS = 20_000;
// JSON has no Infinity, and no two points on Earth are this far apart.
export const UNLIMITED_DISTANCE_METERS = 40_000_000;
const MAX_CANDIDATE_COUNT = 20;

/** expo-location reports an unknown accuracy as null, and iOS a negative one for an invalid fix. */
export function isFixAccurate({ accuracy_m: accuracyMeters }, radiusMeters) {
  return Number.isFinite(accuracyMeters) && accuracyMeters >= 0 && accuracyMeters <= radiusMeters;
}

function toPoint({ lat, lng }) {
  return { lat, lng };
}

function filterRecentAlerts({ alerts, nowMs }, durationMs) {
  return alerts.filter((alert) => nowMs - alert.sent_at < durationMs);
}

function getEarliestExpiry(alerts, durationMs) {
  return Math.min(...alerts.map((alert) => alert.sent_at + durationMs));
}

/** Returns the recheck fields when earlier alerts rule out another one at the fix, or else null. */
function getSuppressedRecheck(context) {
  const { fix, radiusMeters } = context;
  const dailyAlerts = filterRecentAlerts(context, DAY_MS);
  if (dailyAlerts.length >= MAX_DAILY_ALERT_COUNT) {
    return {
      recheck_distance_m: UNLIMITED_DISTANCE_METERS,
      recheck_at: getEarliestExpiry(dailyAlerts, DAY_MS),
    };
  }
  const getExitDistanceMeters = (alert) =>
    radiusMeters + SUPPRESSION_MARGIN_METERS - getDistanceMeters(fix, alert);
  const nearestAlert = minBy(filterRecentAlerts(context, SUPPRESSION_DURATION_MS), (alert) =>
    getDistanceMeters(fix, alert),
  );
  if (!nearestAlert || getExitDistanceMeters(nearestAlert) < 0) {
    return null;
  }
  return {
    recheck_distance_m: Math.floor(getExitDistanceMeters(nearestAlert)),
    recheck_at: nearestAlert.sent_at + SUPPRESSION_DURATION_MS,
    announced_point: toPoint(nearestAlert),
  };
}

function getOutOfRangeRecheck({ alerts, nowMs, radiusMeters }, candidates) {
  const searchRadiusMeters = radiusMeters + MAX_RECHECK_DISTANCE_METERS;
  const getCandidateDistanceMeters = (index) =>
    Math.floor(candidates[index]?.distanceMeters ?? searchRadiusMeters);
  return {
    recheck_distance_m: getCandidateDistanceMeters(0) - radiusMeters,
    recheck_at: Math.min(nowMs + DAY_MS, getEarliestExpiry(alerts, LOCATION_COOLDOWN_MS)),
    candidate_points: candidates.map(({ pin }) => toPoint(pin)),
    candidate_range_m: getCandidateDistanceMeters(MAX_CANDIDATE_COUNT - 1),
  };
}

async function findCandidates({ alerts, fix, radiusMeters }, findNearbyPins) {
  const announcedIds = new Set(alerts.map((alert) => alert.location_id));
  const candidates = [];
  for await (const match of findNearbyPins(fix, radiusMeters + MAX_RECHECK_DISTANCE_METERS)) {
    // Locations beyond the radius matter only when there is none inside it.
    if (candidates[0]?.distanceMeters <= radiusMeters && match.distanceMeters > radiusMeters) {
      break;
    }
    if (!announcedIds.has(match.pin.id)) {
      candidates.push(match);
    }
    if (candidates.length === MAX_CANDIDATE_COUNT) {
      break;
    }
  }
  return candidates;
}

/**
 * Returns the `pin` to announce or null, the week's `alerts` including it, and the phone's `reply`.
 *
 * @param findNearbyPins `(point, radiusMeters) => AsyncIterable<{ pin, distanceMeters }>`, nearest first
 */
export async function decideAlert({ fix, radiusMeters, alerts, nowMs }, findNearbyPins) {
  const weeklyAlerts = filterRecentAlerts({ alerts, nowMs }, LOCATION_COOLDOWN_MS);
  const context = { fix, radiusMeters, alerts: weeklyAlerts, nowMs };
  const buildDecision = (recheck, pin = null, nextAlerts = weeklyAlerts) => ({
    pin,
    alerts: nextAlerts,
    reply: {
      location_id: pin?.id ?? null,
      checked_at: nowMs,
      radius_m: radiusMeters,
      announced_point: null,
      candidate_points: [],
      candidate_range_m: 0,
      ...recheck,
    },
  });

  if (!isFixAccurate(fix, radiusMeters)) {
    return buildDecision({ recheck_distance_m: 0, recheck_at: nowMs });
  }
  const suppressedRecheck = getSuppressedRecheck(context);
  if (suppressedRecheck) {
    return buildDecision(suppressedRecheck);
  }
  const candidates = await findCandidates(context, findNearbyPins);
  // maxBy returns the first of equal values, which is the nearest.
  const pin = maxBy(
    candidates.filter(({ distanceMeters }) => distanceMeters <= radiusMeters),
    'pin.popularity',
  )?.pin;
  if (!pin) {
    return buildDecision(getOutOfRangeRecheck(context, candidates));
  }
  const nextAlerts = [...weeklyAlerts, { location_id: pin.id, ...toPoint(pin), sent_at: nowMs }];
  return buildDecision(getSuppressedRecheck({ ...context, alerts: nextAlerts }), pin, nextAlerts);
}
