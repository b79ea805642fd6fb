export const watchlistFeature = {};
