import isEqual from 'lodash/isEqual.js';

/**
 * Buffers the edits of one collection, so that a transaction can interleave reads and writes.
 * A record is a document's fields plus its `id`; a missing or deleted document is null.
 *
 * @param readRecords `(ids) => Promise<(record | null)[]>`
 */
export function createChangeSet(readRecords) {
  const entries = new Map();

  function addStored(id, record) {
    if (!entries.has(id)) {
      entries.set(id, { id, before: record, after: record });
    }
  }

  function getRecord(id) {
    return entries.get(id)?.after ?? null;
  }

  return {
    addStored,
    get: getRecord,
    getEntry: (id) => entries.get(id),
    getEntries: () => [...entries.values()],
    getChanges: () => [...entries.values()].filter(({ before, after }) => !isEqual(before, after)),

    /** Returns the current records of `ids`, reading those that are not buffered yet. */
    async load(ids) {
      const missingIds = [...new Set(ids)].filter((id) => !entries.has(id));
      const records = missingIds.length > 0 ? await readRecords(missingIds) : [];
      missingIds.forEach((id, index) => addStored(id, records[index]));
      return ids.map(getRecord);
    },

    /** An `id` that was not loaded is taken to be a new document. */
    set(id, record) {
      addStored(id, null);
      entries.get(id).after = record && { ...record, id };
    },
  };
}
