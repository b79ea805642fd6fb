// The phone's decision whether a fix is worth a call to checkNearbyAlerts.
import { isFixAccurate, SUPPRESSION_MARGIN_METERS } from './alertRules.js';
import { getDistanceMeters } from './geo.js';

export const MIN_CHECK_DISTANCE_METERS = 100;

/** Returns what the phone keeps of a completed check. `nowMs` is the device's time. */
export function buildLastCheck({ lat, lng }, reply, nowMs) {
  return { point: { lat, lng }, reply, checkedAtMs: nowMs };
}

// Durations are compared, because the device clock can differ from the server's or be set back.
function hasReplyExpired({ reply, checkedAtMs }, nowMs) {
  const elapsedMs = nowMs - checkedAtMs;
  return elapsedMs < 0 || elapsedMs >= reply.recheck_at - reply.checked_at;
}

// recheck_distance_m holds in every direction; the reply's points extend it in the direction taken.
function isAlertPossible(reply, fix, movedMeters) {
  const { radius_m: radiusMeters, announced_point: announcedPoint } = reply;
  const isSuppressed =
    announcedPoint !== null &&
    getDistanceMeters(fix, announcedPoint) <= radiusMeters + SUPPRESSION_MARGIN_METERS;
  if (movedMeters < reply.recheck_distance_m || isSuppressed) {
    return false;
  }
  // candidate_points lists every eligible location within candidate_range_m of the last check.
  return (
    movedMeters + radiusMeters >= reply.candidate_range_m ||
    reply.candidate_points.some((point) => getDistanceMeters(fix, point) <= radiusMeters)
  );
}

/** `lastCheck` is a result of buildLastCheck, or null before the first check. */
export function isCheckDue({ fix, radiusMeters, lastCheck, nowMs }) {
  if (!isFixAccurate(fix, radiusMeters)) {
    return false;
  }
  if (lastCheck?.reply.radius_m !== radiusMeters) {
    return true;
  }
  const movedMeters = getDistanceMeters(lastCheck.point, fix);
  return (
    Math.round(movedMeters) >= MIN_CHECK_DISTANCE_METERS &&
    (hasReplyExpired(lastCheck, nowMs) || isAlertPossible(lastCheck.reply, fix, movedMeters))
  );
}
