import 'leaflet/dist/leaflet.css';
import './browserMap.css';
import { MAX_MAP_ZOOM } from '@setward/domain/tiles';
import L from 'leaflet';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {
  CAMERA_ANIMATION_MS,
  CIRCLE_LINE_WIDTH,
  mapColors,
  NO_PADDING,
  ROUTE_LINE_WIDTH,
} from '../../src/ui/map/mapTheme';
import MarkerList from '../../src/ui/map/MarkerList';
import Basemap from './Basemap';
import BrowserMarker, { LeafletMapContext } from './BrowserMarker';
import { getCamera, getContainerCenter, getNearestCopy } from './leafletCamera';

const NO_ITEMS = [];
const CONTAINER_STYLE = { position: 'absolute', inset: 0, zIndex: 0, background: mapColors.land };

function createMap(container, isStatic) {
  return L.map(container, {
    minZoom: 0,
    maxZoom: MAX_MAP_ZOOM,
    zoomSnap: 0,
    wheelPxPerZoomLevel: 30,
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
    boxZoom: false,
    dragging: !isStatic,
    touchZoom: !isStatic,
    doubleClickZoom: !isStatic,
    scrollWheelZoom: !isStatic,
    keyboard: !isStatic,
  });
}

function createShapeLayer(routePoints, circle, referenceLng) {
  const style = { color: mapColors.route, interactive: false };
  const points = routePoints.map((point) => getNearestCopy(point, referenceLng));
  const layer = L.layerGroup();
  if (points.length > 1) {
    L.polyline(points, { ...style, weight: ROUTE_LINE_WIDTH }).addTo(layer);
  }
  if (circle) {
    L.circle(getNearestCopy(circle.center, referenceLng), {
      ...style,
      radius: circle.radiusMeters,
      weight: CIRCLE_LINE_WIDTH,
      fillColor: mapColors.circleFill,
      fillOpacity: 1,
    }).addTo(layer);
  }
  return layer;
}

/** The browser's `services.MapView`. src/adapters/NativeMapView.js documents the props. */
export default function BrowserMapView({
  ref,
  initialCamera,
  padding = NO_PADDING,
  markers = NO_ITEMS,
  routePoints = NO_ITEMS,
  circle,
  isStatic = false,
  onCameraChange,
  onPress,
}) {
  const containerRef = useRef(null);
  const [map, setMap] = useState(null);
  const [cameraRequest, setCameraRequest] = useState(null);
  const [centerLng, setCenterLng] = useState(initialCamera.center.lng);

  const handleMoveEnd = useEffectEvent(({ target }) => {
    setCenterLng(target.getCenter().lng);
    onCameraChange?.(getCamera(target, padding));
  });
  const handleClick = useEffectEvent(({ latlng }) => onPress?.(getNearestCopy(latlng, 0)));
  const initializeMap = useEffectEvent(() => {
    const newMap = createMap(containerRef.current, isStatic);
    return newMap.setView(getContainerCenter(newMap, initialCamera, padding), initialCamera.zoom);
  });
  const applyCamera = useEffectEvent((camera) => {
    const center = getNearestCopy(getContainerCenter(map, camera, padding), centerLng);
    map.flyTo(center, camera.zoom, { animate: !isStatic, duration: CAMERA_ANIMATION_MS / 1000 });
  });

  useLayoutEffect(() => {
    const newMap = initializeMap()
      .on('moveend', (event) => handleMoveEnd(event))
      .on('click', (event) => handleClick(event));
    // A screen below the top one has no size; the map keeps its last size meanwhile.
    const observer = new ResizeObserver(
      ([{ contentRect }]) => contentRect.height > 0 && newMap.invalidateSize(),
    );
    observer.observe(containerRef.current);
    setMap(newMap);
    return () => {
      observer.disconnect();
      newMap.off('moveend').remove();
    };
  }, []);

  useImperativeHandle(ref, () => ({ moveCamera: (camera) => setCameraRequest({ camera }) }), []);

  useEffect(() => {
    if (map && cameraRequest) {
      applyCamera(cameraRequest.camera);
    }
  }, [cameraRequest, map]);

  useEffect(() => {
    const layer = map && createShapeLayer(routePoints, circle, centerLng).addTo(map);
    return () => layer?.remove();
  }, [centerLng, circle, map, routePoints]);

  return (
    <>
      <div ref={containerRef} data-testid="map" style={CONTAINER_STYLE} />
      {map && (
        <LeafletMapContext value={map}>
          <Basemap map={map} markers={markers} />
          <MarkerList
            markers={markers.map((marker) => ({ ...marker, ...getNearestCopy(marker, centerLng) }))}
            MarkerView={BrowserMarker}
          />
        </LeafletMapContext>
      )}
    </>
  );
}
