import { mapViewSlice } from '../catalog/mapViewSlice';
import MapScreen from './MapScreen';
import { mapSlice, scopeChanged } from './mapSlice';
import { recentSearchesCleared, recentSearchesSlice } from './recentSearchesSlice';

export const mapFeature = {
  tab: { name: 'Map', component: MapScreen, path: 'map', icon: 'map', labelKey: 'map.tab' },
  slices: [mapSlice],
  persistedSlices: [mapViewSlice, recentSearchesSlice],
  prepareSignOut: () => async (dispatch) => {
    dispatch(recentSearchesCleared());
    dispatch(scopeChanged(null));
  },
};
