import { withAccount } from '../auth/withAccount';
import { watchlist } from './watchlist';
import WatchlistScreen from './WatchlistScreen';

export const watchlistFeature = {
  ...watchlist.featureDefinition,
  screens: [{ name: 'Watchlist', component: withAccount(WatchlistScreen), path: 'me/watchlist' }],
  selectSavedShowIds: watchlist.selectIds,
};
