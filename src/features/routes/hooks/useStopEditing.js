import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';
import { useDispatch } from 'react-redux';
import { navigateTo } from '../../../core/navigation';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { openDirections } from '../../catalog/services/openDirections';
import { editRoute, editStopsWithUndo } from '../routeActions';
import { describeStop } from '../routeText';

/** Returns the editor's operations on the stop at an index of `route.stop_ids`. */
export function useStopEditing({ id: routeId, stop_ids: stopIds }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showMenu } = useDialogs();

  function moveStop(fromIndex, toIndex) {
    dispatch(editRoute(routeId, { stop_ids: reorderItems(stopIds, fromIndex, toIndex) }));
    AccessibilityInfo.announceForAccessibility(t('routes.stopMoved', { position: toIndex + 1 }));
  }

  function removeStop(index) {
    const remainingIds = stopIds.filter((id) => id !== stopIds[index]);
    dispatch(editStopsWithUndo(routeId, remainingIds, t('routes.stopRemoved')));
  }

  function getMoveItems(index) {
    return [
      { icon: 'arrow-up', title: t('routes.moveUp'), toIndex: index - 1 },
      { icon: 'arrow-down', title: t('routes.moveDown'), toIndex: index + 1 },
    ]
      .filter(({ toIndex }) => toIndex in stopIds)
      .map(({ toIndex, ...item }) => ({ ...item, onPress: () => moveStop(index, toIndex) }));
  }

  function showStopMenu(stop, index) {
    const locationItems = [
      {
        icon: 'navigate-outline',
        title: t('catalog.directions'),
        onPress: () => openDirections(stop),
      },
      {
        icon: 'location-outline',
        title: t('routes.viewLocation'),
        onPress: () => dispatch(navigateTo('Location', { locationId: stop.id })),
      },
    ];
    return showMenu({
      title: describeStop(stop).name,
      items: [...(stop.is_available ? locationItems : []), ...getMoveItems(index)],
    });
  }

  return { moveStop, removeStop, getMoveItems, showStopMenu };
}
