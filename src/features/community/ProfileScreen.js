import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectUid } from '../../sync/userDataSlice';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import EmptyState from '../../ui/EmptyState';
import IconButton from '../../ui/IconButton';
import QueryState from '../../ui/QueryState';
import Screen from '../../ui/Screen';
import { selectBlockedIds } from './communitySelectors';
import FeedList from './components/FeedList';
import ProfileHeader from './components/ProfileHeader';
import { getDisplayName } from './getDisplayName';
import { useBlock } from './hooks/useBlock';
import { useFeed } from './hooks/useFeed';
import { useProfile } from './hooks/useProfile';
import { useReport } from './hooks/useReport';
import { getAuthorFilters } from './services/feedFilters';

export default function ProfileScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { profileId } = route.params;
  const { showMenu } = useDialogs();
  const reportTarget = useReport();
  const getBlockItem = useBlock();
  const isOwn = useSelector(selectUid) === profileId;
  const isBlocked = useSelector(selectBlockedIds).includes(profileId);
  const query = useProfile(profileId);
  const profile = query.data;
  const filters = useMemo(
    () => getAuthorFilters(isBlocked ? [] : [profileId]),
    [isBlocked, profileId],
  );
  const feed = useFeed(`profiles/${profileId}`, filters);
  const name = getDisplayName(t, profile);

  function openMenu() {
    const reportItem = {
      icon: 'flag-outline',
      title: t('community.profile.report'),
      onPress: () => reportTarget({ targetType: 'profile', targetId: profileId }),
    };
    showMenu({ title: name, items: [reportItem, !isBlocked && getBlockItem(profileId, name)] });
  }

  const menuButton = profile && !isOwn && (
    <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={openMenu} />
  );
  const emptyMessage = isBlocked
    ? t('community.profile.blocked', { name })
    : t('community.profile.noPosts');
  return (
    <Screen title={t('community.profile.title')} actions={menuButton} isScrollable={false}>
      {profile === undefined && <QueryState query={query} />}
      {profile === null && (
        <EmptyState
          scene="desert"
          message={t('community.profile.missing')}
          actionLabel={t('community.follow.explore')}
          onAction={() => navigation.replace('People')}
        />
      )}
      {profile && (
        <FeedList
          feed={feed}
          header={<ProfileHeader profile={profile} isOwn={isOwn} />}
          emptyState={<EmptyState scene="coast" palette="night" message={emptyMessage} />}
        />
      )}
    </Screen>
  );
}
