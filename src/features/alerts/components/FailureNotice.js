import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useServices } from '../../../core/services';
import AppText from '../../../ui/AppText';
import Button from '../../../ui/Button';
import Card from '../../../ui/Card';
import Icon from '../../../ui/Icon';
import { spacing } from '../../../ui/theme';
import { showErrorToast } from '../../../ui/toast';
import { selectFailureReason } from '../alertsSlice';

const RETRYABLE_REASONS = ['gateway', 'token'];

/** Explains why alerts are off or paused, with the action that resolves it. */
export default function FailureNotice({ onRetry }) {
  const { t } = useTranslation();
  const { positionProvider } = useServices();
  const failureReason = useSelector(selectFailureReason);
  if (!failureReason) {
    return null;
  }
  const action = RETRYABLE_REASONS.includes(failureReason)
    ? { label: t('common.retry'), onPress: onRetry }
    : {
        label: t('common.openSettings'),
        onPress: () => positionProvider.openSettings().catch(showErrorToast),
      };
  return (
    <Card role="alert" aria-live="polite" style={styles.card}>
      <View style={styles.row}>
        <Icon name="alert-circle" color="premium" />
        <AppText style={styles.message}>{t(`alerts.failure.${failureReason}`)}</AppText>
      </View>
      <Button {...action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
});
