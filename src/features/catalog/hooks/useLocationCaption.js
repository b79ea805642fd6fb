import { getDistanceMeters } from '@setward/domain/geo';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectPosition } from '../../../core/positionSlice';
import { useFormatters } from '../../../i18n/useFormatters';

/** "London · 1.2 km away". The country stands in for a missing city, or follows it on request. */
export function useLocationCaption(location, { hasCountry = false, hasDistance = true } = {}) {
  const { t } = useTranslation();
  const { formatCountry, formatDistance } = useFormatters();
  const position = useSelector((state) => hasDistance && selectPosition(state));
  const country = (hasCountry || !location.city) && formatCountry(location.country_code);
  const distance =
    position &&
    t('catalog.distanceAway', { distance: formatDistance(getDistanceMeters(position, location)) });
  return [[location.city, country].filter(Boolean).join(t('catalog.listSeparator')), distance]
    .filter(Boolean)
    .join(' · ');
}
