import Slider from '@react-native-community/slider';
import { MAX_ALERT_RADIUS_METERS, MIN_ALERT_RADIUS_METERS } from '@setward/domain/users';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useFormatters } from '../../../i18n/useFormatters';
import AppText from '../../../ui/AppText';
import Card from '../../../ui/Card';
import { colors, sizes, spacing } from '../../../ui/theme';
import { updateUser } from '../../auth/accountCommands';
import { selectAlertRadiusMeters } from '../alertSelectors';
import RadiusPreview from './RadiusPreview';

// formatDistance shows tenths of a kilometer, so every step is displayed exactly.
const RADIUS_STEP_METERS = 100;

export default function RadiusEditor() {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const dispatch = useDispatch();
  const savedRadiusMeters = useSelector(selectAlertRadiusMeters);
  const [draggedRadiusMeters, setDraggedRadiusMeters] = useState(null);
  const radiusMeters = draggedRadiusMeters ?? savedRadiusMeters;
  const previewRadiusMeters = useDeferredValue(radiusMeters);

  function saveRadius(value) {
    // Native sliders report floating-point values, and the rules accept only integers.
    const nextRadiusMeters = Math.round(value);
    if (nextRadiusMeters !== savedRadiusMeters) {
      dispatch(updateUser({ alert_radius_m: nextRadiusMeters }));
    }
    setDraggedRadiusMeters(null);
  }

  return (
    <>
      <RadiusPreview radiusMeters={previewRadiusMeters} />
      <Card style={styles.card}>
        <View style={styles.header}>
          <AppText variant="label">{t('alerts.distance')}</AppText>
          <AppText variant="label" color="link">
            {formatDistance(radiusMeters)}
          </AppText>
        </View>
        <Slider
          accessibilityLabel={t('alerts.distance')}
          accessibilityValue={{ text: formatDistance(radiusMeters) }}
          aria-valuemin={MIN_ALERT_RADIUS_METERS}
          aria-valuemax={MAX_ALERT_RADIUS_METERS}
          aria-valuenow={radiusMeters}
          minimumValue={MIN_ALERT_RADIUS_METERS}
          maximumValue={MAX_ALERT_RADIUS_METERS}
          step={RADIUS_STEP_METERS}
          value={savedRadiusMeters}
          tapToSeek
          onValueChange={setDraggedRadiusMeters}
          onSlidingComplete={saveRadius}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.borderStrong}
          thumbTintColor={colors.text}
          thumbSize={24}
          style={styles.slider}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  header: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  slider: { height: sizes.touchTarget },
});
