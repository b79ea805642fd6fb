import { getPlanLocationIds } from '@setward/domain/journeys';
import { toLocationSummary } from '@setward/domain/summaries';
import pick from 'lodash/pick.js';
import { readRecord } from '../core/readRecord.js';
import { readMember } from './readMember.js';

/** A journey is private, so curators get the model's text and nothing about its owner. */
async function readJourneyText(db, { title, plan }) {
  const locations = await db.getAll(
    ...getPlanLocationIds(plan).map((id) => db.doc(`locations/${id}`)),
    { fieldMask: ['name'] },
  );
  const namesById = new Map(locations.map((location) => [location.id, location.get('name')]));
  const stops = plan
    .flatMap((day) => day.stops)
    .map(({ location_id, note }) => ({ name: namesById.get(location_id) ?? '', note }));
  return { title, stops };
}

const TARGET_READERS = {
  async post(db, id) {
    const post = await readRecord(db, 'posts', id);
    return { target: post, member: post && (await readMember(db, post.author_id)) };
  },
  async profile(db, id) {
    const member = await readMember(db, id);
    return { target: member, member };
  },
  async journey(db, id) {
    const journey = await readRecord(db, 'journeys', id);
    return { target: journey && (await readJourneyText(db, journey)), member: null };
  },
  async location(db, id) {
    const location = await readRecord(db, 'locations', id);
    const target = location && {
      ...toLocationSummary(location),
      ...pick(location, ['state', 'updated_at']),
    };
    return { target, member: null };
  },
};

/** Resolves to the reported content, or null when deleted, and the `member` who wrote it, if any. */
export function readReportTarget(db, { target_type, target_id }) {
  return TARGET_READERS[target_type](db, target_id);
}
