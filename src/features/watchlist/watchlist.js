import { defineSavedList } from '../catalog/defineSavedList';
import { selectSavedShows, storeShowSummary } from '../catalog/savedPages';

export const watchlist = defineSavedList({
  collection: 'watchlist',
  idField: 'show_id',
  storeSummary: storeShowSummary,
  selectSummaries: selectSavedShows,
});
