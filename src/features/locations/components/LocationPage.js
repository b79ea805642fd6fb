import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import DeferredContent from '../../../ui/DeferredContent';
import HeroScreen from '../../../ui/HeroScreen';
import LinksPlaceholder from '../../catalog/components/LinksPlaceholder';
import LocationBody, { VISIBLE_LINK_COUNT } from '../../catalog/components/LocationBody';
import LocationHero from '../../catalog/components/LocationHero';
import ShareButton from '../../catalog/components/ShareButton';
import { usePageNavigation } from '../../catalog/hooks/usePageNavigation';
import LocationPosts from '../../community/components/LocationPosts';
import FavoriteButton from '../../favorites/components/FavoriteButton';
import LocationActions from './LocationActions';
import LocationMap from './LocationMap';
import LocationSource from './LocationSource';
import NearbyLocations from './NearbyLocations';

function LocationPage({ location, linksQuery }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openShow } = usePageNavigation();
  return (
    <HeroScreen
      title={location.name}
      hero={<LocationHero location={location} />}
      actions={
        <>
          <ShareButton
            message={t('locations.shareMessage', { name: location.name })}
            appPath={`locations/${location.id}`}
          />
          <FavoriteButton location={location} variant="floating" />
        </>
      }
      footer={<LocationActions location={location} />}
    >
      <LocationBody
        location={location}
        links={linksQuery.data}
        linksPlaceholder={
          <LinksPlaceholder
            query={linksQuery}
            rowCount={Math.min(location.show_count, VISIBLE_LINK_COUNT)}
          />
        }
        onShowPress={openShow}
        onSeeAllShows={() => navigation.push('LocationShows', { locationId: location.id })}
      />
      <DeferredContent>
        <LocationMap location={location} />
        <LocationPosts location={location} />
        <NearbyLocations location={location} />
        <LocationSource location={location} />
      </DeferredContent>
    </HeroScreen>
  );
}

export default memo(LocationPage);
