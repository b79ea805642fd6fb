import { getPlanLocationIds, isEligibleStop, MAX_STOPS_PER_DAY } from '@setward/domain/journeys';
import { toRecord } from '@setward/domain/records';
import { idSchema } from '@setward/domain/schemas/common';
import { findShortestOpenOrder } from '@setward/domain/shortestOrder';
import { toSingleLine } from '@setward/domain/singleLineText';
import { toLocationSummary } from '@setward/domain/summaries';
import range from 'lodash/range.js';
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';

// The longest journey has 42 stops; the margin replaces stops that are dropped.
const MAX_CHECKED_STOP_COUNT = 56;
const MAX_NOTE_LENGTH = 400;

/** Returns the summaries of those `locationIds` that are published. */
export async function readPublishedLocations(db, locationIds) {
  const references = locationIds.map((id) => db.doc(`locations/${id}`));
  const snapshots = references.length > 0 ? await db.getAll(...references) : [];
  return snapshots
    .filter((snapshot) => snapshot.get('state') === 'published')
    .map((snapshot) => toLocationSummary(toRecord(snapshot)));
}

/**
 * Returns `{ plan, locations }` for the valid part of the model's `proposedPlan`. A stop must exist,
 * be published and visitable, lie in the area, appear once and fit the request's days and pace.
 * Empty days are removed, and each day is in its shortest order.
 */
export async function checkPlan(db, proposedPlan, request) {
  const proposedDays = range(1, request.days + 1).map((day) => ({
    stops: proposedPlan.filter((entry) => entry.day === day).flatMap((entry) => entry.stops),
  }));
  const proposedIds = uniq(getPlanLocationIds(proposedDays))
    .filter((id) => idSchema.safeParse(id).success)
    .slice(0, MAX_CHECKED_STOP_COUNT);
  const unusedLocations = new Map(
    (await readPublishedLocations(db, proposedIds))
      .filter((location) => isEligibleStop(location, request))
      .map((location) => [location.id, location]),
  );

  const plan = [];
  const locations = [];
  for (const proposedDay of proposedDays) {
    const stops = uniqBy(proposedDay.stops, 'location_id')
      .filter((stop) => unusedLocations.has(stop.location_id))
      .slice(0, MAX_STOPS_PER_DAY[request.pace]);
    const notes = new Map(stops.map((stop) => [stop.location_id, stop.note]));
    const path = findShortestOpenOrder(stops.map((stop) => unusedLocations.get(stop.location_id)));
    path.forEach(({ id }) => unusedLocations.delete(id));
    locations.push(...path);
    if (path.length > 0) {
      plan.push({
        day: plan.length + 1,
        stops: path.map(({ id }) => ({
          location_id: id,
          note: toSingleLine(notes.get(id), MAX_NOTE_LENGTH),
        })),
      });
    }
  }
  return { plan, locations };
}
