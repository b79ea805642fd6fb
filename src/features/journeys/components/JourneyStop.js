import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../ui/AppText';
import IconButton from '../../../ui/IconButton';
import { cardStyle, radii, sizes, spacing } from '../../../ui/theme';
import Touchable from '../../../ui/Touchable';
import LocationPicture from '../../catalog/components/LocationPicture';
import { openDirections } from '../../catalog/services/openDirections';
import StopLeg from '../../routes/components/StopLeg';
import StopNumber from '../../routes/components/StopNumber';
import { describeStop } from '../../routes/routeText';

/** A stop from useStops, with the model's `note`. */
export default function JourneyStop({ stop, note }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, status } = describeStop(stop);
  const Container = status ? View : Touchable;
  const openLocation = () => navigation.navigate('Location', { locationId: stop.id });
  return (
    <View testID="stop">
      <Container onPress={status ? undefined : openLocation} style={styles.card}>
        <LocationPicture location={stop} style={[styles.picture, status && styles.dimmed]} />
        <StopNumber number={stop.number} style={styles.number} />
        <View style={styles.text}>
          <AppText variant="label" style={styles.name}>
            {name}
          </AppText>
          <AppText variant="secondary" color={status ? 'muted' : 'body'}>
            {status ?? note}
          </AppText>
        </View>
      </Container>
      {!status && (
        <IconButton
          icon="navigate-outline"
          color="link"
          label={t('routes.directionsTo', { name })}
          onPress={() => openDirections(stop)}
          style={styles.directionsButton}
        />
      )}
      <StopLeg distanceMeters={stop.nextLegMeters} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardStyle, flexDirection: 'row', gap: spacing.md, padding: 10 },
  picture: { width: 68, height: 68, borderRadius: radii.thumbnail },
  dimmed: { opacity: 0.35 },
  number: { position: 'absolute', top: 6, left: 6 },
  text: { flex: 1, gap: spacing.xs, paddingTop: 2 },
  name: { paddingRight: sizes.touchTarget - spacing.md },
  directionsButton: { position: 'absolute', top: 0, right: 0 },
});
