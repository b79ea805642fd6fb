import { useTranslation } from 'react-i18next';
import StatusLabel from './StatusLabel';

export default function OfflineStatus({ isReady }) {
  const { t } = useTranslation();
  return isReady ? (
    <StatusLabel icon="checkmark-circle" color="success" label={t('routes.readyOffline')} />
  ) : (
    <StatusLabel icon="cloud-download-outline" color="muted" label={t('routes.notReadyOffline')} />
  );
}
