import { decideAlert } from '../alertRules.js';
import { buildLastCheck } from '../alertSchedule.js';
import { getDistanceMeters } from '../geo.js';

/** Returns `{ pin, distanceMeters }` for the `pins` within `radiusMeters`, nearest first. */
export function findPinsInRadius(pins, point, radiusMeters) {
  return pins
    .map((pin) => ({ pin, distanceMeters: getDistanceMeters(point, pin) }))
    .filter(({ distanceMeters }) => distanceMeters <= radiusMeters)
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

/** Runs decideAlert for each `{ fix, timeMs }` of `trace` that `shouldCall` accepts. */
export async function replayAlertTrace({ trace, radiusMeters, findNearbyPins }, shouldCall) {
  const alertFixIndexes = [];
  let alerts = [];
  let lastCheck = null;
  let callCount = 0;
  for (const [fixIndex, { fix, timeMs: nowMs }] of trace.entries()) {
    if (shouldCall({ fix, radiusMeters, lastCheck, nowMs })) {
      const decision = await decideAlert({ fix, radiusMeters, alerts, nowMs }, findNearbyPins);
      callCount += 1;
      alerts = decision.alerts;
      lastCheck = buildLastCheck(fix, decision.reply, nowMs);
      if (decision.pin) {
        alertFixIndexes.push(fixIndex);
      }
    }
  }
  return { callCount, alertFixIndexes };
}
