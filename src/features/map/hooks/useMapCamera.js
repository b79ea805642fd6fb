import { fitCamera, getCameraBounds, getProjectedCenter } from '@setward/domain/camera';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { selectPosition } from '../../../core/positionSlice';
import { mapViewChanged, selectLastMapView } from '../../catalog/mapViewSlice';

export const WORLD_CAMERA = { center: { lat: 30, lng: -45 }, zoom: 1.6 };
export const POSITION_ZOOM = 13;
// A position that arrives later than this would take the map away from what the user is viewing.
const FIRST_POSITION_TIMEOUT_MS = 5000;

function selectInitialCamera(state) {
  const position = selectPosition(state);
  const lastView = selectLastMapView(state);
  if (position) {
    return { center: position, zoom: POSITION_ZOOM };
  }
  return lastView
    ? { center: getProjectedCenter(lastView.bounds), zoom: lastView.zoom }
    : WORLD_CAMERA;
}

/**
 * Opens on the user's position, else the last viewed area, else the world.
 *
 * @param paddedSize the size of the map between its overlays
 */
export function useMapCamera(paddedSize) {
  const dispatch = useDispatch();
  const store = useStore();
  const mapRef = useRef(null);
  const isAwaitingPositionRef = useRef(true);
  const hasPosition = useSelector((state) => selectPosition(state) !== null);
  const [initialCamera] = useState(() => selectInitialCamera(store.getState()));
  const [camera, setCamera] = useState(initialCamera);

  function moveCamera(nextCamera) {
    isAwaitingPositionRef.current = false;
    mapRef.current.moveCamera(nextCamera);
  }

  const showFirstPosition = useEffectEvent(() => moveCamera(selectInitialCamera(store.getState())));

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
      const { center, zoom } = fitCamera(bounds, paddedSize, { maxZoom });
      moveCamera({ center, zoom: Math.max(zoom, minZoom) });
    },

    recordCamera(nextCamera) {
      setCamera(nextCamera);
      dispatch(
        mapViewChanged({ bounds: getCameraBounds(nextCamera, paddedSize), zoom: nextCamera.zoom }),
      );
    },
  };
}
