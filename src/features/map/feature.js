import { mapViewSlice } from '../catalog/mapViewSlice';
import MapScreen from './MapScreen';

export const mapFeature = {
  tab: { name: 'Map', component: MapScreen, path: 'map', icon: 'map', labelKey: 'map.tab' },
  persistedSlices: [mapViewSlice],
};
