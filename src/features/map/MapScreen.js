import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { mapColors } from '../../ui/map/mapTheme';
import { useLayoutSize } from '../../ui/map/useLayoutSize';
import MapBrowser from './components/MapBrowser';
import { getMapLayout } from './mapLayout';

export default function MapScreen() {
  const { top } = useSafeAreaInsets();
  const [size, handleLayout] = useLayoutSize();
  const layout = useMemo(() => size && getMapLayout(size, top), [size, top]);
  return (
    <View testID="map-screen" onLayout={handleLayout} style={styles.screen}>
      {layout && <MapBrowser layout={layout} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.land },
});
