import { observeSelector } from '../../core/observeSelector';
import { selectUid } from '../../sync/userDataSlice';
import { mapViewSlice } from '../catalog/mapViewSlice';
import MapScreen from './MapScreen';
import { mapSlice, scopeChanged } from './mapSlice';
import { recentSearchesCleared, recentSearchesSlice } from './recentSearchesSlice';

export const mapFeature = {
  tab: { name: 'Map', component: MapScreen, path: 'map', icon: 'map', labelKey: 'map.tab' },
  slices: [mapSlice],
  persistedSlices: [mapViewSlice, recentSearchesSlice],
  start({ store }) {
    // A revoked or expired session ends without a sign-out.
    observeSelector(store, selectUid, (uid, previousUid) => {
      if (previousUid) {
        store.dispatch(recentSearchesCleared());
        store.dispatch(scopeChanged(null));
      }
    });
  },
};
