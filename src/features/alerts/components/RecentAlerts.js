import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useFormatters } from '../../../i18n/useFormatters';
import AppText from '../../../ui/AppText';
import Icon from '../../../ui/Icon';
import Section from '../../../ui/Section';
import { radii, spacing } from '../../../ui/theme';
import Touchable from '../../../ui/Touchable';
import LocationPicture from '../../catalog/components/LocationPicture';
import { selectRecentAlerts } from '../alertSelectors';

export default function RecentAlerts() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const alerts = useSelector(selectRecentAlerts);
  if (alerts.length === 0) {
    return null;
  }
  return (
    <Section title={t('alerts.recent')}>
      {alerts.map(({ id, location, sent_at: sentAt }) => (
        <Touchable
          key={id}
          onPress={() => navigation.navigate('Location', { locationId: location.id })}
          style={styles.row}
        >
          <LocationPicture location={location} style={styles.picture} />
          <View style={styles.text}>
            <AppText variant="label" numberOfLines={2}>
              {location.name}
            </AppText>
            <AppText variant="secondary">{formatDateTime(sentAt)}</AppText>
          </View>
          <Icon name="chevron-forward" size={18} color="muted" />
        </Touchable>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingBottom: spacing.xs },
  picture: { width: 52, height: 52, borderRadius: radii.thumbnail },
  text: { flex: 1, gap: 2 },
});
