import { isTransientError, serializeError } from '../core/errors';
import { i18n } from './i18n';

/** Returns the translated sentence for a thrown or serialized error. */
export function getErrorMessage(error) {
  const { code, reason, details } = serializeError(error);
  const keys = [
    reason && `errors.${reason}`,
    code === 'permission-denied' && 'errors.not_allowed',
    code !== 'unknown' && isTransientError(error) && 'errors.unreachable',
    'errors.unexpected',
  ];
  return i18n.t(keys.filter(Boolean), { count: details.count, replace: details });
}
