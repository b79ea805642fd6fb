import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from './AppText';
import BackButton from './BackButton';
import FormScrollView from './FormScrollView';
import ScreenFooter from './ScreenFooter';
import SyncStatus from './SyncStatus';
import { colors, spacing } from './theme';
import { useBottomInset } from './useBottomInset';

/**
 * The frame of a screen: safe areas, header, offline notice, keyboard avoidance and footer.
 *
 * @param isTab shows a large title and no back button
 * @param isScrollable false when the content is a list, which scrolls and pads itself
 */
export default function Screen({
  title,
  actions,
  footer,
  isTab = false,
  isScrollable = true,
  children,
}) {
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const insetStyle = { paddingTop: top, paddingBottom: footer ? 0 : bottomInset };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.screen, insetStyle]}>
        {title !== undefined && (
          <View style={[styles.header, isTab && styles.tabHeader]}>
            {!isTab && <BackButton />}
            <AppText
              role="heading"
              variant={isTab ? 'display' : 'section'}
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </AppText>
            {actions}
          </View>
        )}
        <SyncStatus />
        {isScrollable ? (
          <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
        ) : (
          <View style={styles.screen}>{children}</View>
        )}
        {footer && <ScreenFooter>{footer}</ScreenFooter>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 6,
  },
  tabHeader: { minHeight: 64, paddingLeft: spacing.gutter },
  title: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xl,
  },
});
