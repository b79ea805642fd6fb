import { MAX_DAILY_ALERT_COUNT } from '@setward/domain/alertRules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch } from 'react-native';
import ListGroup from '../../../ui/ListGroup';
import ListRow from '../../../ui/ListRow';
import { colors } from '../../../ui/theme';
import { useAlertToggle } from '../hooks/useAlertToggle';
import FailureNotice from './FailureNotice';

const TRACK_COLORS = { false: colors.borderStrong, true: colors.primary };

export default function AlertToggle() {
  const { t } = useTranslation();
  const { isEnabled, isEnabling, toggleAlerts, attemptEnabling } = useAlertToggle();
  return (
    <>
      <ListGroup>
        <ListRow
          title={t('alerts.toggle')}
          subtitle={
            isEnabling
              ? t('alerts.enabling')
              : t('alerts.dailyLimit', { count: MAX_DAILY_ALERT_COUNT })
          }
          trailing={
            <Switch
              aria-label={t('alerts.toggle')}
              value={isEnabled || isEnabling}
              disabled={isEnabling}
              onValueChange={toggleAlerts}
              trackColor={TRACK_COLORS}
              ios_backgroundColor={TRACK_COLORS.false}
              thumbColor={colors.text}
              activeThumbColor={colors.text}
              style={styles.switch}
            />
          }
        />
      </ListGroup>
      {!isEnabling && <FailureNotice onRetry={attemptEnabling} />}
    </>
  );
}

const styles = StyleSheet.create({
  switch: { alignSelf: 'center', height: 28 },
});
