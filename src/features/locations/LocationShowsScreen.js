import { useTranslation } from 'react-i18next';
import { useRecords } from '../../sync/hooks';
import { getLocationLinksSpec, getLocationSpec } from '../catalog/catalogSpecs';
import LinkListScreen from '../catalog/components/LinkListScreen';
import ShowLinkRow from '../catalog/components/ShowLinkRow';
import { usePageNavigation } from '../catalog/hooks/usePageNavigation';

export default function LocationShowsScreen({ route }) {
  const { locationId } = route.params;
  const { t } = useTranslation();
  const { openShow } = usePageNavigation();
  const { data: location } = useRecords(getLocationSpec(locationId));
  return (
    <LinkListScreen
      spec={getLocationLinksSpec(locationId)}
      title={location?.name ?? t('locations.filmedHere')}
      caption={location && t('locations.showCount', { count: location.show_count })}
      emptyMessage={t('locations.unavailable')}
      renderLink={(link) => <ShowLinkRow link={link} onPress={openShow} />}
    />
  );
}
