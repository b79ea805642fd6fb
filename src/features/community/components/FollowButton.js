import { MAX_FOLLOWING_COUNT } from '@setward/domain/community';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectUid } from '../../../sync/userDataSlice';
import Button from '../../../ui/Button';
import { showToast } from '../../../ui/toast';
import { requireAccount } from '../../auth/requireAccount';
import { followProfile, unblockProfile, unfollowProfile } from '../communityCommands';
import { selectBlockedIds, selectFollowedIds } from '../communitySelectors';
import { useIsBlockedBy } from '../hooks/useIsBlockedBy';

/** Follow, Unfollow or Unblock, as the user's relation to the profile allows. */
export default function FollowButton({ profileId, style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const uid = useSelector(selectUid);
  const followedIds = useSelector(selectFollowedIds);
  const isBlocked = useSelector(selectBlockedIds).includes(profileId);
  const isBlockedBy = useIsBlockedBy(profileId);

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
  if (isBlocked || (followedIds.includes(profileId) && !isBlockedBy)) {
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
