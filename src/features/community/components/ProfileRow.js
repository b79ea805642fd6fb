import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../sync/hooks';
import AppText from '../../../ui/AppText';
import Avatar from '../../../ui/Avatar';
import MediaRow from '../../../ui/MediaRow';
import { getProfileSpec } from '../communitySpecs';
import { getDisplayName } from '../getDisplayName';
import { useIsBlockedBy } from '../hooks/useIsBlockedBy';
import FollowButton from './FollowButton';

/** Reads the profile of `profileId` unless `loadedProfile` provides it. */
export default function ProfileRow({ profileId, loadedProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRecords(loadedProfile ? null : getProfileSpec(profileId));
  const isBlockedBy = useIsBlockedBy(profileId);
  const profile = loadedProfile ?? query.data;
  const isLoading = profile === undefined && !query.error;
  const followerCount = profile && t('community.followerCount', { count: profile.follower_count });
  return (
    <MediaRow
      picture={<Avatar name={profile?.display_name} url={profile?.avatar_url} size={44} />}
      title={isLoading ? t('common.loading') : getDisplayName(t, profile)}
      caption={isBlockedBy ? t('community.follow.unavailable') : followerCount}
      action={<FollowButton profileId={profileId} isCompact />}
      onPress={() => navigation.navigate('Profile', { profileId })}
    >
      {Boolean(profile?.bio) && (
        <AppText variant="secondary" color="body" numberOfLines={1}>
          {profile.bio}
        </AppText>
      )}
    </MediaRow>
  );
}
