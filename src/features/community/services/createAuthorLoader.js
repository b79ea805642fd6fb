import { MAX_IN_FILTER_VALUE_COUNT } from '@setward/domain/records';
import chunk from 'lodash/chunk.js';
import uniq from 'lodash/uniq.js';

const LATEST_BATCH_COUNT = 2;

/**
 * Reads each author's profile once, in batches, and keeps listening to the first batch and to the
 * latest ones. `onAuthors` receives `{ [id]: profile | null }`.
 */
export function createAuthorLoader(backend, onAuthors) {
  const requestedIds = new Set();
  let batches = [];

  function closeOldBatches() {
    const oldBatches = batches.slice(1, -LATEST_BATCH_COUNT).filter(({ isLoaded }) => isLoaded);
    oldBatches.forEach(({ unsubscribe }) => unsubscribe());
    batches = batches.filter((batch) => !oldBatches.includes(batch));
  }

  function openBatch(ids) {
    const batch = { isLoaded: false };
    batches.push(batch);
    ids.forEach((id) => requestedIds.add(id));
    batch.unsubscribe = backend.listenToRecords(
      { collection: 'profiles', where: [['id', 'in', ids]] },
      (profiles) => {
        batch.isLoaded = true;
        closeOldBatches();
        const findProfile = (id) => profiles.find((profile) => profile.id === id) ?? null;
        onAuthors(Object.fromEntries(ids.map((id) => [id, findProfile(id)])));
      },
    );
  }

  return {
    loadAuthors(posts) {
      const ids = posts.map((post) => post.author_id).filter((id) => !requestedIds.has(id));
      chunk(uniq(ids), MAX_IN_FILTER_VALUE_COUNT).forEach(openBatch);
    },

    /** Stops listening. A later `loadAuthors` reads every profile again. */
    resetLoader() {
      batches.splice(0).forEach(({ unsubscribe }) => unsubscribe());
      requestedIds.clear();
    },
  };
}
