import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import { sizes, spacing } from './theme';
import Touchable from './Touchable';

export default function Section({ title, actionLabel, onAction, children }) {
  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" aria-level={2} variant="section" style={styles.title}>
          {title}
        </AppText>
        {onAction && (
          <Touchable label={`${title}: ${actionLabel}`} onPress={onAction} style={styles.action}>
            <AppText variant="smallLabel" color="link">
              {actionLabel}
            </AppText>
          </Touchable>
        )}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flex: 1 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  content: { gap: spacing.sm },
});
