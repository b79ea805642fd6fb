import { createSelector, createSlice, original } from '@reduxjs/toolkit';
import memoize from 'lodash/memoize';
import { shallowEqual } from 'react-redux';

const NO_RECORDS = Object.freeze({});
const initialState = {
  uid: null,
  isLoaded: false,
  records: {},
  syncedCollections: {},
  commands: [],
};

/** Returns `record` after `change`, or undefined when the result is no record. */
export function applyChange(record, { operation, id, fields }) {
  if (operation === 'delete' || (operation === 'update' && !record)) {
    return undefined;
  }
  return { ...record, ...fields, id };
}

/** The signed-in user's confirmed records and the commands that the server has yet to confirm. */
export const userDataSlice = createSlice({
  name: 'userData',
  initialState,
  reducers: {
    userDataReset: (state, { payload: uid }) => ({ ...initialState, uid }),
    userDataLoaded(state, { payload: { records, commands } }) {
      state.isLoaded = true;
      for (const [collection, recordsById] of Object.entries(records)) {
        state.records[collection] = Object.freeze({
          ...recordsById,
          ...original(state).records[collection],
        });
      }
      state.commands.unshift(...commands);
    },
    recordsChanged(state, { payload: { collection, records = [], deletedIds = [], isSynced } }) {
      // A frozen copy keeps Immer from visiting every record of a large collection.
      const recordsById = { ...original(state).records[collection] };
      records.forEach((record) => (recordsById[record.id] = record));
      deletedIds.forEach((id) => delete recordsById[id]);
      state.records[collection] = Object.freeze(recordsById);
      if (isSynced) {
        state.syncedCollections[collection] = true;
      }
    },
    commandQueued(state, { payload: command }) {
      state.commands.push(command);
    },
    commandRemoved(state, { payload: commandId }) {
      state.commands = original(state).commands.filter((command) => command.id !== commandId);
    },
  },
  selectors: {
    selectUid: (state) => state.uid,
    selectIsUserDataLoaded: (state) => state.isLoaded,
    selectCommands: (state) => state.commands,
    selectPendingCount: (state) => state.commands.length,
    selectConfirmedRecords: (state, collection) => state.records[collection] ?? NO_RECORDS,
    selectIsCollectionSynced: (state, collection) => Boolean(state.syncedCollections[collection]),
  },
});

export const { userDataReset, userDataLoaded, recordsChanged, commandQueued, commandRemoved } =
  userDataSlice.actions;
export const {
  selectUid,
  selectIsUserDataLoaded,
  selectCommands,
  selectPendingCount,
  selectConfirmedRecords,
  selectIsCollectionSynced,
} = userDataSlice.selectors;

/** Stores a record, such as a draft, in a collection that exists only on this device. */
export function saveLocalRecord(collection, record) {
  return recordsChanged({ collection, records: [record] });
}

export function deleteLocalRecord(collection, id) {
  return recordsChanged({ collection, deletedIds: [id] });
}

/** Returns the selector of a collection's `{ [id]: record }` with pending commands applied. */
export const getCollectionSelector = memoize((collection) => {
  const selectChanges = createSelector(
    [selectCommands],
    (commands) =>
      commands.map(({ change }) => change).filter((change) => change?.collection === collection),
    { memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );
  return createSelector(
    [(state) => selectConfirmedRecords(state, collection), selectChanges],
    (confirmedRecords, changes) => {
      const recordsById = changes.length > 0 ? { ...confirmedRecords } : confirmedRecords;
      for (const change of changes) {
        const record = applyChange(recordsById[change.id], change);
        if (record) {
          recordsById[change.id] = record;
        } else {
          delete recordsById[change.id];
        }
      }
      return recordsById;
    },
  );
});
