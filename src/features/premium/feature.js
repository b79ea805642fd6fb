export const premiumFeature = {};
