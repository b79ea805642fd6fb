export const locationsFeature = {};
