import { useNavigation } from '@react-navigation/native';
import { MAX_MEMBER_ROUTES } from '@setward/domain/plans';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useFormatters } from '../../../i18n/useFormatters';
import ListGroup from '../../../ui/ListGroup';
import ListRow from '../../../ui/ListRow';
import { selectAreAlertsEnabled } from '../../alerts/alertSelectors';
import { selectIsCurator, selectProfile } from '../../auth/accountSelectors';
import { selectSavedJourneys } from '../../journeys/journeySelectors';
import { selectIsPremium } from '../../premium/premiumSelectors';
import { selectRoutes } from '../../routes/routeSelectors';

export default function AccountLinks() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const routeCount = useSelector((state) => selectRoutes(state).length);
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
          isPremium || routeCount > MAX_MEMBER_ROUTES
            ? formatNumber(routeCount)
            : t('profile.routeUsage', { routeCount, maxCount: MAX_MEMBER_ROUTES })
        }
        onPress={() => navigation.navigate('MyRoutes')}
      />
      <ListRow
        icon="sparkles-outline"
        title={t('profile.myJourneys')}
        value={formatNumber(journeyCount)}
        onPress={() => navigation.navigate('MyJourneys')}
      />
      <ListRow
        icon="images-outline"
        title={t('profile.myPosts')}
        value={formatNumber(postCount)}
        onPress={() => navigation.navigate('MyPosts')}
      />
      <ListRow
        icon="notifications-outline"
        title={t('alerts.title')}
        value={t(areAlertsEnabled ? 'profile.alertsOn' : 'profile.alertsOff')}
        onPress={() => navigation.navigate('Alerts')}
      />
      <ListRow
        icon={isPremium ? 'star' : 'star-outline'}
        iconColor="premium"
        title={t('profile.premium')}
        value={isPremium ? t('profile.premiumActive') : undefined}
        onPress={() => navigation.navigate('Premium')}
      />
      {isCurator && (
        <ListRow
          icon="shield-checkmark-outline"
          title={t('profile.admin')}
          onPress={() => navigation.navigate('Admin')}
        />
      )}
    </ListGroup>
  );
}
