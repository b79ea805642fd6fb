import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import { cardStyle, radii, spacing } from './theme';

const TONES = {
  info: { icon: 'information-circle-outline', color: 'link' },
  offline: { icon: 'cloud-offline-outline', color: 'premium' },
  error: { icon: 'alert-circle-outline', color: 'danger' },
  success: { icon: 'checkmark-circle', color: 'success' },
};

/** An inline message with an optional action. `tone` is a key of `TONES`. */
export default function Notice({ message, tone = 'info', actionLabel, onAction, style }) {
  return (
    <View role="alert" style={[styles.notice, style]}>
      <Icon name={TONES[tone].icon} color={TONES[tone].color} />
      <AppText variant="secondary" color="body" style={styles.message}>
        {message}
      </AppText>
      {onAction && (
        <Button variant="link" label={actionLabel} onPress={onAction} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    ...cardStyle,
    borderRadius: radii.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { maxWidth: '45%', paddingHorizontal: spacing.xs },
});
