import { toPlainValue } from '@setward/domain/records';
import { omitSearchFields } from '@setward/domain/search';
import union from 'lodash/union.js';
import { runCatalogTransaction } from './runCatalogTransaction.js';
import { loadShows } from './sourceRecords.js';

/** Overwrites a show's `fields`, except that `aliases` are added, and returns its record. */
export async function updateShow({ db }, showId, fields) {
  const { shows } = await runCatalogTransaction(db, async (catalog) => {
    const [show] = await loadShows(catalog, [showId]);
    catalog.shows.set(showId, { ...show, ...fields, aliases: union(show.aliases, fields.aliases) });
  });
  return toPlainValue(omitSearchFields(shows.get(showId)));
}
