import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import HorizontalList from '../../../ui/HorizontalList';
import Section from '../../../ui/Section';
import { useContentWidth } from '../../../ui/useContentWidth';
import LinksPlaceholder from '../../catalog/components/LinksPlaceholder';
import LocationCard from '../../catalog/components/LocationCard';
import SceneNote from '../../catalog/components/SceneNote';
import { usePageNavigation } from '../../catalog/hooks/usePageNavigation';
import FavoriteButton from '../../favorites/components/FavoriteButton';
import { getFeaturedLinks } from '../getFeaturedLinks';

const MAX_CARD_COUNT = 8;
const CARD_WIDTH = 216;
const NOTE_LINE_COUNT = 4;

export default function ShowLocations({ show, linksQuery }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openLocation } = usePageNavigation();
  const fullWidth = useContentWidth();
  const isSingle = show.location_count === 1;
  return (
    <Section
      title={t('shows.filmingLocations')}
      actionLabel={t('common.seeAll', { total: show.location_count })}
      onAction={isSingle ? undefined : () => navigation.push('ShowLocations', { showId: show.id })}
    >
      {linksQuery.data ? (
        <HorizontalList>
          {getFeaturedLinks(linksQuery.data)
            .slice(0, MAX_CARD_COUNT)
            .map((link) => (
              <LocationCard
                key={link.id}
                location={link.location}
                width={isSingle ? fullWidth : CARD_WIDTH}
                action={<FavoriteButton location={link.location} variant="floating" />}
                onPress={openLocation}
              >
                <SceneNote link={link} numberOfLines={isSingle ? undefined : NOTE_LINE_COUNT} />
              </LocationCard>
            ))}
        </HorizontalList>
      ) : (
        <LinksPlaceholder query={linksQuery} rowCount={2} />
      )}
    </Section>
  );
}
