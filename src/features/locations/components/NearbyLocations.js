import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useFormatters } from '../../../i18n/useFormatters';
import AppText from '../../../ui/AppText';
import HorizontalList from '../../../ui/HorizontalList';
import Section from '../../../ui/Section';
import { formatShowTitles } from '../../catalog/catalogText';
import LocationCard from '../../catalog/components/LocationCard';
import { usePageNavigation } from '../../catalog/hooks/usePageNavigation';
import { selectManifest } from '../../catalog/manifestSlice';
import { useGetNearbyPinsQuery } from '../services/nearbyApi';

const CARD_WIDTH = 200;

export default function NearbyLocations({ location: { id, lat, lng } }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { openLocation } = usePageNavigation();
  const manifest = useSelector(selectManifest);
  const { data: matches = [] } = useGetNearbyPinsQuery(manifest ? { id, lat, lng } : skipToken);
  return (
    matches.length > 0 && (
      <Section title={t('locations.nearby')}>
        <HorizontalList>
          {matches.map(({ pin, distanceMeters }) => (
            <LocationCard key={pin.id} location={pin} width={CARD_WIDTH} onPress={openLocation}>
              <AppText variant="caption" color="link">
                {t('locations.distanceFromHere', { distance: formatDistance(distanceMeters) })}
              </AppText>
              <AppText variant="secondary" color="body" numberOfLines={2}>
                {formatShowTitles(t, pin)}
              </AppText>
            </LocationCard>
          ))}
        </HorizontalList>
      </Section>
    )
  );
}
