import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from './AppText';
import BackButton from './BackButton';
import { HeroLayoutContext } from './Hero';
import ScreenFooter from './ScreenFooter';
import SyncStatus from './SyncStatus';
import { colors, sizes, spacing } from './theme';

const BAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

/**
 * The frame of a screen that opens with a <Hero>. The bar becomes opaque when the hero's content
 * reaches it, and shows `title` when half of that content is behind it.
 */
export default function HeroScreen({ title, hero, actions, footer, children }) {
  const { top, bottom } = useSafeAreaInsets();
  const [heroContent, setHeroContent] = useState({ top: Infinity, bottom: Infinity });
  const [isBarOpaque, setIsBarOpaque] = useState(false);
  const [isTitleVisible, setIsTitleVisible] = useState(false);

  function handleScroll({ nativeEvent: { contentOffset } }) {
    const barBottom = contentOffset.y + top + BAR_HEIGHT;
    setIsBarOpaque(contentOffset.y > 0 && barBottom > heroContent.top);
    setIsTitleVisible(barBottom > (heroContent.top + heroContent.bottom) / 2);
  }

  const paddingBottom = spacing.xl + (footer ? 0 : bottom);
  return (
    <View style={styles.screen}>
      <View style={[styles.bar, isBarOpaque && styles.opaqueBar, { paddingTop: top + spacing.sm }]}>
        <BackButton variant="floating" />
        <AppText variant="section" numberOfLines={1} style={styles.title}>
          {isTitleVisible && title}
        </AppText>
        {actions}
      </View>
      <ScrollView scrollEventThrottle={16} onScroll={handleScroll}>
        <HeroLayoutContext value={setHeroContent}>{hero}</HeroLayoutContext>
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
  opaqueBar: { backgroundColor: colors.bar, pointerEvents: 'auto' },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
