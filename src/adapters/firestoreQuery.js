import {
  collection,
  doc,
  documentId,
  endAt,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';

/** Records hold epoch milliseconds in the fields named `*_at`; Firestore stores timestamps. */
export function toFirestoreValue(value, field) {
  return typeof value === 'number' && field.endsWith('_at') ? new Date(value) : value;
}

function toFieldPath(field) {
  return field === 'id' ? documentId() : field;
}

export function toDocumentReference(db, spec) {
  return doc(db, spec.collection, spec.id);
}

/**
 * Builds a query from a serializable spec:
 * `{ collection, where: [[field, operator, value]], orderBy: [[field, direction]], startAfter, endAt, limit }`.
 * A cursor holds one value for each `orderBy` field. The field `id` is the document id.
 */
export function toQuery(db, spec) {
  const toCursor = (values) =>
    values.map((value, index) => toFirestoreValue(value, spec.orderBy[index][0]));
  const constraints = [
    ...(spec.where ?? []).map(([field, operator, value]) =>
      where(toFieldPath(field), operator, toFirestoreValue(value, field)),
    ),
    ...(spec.orderBy ?? []).map(([field, direction]) => orderBy(toFieldPath(field), direction)),
    spec.startAfter && startAfter(...toCursor(spec.startAfter)),
    spec.endAt && endAt(...toCursor(spec.endAt)),
    spec.limit && limit(spec.limit),
  ];
  return query(collection(db, spec.collection), ...constraints.filter(Boolean));
}
