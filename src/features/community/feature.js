export const communityFeature = {};
