import {
  MAX_MEMBER_JOURNEYS_PER_DAY,
  MAX_MEMBER_ROUTES,
  MAX_PREMIUM_JOURNEYS_PER_DAY,
} from '@setward/domain/plans';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters';
import AppText from '../../../ui/AppText';
import Icon from '../../../ui/Icon';
import { spacing } from '../../../ui/theme';

function getMessage(t, reason, isPremium) {
  if (reason === 'journeys') {
    const limit = isPremium ? MAX_PREMIUM_JOURNEYS_PER_DAY : MAX_MEMBER_JOURNEYS_PER_DAY;
    return t('premium.journeyLimit', { limit });
  }
  if (isPremium) {
    return t('premium.activeIntroduction');
  }
  return reason === 'routes'
    ? t('premium.routeLimit', { limit: MAX_MEMBER_ROUTES })
    : t('premium.introduction');
}

/** Names the limit that opened the screen, or introduces the plan when no limit did. */
export default function Introduction({ reason, availableAt, isPremium }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <View style={styles.introduction}>
      <AppText>{getMessage(t, reason, isPremium)}</AppText>
      {availableAt > Date.now() && (
        <View style={styles.availability}>
          <Icon name="time-outline" size={16} color="muted" />
          <AppText variant="secondary" style={styles.time}>
            {t('premium.nextJourney', { time: formatDateTime(availableAt) })}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs },
  availability: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  time: { flex: 1 },
});
