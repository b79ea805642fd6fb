import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

/** A `services.MapView` whose camera arrives at once. */
export default function TestMapView({ ref, markers = [], ...mapProps }) {
  useImperativeHandle(ref, () => ({ moveCamera: (camera) => mapProps.onCameraChange?.(camera) }));
  return (
    <View testID="map" {...mapProps}>
      {markers.map(({ key, label, content, onPress }) => (
        <Pressable key={key} role={onPress ? 'button' : 'img'} aria-label={label} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}
