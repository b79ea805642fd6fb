import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from './theme';

const FADE_COLORS = [colors.transparentBackground, colors.scrim, colors.background];

/** A full-width `picture` that fades into the page, with `children` over its lower edge. */
export default function Hero({ picture, height = 290, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.hero, { minHeight: height + top }]}>
      <View style={StyleSheet.absoluteFill}>{picture}</View>
      <LinearGradient colors={FADE_COLORS} style={styles.fade}>
        {children}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'flex-end' },
  fade: {
    paddingTop: 64,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
    pointerEvents: 'none',
  },
});
