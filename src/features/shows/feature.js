import ShowLocationsScreen from './ShowLocationsScreen';
import ShowScreen from './ShowScreen';

export const showsFeature = {
  screens: [
    { name: 'Show', component: ShowScreen, path: 'shows/:showId' },
    { name: 'ShowLocations', component: ShowLocationsScreen, path: 'shows/:showId/locations' },
  ],
};
