import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters';
import AppText from '../../../ui/AppText';
import { colors } from '../../../ui/theme';

const DOT_COUNT = 4;

/** The gap below a stop, with the distance to the next stop when there is one. */
export default function StopLeg({ distanceMeters }) {
  const { formatDistance } = useFormatters();
  return (
    <View style={styles.leg}>
      {distanceMeters !== undefined && (
        <>
          <View style={styles.dots}>
            {range(DOT_COUNT).map((index) => (
              <View key={index} style={styles.dot} />
            ))}
          </View>
          <AppText variant="caption">{formatDistance(distanceMeters)}</AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  leg: { minHeight: 22, flexDirection: 'row', alignItems: 'center', paddingLeft: 11 },
  dots: { width: 24, alignItems: 'center', gap: 3 },
  dot: { width: 2, height: 2, backgroundColor: colors.muted },
});
