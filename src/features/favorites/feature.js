import { withAccount } from '../auth/withAccount';
import { favoriteList } from './favoriteList';
import { selectFavoriteIds } from './favoriteSelectors';
import FavoritesScreen from './FavoritesScreen';
import { favoriteViewSlice } from './favoriteViewSlice';

export const favoritesFeature = {
  ...favoriteList.featureDefinition,
  screens: [{ name: 'Favorites', component: withAccount(FavoritesScreen), path: 'me/favorites' }],
  persistedSlices: [favoriteViewSlice],
  selectSavedLocationIds: selectFavoriteIds,
};
