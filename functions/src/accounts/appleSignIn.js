import { randomBytes } from 'node:crypto';
import { APPLE_RETURN_URL, appleHandleSchema } from '@setward/domain/schemas/signIn';
import { displayNameSchema } from '@setward/domain/schemas/profile';
import { MINUTE_MS } from '@setward/domain/time';
import { onRequest } from 'firebase-functions/v2/https';
import attempt from 'lodash/attempt.js';
import { z } from 'zod';
import { createError } from '../core/createError.js';
import { defineCallable } from '../core/defineCallable.js';
import { defineTrigger } from '../core/defineTrigger.js';
import { hashText } from '../core/hashText.js';

export const HANDLE_LIFETIME_MS = 5 * MINUTE_MS;
const HANDLE_BYTES = 32;

const formFieldSchema = z.string().max(8192).optional();
const callbackFormSchema = z.object({
  state: z.string().min(1).max(128),
  code: formFieldSchema,
  id_token: formFieldSchema,
  user: formFieldSchema,
  error: formFieldSchema,
});

// Apple sends `user` on the first authorization only, and does not sign it.
function parseSuggestedName(userJson) {
  return displayNameSchema.safeParse(attempt(JSON.parse, userJson)?.name?.firstName).data ?? '';
}

function getHandleReference(db, handle) {
  return db.doc(`apple_handles/${hashText(handle)}`);
}

/** Returns the query parameters for the app: `{ handle }` or `{ error }`. */
async function storeAuthorization({ appleAuth, db, getNowMs, logger, settings }, form) {
  try {
    if (!appleAuth) {
      throw new Error('The APPLE_* settings are incomplete');
    }
    const { subject, hashedNonce, refreshToken } = await appleAuth.exchangeAuthorization({
      code: form.code,
      idToken: form.id_token,
      redirectUri: `${settings.PUBLIC_BASE_URL}/receiveAppleCallback`,
    });
    const handle = randomBytes(HANDLE_BYTES).toString('base64url');
    await getHandleReference(db, handle).create({
      id_token: form.id_token,
      hashed_nonce: hashedNonce,
      suggested_name: parseSuggestedName(form.user),
      grant_id: hashText(subject),
      refresh_token: refreshToken,
      expires_at: new Date(getNowMs() + HANDLE_LIFETIME_MS),
    });
    return { handle };
  } catch (error) {
    logger.error('The Apple authorization could not be exchanged', error);
    return { error: 'server_error' };
  }
}

/** Receives Apple's form post and redirects to the app. No token appears in the redirect. */
export const receiveAppleCallback = defineTrigger({
  trigger: onRequest,
  async handle(services, request, response) {
    const form = request.method === 'POST' && callbackFormSchema.safeParse(request.body).data;
    if (!form) {
      response.status(400).send('Expected a form post with a state field');
      return;
    }
    const result = form.error ? { error: form.error } : await storeAuthorization(services, form);
    const query = new URLSearchParams({ ...result, state: form.state });
    response.redirect(303, `${APPLE_RETURN_URL}?${query}`);
  },
});

/** Another app can register the URL scheme, so a handle is valid only with its request's nonce. */
export const redeemAppleHandle = defineCallable({
  access: 'public',
  schema: appleHandleSchema,
  handle: ({ db, getNowMs }, { handle, raw_nonce }) =>
    db.runTransaction(async (transaction) => {
      const reference = getHandleReference(db, handle);
      const stored = (await transaction.get(reference)).data();
      if (
        stored?.hashed_nonce !== hashText(raw_nonce) ||
        stored.expires_at.toMillis() <= getNowMs()
      ) {
        throw createError(
          'permission-denied',
          'sign_in_failed',
          'handle is unknown or expired, or does not match raw_nonce',
        );
      }
      transaction.delete(reference);
      transaction.set(db.doc(`apple_grants/${stored.grant_id}`), {
        refresh_token: stored.refresh_token,
      });
      return { id_token: stored.id_token, suggested_name: stored.suggested_name };
    }),
});

/** Returns null when the Auth user has no Apple identity. */
export function getAppleGrantReference(db, { providerData }) {
  const identity = providerData.find(({ providerId }) => providerId === 'apple.com');
  return identity ? db.doc(`apple_grants/${hashText(identity.uid)}`) : null;
}
