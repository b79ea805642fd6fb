import { MAX_RATING } from '@setward/domain/community';
import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters';
import Icon from '../../../ui/Icon';

function getStarIcon(fillFraction) {
  if (fillFraction >= 0.75) {
    return 'star';
  }
  return fillFraction >= 0.25 ? 'star-half' : 'star-outline';
}

export default function Stars({ rating }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const label = t('community.rating.value', { rating: formatNumber(rating), max: MAX_RATING });
  return (
    <View accessible role="img" aria-label={label} style={styles.stars}>
      {range(MAX_RATING).map((index) => (
        <Icon key={index} name={getStarIcon(rating - index)} size={17} color="premium" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', gap: 1 },
});
