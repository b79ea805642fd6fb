import { UNSAVED_JOURNEY_TTL_MS } from '@setward/domain/journeys';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/useFormatters';
import OfflineStatus from '../../routes/components/OfflineStatus';
import StatusLabel from '../../routes/components/StatusLabel';

export default function JourneyStatus({ journey, isReadyOffline }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (journey.is_saved) {
    return <OfflineStatus isReady={isReadyOffline} />;
  }
  const date = formatDate(journey.created_at + UNSAVED_JOURNEY_TTL_MS);
  return (
    <StatusLabel icon="time-outline" color="premium" label={t('journeys.expires', { date })} />
  );
}
