import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import PageState from '../catalog/components/PageState';
import { usePageQueries } from '../catalog/hooks/usePageQueries';
import { selectSavedLocations } from '../catalog/savedPages';
import { LOCATION_PAGE } from '../catalog/services/savedPageTypes';
import LocationPage from './components/LocationPage';

export default function LocationScreen({ route }) {
  const { locationId } = route.params;
  const { t } = useTranslation();
  const { query, linksQuery } = usePageQueries(LOCATION_PAGE, locationId);
  const savedName = useSelector((state) => selectSavedLocations(state)[locationId]?.name);

  // The rules let a curator read a location in any state.
  return query.data?.state === 'published' ? (
    <LocationPage key={locationId} location={query.data} linksQuery={linksQuery} />
  ) : (
    <PageState
      query={query}
      title={savedName ?? t('catalog.unknownLocation')}
      unavailableMessage={t('locations.unavailable')}
    />
  );
}
