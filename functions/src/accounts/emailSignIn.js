import { randomInt, randomUUID, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { buildShareUrl } from '@setward/domain/appLinks';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
  signInCodeSchema,
  signInRequestSchema,
} from '@setward/domain/schemas/signIn';
import times from 'lodash/times.js';
import { z } from 'zod';
import { createError } from '../core/createError.js';
import { defineCallable } from '../core/defineCallable.js';
import { hashText } from '../core/hashText.js';
import { checkRateLimit, releaseRateLimit } from '../core/rateLimit.js';
import { buildSignInMail } from './buildSignInMail.js';
import { ignoreMissingUser } from './ignoreMissingUser.js';

export const MAX_CODE_ATTEMPTS = 5;
export const ADDRESS_LIMIT = {
  name: 'sign-in-address',
  maxCount: 5,
  windowMs: SIGN_IN_CODE_LIFETIME_MS,
};
// Hotel and mobile networks put many users behind one IP address.
export const CALLER_LIMIT = { ...ADDRESS_LIMIT, name: 'sign-in-caller', maxCount: 30 };
// Omits 0, O, 1, I and L, which are misread when typed from another screen.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_HASH_BYTES = 32;
const MIN_PERMANENT_SMTP_STATUS = 500;

function generateCode() {
  return times(SIGN_IN_CODE_LENGTH, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

// A code has 40 bits, so a fast hash could be reversed within its lifetime.
function hashCode(email, code) {
  return promisify(scrypt)(code, email, CODE_HASH_BYTES);
}

function getCodeReference(db, email) {
  return db.doc(`sign_in_codes/${hashText(email)}`);
}

function consumeRequestLimits(context, email) {
  return context.db.runTransaction(async (transaction) => {
    const eventRecorders = [
      await checkRateLimit(context, transaction, CALLER_LIMIT, hashText(String(context.ip))),
      await checkRateLimit(context, transaction, ADDRESS_LIMIT, hashText(email)),
    ];
    eventRecorders.forEach((recordEvent) => recordEvent());
  });
}

async function sendSignInMail(context, { email, locale, code }) {
  const { logger, mailer, settings } = context;
  // A browser does not send the fragment, so the address and the code stay out of request logs.
  const fragment = new URLSearchParams({ email, code });
  const link = `${buildShareUrl(settings.PUBLIC_BASE_URL, 'sign-in')}#${fragment}`;
  try {
    await mailer.sendMail(buildSignInMail({ email, locale, code, link }));
  } catch (error) {
    // The SMTP error text can contain the recipient's address.
    logger.error('sendMail failed', { code: error.code, responseCode: error.responseCode });
    // Retries during an SMTP outage must not exhaust ADDRESS_LIMIT. CALLER_LIMIT still bounds them.
    await releaseRateLimit(context, ADDRESS_LIMIT, hashText(email));
    throw error.command === 'RCPT TO' && error.responseCode >= MIN_PERMANENT_SMTP_STATUS
      ? createError('failed-precondition', 'mail_refused', 'The SMTP server rejected the recipient')
      : createError('unavailable', 'mail_not_sent', 'The SMTP server did not accept the mail');
  }
}

async function getOrCreateUser({ auth, db }, email) {
  const user = await auth.getUserByEmail(email).catch(ignoreMissingUser);
  if (user && !(await db.doc(`deletions/${user.uid}`).get()).exists) {
    return user;
  }
  if (user) {
    // An interrupted deletion left this user, whose uid can never write again.
    await auth.deleteUser(user.uid);
  }
  return auth.createUser({ email, emailVerified: true });
}

async function createSignInToken(context, email) {
  try {
    return await context.auth.createCustomToken((await getOrCreateUser(context, email)).uid);
  } catch (error) {
    context.logger.error('Firebase Auth could not issue a custom token', error);
    throw createError('unavailable', 'sign_in_failed', 'No custom token could be issued');
  }
}

// Never reads Firebase Auth, so neither the reply nor its timing shows whether an account exists.
export const requestSignInLink = defineCallable({
  access: 'public',
  schema: signInRequestSchema,
  async handle(context, { email, locale }) {
    const { db, getNowMs, mailer, settings } = context;
    if (!mailer || !settings.PUBLIC_BASE_URL) {
      throw createError(
        'failed-precondition',
        'email_sign_in_unavailable',
        'SMTP_URL, MAIL_FROM or PUBLIC_BASE_URL is not set',
      );
    }
    await consumeRequestLimits(context, email);
    const code = generateCode();
    const codeHash = await hashCode(email, code);
    // The mail is sent first, so that a failure leaves the previous code valid.
    await sendSignInMail(context, { email, locale, code });
    await getCodeReference(db, email).set({
      code_hash: codeHash,
      attempt_count: 0,
      expires_at: new Date(getNowMs() + SIGN_IN_CODE_LIFETIME_MS),
    });
  },
});

/** A spent code is accepted again only with the `request_id` that spent it, after a lost reply. */
export const redeemSignInCode = defineCallable({
  access: 'public',
  schema: signInCodeSchema.extend({ request_id: z.uuid().default(() => randomUUID()) }),
  async handle(context, { email, code, request_id }) {
    const { db, getNowMs } = context;
    const reference = getCodeReference(db, email);
    const requestHash = hashText(request_id);
    // A wrong code returns instead of throwing, so that its attempt is committed.
    const { customToken, remainingAttemptCount } = await db.runTransaction(async (transaction) => {
      const stored = (await transaction.get(reference)).data();
      const isSpent = stored?.request_hash && stored.request_hash !== requestHash;
      if (!stored || isSpent || stored.expires_at.toMillis() <= getNowMs()) {
        throw createError('failed-precondition', 'code_expired', 'email has no valid code');
      }
      if (stored.attempt_count >= MAX_CODE_ATTEMPTS) {
        return { remainingAttemptCount: 0 };
      }
      if (!timingSafeEqual(stored.code_hash, await hashCode(email, code))) {
        const attemptCount = stored.attempt_count + 1;
        transaction.update(reference, { attempt_count: attemptCount });
        return { remainingAttemptCount: MAX_CODE_ATTEMPTS - attemptCount };
      }
      transaction.update(reference, { request_hash: requestHash });
      return { customToken: await createSignInToken(context, email) };
    });
    if (!customToken) {
      throw createError(
        'permission-denied',
        remainingAttemptCount > 0 ? 'code_incorrect' : 'code_locked',
        `code was not accepted; ${remainingAttemptCount} of ${MAX_CODE_ATTEMPTS} attempts remain`,
        { count: remainingAttemptCount },
      );
    }
    return { custom_token: customToken };
  },
});
