import { collectFeatureValues } from '../featureRegistry';

function getPathsByName(routes) {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

export const linking = {
  prefixes: ['setward://'],
  config: {
    // A linked screen opens above the tabs, so that Back always has a destination.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: getPathsByName(collectFeatureValues('tab')) },
      ...getPathsByName(collectFeatureValues('screens')),
    },
  },
};
