import { localizeShow } from '@setward/domain/showDetails';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../sync/hooks';
import { getShowLinksSpec, getShowSpec } from '../catalog/catalogSpecs';
import LinkListScreen from '../catalog/components/LinkListScreen';
import LocationRow from '../catalog/components/LocationRow';
import SceneNote from '../catalog/components/SceneNote';
import { usePageNavigation } from '../catalog/hooks/usePageNavigation';
import FavoriteButton from '../favorites/components/FavoriteButton';
import ShowOnMapButton from './components/ShowOnMapButton';

export default function ShowLocationsScreen({ route }) {
  const { showId } = route.params;
  const { t, i18n } = useTranslation();
  const { openLocation } = usePageNavigation();
  const { data: show } = useRecords(getShowSpec(showId));
  return (
    <LinkListScreen
      spec={getShowLinksSpec(showId)}
      title={show ? localizeShow(show, i18n.language).title : t('shows.filmingLocations')}
      caption={show && t('catalog.locationCount', { count: show.location_count })}
      emptyMessage={t('shows.noLocations')}
      footer={<ShowOnMapButton showId={showId} />}
      renderLink={(link) => (
        <LocationRow
          location={link.location}
          note=""
          action={<FavoriteButton location={link.location} />}
          onPress={openLocation}
        >
          <SceneNote link={link} />
        </LocationRow>
      )}
    />
  );
}
