import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import { cardStyle, spacing } from './theme';
import Touchable from './Touchable';

/** A card with a `picture`, a `title` and more lines as children. `action` holds its own buttons. */
export default function MediaRow({
  picture,
  title,
  caption,
  numberOfLines = 2,
  action,
  onPress,
  style,
  children,
}) {
  const Container = onPress ? Touchable : View;
  return (
    <View style={[styles.row, style]}>
      <Container onPress={onPress} style={[styles.main, action && styles.besideAction]}>
        {picture}
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={numberOfLines}>
            {title}
          </AppText>
          {Boolean(caption) && (
            <AppText variant="secondary" numberOfLines={numberOfLines}>
              {caption}
            </AppText>
          )}
          {children}
        </View>
      </Container>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...cardStyle, flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  besideAction: { paddingRight: 0 },
  text: { flex: 1, gap: 2 },
  action: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
});
