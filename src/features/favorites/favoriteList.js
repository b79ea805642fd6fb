import { defineSavedList } from '../catalog/defineSavedList';
import { selectSavedLocations, storeLocationSummary } from '../catalog/savedPages';

export const favoriteList = defineSavedList({
  collection: 'favorites',
  idField: 'location_id',
  storeSummary: storeLocationSummary,
  selectSummaries: selectSavedLocations,
});
