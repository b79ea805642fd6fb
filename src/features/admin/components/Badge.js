import { StyleSheet, View } from 'react-native';
import AppText from '../../../ui/AppText';
import Icon from '../../../ui/Icon';
import { colors, radii, spacing } from '../../../ui/theme';

/** `color` is a key of `colors`. */
export default function Badge({ label, icon, color = 'body' }) {
  return (
    <View style={styles.badge}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <AppText variant="caption" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  label: { flexShrink: 1 },
});
