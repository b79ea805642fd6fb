import { MAX_RATING } from '@setward/domain/community';
import range from 'lodash/range';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FieldFrame from '../../../ui/FieldFrame';
import Icon from '../../../ui/Icon';
import { sizes } from '../../../ui/theme';
import Touchable from '../../../ui/Touchable';

export default function RatingField({ control }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'rating' });
  const label = t('community.compose.rating');
  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} style={styles.stars}>
        {range(1, MAX_RATING + 1).map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-checked={rating === field.value}
            label={t('community.rating.stars', { count: rating })}
            onPress={() => field.onChange(rating)}
            style={styles.star}
          >
            {rating <= field.value ? (
              <Icon name="star" size={32} color="premium" />
            ) : (
              <Icon name="star-outline" size={32} color="muted" />
            )}
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
  star: { width: sizes.button, height: sizes.touchTarget, justifyContent: 'center' },
});
