import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from './AppText';
import BackButton from './BackButton';
import ScreenFooter from './ScreenFooter';
import SyncStatus from './SyncStatus';
import { colors, spacing } from './theme';

const COLLAPSE_SCROLL_OFFSET = 190;

/** The frame of a screen that opens with a <Hero>. `title` appears once the hero scrolls away. */
export default function HeroScreen({ title, hero, actions, footer, children }) {
  const { top, bottom } = useSafeAreaInsets();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const paddingBottom = spacing.xl + (footer ? 0 : bottom);
  return (
    <View style={styles.screen}>
      <View
        style={[styles.bar, isCollapsed && styles.collapsedBar, { paddingTop: top + spacing.sm }]}
      >
        <BackButton variant="floating" />
        <AppText variant="section" numberOfLines={1} style={styles.title}>
          {isCollapsed && title}
        </AppText>
        {actions}
      </View>
      <ScrollView
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSE_SCROLL_OFFSET)
        }
      >
        {hero}
        <View style={[styles.content, { paddingBottom }]}>
          <SyncStatus />
          {children}
        </View>
      </ScrollView>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  collapsedBar: { backgroundColor: colors.bar, pointerEvents: 'auto' },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
