import { selectionAsync } from 'expo-haptics';
import { i18n } from '../../i18n/i18n';
import { queueWithUndo } from '../../sync/queueWithUndo';
import { requireAccount } from '../auth/requireAccount';
import { toSavedShow } from '../catalog/savedPages';
import { watchlist } from './watchlist';

/** Takes a show or a saved show. */
export function toggleWatchlistItem(show) {
  return (dispatch, getState) => {
    dispatch(
      watchlist.selectHasItem(getState(), show.id)
        ? queueWithUndo(watchlist.removeItem(show.id), i18n.t('watchlist.removed'))
        : requireAccount(watchlist.addItem(toSavedShow(show))),
    );
    selectionAsync();
  };
}
