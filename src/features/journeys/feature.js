export const journeysFeature = {};
