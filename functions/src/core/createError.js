import { HttpsError } from 'firebase-functions/v2/https';

/**
 * Returns a callable error. `reason` is a snake_case identifier that the app translates under
 * `errors.<reason>`, with `details` as the interpolation values.
 */
export function createError(code, reason, message, details = {}) {
  return new HttpsError(code, message, { ...details, reason });
}
