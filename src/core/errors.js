// The Functions SDK reports a failed connection as "internal".
const TRANSIENT_CODES = [
  'aborted',
  'cancelled',
  'deadline-exceeded',
  'internal',
  'unauthenticated',
  'unavailable',
  'unknown',
];

/** Returns an Error that `getErrorMessage` translates under `errors.<reason>`. */
export function createAppError(code, reason, message, details = {}) {
  return Object.assign(new Error(message), { code, details: { ...details, reason } });
}

/** Converts any thrown value to the serializable `{ code, reason, details, message }`. */
export function serializeError(error) {
  return {
    code: String(error.code ?? 'unknown').replace('functions/', ''),
    reason: error.details?.reason ?? null,
    details: error.details ?? {},
    message: error.message,
  };
}

/** Returns whether repeating the same request can succeed. */
export function isTransientError(error) {
  return TRANSIENT_CODES.includes(serializeError(error).code);
}
