import PhotoViewer from '../../ui/photos/PhotoViewer';
import { photoViewerSlice } from '../../ui/photos/photoViewerSlice';

export const locationsFeature = {
  slices: [photoViewerSlice],
  Overlay: PhotoViewer,
};
