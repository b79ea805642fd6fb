import isEqual from 'lodash/isEqual.js';
import uniq from 'lodash/uniq.js';

const EQUALITY_MODES = {
  '==': 'ASCENDING',
  in: 'ASCENDING',
  'array-contains': 'CONTAINS',
  'array-contains-any': 'CONTAINS',
};
const ORDER_MODES = { asc: 'ASCENDING', desc: 'DESCENDING' };
const AUTOMATIC_MODES = ['ASCENDING', 'DESCENDING', 'CONTAINS'];

function getMode({ order, arrayConfig }) {
  return order ?? arrayConfig;
}

// Firestore ends every index and ordering with the document id, in the last field's direction.
function appendIdSegment(segments) {
  const [lastField, lastMode] = segments.at(-1) ?? [];
  return lastField === 'id'
    ? segments
    : [...segments, ['id', lastMode === 'DESCENDING' ? lastMode : 'ASCENDING']];
}

function getSingleFieldIndexes({ fieldOverrides }, collection, field) {
  const [override] = fieldOverrides
    .filter(
      ({ collectionGroup, fieldPath }) =>
        collectionGroup === collection && `${field}.`.startsWith(`${fieldPath}.`),
    )
    .sort((a, b) => b.fieldPath.length - a.fieldPath.length);
  return (override?.indexes.map(getMode) ?? AUTOMATIC_MODES).map((mode) => [[field, mode]]);
}

function getCompositeIndexes({ indexes }, collection) {
  return indexes
    .filter(({ collectionGroup }) => collectionGroup === collection)
    .map(({ fields }) =>
      fields.map((field) => [field.fieldPath.replace('__name__', 'id'), getMode(field)]),
    );
}

function getOrdering({ where = [], orderBy = [] }) {
  const ordering = orderBy.map(([field, direction = 'asc']) => [field, ORDER_MODES[direction]]);
  const rangeFields = where
    .filter(([, operator]) => !(operator in EQUALITY_MODES))
    .map(([field]) => field);
  const implicitFields = uniq(rangeFields).filter(
    (field) => !ordering.some(([name]) => name === field),
  );
  const lastMode = ordering.at(-1)?.[1] ?? 'ASCENDING';
  return appendIdSegment([...ordering, ...implicitFields.sort().map((field) => [field, lastMode])]);
}

/**
 * Throws unless production Firestore can serve the query `spec` from `indexConfig`, the content of
 * firestore.indexes.json. Indexes that end with the query's ordering merge their equality fields.
 */
export function assertIndexExists(indexConfig, spec) {
  const { collection, where = [] } = spec;
  const ordering = getOrdering(spec);
  const equalities = where
    .filter(([field, operator]) => field !== 'id' && operator in EQUALITY_MODES)
    .map(([field, operator]) => [field, EQUALITY_MODES[operator]]);
  const includesSegment = (segments) => (segment) =>
    segments.some((other) => isEqual(other, segment));
  const usablePrefixes = [
    [],
    ...getCompositeIndexes(indexConfig, collection),
    ...[...equalities, ...ordering.slice(0, -1)].flatMap(([field]) =>
      getSingleFieldIndexes(indexConfig, collection, field),
    ),
  ]
    .map(appendIdSegment)
    .filter((segments) => isEqual(segments.slice(-ordering.length), ordering))
    .map((segments) => segments.slice(0, -ordering.length))
    .filter((prefix) => prefix.every(includesSegment(equalities)));

  if (usablePrefixes.length === 0 || !equalities.every(includesSegment(usablePrefixes.flat()))) {
    const fields = [...equalities, ...ordering].map((segment) => segment.join(' ')).join(', ');
    throw new Error(`firestore.indexes.json has no index on ${collection} (${fields})`);
  }
}
