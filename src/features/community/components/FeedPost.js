import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { queueWithUndo } from '../../../sync/queueWithUndo';
import { selectUid } from '../../../sync/userDataSlice';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import IconButton from '../../../ui/IconButton';
import Notice from '../../../ui/Notice';
import { selectProfile } from '../../auth/accountSelectors';
import { deletePost } from '../communityCommands';
import { getDisplayName } from '../getDisplayName';
import { useBlock } from '../hooks/useBlock';
import { useReport } from '../hooks/useReport';
import PostCard from './PostCard';

/** A post with the actions that the current user has on it. */
function FeedPost({ post, author, showsLocation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const reportTarget = useReport();
  const getBlockItem = useBlock();
  const isOwn = useSelector(selectUid) === post.author_id;
  const profile = useSelector((state) => (isOwn ? selectProfile(state) : author));

  function openMenu() {
    const deleteItem = {
      icon: 'trash-outline',
      title: t('community.post.delete'),
      isDestructive: true,
      onPress: () => dispatch(queueWithUndo(deletePost(post.id), t('community.post.deleted'))),
    };
    const reportItem = {
      icon: 'flag-outline',
      title: t('community.post.report'),
      onPress: () => reportTarget({ targetType: 'post', targetId: post.id }),
    };
    const name = getDisplayName(t, profile);
    showMenu({
      title: t('community.post.menuTitle', { name }),
      items: isOwn ? [deleteItem] : [reportItem, getBlockItem(post.author_id, name)],
    });
  }

  const menuButton = (
    <IconButton
      icon="ellipsis-horizontal"
      color="muted"
      label={t('community.post.options')}
      onPress={openMenu}
    />
  );
  return (
    <PostCard post={post} author={profile} showsLocation={showsLocation} action={menuButton}>
      {post.state === 'hidden' && (
        <Notice
          tone="error"
          message={t('community.post.hidden')}
          actionLabel={t('community.rules.short')}
          onAction={() => navigation.navigate('CommunityRules')}
        />
      )}
    </PostCard>
  );
}

export default memo(FeedPost);
