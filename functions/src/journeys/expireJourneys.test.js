import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@setward/domain/time';
import times from 'lodash/times.js';
import { createTestServices } from '../testing/createTestServices.js';
import { readRecords } from '../testing/readCatalog.js';
import { EXPIRY_BATCH_SIZE, expireJourneys } from './expireJourneys.js';

test('deletes every unsaved journey that is 30 days old, across batches', async () => {
  const services = createTestServices();
  const { db, clock } = services;
  const batch = db.batch();
  const addJourney = (id, isSaved, ageMs) =>
    batch.set(db.doc(`journeys/${id}`), {
      is_saved: isSaved,
      created_at: new Date(clock.nowMs - ageMs),
    });
  addJourney('recent', false, 30 * DAY_MS - 1);
  addJourney('saved', true, 400 * DAY_MS);
  times(EXPIRY_BATCH_SIZE + 1, (index) => addJourney(`expired-${index}`, false, 30 * DAY_MS));
  await batch.commit();

  await expireJourneys.run(services);

  assert.deepEqual(
    (await readRecords(db, 'journeys')).map(({ id }) => id),
    ['recent', 'saved'],
  );
});
