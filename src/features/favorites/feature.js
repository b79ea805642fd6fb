export const favoritesFeature = {};
