import { toLocationSummary } from '@setward/domain/summaries';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { navigateToTab } from '../../../core/navigation';
import MiniMap from '../../../ui/map/MiniMap';
import Section from '../../../ui/Section';

const MAP_HEIGHT = 160;

export default function LocationMap({ location }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const pins = useMemo(() => [toLocationSummary(location)], [location]);
  return (
    <Section title={t('locations.onMap')}>
      <MiniMap
        pins={pins}
        height={MAP_HEIGHT}
        onPress={() => dispatch(navigateToTab('Map', { locationId: location.id }))}
      />
    </Section>
  );
}
