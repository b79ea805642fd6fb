import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import Button from '../../../ui/Button';
import QueryState from '../../../ui/QueryState';
import RecordList from '../../../ui/RecordList';
import { colors, radii, sizes, spacing } from '../../../ui/theme';
import FeedPost from './FeedPost';

const TOP_SCROLL_OFFSET = 4;
// Lets the last post scroll clear of a floating button.
const BOTTOM_PADDING = 88;

/**
 * The posts of `feed`, from useFeed. New posts wait behind a button. An unscrolled list inserts the
 * user's own at once, and with `insertsAtTop`, which suits a low-volume feed, everyone's.
 */
export default function FeedList({
  feed,
  header,
  emptyState,
  showsLocation,
  insertsAtTop = false,
}) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const [isAtTop, setIsAtTop] = useState(true);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { posts, authors, newPosts, hasOwnNewPost, isFetching, showNewPosts } = feed;
  const canInsert = !posts?.length || (isAtTop && (insertsAtTop || hasOwnNewPost));
  useScrollToTop(listRef);

  useEffect(() => {
    if (newPosts.length > 0 && canInsert) {
      showNewPosts();
    }
  }, [canInsert, newPosts, showNewPosts]);

  if (isRefreshing && !isFetching) {
    setIsRefreshing(false);
  }

  function scrollToNewPosts() {
    listRef.current.scrollToTop();
    showNewPosts();
  }

  function refreshFeed() {
    feed.refetch();
    setIsRefreshing(true);
  }

  return (
    <View style={styles.feed}>
      <RecordList
        ref={listRef}
        data={posts ?? []}
        extraData={authors}
        pagedQuery={posts && feed}
        getItemType={(post) => post.kind}
        renderItem={({ item }) => (
          <FeedPost post={item} author={authors[item.author_id]} showsLocation={showsLocation} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          posts ? emptyState : <QueryState query={feed} hasPicture rowCount={3} style={null} />
        }
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            tintColor={colors.muted}
            onRefresh={refreshFeed}
          />
        }
        onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= TOP_SCROLL_OFFSET)}
        contentContainerStyle={styles.content}
      />
      {newPosts.length > 0 && !canInsert && (
        <Button
          icon="arrow-up"
          label={t('community.feed.newPosts')}
          onPress={scrollToNewPosts}
          style={styles.newPosts}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  feed: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: BOTTOM_PADDING },
  newPosts: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    boxShadow: `0 4px 12px ${colors.scrim}`,
  },
});
