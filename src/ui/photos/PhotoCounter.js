import { StyleSheet, View } from 'react-native';
import AppText from '../AppText';
import { colors, radii, spacing } from '../theme';

export default function PhotoCounter({ index, photoCount, style }) {
  const text = `${index + 1} / ${photoCount}`;
  return (
    photoCount > 1 && (
      <View style={[styles.counter, style]}>
        <AppText variant="caption" color="text">
          {text}
        </AppText>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  counter: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
});
