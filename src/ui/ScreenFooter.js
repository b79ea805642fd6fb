import { StyleSheet, View } from 'react-native';
import { useBottomInset } from './useBottomInset';
import { colors, spacing } from './theme';

/** The bar of main actions at the bottom of a screen. */
export default function ScreenFooter({ children }) {
  const paddingBottom = Math.max(useBottomInset(), spacing.md);
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.bar,
  },
});
