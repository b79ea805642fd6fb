import { readFileSync } from 'node:fs';
import { Query, Transaction } from 'firebase-admin/firestore';
import once from 'lodash/once.js';
import { assertIndexExists } from './assertIndexExists.js';

const indexConfig = JSON.parse(
  readFileSync(new URL('../../firestore.indexes.json', import.meta.url), 'utf8'),
);
const specsByQuery = new WeakMap();

function getSpec(query) {
  return specsByQuery.get(query) ?? { collection: query.id, where: [], orderBy: [] };
}

function wrapMethod(prototype, name, wrapper) {
  const method = prototype[name];
  prototype[name] = function (...args) {
    return wrapper(this, args, () => method.apply(this, args));
  };
}

/** Makes a firebase-admin query that has no index throw, as it does in production. */
export const installAdminIndexGuard = once(() => {
  for (const name of [
    'where',
    'orderBy',
    'limit',
    'select',
    'startAt',
    'startAfter',
    'endAt',
    'endBefore',
  ]) {
    wrapMethod(Query.prototype, name, (query, [field, option], callMethod) => {
      const spec = getSpec(query);
      const clause = [String(field).replace('__name__', 'id'), option];
      const nextQuery = callMethod();
      specsByQuery.set(
        nextQuery,
        name in spec ? { ...spec, [name]: [...spec[name], clause] } : spec,
      );
      return nextQuery;
    });
  }
  for (const name of ['get', 'stream', 'count']) {
    wrapMethod(Query.prototype, name, (query, args, callMethod) => {
      assertIndexExists(indexConfig, getSpec(query));
      return callMethod();
    });
  }
  wrapMethod(Transaction.prototype, 'get', (transaction, [target], callMethod) => {
    if (target instanceof Query) {
      assertIndexExists(indexConfig, getSpec(target));
    }
    return callMethod();
  });
});
