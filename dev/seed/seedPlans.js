import { randomUUID } from 'node:crypto';
import { getLocationId } from '@setward/domain/catalogIds';
import { DAY_MS } from '@setward/domain/time';
import { TEST_LOGINS } from '../testLogins.js';

const ROUTES = [
  { name: 'Wizards in London', sourceIds: ['Q219867', 'Q173882', 'Q44057', 'Q894072', 'Q961148'] },
  {
    name: 'Amélie’s Paris',
    sourceIds: ['setward:cafe-des-deux-moulins', 'Q757180', 'Q28785', 'Q2981'],
  },
];

const JOURNEY_DAYS = [
  {
    Q173882: 'Look up: this is where Ethan Hunt begins his rooftop run.',
    Q44057: 'Cross the river on foot, with the whole chase laid out around you.',
    Q193375: 'The chase ends on top of the old power station’s chimney.',
  },
  {
    Q180788: 'Take a seat in front of the Turner, where Bond meets his new Q.',
    Q41225: 'The clock tower watches over the last night of Spectre.',
    Q456960: 'Blofeld’s helicopter comes down in the middle of this bridge.',
  },
  {
    Q83125: 'Nick Fury’s newest recruit fights a swarm of drones between the towers.',
    Q1753590: 'Take the boat to Greenwich, where M pays her respects in Skyfall.',
  },
];

/** Writes a route through the catalog locations with `sourceIds`, and returns its id. */
export async function createRouteDocument({ db, getNowMs }, uid, { name, sourceIds }) {
  const id = randomUUID();
  const createdAt = new Date(getNowMs() - DAY_MS);
  await db.doc(`routes/${id}`).set({
    user_id: uid,
    name,
    stop_ids: sourceIds.map(getLocationId),
    created_at: createdAt,
    updated_at: createdAt,
  });
  return id;
}

/** Writes two routes and a saved journey. */
export async function seedPlans(services, uid = TEST_LOGINS.member.uid) {
  await Promise.all([
    ...ROUTES.map((route) => createRouteDocument(services, uid, route)),
    services.db.doc(`journeys/${randomUUID()}`).set({
      user_id: uid,
      title: 'Spies on the Thames',
      area: 'London',
      lat: 51.507,
      lng: -0.128,
      days: JOURNEY_DAYS.length,
      pace: 'relaxed',
      interests: ['Skyfall', 'Spectre', 'action'],
      locale: 'en',
      plan: JOURNEY_DAYS.map((notesBySourceId, index) => ({
        day: index + 1,
        stops: Object.entries(notesBySourceId).map(([sourceId, note]) => ({
          location_id: getLocationId(sourceId),
          note,
        })),
      })),
      is_saved: true,
      created_at: new Date(services.getNowMs() - 3 * DAY_MS),
    }),
  ]);
}
