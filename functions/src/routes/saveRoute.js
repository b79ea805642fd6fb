import { getPlanLimits } from '@setward/domain/plans';
import { toRecord } from '@setward/domain/records';
import { saveRouteSchema } from '@setward/domain/schemas/routes';
import { createError } from '../core/createError.js';
import { defineCallable } from '../core/defineCallable.js';

const MAX_IDEMPOTENCY_KEY_COUNT = 200;

async function assertBelowRouteLimit({ db, uid, getNowMs }, transaction) {
  const user = toRecord(await transaction.get(db.doc(`users/${uid}`)));
  const { maxRoutes } = getPlanLimits(user, getNowMs());
  if (maxRoutes === Infinity) {
    return;
  }
  const routes = await transaction.get(
    db.collection('routes').where('user_id', '==', uid).select().limit(maxRoutes),
  );
  if (routes.size >= maxRoutes) {
    throw createError('resource-exhausted', 'route_limit', `The plan allows ${maxRoutes} routes`);
  }
}

/**
 * Creates or replaces a route. Every save writes `route_receipts/{uid}`, which serializes a user's
 * concurrent saves. Its idempotency keys stop a delayed duplicate from undoing a later save or delete.
 */
export const saveRoute = defineCallable({
  access: 'member',
  schema: saveRouteSchema,
  handle(context, { route_id: routeId, name, stop_ids, idempotency_key: idempotencyKey }) {
    const { db, uid, getNowMs } = context;
    return db.runTransaction(async (transaction) => {
      const [receipts, route] = await transaction.getAll(
        db.doc(`route_receipts/${uid}`),
        db.doc(`routes/${routeId}`),
      );
      if (route.exists && route.get('user_id') !== uid) {
        throw createError('permission-denied', 'not_allowed', `Route ${routeId} has another owner`);
      }
      const appliedKeys = receipts.get('idempotency_keys') ?? [];
      if (appliedKeys.includes(idempotencyKey)) {
        return;
      }
      if (!route.exists) {
        await assertBelowRouteLimit(context, transaction);
      }
      const now = new Date(getNowMs());
      transaction.set(route.ref, {
        user_id: uid,
        name,
        stop_ids,
        created_at: route.get('created_at') ?? now,
        updated_at: now,
      });
      transaction.set(receipts.ref, {
        idempotency_keys: appliedKeys
          .concat(idempotencyKey ?? [])
          .slice(-MAX_IDEMPOTENCY_KEY_COUNT),
      });
    });
  },
});
