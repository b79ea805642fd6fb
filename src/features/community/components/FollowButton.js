import { MAX_FOLLOWING_COUNT } from '@setward/domain/community';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectUid } from '../../../sync/userDataSlice';
import Button from '../../../ui/Button';
import IconButton from '../../../ui/IconButton';
import { sizes } from '../../../ui/theme';
import { showToast } from '../../../ui/toast';
import { requireAccount } from '../../auth/requireAccount';
import { followProfile, unblockProfile, unfollowProfile } from '../communityCommands';
import { selectBlockedIds, selectFollowedIds } from '../communitySelectors';
import { useIsBlockedBy } from '../hooks/useIsBlockedBy';

/** Follow, Unfollow or Unblock, as the user's relation to the profile allows. */
export default function FollowButton({ profileId, isCompact = false }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const uid = useSelector(selectUid);
  const followedIds = useSelector(selectFollowedIds);
  const isBlocked = useSelector(selectBlockedIds).includes(profileId);
  const isBlockedBy = useIsBlockedBy(profileId);
  const isFollowed = followedIds.includes(profileId) && !isBlockedBy;
  const style = isCompact && styles.compact;

  function handleFollow() {
    if (followedIds.length >= MAX_FOLLOWING_COUNT) {
      showToast(t('community.follow.limit', { max: MAX_FOLLOWING_COUNT }), { tone: 'error' });
    } else {
      dispatch(requireAccount(followProfile(profileId)));
    }
  }

  if (uid === profileId) {
    return null;
  }
  if (isFollowed && isCompact) {
    return (
      <IconButton
        variant="filled"
        icon="checkmark"
        label={t('community.follow.unfollow')}
        onPress={() => dispatch(unfollowProfile(profileId))}
        style={style}
      />
    );
  }
  if (isBlocked || isFollowed) {
    return (
      <Button
        variant="secondary"
        label={isBlocked ? t('community.block.unblock') : t('community.follow.unfollow')}
        onPress={() => dispatch((isBlocked ? unblockProfile : unfollowProfile)(profileId))}
        style={style}
      />
    );
  }
  return (
    <Button
      label={t('community.follow.follow')}
      disabled={isBlockedBy}
      onPress={handleFollow}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  compact: {
    height: 'auto',
    minHeight: sizes.touchTarget,
    minWidth: 84,
    maxWidth: 124,
    marginHorizontal: 6,
  },
});
