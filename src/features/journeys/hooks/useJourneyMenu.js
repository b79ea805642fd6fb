import { journeyTitleSchema } from '@setward/domain/schemas/journeys';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { queueWithUndo } from '../../../sync/queueWithUndo';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { useReport } from '../../community/hooks/useReport';
import { useShareMenuItems } from '../../routes/hooks/useShareMenuItems';
import { deleteJourney, saveJourney, updateJourney } from '../journeyCommands';
import { toItinerary } from '../journeyText';

/** Returns `showJourneyMenu(journey, { onDelete })`. */
export function useJourneyMenu() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showMenu, promptText } = useDialogs();
  const reportTarget = useReport();
  const getShareMenuItems = useShareMenuItems();

  return (journey, { onDelete } = {}) => {
    const { id } = journey;

    async function renameJourney() {
      const title = await promptText({
        title: t('common.rename'),
        label: t('journeys.name'),
        schema: journeyTitleSchema,
        initialValue: journey.title,
      });
      if (title) {
        dispatch(updateJourney({ id, title }));
      }
    }

    function removeJourney() {
      onDelete?.();
      dispatch(queueWithUndo(deleteJourney(id), t('journeys.deleted')));
    }

    return showMenu({
      title: journey.title,
      items: [
        !journey.is_saved && {
          icon: 'bookmark-outline',
          title: t('journeys.save'),
          onPress: () => dispatch(saveJourney(id)),
        },
        { icon: 'pencil-outline', title: t('common.rename'), onPress: renameJourney },
        ...getShareMenuItems(toItinerary(t, journey)),
        {
          icon: 'flag-outline',
          title: t('journeys.report'),
          onPress: () => reportTarget({ targetType: 'journey', targetId: id }),
        },
        {
          icon: 'trash-outline',
          title: t('common.delete'),
          isDestructive: true,
          onPress: removeJourney,
        },
      ],
    });
  };
}
