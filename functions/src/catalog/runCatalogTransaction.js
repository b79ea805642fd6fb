import { MAX_IN_FILTER_VALUE_COUNT } from '@setward/domain/records';
import { TILE_COLLECTION } from '@setward/domain/tiles';
import chunk from 'lodash/chunk.js';
import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import { createChangeSet } from './createChangeSet.js';
import { updateDerivedRecords } from './updateDerivedRecords.js';

export const CATALOG_COLLECTIONS = {
  locations: 'locations',
  shows: 'shows',
  links: 'location_shows',
  areas: 'areas',
  tiles: TILE_COLLECTION,
};

/** Unlike toRecord, keeps timestamps, so that the record can be written back. */
export function toStoredRecord(snapshot) {
  return snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null;
}

/** Writes the difference between `before` and `after` with a Transaction or a BulkWriter. */
export function writeChange(writer, collection, { id, before, after }) {
  const reference = collection.doc(id);
  if (!after) {
    return writer.delete(reference);
  }
  const { id: documentId, ...fields } = after;
  if (!before) {
    return writer.set(reference, fields);
  }
  const changedFields = pickBy(fields, (value, name) => !isEqual(value, before[name]));
  return writer.update(reference, changedFields);
}

function createCatalog(db, transaction) {
  const catalog = mapValues(CATALOG_COLLECTIONS, (name) =>
    createChangeSet(async (ids) => {
      const references = ids.map((id) => db.collection(name).doc(id));
      return (await transaction.getAll(...references)).map(toStoredRecord);
    }),
  );

  /** Buffers every link whose `field` is one of `ids`. */
  async function loadLinks(field, ids) {
    const snapshots = await Promise.all(
      chunk(ids, MAX_IN_FILTER_VALUE_COUNT).map((values) =>
        transaction.get(db.collection(CATALOG_COLLECTIONS.links).where(field, 'in', values)),
      ),
    );
    for (const document of snapshots.flatMap((snapshot) => snapshot.docs)) {
      catalog.links.addStored(document.id, toStoredRecord(document));
    }
  }

  return { ...catalog, loadLinks };
}

/**
 * The only write path of the catalog. `editSources(catalog)` changes the source fields of locations,
 * shows and links; they are committed atomically with everything that is derived from them.
 *
 * @returns the catalog's change sets, as committed
 */
export function runCatalogTransaction(db, editSources, transactionOptions) {
  return db.runTransaction(async (transaction) => {
    const catalog = createCatalog(db, transaction);
    await editSources(catalog);
    await updateDerivedRecords(catalog);
    for (const [key, name] of Object.entries(CATALOG_COLLECTIONS)) {
      const collection = db.collection(name);
      catalog[key].getChanges().forEach((change) => writeChange(transaction, collection, change));
    }
    return catalog;
  }, transactionOptions);
}
