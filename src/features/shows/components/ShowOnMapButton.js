import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { navigateToTab } from '../../../core/navigation';
import Button from '../../../ui/Button';

export default function ShowOnMapButton({ showId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <Button
      icon="map"
      label={t('catalog.showOnMap')}
      onPress={() => dispatch(navigateToTab('Map', { showId }))}
    />
  );
}
