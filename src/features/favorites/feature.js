import { favoriteList } from './favoriteList';
import { selectFavoriteIds } from './favoriteSelectors';

export const favoritesFeature = {
  ...favoriteList.featureDefinition,
  selectSavedLocationIds: selectFavoriteIds,
};
