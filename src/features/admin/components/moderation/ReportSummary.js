import orderBy from 'lodash/orderBy';
import sum from 'lodash/sum';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../../i18n/useFormatters';
import AppText from '../../../../ui/AppText';
import { spacing } from '../../../../ui/theme';
import Badge from '../Badge';

/** What was reported, when and why, and what has already happened to it. */
export default function ReportSummary({ group }) {
  const { t } = useTranslation();
  const { formatNumber, formatTimeAgo } = useFormatters();
  const reasonCounts = orderBy(Object.entries(group.reason_counts), ([, count]) => count, 'desc');
  const reportCount = sum(Object.values(group.reason_counts));
  return (
    <View style={styles.summary}>
      <View>
        <AppText role="heading" aria-level={2} variant="section">
          {t(`admin.reports.target.${group.target_type}`)}
        </AppText>
        <AppText variant="secondary">
          {t('admin.reports.count', { count: reportCount })} · {formatTimeAgo(group.reported_at)}
        </AppText>
      </View>
      <View style={styles.badges}>
        {reasonCounts.map(([reason, count]) => (
          <Badge
            key={reason}
            icon="flag"
            color="danger"
            label={[t(`community.report.reason.${reason}`), formatNumber(count)].join(' · ')}
          />
        ))}
        {group.target?.state === 'hidden' && (
          <Badge icon="eye-off" color="premium" label={t('admin.reports.hidden')} />
        )}
        {group.member?.is_suspended && (
          <Badge icon="ban" color="premium" label={t('admin.suspension.badge')} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, padding: 6 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
