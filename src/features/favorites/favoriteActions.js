import { toLocationSummary } from '@setward/domain/summaries';
import { selectionAsync } from 'expo-haptics';
import { i18n } from '../../i18n/i18n';
import { queueWithUndo } from '../../sync/queueWithUndo';
import { requireAccount } from '../auth/requireAccount';
import { favoriteList } from './favoriteList';
import { selectIsFavorite } from './favoriteSelectors';

/** Takes a location, a summary or a saved location. */
export function toggleFavorite(location) {
  return (dispatch, getState) => {
    dispatch(
      selectIsFavorite(getState(), location.id)
        ? queueWithUndo(favoriteList.removeItem(location.id), i18n.t('favorites.removed'))
        : requireAccount(favoriteList.addItem(toLocationSummary(location))),
    );
    selectionAsync();
  };
}
