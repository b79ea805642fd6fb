import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsCollectionLoading } from '../../sync/selectors';
import EmptyState from '../../ui/EmptyState';
import IconButton from '../../ui/IconButton';
import RecordList from '../../ui/RecordList';
import Screen from '../../ui/Screen';
import Section from '../../ui/Section';
import Skeleton from '../../ui/Skeleton';
import { selectDrafts, selectOwnPosts } from './communitySelectors';
import DraftRow from './components/DraftRow';
import FeedPost from './components/FeedPost';
import { openCompose } from './openCompose';

export default function MyPostsScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const drafts = useSelector(selectDrafts);
  const posts = useSelector(selectOwnPosts);
  const isLoading = useSelector((state) => selectIsCollectionLoading(state, 'posts'));
  const composePost = () => dispatch(openCompose());

  const draftSection = (
    <>
      <Section title={t('community.mine.drafts')}>
        {drafts.map((draft) => (
          <DraftRow key={draft.id} draft={draft} />
        ))}
      </Section>
      {posts.length > 0 && <Section title={t('community.mine.published')} />}
    </>
  );
  const emptyState =
    drafts.length > 0 ? null : (
      <EmptyState
        scene="studio"
        message={t('community.mine.empty')}
        actionLabel={t('community.compose.open')}
        onAction={composePost}
      />
    );
  return (
    <Screen
      title={t('community.mine.title')}
      actions={
        <IconButton
          icon="create-outline"
          label={t('community.compose.title')}
          onPress={composePost}
        />
      }
      isScrollable={false}
    >
      <RecordList
        data={posts}
        getItemType={(post) => post.kind}
        renderItem={({ item }) => <FeedPost post={item} />}
        ListHeaderComponent={drafts.length > 0 ? draftSection : null}
        ListEmptyComponent={isLoading ? <Skeleton hasPicture /> : emptyState}
      />
    </Screen>
  );
}
