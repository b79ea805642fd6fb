import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { shareItineraryGpx, shareItineraryText } from '../services/shareItinerary';

/** Returns `getShareMenuItems(itinerary)`: the Share and GPX items of a menu. */
export function useShareMenuItems() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (itinerary) => [
    {
      icon: 'share-outline',
      title: t('common.share'),
      onPress: () => dispatch(shareItineraryText(itinerary)),
    },
    {
      icon: 'download-outline',
      title: t('routes.exportGpx'),
      subtitle: t('routes.exportGpxHint'),
      onPress: () => dispatch(shareItineraryGpx(itinerary)),
    },
  ];
}
