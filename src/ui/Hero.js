import { LinearGradient } from 'expo-linear-gradient';
import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from './theme';

const FADE_COLORS = [colors.transparentBackground, colors.scrim, colors.background];
const FADE_PADDING = 64;

/** Provides a callback for the `{ top, bottom }` offsets of a hero's children within the hero. */
export const HeroLayoutContext = createContext(null);

/** A full-width `picture` that fades into the page, with `children` over its lower edge. */
export default function Hero({ picture, height = 290, children }) {
  const { top } = useSafeAreaInsets();
  const onContentLayout = use(HeroLayoutContext);
  return (
    <View style={[styles.hero, { minHeight: height + top }]}>
      <View style={StyleSheet.absoluteFill}>{picture}</View>
      <LinearGradient
        colors={FADE_COLORS}
        onLayout={({ nativeEvent: { layout } }) =>
          onContentLayout?.({ top: layout.y + FADE_PADDING, bottom: layout.y + layout.height })
        }
        style={styles.fade}
      >
        {children}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'flex-end' },
  fade: {
    paddingTop: FADE_PADDING,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
    pointerEvents: 'none',
  },
});
