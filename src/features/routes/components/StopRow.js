import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters';
import AppText from '../../../ui/AppText';
import Icon from '../../../ui/Icon';
import { cardStyle, colors, radii, spacing } from '../../../ui/theme';
import Touchable from '../../../ui/Touchable';
import LocationPicture from '../../catalog/components/LocationPicture';

const NUMBER_DIAMETER = 24;
const LEG_DOT_COUNT = 4;

function Leg({ distanceMeters }) {
  const { formatDistance } = useFormatters();
  return (
    <View style={styles.leg}>
      {distanceMeters !== undefined && (
        <>
          <View style={styles.dots}>
            {range(LEG_DOT_COUNT).map((index) => (
              <View key={index} style={styles.dot} />
            ))}
          </View>
          <AppText variant="caption">{formatDistance(distanceMeters)}</AppText>
        </>
      )}
    </View>
  );
}

/** A stop from useStops, followed by the distance to the next one. `action` holds its buttons. */
export default function StopRow({ stop, caption, note, action, onPress }) {
  const { t } = useTranslation();
  const Container = onPress ? Touchable : View;
  const status = t(
    stop.is_available === false ? 'catalog.noLongerAvailable' : 'routes.notReadyOffline',
  );
  const subtitle = stop.is_available ? caption : status;
  return (
    <View testID="stop">
      <View style={styles.card}>
        <View style={styles.row}>
          <Container onPress={onPress} style={styles.main}>
            <View style={[styles.number, !stop.is_available && styles.noNumber]}>
              {stop.is_available ? (
                <AppText variant="smallLabel" allowFontScaling={false} style={styles.numberText}>
                  {stop.number}
                </AppText>
              ) : (
                <Icon name="remove" size={14} color="muted" />
              )}
            </View>
            <LocationPicture
              location={stop}
              style={[styles.picture, !stop.is_available && styles.dimmed]}
            />
            <View style={styles.text}>
              <AppText variant="label" numberOfLines={2}>
                {stop.name ?? t('catalog.unknownLocation')}
              </AppText>
              {Boolean(subtitle) && (
                <AppText variant="secondary" numberOfLines={stop.is_available ? 1 : 2}>
                  {subtitle}
                </AppText>
              )}
            </View>
          </Container>
          {action}
        </View>
        {Boolean(stop.is_available && note) && <AppText style={styles.note}>{note}</AppText>}
      </View>
      <Leg distanceMeters={stop.nextLegMeters} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: cardStyle,
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: 10,
  },
  number: {
    width: NUMBER_DIAMETER,
    height: NUMBER_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
  noNumber: { backgroundColor: colors.border },
  numberText: { fontSize: 12 },
  picture: { width: 46, height: 46, borderRadius: radii.thumbnail },
  dimmed: { opacity: 0.35 },
  text: { flex: 1, marginLeft: 2 },
  note: { paddingHorizontal: spacing.md, paddingBottom: 10, fontSize: 14, lineHeight: 20 },
  leg: { minHeight: 22, flexDirection: 'row', alignItems: 'center', paddingLeft: 11 },
  dots: { width: NUMBER_DIAMETER, alignItems: 'center', gap: 3 },
  dot: { width: 2, height: 2, backgroundColor: colors.muted },
});
