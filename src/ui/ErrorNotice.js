import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../i18n/getErrorMessage';
import Notice from './Notice';

/** Renders nothing without an `error`. */
export default function ErrorNotice({ error, onRetry, style }) {
  const { t } = useTranslation();
  return error ? (
    <Notice
      tone="error"
      message={getErrorMessage(error)}
      actionLabel={t('common.retry')}
      onAction={onRetry}
      style={style}
    />
  ) : null;
}
