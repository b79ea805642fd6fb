import { z } from 'zod';
import { MINUTE_MS } from '../time.js';
import { localeSchema } from './common.js';

export const SIGN_IN_CODE_LENGTH = 8;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 15;
export const SIGN_IN_CODE_LIFETIME_MS = SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS;
export const APPLE_RETURN_URL = 'setward://apple-callback';
const MAX_EMAIL_LENGTH = 254;

// NFKC converts the full-width characters of Chinese and Japanese keyboards to ASCII.
export function normalizeSignInCode(text) {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
}

const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email());

const codeSchema = z
  .string()
  .overwrite(normalizeSignInCode)
  .refine((code) => code.length === SIGN_IN_CODE_LENGTH, {
    params: { messageKey: 'auth.code.malformed' },
  });

export const signInRequestSchema = z.object({ email: emailSchema, locale: localeSchema });

export const signInCodeSchema = z.object({ email: emailSchema, code: codeSchema });

export const appleHandleSchema = z.object({
  handle: z.string().min(1).max(128),
  raw_nonce: z.string().min(1).max(128),
});
