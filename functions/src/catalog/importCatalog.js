import { getLocationId, getNameKey } from '@setward/domain/catalogIds';
import { getDistanceMeters } from '@setward/domain/geo';
import { importedLocationSchema } from '@setward/domain/schemas/catalog';
import { getQuadkey, MAX_TILE_LEVEL } from '@setward/domain/tiles';
import sortBy from 'lodash/sortBy.js';
import union from 'lodash/union.js';
import { assignAreas } from './areas.js';
import {
  getFillableLinkFields,
  getFillableLocationPaths,
  isLinkRemoved,
} from './curatorRemovals.js';
import { runCatalogTransaction } from './runCatalogTransaction.js';
import {
  fillEmptyFields,
  getNextRevision,
  resolveLinks,
  setLocationFields,
} from './sourceRecords.js';

// Locations plus links per transaction. With their shows, tiles and index entries, this stays well
// under Firestore's 10 MiB.
const MAX_BATCH_RECORD_COUNT = 600;
// The backoff of these attempts outlasts the 60 s for which a killed import's locks are held.
const MAX_BATCH_ATTEMPT_COUNT = 12;
const MAX_SAME_LOCATION_DISTANCE_METERS = 1000;

/** Detects a `source_id` that was reused for another place, as with the row numbers of two files. */
export function isDifferentLocation(first, second) {
  return (
    getDistanceMeters(first, second) > MAX_SAME_LOCATION_DISTANCE_METERS &&
    getNameKey(first.name) !== getNameKey(second.name) &&
    !(first.source_url && first.source_url === second.source_url)
  );
}

/** Batches follow the quadtree's order, so that each one touches few tiles. */
function createBatches(inputs) {
  const batches = [];
  let recordCount = Infinity;
  for (const input of sortBy(inputs, (point) => getQuadkey(point, MAX_TILE_LEVEL))) {
    const inputRecordCount = 1 + input.links.length;
    if (recordCount + inputRecordCount > MAX_BATCH_RECORD_COUNT) {
      batches.push([]);
      recordCount = 0;
    }
    batches.at(-1).push(input);
    recordCount += inputRecordCount;
  }
  return batches;
}

function mergeLocation(stored, fields, shouldPublish) {
  if (!stored) {
    return { ...fields, state: shouldPublish ? 'published' : 'draft' };
  }
  let location = fillEmptyFields(stored, fields, getFillableLocationPaths(stored));
  if (location !== stored) {
    location = { ...location, revision: getNextRevision(stored) };
  }
  if (location.photos.length > stored.photos.length) {
    location = { ...location, photo_credits: fields.photo_credits };
  }
  const isUnreviewedDraft = stored.state === 'draft' && stored.updated_by === null;
  return shouldPublish && isUnreviewedDraft ? { ...location, state: 'published' } : location;
}

async function importLinks(catalog, inputs, nowMs) {
  const getLocation = (link) => catalog.locations.get(link.location_id);
  const resolvedLinks = await resolveLinks(
    catalog,
    inputs.flatMap(({ id, links }) => links.map((link) => ({ ...link, location_id: id }))),
  );
  const links = resolvedLinks.filter((link) => !isLinkRemoved(getLocation(link), link.show_id));
  await catalog.links.load(
    links.filter((link) => getLocation(link).show_count > 0).map(({ id }) => id),
  );
  for (const link of links) {
    const stored = catalog.links.get(link.id);
    const merged = stored
      ? fillEmptyFields(stored, link, getFillableLinkFields(getLocation(link), link.show_id))
      : link;
    if (merged !== stored) {
      catalog.links.set(link.id, merged);
      // A new version makes an open editor, whose link list is now stale, report a conflict.
      const { before, after } = catalog.locations.getEntry(link.location_id);
      if (before && before.revision === after.revision) {
        setLocationFields(catalog, link.location_id, { revision: getNextRevision(before) }, nowMs);
      }
    }
  }
}

async function importCityAliases(catalog, inputs) {
  await assignAreas(catalog);
  const additions = inputs
    .map((input) => ({ input, location: catalog.locations.get(input.id) }))
    .filter(({ input, location }) => input.city_aliases.length > 0 && location.city === input.city);
  await catalog.areas.load(additions.map(({ location }) => location.area_id));
  for (const { input, location } of additions) {
    const area = catalog.areas.get(location.area_id);
    catalog.areas.set(area.id, { ...area, aliases: union(area.aliases, input.city_aliases) });
  }
}

async function importBatch({ db, getNowMs }, batch, shouldPublish) {
  const allInputs = batch
    .map((input) => importedLocationSchema.parse(input))
    .map((input) => ({ ...input, id: getLocationId(input.source_id) }));
  function isConflicting({ locations }, input) {
    const { before } = locations.getEntry(input.id);
    return before?.updated_by === null && isDifferentLocation(before, input);
  }

  const changeSets = await runCatalogTransaction(
    db,
    async (catalog) => {
      const nowMs = getNowMs();
      await catalog.locations.load(allInputs.map(({ id }) => id));
      const inputs = allInputs.filter((input) => !isConflicting(catalog, input));
      for (const input of inputs) {
        const { id, links, city_aliases, ...fields } = input;
        const stored = catalog.locations.get(id);
        const merged = mergeLocation(stored, fields, shouldPublish);
        if (merged !== stored) {
          setLocationFields(catalog, id, merged, nowMs);
        }
      }
      await importLinks(catalog, inputs, nowMs);
      await importCityAliases(catalog, inputs);
    },
    { maxAttempts: MAX_BATCH_ATTEMPT_COUNT },
  );
  return {
    ...changeSets,
    conflicts: allInputs.filter((input) => isConflicting(changeSets, input)),
  };
}

/**
 * Adds locations, shows and links, and fills empty fields. It overwrites nothing and restores nothing
 * that a curator removed. Each batch commits atomically, so a rerun completes an interrupted import.
 *
 * @param inputs values of importedLocationSchema, unique by `source_id`
 * @param options.shouldPublish publishes new locations, and drafts that no curator has changed
 * @param options.onProgress receives the number of locations committed so far
 */
export async function importCatalog(services, inputs, { shouldPublish = false, onProgress } = {}) {
  const outcome = {
    addedLocationCount: 0,
    updatedLocationCount: 0,
    addedShowCount: 0,
    addedLinkCount: 0,
    draftCount: 0,
    conflictingInputs: [],
  };
  const countAdded = (changeSet) => changeSet.getChanges().filter(({ before }) => !before).length;
  let committedCount = 0;
  for (const batch of createBatches(inputs)) {
    const { locations, shows, links, conflicts } = await importBatch(
      services,
      batch,
      shouldPublish,
    );
    outcome.addedLocationCount += countAdded(locations);
    outcome.updatedLocationCount += locations.getChanges().filter(({ before }) => before).length;
    outcome.addedShowCount += countAdded(shows);
    outcome.addedLinkCount += countAdded(links);
    outcome.draftCount += locations
      .getEntries()
      .filter(({ after }) => after.state === 'draft').length;
    outcome.conflictingInputs.push(...conflicts);
    committedCount += batch.length;
    onProgress?.(committedCount);
  }
  return outcome;
}
