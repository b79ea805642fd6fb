import { isPremiumUser } from '@setward/domain/plans';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useIsOnline } from '../../sync/hooks';
import AppText from '../../ui/AppText';
import Button from '../../ui/Button';
import Card from '../../ui/Card';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import ErrorNotice from '../../ui/ErrorNotice';
import ListGroup from '../../ui/ListGroup';
import ListRow from '../../ui/ListRow';
import Screen from '../../ui/Screen';
import { selectUser } from '../auth/accountSelectors';
import { useRequest } from '../auth/hooks/useRequest';
import { deleteAccount, exportAccountData } from './settingsActions';

const DELETED_DATA_ICONS = {
  profile: 'person-outline',
  posts: 'images-outline',
  saved: 'heart-outline',
  plans: 'map-outline',
};

export default function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const isOnline = useIsOnline();
  const user = useSelector(selectUser);
  const isSubscriptionRenewing = isPremiumUser(user, Date.now()) && user.premium_renews !== false;
  const [sendDeletion, deletionStatus] = useRequest();
  const [sendExport, exportStatus] = useRequest();

  async function confirmDeletion() {
    const shouldDelete = await confirmAction({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage'),
      confirmLabel: t('settings.deletion.confirm'),
      isDestructive: true,
    });
    if (shouldDelete) {
      await sendDeletion(deleteAccount);
    }
  }

  const footer = (
    <>
      <ErrorNotice error={deletionStatus.error ?? exportStatus.error} />
      {!isOnline && (
        <AppText variant="secondary" align="center">
          {t('errors.offline')}
        </AppText>
      )}
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('settings.deletion.submit')}
        disabled={!isOnline}
        isLoading={deletionStatus.isLoading}
        onPress={confirmDeletion}
      />
    </>
  );

  return (
    <Screen title={t('settings.deletion.title')} footer={footer}>
      {isSubscriptionRenewing && (
        <Card role="alert">
          <AppText variant="label" color="premium">
            {t('settings.deletion.subscriptionTitle')}
          </AppText>
          <AppText>{t('settings.deletion.subscriptionMessage')}</AppText>
          <Button
            variant="secondary"
            label={t('premium.manageSubscription')}
            onPress={() => navigation.navigate('Premium')}
          />
        </Card>
      )}
      <AppText>{t('settings.deletion.intro')}</AppText>
      <ListGroup>
        {Object.entries(DELETED_DATA_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            iconColor="muted"
            title={t(`settings.deletion.items.${name}`)}
          />
        ))}
      </ListGroup>
      <AppText color="muted">{t('settings.deletion.duration')}</AppText>
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('settings.export')}
        disabled={!isOnline}
        isLoading={exportStatus.isLoading}
        onPress={() => sendExport(exportAccountData)}
      />
    </Screen>
  );
}
