import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { photoViewerOpened } from './photoViewerSlice';

/** Returns `openPhotos({ photos: [{ url, credit? }], index })`, which shows them full screen. */
export function usePhotoViewer() {
  const dispatch = useDispatch();
  return useCallback((options) => dispatch(photoViewerOpened(options)), [dispatch]);
}
