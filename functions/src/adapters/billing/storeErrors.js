import { createError } from '../../core/createError.js';

export function createInvalidPurchaseError(message) {
  return createError('invalid-argument', 'purchase_invalid', message);
}

export function createStoreUnavailableError(message) {
  return createError('unavailable', 'store_unavailable', message);
}
