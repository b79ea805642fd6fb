import {
  MAX_MEMBER_JOURNEYS_PER_DAY,
  MAX_MEMBER_ROUTES,
  MAX_PREMIUM_JOURNEYS_PER_DAY,
} from '@setward/domain/plans';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../ui/AppText';
import Icon from '../../../ui/Icon';
import ListGroup from '../../../ui/ListGroup';
import { spacing } from '../../../ui/theme';

const VALUE_TEXT_PROPS = { align: 'center', numberOfLines: 1, adjustsFontSizeToFit: true };

function TableRow({ name, free, premium, ...viewProps }) {
  return (
    <View style={styles.row} {...viewProps}>
      <AppText color="text" style={styles.nameCell}>
        {name}
      </AppText>
      <AppText variant="secondary" {...VALUE_TEXT_PROPS} style={styles.freeCell}>
        {free}
      </AppText>
      <AppText variant="label" color="premium" {...VALUE_TEXT_PROPS} style={styles.premiumCell}>
        {premium}
      </AppText>
    </View>
  );
}

export default function BenefitTable() {
  const { t } = useTranslation();
  const limits = [
    {
      name: t('premium.benefits.journeys'),
      free: MAX_MEMBER_JOURNEYS_PER_DAY,
      premium: MAX_PREMIUM_JOURNEYS_PER_DAY,
    },
    {
      name: t('premium.benefits.routes'),
      free: MAX_MEMBER_ROUTES,
      premium: t('premium.benefits.unlimited'),
    },
  ];
  return (
    <ListGroup role="list">
      <TableRow aria-hidden free={t('premium.benefits.free')} premium={t('premium.title')} />
      {limits.map((limit) => (
        <TableRow
          key={limit.name}
          accessible
          role="listitem"
          aria-label={t('premium.benefits.limitLabel', limit)}
          {...limit}
        />
      ))}
      <TableRow
        accessible
        role="listitem"
        aria-label={t('premium.benefits.includedLabel')}
        name={t('premium.benefits.included')}
        free={<Icon name="checkmark" color="muted" />}
        premium={<Icon name="checkmark" color="premium" />}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  nameCell: { flex: 1 },
  freeCell: { width: '19%' },
  premiumCell: { width: '31%' },
});
