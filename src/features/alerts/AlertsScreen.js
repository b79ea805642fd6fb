import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../ui/AppText';
import Screen from '../../ui/Screen';
import { selectIsShutdownUnread, shutdownRead } from './alertsSlice';
import AlertToggle from './components/AlertToggle';
import PermissionList from './components/PermissionList';
import RadiusEditor from './components/RadiusEditor';
import RecentAlerts from './components/RecentAlerts';

export default function AlertsScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isShutdownUnread = useSelector(selectIsShutdownUnread);

  // The screen explains a shutdown itself, which makes the banner redundant.
  useFocusEffect(
    useCallback(() => {
      if (isShutdownUnread) {
        dispatch(shutdownRead());
      }
    }, [dispatch, isShutdownUnread]),
  );

  return (
    <Screen title={t('alerts.title')}>
      <AlertToggle />
      <RadiusEditor />
      <PermissionList />
      <AppText variant="secondary">{t('alerts.footnote')}</AppText>
      <RecentAlerts />
    </Screen>
  );
}
