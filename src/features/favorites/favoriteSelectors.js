import { createSelector } from '@reduxjs/toolkit';
import { favoriteList } from './favoriteList';

/** An array of location ids, most recently added first. */
export const selectFavoriteIds = favoriteList.selectIds;

/**
 * Saved locations, most recently added first. A favorite from another device is absent until its
 * summary is downloaded. One with `is_available: false` may have no name or coordinates.
 */
export const selectFavoriteLocations = favoriteList.selectItems;

/** `(state, locationId) => boolean` */
export const selectIsFavorite = favoriteList.selectHasItem;

export function selectFavoriteCount(state) {
  return selectFavoriteIds(state).length;
}

export const selectDownloadedFavoriteCount = createSelector(
  [selectFavoriteLocations],
  (locations) => locations.filter((location) => location.is_downloaded).length,
);
