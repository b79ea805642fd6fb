import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import { EMPTY_AREA_TOTALS } from './areas.js';
import { createChangeSet } from './createChangeSet.js';
import { CATALOG_COLLECTIONS, toStoredRecord, writeChange } from './runCatalogTransaction.js';
import { updateDerivedRecords } from './updateDerivedRecords.js';

async function readCatalog(db) {
  const stored = mapValues(CATALOG_COLLECTIONS, () => new Map());
  for (const [key, name] of Object.entries(CATALOG_COLLECTIONS)) {
    for await (const snapshot of db.collection(name).stream()) {
      stored[key].set(snapshot.id, toStoredRecord(snapshot));
    }
  }
  return stored;
}

/** Adds the stored source records to an empty in-memory catalog, and derives the rest. */
async function deriveCatalog({ locations, shows, links, areas }) {
  const catalog = mapValues(CATALOG_COLLECTIONS, () =>
    createChangeSet(async (ids) => ids.map(() => null)),
  );
  shows.forEach((show, id) => catalog.shows.set(id, { ...show, country_counts: {} }));
  areas.forEach((area, id) => catalog.areas.set(id, { ...area, ...EMPTY_AREA_TOTALS }));
  locations.forEach((location, id) => {
    const areaId = areas.has(location.area_id) ? location.area_id : null;
    catalog.locations.set(id, { ...location, area_id: areaId });
  });
  for (const [id, link] of links) {
    if (locations.has(link.location_id) && shows.has(link.show_id)) {
      catalog.links.set(id, link);
    }
  }
  await updateDerivedRecords({ ...catalog, loadLinks: async () => {} });
  return catalog;
}

/**
 * Recomputes every derived field and document from the source documents, and writes those that
 * differ. It is not atomic, so no other catalog write may run meanwhile.
 *
 * @returns the number of documents written or deleted
 */
export async function rebuildCatalog({ db }) {
  const stored = await readCatalog(db);
  const catalog = await deriveCatalog(stored);
  const writer = db.bulkWriter();
  const writes = Object.entries(CATALOG_COLLECTIONS).flatMap(([key, name]) => {
    const ids = new Set([...stored[key].keys(), ...catalog[key].getEntries().map(({ id }) => id)]);
    return [...ids]
      .map((id) => ({ id, before: stored[key].get(id) ?? null, after: catalog[key].get(id) }))
      .filter(({ before, after }) => !isEqual(before, after))
      .map((change) => writeChange(writer, db.collection(name), change));
  });
  await Promise.all([...writes, writer.close()]);
  return writes.length;
}
