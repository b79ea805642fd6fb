import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { i18n } from '../i18n/i18n';

function translateIssue({ code, origin, minimum, maximum, format, params }) {
  if (params?.messageKey) {
    return i18n.t(params.messageKey);
  }
  if (origin === 'string' && code === 'too_small') {
    return minimum === 1
      ? i18n.t('validation.required')
      : i18n.t('validation.tooShort', { minimum });
  }
  if (origin === 'string' && code === 'too_big') {
    return i18n.t('validation.tooLong', { maximum });
  }
  return i18n.t(format === 'email' ? 'validation.email' : 'validation.invalid');
}

/**
 * react-hook-form over a domain schema, with translated errors. A refinement selects its own
 * message with `{ params: { messageKey } }`.
 */
export function useSchemaForm(schema, defaultValues) {
  return useForm({ resolver: zodResolver(schema, { error: translateIssue }), defaultValues });
}
