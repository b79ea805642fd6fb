import { fitCamera, getCameraBounds, getProjectedCenter } from '@setward/domain/camera';
import { wrapLongitude } from '@setward/domain/geo';
import { HOUR_MS } from '@setward/domain/time';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { selectPosition } from '../../../core/positionSlice';
import { CAPTION_WIDTH } from '../../../ui/map/markers';
import { mapViewChanged, selectLastMapView } from '../../catalog/mapViewSlice';

const MINUTES_PER_DEGREE = 4;
// A phone shows half of the world, so the time zone selects the half that the user is in.
export const WORLD_CAMERA = {
  center: { lat: 30, lng: wrapLongitude(-new Date().getTimezoneOffset() / MINUTES_PER_DEGREE) },
  zoom: 1.7,
};
export const POSITION_ZOOM = 13;
const RECENT_VIEW_MAX_AGE_MS = 12 * HOUR_MS;
// A position that arrives later than this would take the map away from what the user is viewing.
const FIRST_POSITION_TIMEOUT_MS = 5000;

function getInitialView(lastView) {
  return {
    initialCamera: lastView
      ? { center: getProjectedCenter(lastView.bounds), zoom: lastView.zoom }
      : WORLD_CAMERA,
    isRecent: Date.now() - lastView?.viewedAt < RECENT_VIEW_MAX_AGE_MS,
  };
}

/**
 * Opens on the last viewed area, or else the world. Unless that view is recent, it then moves to the
 * user's position when the permission is granted.
 *
 * @param paddedSize the size of the map between its overlays
 */
export function useMapCamera(paddedSize) {
  const dispatch = useDispatch();
  const store = useStore();
  const mapRef = useRef(null);
  const hasPosition = useSelector((state) => selectPosition(state) !== null);
  const [{ initialCamera, isRecent }] = useState(() =>
    getInitialView(selectLastMapView(store.getState())),
  );
  const isAwaitingPositionRef = useRef(!isRecent);
  const [camera, setCamera] = useState(initialCamera);

  function moveCamera(nextCamera) {
    isAwaitingPositionRef.current = false;
    mapRef.current.moveCamera(nextCamera);
  }

  const showFirstPosition = useEffectEvent(() =>
    moveCamera({ center: selectPosition(store.getState()), zoom: POSITION_ZOOM }),
  );

  useEffect(() => {
    if (hasPosition && isAwaitingPositionRef.current) {
      showFirstPosition();
    }
    const timer = setTimeout(
      () => (isAwaitingPositionRef.current = false),
      FIRST_POSITION_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [hasPosition]);

  return {
    mapRef,
    initialCamera,
    camera,
    moveCamera,

    fitBounds(bounds, { minZoom = 0, maxZoom } = {}) {
      const { center, zoom } = fitCamera(bounds, paddedSize, {
        marginPixels: CAPTION_WIDTH / 2,
        maxZoom,
      });
      moveCamera({ center, zoom: Math.max(zoom, minZoom) });
    },

    recordCamera(nextCamera) {
      setCamera(nextCamera);
      const bounds = getCameraBounds(nextCamera, paddedSize);
      dispatch(mapViewChanged({ bounds, zoom: nextCamera.zoom, viewedAt: Date.now() }));
    },
  };
}
