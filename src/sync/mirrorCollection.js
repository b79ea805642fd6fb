import isEqual from 'lodash/isEqual';
import { recordsChanged, selectConfirmedRecords, selectIsCollectionSynced } from './userDataSlice';

/** Keeps the confirmed records of `spec.collection` equal to the server's, by difference. */
export function mirrorCollection({ dispatch, getState }, backend, spec) {
  const { collection } = spec;
  // Maps a listener record to the stored record that it equals, to skip repeated deep comparisons.
  const equalRecords = new WeakMap();

  function hasChanged(record, storedRecord) {
    if (
      storedRecord &&
      (equalRecords.get(record) === storedRecord || isEqual(record, storedRecord))
    ) {
      equalRecords.set(record, storedRecord);
      return false;
    }
    return true;
  }

  return backend.listenToRecords(spec, (serverRecords) => {
    const storedRecords = selectConfirmedRecords(getState(), collection);
    const serverIds = new Set(serverRecords.map(({ id }) => id));
    const records = serverRecords.filter((record) => hasChanged(record, storedRecords[record.id]));
    const deletedIds = Object.keys(storedRecords).filter((id) => !serverIds.has(id));
    if (
      records.length > 0 ||
      deletedIds.length > 0 ||
      !selectIsCollectionSynced(getState(), collection)
    ) {
      dispatch(recordsChanged({ collection, records, deletedIds, isSynced: true }));
    }
  });
}
