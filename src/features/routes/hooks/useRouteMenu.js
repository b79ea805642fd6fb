import { routeNameSchema } from '@setward/domain/schemas/routes';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { showToast } from '../../../ui/toast';
import { createRoute, deleteRouteWithUndo, openRouteEditor } from '../routeActions';
import { selectRouteName } from '../routeText';
import { useShareMenuItems } from './useShareMenuItems';

/** Returns `showRouteMenu(route, { onChange(fields), onDelete })` for an editable route. */
export function useRouteMenu() {
  const { t } = useTranslation();
  const { dispatch, getState } = useStore();
  const { showMenu, promptText } = useDialogs();
  const getShareMenuItems = useShareMenuItems();

  return (route, { onChange, onDelete }) => {
    const name = selectRouteName(getState(), route);
    const stopIds = route.stop_ids;

    async function renameRoute() {
      const newName = await promptText({
        title: t('common.rename'),
        label: t('routes.name'),
        schema: routeNameSchema,
        initialValue: name,
      });
      if (newName) {
        onChange({ name: newName });
      }
    }

    function reverseRoute() {
      onChange({ stop_ids: [...stopIds].reverse() });
      showToast(t('routes.reversed'));
    }

    function duplicateRoute() {
      const copyId = dispatch(createRoute({ ...route, name: t('routes.copyName', { name }) }));
      if (copyId) {
        showToast(t('routes.duplicated'), {
          actionLabel: t('routes.view'),
          onAction: () => dispatch(openRouteEditor(copyId)),
        });
      }
    }

    function removeRoute() {
      dispatch(deleteRouteWithUndo(route));
      onDelete?.();
    }

    const stopItems = [
      { icon: 'copy-outline', title: t('routes.duplicate'), onPress: duplicateRoute },
      stopIds.length > 1 && {
        icon: 'swap-vertical-outline',
        title: t('routes.reverse'),
        onPress: reverseRoute,
      },
      ...getShareMenuItems({
        title: name,
        sections: [{ stops: stopIds.map((id) => ({ location_id: id })) }],
      }),
    ];
    return showMenu({
      title: name,
      items: [
        { icon: 'pencil-outline', title: t('common.rename'), onPress: renameRoute },
        ...(stopIds.length > 0 ? stopItems : []),
        {
          icon: 'trash-outline',
          title: t('common.delete'),
          isDestructive: true,
          onPress: removeRoute,
        },
      ],
    });
  };
}
