import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../ui/AppText';
import Card from '../../../ui/Card';
import Icon from '../../../ui/Icon';
import { spacing } from '../../../ui/theme';
import { selectPermissions } from '../alertsSlice';

function PermissionRow({ name, isGranted, isApproximate = false }) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.row}>
      {isGranted ? (
        <View role="img" aria-label={t('alerts.allowed')}>
          <Icon name="checkmark-circle" color="success" />
        </View>
      ) : (
        <Icon name="ellipse-outline" color="muted" />
      )}
      <View style={styles.text}>
        <AppText color="text">{t(`alerts.permission.${name}`)}</AppText>
        {!isGranted && (
          <AppText variant="secondary">
            {isApproximate ? t('alerts.approximate') : t('alerts.notAllowed')}
          </AppText>
        )}
      </View>
    </View>
  );
}

export default function PermissionList() {
  const { foreground, precise, background, notifications } = useSelector(selectPermissions);
  return (
    <Card style={styles.card}>
      <PermissionRow name="foreground" isGranted={precise} isApproximate={foreground} />
      <PermissionRow name="background" isGranted={background} />
      <PermissionRow name="notifications" isGranted={notifications} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
