import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { navigateTo } from '../../core/navigation';
import { selectUid } from '../../sync/userDataSlice';
import AppText from '../../ui/AppText';
import Button from '../../ui/Button';
import Card from '../../ui/Card';
import LanguagePicker from '../../ui/LanguagePicker';
import ListGroup from '../../ui/ListGroup';
import ListRow from '../../ui/ListRow';
import Screen from '../../ui/Screen';
import Section from '../../ui/Section';
import { selectAreAlertsEnabled } from '../alerts/alertSelectors';
import { requireAccount } from '../auth/requireAccount';
import { selectIsPremium } from '../premium/premiumSelectors';
import AccountRows from './components/AccountRows';
import ContactRow from './components/ContactRow';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const uid = useSelector(selectUid);
  const areAlertsEnabled = useSelector(selectAreAlertsEnabled);
  const isPremium = useSelector(selectIsPremium);
  return (
    <Screen title={t('settings.title')}>
      <Section title={t('common.language')}>
        <LanguagePicker />
      </Section>
      <Section title={t('settings.preferences')}>
        <ListGroup>
          <ListRow
            icon="notifications-outline"
            title={t('alerts.title')}
            value={areAlertsEnabled ? t('settings.alertsOn') : t('settings.alertsOff')}
            onPress={() => dispatch(requireAccount(navigateTo('Alerts')))}
          />
          <ListRow
            icon="sparkles-outline"
            iconColor="premium"
            title={t('premium.title')}
            value={isPremium ? t('settings.premiumActive') : undefined}
            onPress={() => navigation.navigate('Premium')}
          />
          {uid && (
            <ListRow
              icon="ban-outline"
              title={t('community.block.listTitle')}
              onPress={() => navigation.navigate('BlockedUsers')}
            />
          )}
        </ListGroup>
      </Section>
      <Section title={t('auth.account')}>
        {uid ? (
          <AccountRows key={uid} />
        ) : (
          <Card>
            <AppText>{t('auth.benefits')}</AppText>
            <Button label={t('common.signIn')} onPress={() => navigation.navigate('SignIn')} />
          </Card>
        )}
      </Section>
      <Section title={t('settings.help')}>
        <ListGroup>
          <ListRow
            icon="information-circle-outline"
            title={t('settings.about.title')}
            subtitle={t('settings.about.summary')}
            onPress={() => navigation.navigate('About')}
          />
          <ContactRow />
        </ListGroup>
      </Section>
    </Screen>
  );
}
