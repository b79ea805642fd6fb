export const alertsFeature = {};
