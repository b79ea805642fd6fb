import { getPathDistanceMeters } from '@setward/domain/geo';
import { findShortestOrder } from '@setward/domain/shortestOrder';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useFormatters } from '../../../i18n/useFormatters';
import Chip from '../../../ui/Chip';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { showToast } from '../../../ui/toast';
import { editStopsWithUndo } from '../routeActions';

// Distances are displayed in steps of 10 m, so a smaller gain would read as 0.
const MIN_DISPLAYED_GAIN_METERS = 10;

export default function ShortestOrderButton({
  routeId,
  stopList: { stops, path, distanceMeters },
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatDistance } = useFormatters();
  const { showMenu } = useDialogs();

  function getOutcomeProps(keepsLast) {
    const shortestPath = findShortestOrder(path, { keepsLast });
    if (shortestPath === path) {
      const subtitle = t('routes.alreadyShortest');
      return { subtitle, onPress: () => showToast(subtitle) };
    }
    const distance = formatDistance(
      Math.max(MIN_DISPLAYED_GAIN_METERS, distanceMeters - getPathDistanceMeters(shortestPath)),
    );
    const stopIds = stops.map(
      (stop) => (stop.is_available ? shortestPath[stop.number - 1] : stop).id,
    );
    return {
      subtitle: t('routes.shorterBy', { distance }),
      onPress: () =>
        dispatch(editStopsWithUndo(routeId, stopIds, t('routes.shortened', { distance }))),
    };
  }

  function showOptions() {
    return showMenu({
      title: t('routes.shortestOrder'),
      items: [
        { icon: 'location-outline', title: t('routes.keepFirst'), ...getOutcomeProps(false) },
        { icon: 'flag-outline', title: t('routes.keepFirstAndLast'), ...getOutcomeProps(true) },
      ],
    });
  }

  return (
    <Chip
      icon="sparkles"
      iconColor="link"
      label={t('routes.shortestOrder')}
      onPress={showOptions}
    />
  );
}
