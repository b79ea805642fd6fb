import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useIsOnline } from '../sync/hooks';
import { selectCommands, selectPendingCount } from '../sync/userDataSlice';
import AppText from './AppText';
import Icon from './Icon';
import { colors, radii, spacing } from './theme';

// Online, the queue is mentioned only when its first command has waited this long.
const STALLED_QUEUE_DELAY_MS = 10_000;

/** The offline notice and the count of pending changes. */
export default function SyncStatus({ style }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const pendingCount = useSelector(selectPendingCount);
  const firstCommandId = useSelector((state) => selectCommands(state)[0]?.id);
  const [stalledCommandId, setStalledCommandId] = useState(null);

  useEffect(() => {
    const timer =
      firstCommandId &&
      setTimeout(() => setStalledCommandId(firstCommandId), STALLED_QUEUE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [firstCommandId]);

  if (isOnline && stalledCommandId !== firstCommandId) {
    return null;
  }
  const parts = [
    !isOnline && t('common.offline'),
    pendingCount > 0 && t('common.pendingChanges', { count: pendingCount }),
  ];
  return (
    <View role="status" style={[styles.status, style]}>
      <Icon
        name={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
        size={15}
        color="premium"
      />
      <AppText variant="caption" color="body" style={styles.text}>
        {parts.filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    alignSelf: 'center',
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.chip,
    backgroundColor: colors.border,
  },
  text: { flexShrink: 1 },
});
