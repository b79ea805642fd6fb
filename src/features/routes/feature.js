export const routesFeature = {};
