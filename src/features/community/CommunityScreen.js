import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectUid } from '../../sync/userDataSlice';
import Button from '../../ui/Button';
import EmptyState from '../../ui/EmptyState';
import IconButton from '../../ui/IconButton';
import Screen from '../../ui/Screen';
import SegmentedControl from '../../ui/SegmentedControl';
import { spacing } from '../../ui/theme';
import { selectDrafts, selectFollowedIds } from './communitySelectors';
import ComposeButton from './components/ComposeButton';
import FeedList from './components/FeedList';
import FollowingFeed from './components/FollowingFeed';
import { useFeed } from './hooks/useFeed';
import { openCompose } from './openCompose';
import { RECENT_FILTERS } from './services/feedFilters';

const FEED_NAMES = ['following', 'recent'];

function RecentFeed({ onCompose }) {
  const { t } = useTranslation();
  const feed = useFeed('recent', RECENT_FILTERS);
  const emptyState = (
    <EmptyState
      scene="square"
      message={t('community.feed.recentEmpty')}
      actionLabel={t('community.compose.open')}
      onAction={onCompose}
    />
  );
  return (
    <>
      <FeedList feed={feed} emptyState={emptyState} />
      <ComposeButton onPress={onCompose} />
    </>
  );
}

export default function CommunityScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const uid = useSelector(selectUid);
  const draftCount = useSelector((state) => selectDrafts(state).length);
  const hasFollows = useSelector((state) => selectFollowedIds(state).length > 0);
  // The default is fixed at mount, so that a first follow does not replace the feed being read.
  const [defaultFeedName] = useState(hasFollows ? 'following' : 'recent');
  const feedName = FEED_NAMES.find((name) => name === route.params?.feed) ?? defaultFeedName;
  const composePost = () => dispatch(openCompose({ feed: 'recent' }));

  const actions = (
    <>
      {draftCount > 0 && (
        <Button
          variant="link"
          icon="document-text-outline"
          label={String(draftCount)}
          aria-label={t('community.draft.count', { count: draftCount })}
          onPress={() => navigation.navigate('MyPosts')}
        />
      )}
      <IconButton
        icon="person-add-outline"
        label={t('community.feed.suggestions')}
        onPress={() => navigation.navigate('People')}
      />
    </>
  );
  return (
    <Screen isTab isScrollable={false} title={t('community.title')} actions={actions}>
      <SegmentedControl
        options={FEED_NAMES.map((value) => ({ value, label: t(`community.feed.name.${value}`) }))}
        value={feedName}
        onChange={(feed) => navigation.setParams({ feed })}
        style={styles.feeds}
      />
      {feedName === 'following' ? (
        <FollowingFeed key={uid} uid={uid} onCompose={composePost} />
      ) : (
        <RecentFeed onCompose={composePost} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  feeds: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
