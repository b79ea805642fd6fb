import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../ui/AppText';
import Card from '../../../ui/Card';
import Icon from '../../../ui/Icon';
import Section from '../../../ui/Section';
import { spacing } from '../../../ui/theme';

const FIELD_ICONS = {
  hours: 'time-outline',
  fee: 'ticket-outline',
  best_time: 'sunny-outline',
  access: 'walk-outline',
};
const MAX_HALF_WIDTH_LENGTH = 60;

export default function TouristInfo({ touristInfo }) {
  const { t } = useTranslation();
  const fields = Object.keys(FIELD_ICONS).filter((field) => touristInfo[field]);
  return (
    fields.length > 0 && (
      <Section title={t('locations.planVisit')}>
        <View style={styles.grid}>
          {fields.map((field) => (
            <Card
              key={field}
              style={[
                styles.card,
                touristInfo[field].length > MAX_HALF_WIDTH_LENGTH && styles.fullWidth,
              ]}
            >
              <View style={styles.header}>
                <Icon name={FIELD_ICONS[field]} size={16} color="link" />
                <AppText variant="secondary" style={styles.label}>
                  {t(`locations.touristInfo.${field}`)}
                </AppText>
              </View>
              <AppText variant="smallLabel">{touristInfo[field]}</AppText>
            </Card>
          ))}
        </View>
      </Section>
    )
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1, flexBasis: '45%', gap: spacing.xs, padding: spacing.md },
  fullWidth: { flexBasis: '100%' },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
});
