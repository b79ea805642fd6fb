import { selectionAsync } from 'expo-haptics';
import { i18n } from '../../i18n/i18n';
import { queueWithUndo } from '../../sync/queueWithUndo';
import { requireAccount } from '../auth/requireAccount';
import { toSavedShow } from '../catalog/savedPages';
import { watchlist } from './watchlist';

/** A show that is already listed moves to the top. */
export function addWatchlistItem(show) {
  return requireAccount(watchlist.addItem(toSavedShow(show)));
}

/** Takes a show or a saved show. */
export function toggleWatchlistItem(show) {
  return (dispatch, getState) => {
    dispatch(
      watchlist.selectHasItem(getState(), show.id)
        ? queueWithUndo(watchlist.removeItem(show.id), i18n.t('watchlist.removed'))
        : addWatchlistItem(show),
    );
    selectionAsync();
  };
}
