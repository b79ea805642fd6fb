import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { createAppError } from '../../../core/errors';
import { useServices } from '../../../core/services';
import { useIsOnline } from '../../../sync/hooks';
import { selectUid } from '../../../sync/userDataSlice';
import { selectPostPredicate } from '../communitySelectors';
import { createFeed } from '../services/createFeed';

const OFFLINE_ERROR = createAppError('unavailable', 'offline', 'The feed is not reachable');

/** Returns the state and operations of a feed. `filters` must keep its identity between renders. */
export function useFeed(name, filters, pageSize) {
  const services = useServices();
  const isOnline = useIsOnline();
  const uid = useSelector(selectUid);
  const predicate = useSelector(selectPostPredicate);
  const feed = useMemo(
    () => createFeed(services, { cacheKey: `feeds/${name}`, pageSize }),
    [name, pageSize, services],
  );
  const state = useSyncExternalStore(feed.subscribe, feed.getState);

  useEffect(() => feed.setPredicate(predicate), [feed, predicate]);

  useEffect(() => {
    feed.openFeed(filters);
    return feed.closeFeed;
  }, [feed, filters]);

  useEffect(() => {
    if (isOnline && feed.getState().error) {
      feed.loadMore();
    }
  }, [feed, isOnline]);

  // A cached page, and one that is being replaced, predate the current predicate.
  const posts = useMemo(() => state.posts?.filter(predicate), [predicate, state.posts]);
  const isPending = posts?.length === 0 && (state.isFetching || Boolean(state.error));
  return {
    ...state,
    posts: isPending ? undefined : posts,
    hasOwnNewPost: state.newPosts.some((post) => post.author_id === uid),
    error: isOnline ? state.error : OFFLINE_ERROR,
    isFetching: isOnline && state.isFetching,
    loadMore: feed.loadMore,
    refetch: feed.refreshFeed,
    showNewPosts: feed.showNewPosts,
  };
}
