import { fitCamera } from '@setward/domain/camera';
import { getBoundsOfCircle, getBoundsOfPoints } from '@setward/domain/geo';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../core/services';
import { cardStyle, radii } from '../theme';
import Touchable from '../Touchable';
import { mapColors } from './mapTheme';
import { createPinMarker, createPositionMarker, createStopMarker } from './markers';
import { useLayoutSize } from './useLayoutSize';

const MARGIN_PIXELS = 24;
const PIN_DIAMETER = 26;
const MAX_ZOOM = 16;
// A single point has no extent, so its city is shown around it.
const SINGLE_POINT_ZOOM = 12;

function StaticMap({ camera, ...mapProps }) {
  const { MapView } = useServices();
  const mapRef = useRef(null);
  const { zoom } = camera;
  const { lat, lng } = camera.center;
  useEffect(() => {
    mapRef.current.moveCamera({ center: { lat, lng }, zoom });
  }, [lat, lng, zoom]);
  return <MapView ref={mapRef} isStatic initialCamera={camera} {...mapProps} />;
}

/**
 * A static map that fits its content, or `circle` when there is one. It renders nothing when empty.
 *
 * @param stops points with an `id`, numbered and joined by the route line
 * @param pins location summaries
 * @param circle `{ center, radiusMeters }`; the center is drawn as the user's position
 */
export default function MiniMap({ stops = [], pins = [], circle, height = 180, onPress, style }) {
  const { t } = useTranslation();
  const [size, handleLayout] = useLayoutSize();
  const points = [...stops, ...pins];
  if (points.length === 0 && !circle) {
    return null;
  }
  const bounds = circle
    ? getBoundsOfCircle(circle.center, circle.radiusMeters)
    : getBoundsOfPoints(points);
  const maxZoom = points.length === 1 && !circle ? SINGLE_POINT_ZOOM : MAX_ZOOM;
  const Container = onPress ? Touchable : View;
  return (
    <Container
      {...(onPress && { onPress, label: t('catalog.showOnMap') })}
      style={[styles.frame, { height }, style]}
    >
      <View aria-hidden testID="mini-map" onLayout={handleLayout} style={styles.map}>
        {size && (
          <StaticMap
            camera={fitCamera(bounds, size, { marginPixels: MARGIN_PIXELS, maxZoom })}
            markers={[
              ...pins.map((pin) => createPinMarker(pin, { diameter: PIN_DIAMETER })),
              ...stops.map((stop, index) => createStopMarker(stop, index + 1)),
              ...(circle ? [createPositionMarker(circle.center)] : []),
            ]}
            routePoints={stops}
            circle={circle}
          />
        )}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...cardStyle,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: mapColors.land,
  },
  map: { flex: 1, pointerEvents: 'none' },
});
