import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

// While tracksViewChanges is true, the map rasterizes the marker's view on every frame.
const TRACKING_DURATION_MS = 400;
const IMAGE_TRACKING_DURATION_MS = 2500;

export default function NativeMapMarker({ marker, onPress }) {
  const { lat, lng, width, height, anchorY, zIndex, label, hasImage, content } = marker;
  const markerRef = useRef(null);
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(
      () => {
        // Android stops tracking by itself after a few frames, possibly before an image has loaded.
        markerRef.current.redraw();
        setIsTracking(false);
      },
      hasImage ? IMAGE_TRACKING_DURATION_MS : TRACKING_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [hasImage]);

  return (
    <Marker
      ref={markerRef}
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={{ x: 0.5, y: anchorY / height }}
      zIndex={zIndex}
      tracksViewChanges={isTracking}
      accessible={Boolean(label)}
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={label}
      onPress={onPress}
    >
      <View collapsable={false} style={{ width, height }}>
        {content}
      </View>
    </Marker>
  );
}
