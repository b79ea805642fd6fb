// The reported member and post are fictional, and all text here is model-written.
import { getLocationId } from '@setward/domain/catalogIds';
import { HOUR_MS } from '@setward/domain/time';
import { buildPost } from '../../functions/src/community/buildPost.js';
import { createReports } from '../../functions/src/testing/createReports.js';
import { publishLocations } from '../../functions/src/testing/publishLocations.js';
import { runWithoutTriggers } from '../stack/runWithoutTriggers.js';
import { createAccount } from './createAccount.js';

const SPAM_POST_ID = 'sample-spam-post';
const TOWER_BRIDGE_SOURCE_ID = 'Q83125';
const DRAFT_LOCATION = {
  name: 'Freshwater West',
  category: 'coast',
  lat: 51.6575,
  lng: -5.0607,
  country_code: 'GB',
  story: 'A wide surfing beach in Pembrokeshire, where Shell Cottage was built among the dunes.',
  shows: [{ title: 'Robin Hood', year: 2010, scene_note: 'The French fleet lands on the beach.' }],
};

/** Gives the curator login a draft to finish and reports to review. */
export async function seedAdmin(services) {
  const { addresses, db } = services;
  const createdAtMs = services.getNowMs() - 5 * HOUR_MS;
  const createClock = (hourCount) => ({ db, getNowMs: () => createdAtMs + hourCount * HOUR_MS });
  const [{ uid }] = await Promise.all([
    createAccount(services, {
      uid: 'sample-spammer',
      email: 'spammer@setward.test',
      displayName: 'Best Tour Deals',
    }),
    publishLocations(services, [DRAFT_LOCATION], { shouldPublish: false }),
  ]);
  const text = 'Studio tour tickets at 90% off! Send me your card details to book.';
  await runWithoutTriggers(addresses, () =>
    Promise.all([
      db.doc(`posts/${SPAM_POST_ID}`).set({
        ...buildPost({ authorId: uid, kind: 'story', text, createdAtMs }),
        state: 'hidden',
      }),
      createReports(createClock(1), 'post', SPAM_POST_ID, ['spam', 'spam', 'other']),
      createReports(createClock(3), 'location', getLocationId(TOWER_BRIDGE_SOURCE_ID), [
        'wrong_info',
      ]),
    ]),
  );
}
