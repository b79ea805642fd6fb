import get from 'lodash/get';
import orderBy from 'lodash/orderBy';
import { createAppError } from '../core/errors';
import { applyChange } from '../sync/userDataSlice';

const OPERATORS = {
  '==': (actual, expected) => actual === expected,
  '>': (actual, expected) => actual > expected,
  '>=': (actual, expected) => actual >= expected,
  '<': (actual, expected) => actual < expected,
  '<=': (actual, expected) => actual <= expected,
  in: (actual, expected) => expected.includes(actual),
  'array-contains': (actual, expected) => actual?.includes(expected),
};

// Returns a negative number, 0 or a positive number as `record` sorts before, at or after `cursor`.
function compareToCursor(record, cursor, ordering) {
  const index = cursor.findIndex((value, position) => get(record, ordering[position][0]) !== value);
  if (index === -1) {
    return 0;
  }
  const [field, direction] = ordering[index];
  return (get(record, field) > cursor[index] ? 1 : -1) * (direction === 'desc' ? -1 : 1);
}

/** An in-memory backend over `{ [collection]: records[] }`. `setUser` signs a user in or out. */
export function createFakeBackend(initialRecords = {}) {
  const collections = { ...initialRecords };
  const recordListeners = new Set();
  const userListeners = new Set();
  let currentUser = null;

  function findRecords({
    collection,
    id,
    where = [],
    orderBy: ordering = [],
    startAfter,
    endAt,
    limit,
  }) {
    const matches = (collections[collection] ?? []).filter(
      (record) =>
        (!id || record.id === id) &&
        where.every(([field, operator, value]) => OPERATORS[operator](get(record, field), value)) &&
        (!startAfter || compareToCursor(record, startAfter, ordering) > 0) &&
        (!endAt || compareToCursor(record, endAt, ordering) <= 0),
    );
    return orderBy(
      matches,
      ordering.map(([field]) => field),
      ordering.map(([, direction]) => direction),
    ).slice(0, limit);
  }

  function applyServerChange(change) {
    const record = applyChange(findRecords(change)[0], change);
    const otherRecords = (collections[change.collection] ?? []).filter(
      ({ id }) => id !== change.id,
    );
    collections[change.collection] = record ? [...otherRecords, record] : otherRecords;
    recordListeners.forEach((listener) => listener(change.collection));
  }

  function addListener(listeners, listener, getInitialValue) {
    listeners.add(listener);
    Promise.resolve().then(() => listeners.has(listener) && listener(getInitialValue()));
    return () => listeners.delete(listener);
  }

  return {
    findRecords,
    applyServerChange,
    getListenerCount: () => recordListeners.size,
    setUser(user) {
      currentUser = user;
      userListeners.forEach((listener) => listener(user));
    },

    getRecord: async (spec) => findRecords(spec)[0] ?? null,
    getRecords: async (spec) => findRecords(spec),
    listenToRecords: (spec, onRecords) =>
      addListener(
        recordListeners,
        (collection) => collection === spec.collection && onRecords(findRecords(spec)),
        () => spec.collection,
      ),
    writeChange: async (change) => applyServerChange(change),
    callFunction: async () => ({}),
    async assertUser(uid) {
      if (currentUser?.uid !== uid) {
        throw createAppError('unauthenticated', 'sign_in_required', `User ${uid} is signed out`);
      }
    },
    onUserChange: (listener) => addListener(userListeners, listener, () => currentUser),
    onRequestFailure() {},
    checkReachability: async () => true,
    async resetConnection() {},
  };
}
