import pick from 'lodash/pick.js';
import { createAuthorLoader } from './createAuthorLoader.js';
import { comparePosts, openPostSource } from './openPostSource.js';

export const FEED_PAGE_SIZE = 20;

/**
 * Returns an external store of posts, merged from one source for each filter and paged by visible
 * post. The first page is persisted under `cacheKey`, and is shown until the server answers.
 */
export function createFeed({ backend, cache }, { cacheKey, pageSize = FEED_PAGE_SIZE }) {
  const subscribers = new Set();
  const authorLoader = createAuthorLoader(backend, (authors) => {
    setState({ authors: { ...state.authors, ...authors } });
    saveFirstPage();
  });
  let state = { authors: {}, newPosts: [], hasNextPage: false, isFetching: true };
  let session = null;
  let targetCount = pageSize;
  let isVisible = () => true;

  function setState(changes) {
    state = { ...state, ...changes };
    subscribers.forEach((subscriber) => subscriber());
  }

  function saveFirstPage() {
    const posts = state.posts.slice(0, pageSize);
    const authorIds = posts.map((post) => post.author_id);
    cache.setValue(cacheKey, { posts, authors: pick(state.authors, authorIds) });
  }

  function collectPosts(field) {
    return session.sources
      .flatMap((source) => source[field])
      .filter(isVisible)
      .sort(comparePosts);
  }

  // The limit doubles while a page stays incomplete, as it does when one author fills the feed.
  async function fetchOlderPosts(sources) {
    const fetchingSession = session;
    const limit = session.fetchLimit;
    Object.assign(session, { isFetching: true, fetchLimit: Math.min(2 * limit, FEED_PAGE_SIZE) });
    const results = await Promise.allSettled(
      sources.map((source) => source.fetchOlderPosts(limit)),
    );
    if (session === fetchingSession) {
      session.isFetching = false;
      session.error = results.find(({ reason }) => reason)?.reason;
      mergeSources();
    }
  }

  function mergeSources() {
    if (!session?.sources.every((source) => source.posts)) {
      return;
    }
    const loadedPosts = collectPosts('posts');
    const unfinishedSources = session.sources.filter(({ cursor }) => cursor);
    // The order is final only down to the newest cursor: below it, a source has unread posts.
    const lastPost = loadedPosts[targetCount - 1];
    const laggingSources = unfinishedSources.filter(
      ({ cursor }) => !lastPost || comparePosts(cursor, lastPost) < 0,
    );
    const isFetching = laggingSources.length > 0 && !session.error;
    const status = { newPosts: collectPosts('newPosts'), isFetching, error: session.error };
    if (laggingSources.length > 0) {
      if (isFetching && !session.isFetching) {
        fetchOlderPosts(laggingSources);
      }
      setState({ ...status, hasNextPage: true });
      return;
    }
    const posts = loadedPosts.slice(0, targetCount);
    const hasNextPage = unfinishedSources.length > 0 || loadedPosts.length > targetCount;
    session.fetchLimit = session.headSize;
    setState({ ...status, posts, hasNextPage });
    authorLoader.loadAuthors(posts);
    saveFirstPage();
  }

  function closeFeed() {
    session?.sources.forEach((source) => source.close());
    session = null;
    authorLoader.resetLoader();
  }

  /** Replaces the filters. The current posts stay until as many have loaded from the new ones. */
  function openFeed(filters) {
    closeFeed();
    // Each source starts with twice its even share of a page.
    const headSize = Math.min(pageSize, Math.ceil((2 * pageSize) / filters.length));
    const onError = (error) => setState({ error, isFetching: false });
    const sources = filters.map((filter) =>
      openPostSource(backend, { filter, headSize, onChange: mergeSources, onError }),
    );
    session = { filters, sources, headSize, fetchLimit: headSize };
    setState({ newPosts: [], isFetching: true, error: undefined });
    mergeSources();
    cache.getValue(cacheKey).then((page) => page && !state.posts && setState(page));
  }

  function loadPosts(postCount) {
    targetCount = postCount;
    session.error = undefined;
    mergeSources();
  }

  return {
    openFeed,
    closeFeed,

    /** `{ posts, authors, newPosts, hasNextPage, isFetching, error }`; `posts` starts undefined. */
    getState: () => state,

    subscribe(subscriber) {
      subscribers.add(subscriber);
      return () => subscribers.delete(subscriber);
    },

    /** A post that `predicate` rejects is not shown and does not count toward a page. */
    setPredicate(predicate) {
      isVisible = predicate;
      mergeSources();
    },

    loadMore() {
      if (state.hasNextPage && !state.isFetching) {
        loadPosts(state.error ? targetCount : targetCount + pageSize);
      }
    },

    /** Adds the held-back posts and returns to the first page. */
    showNewPosts() {
      session.sources.forEach((source) => source.posts && source.acceptNewPosts());
      loadPosts(pageSize);
    },

    refreshFeed() {
      targetCount = pageSize;
      openFeed(session.filters);
    },
  };
}
