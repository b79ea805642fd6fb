import { toRecord } from '@setward/domain/records';
import { planCollectionQueries, rankMatches } from '@setward/domain/search';
import mapValues from 'lodash/mapValues.js';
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

/** Runs the app's search plan with firebase-admin; returns `{ locations, shows, areas }`. */
export async function searchCatalog(db, text) {
  const results = { locations: [], shows: [], areas: [] };
  const queries = Object.keys(results).flatMap((name) => planCollectionQueries(name, text));
  for (const { collection, filters, orderBy, limit } of queries) {
    const filtered = filters.reduce(
      (query, filter) => query.where(...filter),
      db.collection(collection),
    );
    const snapshot = await (orderBy ? filtered.orderBy(...orderBy) : filtered).limit(limit).get();
    results[collection].push(...snapshot.docs.map(toRecord));
  }
  return mapValues(results, (records) => rankMatches(records, text));
}
