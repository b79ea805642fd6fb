import isPlainObject from 'lodash/isPlainObject.js';
import mapValues from 'lodash/mapValues.js';

/** Firestore's limit on the values of an `in` filter. */
export const MAX_IN_FILTER_VALUE_COUNT = 30;

/** Replaces every Firestore Timestamp and Date in `value` with epoch milliseconds. */
export function toPlainValue(value) {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (Array.isArray(value)) {
    return value.map(toPlainValue);
  }
  if (isPlainObject(value)) {
    return mapValues(value, toPlainValue);
  }
  return value instanceof Date ? value.getTime() : value.toMillis();
}

/** Converts a client or admin document snapshot to a JSON record with its `id`, or null. */
export function toRecord(snapshot) {
  const fields = snapshot.data();
  return fields ? { ...toPlainValue(fields), id: snapshot.id } : null;
}

/** Returns the document id of a relation, such as `favorites/{uid}_{locationId}`. */
export function getRelationId(ownerId, targetId) {
  return `${ownerId}_${targetId}`;
}
