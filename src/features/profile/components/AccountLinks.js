import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useFormatters } from '../../../i18n/useFormatters';
import ListGroup from '../../../ui/ListGroup';
import ListRow from '../../../ui/ListRow';
import { selectAreAlertsEnabled } from '../../alerts/alertSelectors';
import { selectIsCurator, selectProfile } from '../../auth/accountSelectors';
import { selectSavedJourneys } from '../../journeys/journeySelectors';
import { selectIsPremium } from '../../premium/premiumSelectors';
import { selectMaxRouteCount, selectRoutes } from '../../routes/routeSelectors';

export default function AccountLinks() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const routeCount = useSelector((state) => selectRoutes(state).length);
  const maxRouteCount = useSelector(selectMaxRouteCount);
  const journeyCount = useSelector((state) => selectSavedJourneys(state).length);
  const postCount = useSelector((state) => selectProfile(state)?.post_count ?? 0);
  const areAlertsEnabled = useSelector(selectAreAlertsEnabled);
  const isPremium = useSelector(selectIsPremium);
  const isCurator = useSelector(selectIsCurator);
  return (
    <ListGroup>
      <ListRow
        icon="git-branch-outline"
        title={t('routes.mine')}
        value={
          maxRouteCount === Infinity || routeCount > maxRouteCount
            ? formatNumber(routeCount)
            : t('profile.routeUsage', { routeCount, maxCount: maxRouteCount })
        }
        onPress={() => navigation.navigate('MyRoutes')}
      />
      <ListRow
        icon="sparkles-outline"
        title={t('journeys.mine')}
        value={formatNumber(journeyCount)}
        onPress={() => navigation.navigate('MyJourneys')}
      />
      <ListRow
        icon="images-outline"
        title={t('community.mine.title')}
        value={formatNumber(postCount)}
        onPress={() => navigation.navigate('MyPosts')}
      />
      <ListRow
        icon="notifications-outline"
        title={t('alerts.title')}
        value={t(areAlertsEnabled ? 'settings.alertsOn' : 'settings.alertsOff')}
        onPress={() => navigation.navigate('Alerts')}
      />
      <ListRow
        icon={isPremium ? 'star' : 'star-outline'}
        iconColor="premium"
        title={t('premium.title')}
        value={isPremium ? t('settings.premiumActive') : undefined}
        onPress={() => navigation.navigate('Premium')}
      />
      {isCurator && (
        <ListRow
          icon="shield-checkmark-outline"
          title={t('admin.title')}
          onPress={() => navigation.navigate('Admin')}
        />
      )}
    </ListGroup>
  );
}
