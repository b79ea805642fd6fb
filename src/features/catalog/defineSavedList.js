import { createSelector } from '@reduxjs/toolkit';
import { getRelationId } from '@setward/domain/records';
import { shallowEqual } from 'react-redux';
import { selectIsOnline } from '../../sync/connectivitySlice';
import { defineCommand } from '../../sync/defineCommand';
import { selectIsCollectionLoading } from '../../sync/selectors';
import { getCollectionSelector, selectUid } from '../../sync/userDataSlice';

const STABLE_ARRAY_OPTIONS = { memoizeOptions: { resultEqualityCheck: shallowEqual } };

function compareByRecency(first, second) {
  return second.created_at - first.created_at || (first.id < second.id ? -1 : 1);
}

/**
 * Defines the commands and selectors of a user's list of locations or shows.
 *
 * @param collection holds `{ user_id, [idField], created_at }` under the id `{uid}_{itemId}`
 * @param storeSummary storeLocationSummary or storeShowSummary
 * @param selectSummaries selectSavedLocations or selectSavedShows
 */
export function defineSavedList({ collection, idField, storeSummary, selectSummaries }) {
  const selectRecords = getCollectionSelector(collection);

  // The payload is the item's summary, so that it is also stored when a sign-in delays the action.
  const addItem = defineCommand(`${collection}/add`, {
    getChange: ({ id }, { uid, nowMs }) => ({
      operation: 'set',
      collection,
      id: getRelationId(uid, id),
      fields: { user_id: uid, [idField]: id, created_at: nowMs },
    }),
  });

  const removeItem = defineCommand(`${collection}/remove`, {
    getChange: (id, { uid }) => ({ operation: 'delete', collection, id: getRelationId(uid, id) }),
  });

  const selectIds = createSelector(
    [selectRecords],
    (records) =>
      Object.values(records)
        .sort(compareByRecency)
        .map((record) => record[idField]),
    STABLE_ARRAY_OPTIONS,
  );

  const selectItems = createSelector(
    [selectIds, selectSummaries],
    (ids, summaries) => ids.map((id) => summaries[id]).filter(Boolean),
    STABLE_ARRAY_OPTIONS,
  );

  // On a new device the ids arrive first, and each summary is downloaded with its page.
  const selectIsLoading = (state) =>
    selectIsCollectionLoading(state, collection) ||
    (selectIsOnline(state) && selectIds(state).length > 0 && selectItems(state).length === 0);

  return {
    addItem,
    removeItem,
    selectIds,
    selectItems,
    selectIsLoading,
    selectHasItem: (state, id) => getRelationId(selectUid(state), id) in selectRecords(state),
    featureDefinition: {
      commands: [addItem, removeItem],
      getUserSpecs: (uid) => [{ collection, where: [['user_id', '==', uid]] }],
      start: ({ startListening }) =>
        startListening({
          actionCreator: addItem,
          effect: ({ payload }, { dispatch }) => dispatch(storeSummary(payload)),
        }),
    },
  };
}
