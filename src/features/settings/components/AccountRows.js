import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSelector } from 'react-redux';
import { selectPendingCount } from '../../../sync/userDataSlice';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import ListGroup from '../../../ui/ListGroup';
import ListRow from '../../../ui/ListRow';
import { colors } from '../../../ui/theme';
import { showErrorToast } from '../../../ui/toast';
import { useRequest } from '../../auth/hooks/useRequest';
import { selectSessionUser } from '../../auth/sessionSlice';
import { signOutUser } from '../../auth/signOutActions';
import { exportAccountData } from '../settingsActions';

function RequestRow({ isLoading, ...rowProps }) {
  return (
    <ListRow
      aria-busy={isLoading}
      trailing={isLoading ? <ActivityIndicator aria-hidden color={colors.link} /> : null}
      {...rowProps}
    />
  );
}

export default function AccountRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const user = useSelector(selectSessionUser);
  const pendingCount = useSelector(selectPendingCount);
  const [sendExport, exportStatus] = useRequest({ onError: showErrorToast });
  const [sendSignOut, signOutStatus] = useRequest({ onError: showErrorToast });

  async function confirmSignOut() {
    const shouldSignOut =
      pendingCount === 0 ||
      (await confirmAction({
        title: t('settings.signOutTitle'),
        message: t('auth.pendingChanges', { count: pendingCount }),
        confirmLabel: t('auth.signOut'),
        isDestructive: true,
      }));
    if (shouldSignOut) {
      await sendSignOut(signOutUser);
    }
  }

  return (
    <ListGroup>
      <ListRow icon="person-circle-outline" title={t('settings.signedIn')} subtitle={user?.email} />
      <RequestRow
        icon="download-outline"
        title={t('settings.export')}
        subtitle={t('settings.exportSummary')}
        isLoading={exportStatus.isLoading}
        onPress={() => sendExport(exportAccountData)}
      />
      <RequestRow
        icon="log-out-outline"
        title={t('auth.signOut')}
        isLoading={signOutStatus.isLoading}
        onPress={confirmSignOut}
      />
      <ListRow
        icon="trash-outline"
        title={t('settings.deletion.title')}
        isDestructive
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListGroup>
  );
}
