import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../AppText';
import DeferredContent from '../DeferredContent';
import IconButton from '../IconButton';
import { colors, radii, spacing } from '../theme';
import { useBackHandler } from '../useBackHandler';
import { useBottomInset } from '../useBottomInset';

const ENTER_ANIMATION = {
  animationName: { from: { opacity: 0, transform: [{ translateY: 32 }] } },
  animationDuration: '160ms',
  animationTimingFunction: 'ease-out',
};

/** `isTall` gives a fixed height to content that scrolls itself, such as a searchable list. */
export default function Sheet({ title, isTall = false, onClose, children }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomInset();
  const dismiss = () => onClose();
  useBackHandler(true, dismiss);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.overlay, { paddingTop: top + spacing.xl }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={dismiss} style={StyleSheet.absoluteFill} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={dismiss}
        style={[styles.sheet, isTall && styles.fill, ENTER_ANIMATION, { paddingBottom }]}
      >
        <View style={styles.header}>
          <AppText role="heading" variant="section" style={styles.fill}>
            {title}
          </AppText>
          <IconButton icon="close" color="muted" label={t('common.close')} onPress={dismiss} />
        </View>
        {isTall ? (
          <DeferredContent>{children}</DeferredContent>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.background,
  },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: 6,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
