import { useTranslation } from 'react-i18next';
import Screen from '../../ui/Screen';
import CatalogPicker from '../catalog/components/CatalogPicker';
import { openDirections } from '../catalog/services/openDirections';

export default function MapScreen() {
  const { t } = useTranslation();
  return (
    <Screen isTab isScrollable={false} title={t('map.tab')}>
      <CatalogPicker collection="locations" onSelect={openDirections} />
    </Screen>
  );
}
