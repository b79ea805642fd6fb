import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from './theme';

/** A short row of cards or chips that scrolls from edge to edge of a padded screen. */
export default function HorizontalList({ gap = spacing.md, style, children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.list, style]}
      contentContainerStyle={[styles.content, { gap }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter },
});
