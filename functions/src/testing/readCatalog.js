import { toRecord } from '@setward/domain/records';
import { planCollectionQueries, rankMatches, runSearchPlan } from '@setward/domain/search';
import { readNearbyPins } from '../catalog/readNearbyPins.js';

export async function readRecords(db, collection) {
  return (await db.collection(collection).get()).docs.map(toRecord);
}

/** Returns the sorted names of all pins in the map tiles. */
export async function readPinNames(db) {
  const names = [];
  for await (const { pin } of readNearbyPins(db, { lat: 0, lng: 0 }, Infinity)) {
    names.push(pin.name);
  }
  return names.sort();
}

async function runSearchQuery(db, { collection, filters, orderBy, limit }) {
  const filtered = filters.reduce(
    (query, filter) => query.where(...filter),
    db.collection(collection),
  );
  const { docs } = await (orderBy ? filtered.orderBy(...orderBy) : filtered).limit(limit).get();
  return docs.map(toRecord);
}

/** Runs the app's search plan with firebase-admin; returns `{ locations, shows, areas }`. */
export async function searchCatalog(db, text) {
  const results = {};
  for (const collection of ['locations', 'shows', 'areas']) {
    const plan = planCollectionQueries(collection, text);
    const records = await runSearchPlan(plan, (query) => runSearchQuery(db, query));
    results[collection] = rankMatches(records, text);
  }
  return results;
}
