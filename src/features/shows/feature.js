export const showsFeature = {};
