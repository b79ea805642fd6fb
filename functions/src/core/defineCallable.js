import { toPlainValue } from '@setward/domain/records';
import { GrpcStatus } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/v2/https';
import { z } from 'zod';
import { createError } from './createError.js';

const MAX_ERROR_MESSAGE_LENGTH = 500;
const TRANSIENT_GRPC_CODES = [
  GrpcStatus.ABORTED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.RESOURCE_EXHAUSTED,
  GrpcStatus.UNAVAILABLE,
];

async function authorizeCaller(db, auth, access) {
  if (access === 'public') {
    return;
  }
  if (!auth) {
    throw createError('unauthenticated', 'sign_in_required', 'The request has no ID token');
  }
  if (access === 'curator' && auth.token.curator !== true) {
    throw createError('permission-denied', 'curator_required', 'The curator claim is missing');
  }
  if ((await db.doc(`deletions/${auth.uid}`).get()).exists) {
    throw createError('permission-denied', 'account_deleted', `User ${auth.uid} is deleted`);
  }
}

function parseInput(schema, data) {
  const result = schema.safeParse(data ?? {});
  if (!result.success) {
    const message = z.prettifyError(result.error).slice(0, MAX_ERROR_MESSAGE_LENGTH);
    throw createError('invalid-argument', 'invalid_input', message);
  }
  return result.data;
}

/**
 * Defines a callable function.
 *
 * @param access 'public', 'member' or 'curator'
 * @param schema zod schema of the request data
 * @param options Cloud Functions options, such as `timeoutSeconds`
 * @param handle `({ ...services, uid, ip }, input) => reply`; dates in the reply become epoch ms
 */
export function defineCallable({ access, schema, options, handle }) {
  async function run(services, { auth, data, rawRequest }) {
    try {
      await authorizeCaller(services.db, auth, access);
      // The caller controls every X-Forwarded-For entry but the last.
      const ip = rawRequest.ips?.at(-1) ?? rawRequest.ip;
      const context = { ...services, uid: auth?.uid ?? null, ip };
      return toPlainValue((await handle(context, parseInput(schema, data))) ?? {});
    } catch (error) {
      throw TRANSIENT_GRPC_CODES.includes(error.code)
        ? createError('unavailable', 'server_busy', `Firestore returned gRPC status ${error.code}`)
        : error;
    }
  }

  return {
    access,
    schema,
    run,
    build: (getServices, sharedOptions) =>
      onCall({ ...sharedOptions, ...options }, (request) => run(getServices(), request)),
  };
}
