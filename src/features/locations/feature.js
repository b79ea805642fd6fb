import PhotoViewer from '../../ui/photos/PhotoViewer';
import { photoViewerSlice } from '../../ui/photos/photoViewerSlice';
import LocationScreen from './LocationScreen';
import LocationShowsScreen from './LocationShowsScreen';

export const locationsFeature = {
  screens: [
    { name: 'Location', component: LocationScreen, path: 'locations/:locationId' },
    { name: 'LocationShows', component: LocationShowsScreen, path: 'locations/:locationId/shows' },
  ],
  slices: [photoViewerSlice],
  Overlay: PhotoViewer,
};
