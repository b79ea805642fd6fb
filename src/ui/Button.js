import { ActivityIndicator, StyleSheet } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import { colors, radii, sizes, spacing } from './theme';
import Touchable from './Touchable';

const LABEL_COLORS = {
  primary: 'text',
  secondary: 'text',
  light: 'background',
  danger: 'danger',
  link: 'link',
};

/** `variant` is a key of LABEL_COLORS. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <AppText variant="label" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.border },
  light: { backgroundColor: colors.text },
  danger: { backgroundColor: colors.border },
  link: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
