import { memo } from 'react';
import { useStableCallback } from '../useStableCallback';

// Every other field of a marker is a function of its `key`.
const MUTABLE_FIELDS = ['lat', 'lng', 'label'];

const MemoizedMarker = memo(
  function MemoizedMarker({ MarkerView, marker, onPress }) {
    return <MarkerView marker={marker} onPress={marker.onPress && (() => onPress(marker.key))} />;
  },
  (previous, next) =>
    MUTABLE_FIELDS.every((field) => previous.marker[field] === next.marker[field]),
);

/** Renders an adapter's `<MarkerView marker onPress>` for each marker that is new or has changed. */
export default function MarkerList({ markers, MarkerView }) {
  const handlePress = useStableCallback((key) =>
    markers.find((marker) => marker.key === key)?.onPress(),
  );
  return markers.map((marker) => (
    <MemoizedMarker
      key={marker.key}
      MarkerView={MarkerView}
      marker={marker}
      onPress={handlePress}
    />
  ));
}
