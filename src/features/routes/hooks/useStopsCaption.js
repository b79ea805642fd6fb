import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/useFormatters';

/** "4 stops · 5 km", for the result of useStops. */
export function useStopsCaption({ stops, path, distanceMeters, isLoaded }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const stopCount = t('routes.stopCount', { count: isLoaded ? path.length : stops.length });
  return isLoaded && path.length > 1
    ? `${stopCount} · ${formatDistance(distanceMeters)}`
    : stopCount;
}
