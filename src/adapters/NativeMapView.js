import { getProjectedCenter } from '@setward/domain/camera';
import { MAX_MAP_ZOOM } from '@setward/domain/tiles';
import { getRegionViewport } from '@setward/domain/viewport';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import {
  CAMERA_ANIMATION_MS,
  CIRCLE_LINE_WIDTH,
  mapColors,
  NO_PADDING,
  ROUTE_LINE_WIDTH,
} from '../ui/map/mapTheme';
import MarkerList from '../ui/map/MarkerList';
import { useLayoutSize } from '../ui/map/useLayoutSize';
import { GOOGLE_MAP_STYLE } from './googleMapStyle';
import NativeMapMarker from './NativeMapMarker';

function toCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

function toNativeCamera({ center, zoom }) {
  return { center: toCoordinate(center), zoom, heading: 0, pitch: 0 };
}

/**
 * `services.MapView`: a map that fills its parent. A camera is `{ center: { lat, lng }, zoom }`.
 *
 * @param ref receives `{ moveCamera(camera) }`
 * @param initialCamera read once
 * @param padding `{ top, bottom }` pixels that other views cover; the camera's center and the map
 *   data's credit stay between them
 * @param markers results of ui/map/markers.js, each with an optional `label` and `onPress()`; a
 *   marker's `content` is drawn once per `key`
 * @param routePoints the points of the route line
 * @param circle `{ center, radiusMeters }`
 * @param isStatic disables gestures
 * @param onCameraChange receives the camera when a movement ends
 * @param onPress receives the point of a tap outside the markers
 */
export default function NativeMapView({
  ref,
  initialCamera,
  padding = NO_PADDING,
  markers = [],
  routePoints = [],
  circle,
  isStatic = false,
  onCameraChange,
  onPress,
}) {
  const mapRef = useRef(null);
  const [size, handleLayout] = useLayoutSize();
  const [isMapLoaded, setIsMapLoaded] = useState(false);
  // The map applies `initialCamera` before `padding`, which shifts the center, so it is repeated.
  const [cameraRequest, setCameraRequest] = useState({ camera: initialCamera });
  // Android throws on a camera or padding update before the map has loaded and has a size.
  const isReady = isMapLoaded && size !== null;

  useImperativeHandle(ref, () => ({ moveCamera: (camera) => setCameraRequest({ camera }) }), []);

  useEffect(() => {
    if (isReady) {
      mapRef.current.animateCamera(toNativeCamera(cameraRequest.camera), {
        duration: CAMERA_ANIMATION_MS,
      });
    }
  }, [cameraRequest, isReady]);

  function handleRegionChange(region) {
    if (isReady) {
      const { bounds, zoom } = getRegionViewport(region, size.width);
      onCameraChange?.({ center: getProjectedCenter(bounds), zoom });
    }
  }

  function handlePress({ nativeEvent: { action, coordinate } }) {
    // A marker's press event bubbles to the map.
    if (action !== 'marker-press') {
      onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
    }
  }

  return (
    <MapView
      ref={mapRef}
      testID="map"
      provider={PROVIDER_GOOGLE}
      customMapStyle={GOOGLE_MAP_STYLE}
      userInterfaceStyle="dark"
      loadingBackgroundColor={mapColors.land}
      initialCamera={toNativeCamera(initialCamera)}
      mapPadding={isReady ? { ...padding, left: 0, right: 0 } : undefined}
      paddingAdjustmentBehavior="never"
      maxZoomLevel={MAX_MAP_ZOOM}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      showsIndoors={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={handleLayout}
      onMapReady={() => setIsMapLoaded(true)}
      onRegionChangeComplete={handleRegionChange}
      onPress={handlePress}
      onPoiClick={handlePress}
      style={StyleSheet.absoluteFill}
    >
      {circle && (
        <Circle
          center={toCoordinate(circle.center)}
          radius={circle.radiusMeters}
          fillColor={mapColors.circleFill}
          strokeColor={mapColors.route}
          strokeWidth={CIRCLE_LINE_WIDTH}
        />
      )}
      {routePoints.length > 1 && (
        <Polyline
          coordinates={routePoints.map(toCoordinate)}
          strokeColor={mapColors.route}
          strokeWidth={ROUTE_LINE_WIDTH}
        />
      )}
      <MarkerList markers={markers} MarkerView={NativeMapMarker} />
    </MapView>
  );
}
