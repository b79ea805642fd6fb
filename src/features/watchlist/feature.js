import { watchlist } from './watchlist';

export const watchlistFeature = {
  ...watchlist.featureDefinition,
  selectSavedShowIds: watchlist.selectIds,
};
