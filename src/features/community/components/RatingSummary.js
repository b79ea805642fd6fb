import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useFormatters } from '../../../i18n/useFormatters';
import { useLiveRecords } from '../../../sync/hooks';
import AppText from '../../../ui/AppText';
import Button from '../../../ui/Button';
import Card from '../../../ui/Card';
import { spacing } from '../../../ui/theme';
import { getRatingSpec } from '../communitySpecs';
import { openCompose } from '../openCompose';
import Stars from './Stars';

/** A location's average rating, and the button that starts a post about it. */
export default function RatingSummary({ locationId, style }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const dispatch = useDispatch();
  const { data: rating } = useLiveRecords(getRatingSpec(locationId));
  return (
    <Card style={[styles.card, style]}>
      {rating ? (
        <View style={styles.rating}>
          <AppText variant="hero">{formatNumber(rating.rating_average)}</AppText>
          <View style={styles.details}>
            <Stars rating={rating.rating_average} />
            <AppText variant="secondary">
              {t('community.rating.count', { count: rating.rating_count })}
            </AppText>
          </View>
        </View>
      ) : (
        <AppText>{t('community.location.invitation')}</AppText>
      )}
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('community.location.write')}
        onPress={() => dispatch(openCompose({ locationId }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  rating: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, gap: 2 },
});
