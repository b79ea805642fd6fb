import { MAX_FOLLOWING_COUNT } from '@setward/domain/community';
import orderBy from 'lodash/orderBy';
import range from 'lodash/range';
import { createAppError } from '../../../core/errors';
import { createRecordCache } from '../../../sync/createRecordCache';
import { createFakeBackend } from '../../../testing/createFakeBackend';
import { createMemoryDriver } from '../../../testing/createMemoryDriver';
import { createPostRecord } from '../testing/createPostRecord';
import { createFeed, FEED_PAGE_SIZE } from './createFeed';
import { getAuthorFilters, RECENT_FILTERS } from './feedFilters';

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getIds = (posts) => posts.map(({ id }) => id);
const getPostIds = (feed) => getIds(feed.getState().posts);
const getIdRange = (firstIndex, lastIndex) =>
  range(firstIndex, lastIndex - 1).map((index) => `post-${index}`);

function createBackend(postCount, getAuthorId = () => 'ana') {
  return createFakeBackend({
    posts: range(postCount).map((index) => createPostRecord(index, getAuthorId(index))),
    profiles: [{ id: 'ana', display_name: 'Ana' }],
  });
}

function addPost(backend, index) {
  const fields = createPostRecord(index, 'ana');
  backend.applyServerChange({ operation: 'set', collection: 'posts', id: fields.id, fields });
}

async function openFeed(backend, options = {}) {
  const { filters = RECENT_FILTERS, cache = createRecordCache(createMemoryDriver()) } = options;
  const feed = createFeed({ backend, cache }, { cacheKey: 'feeds/test' });
  feed.setPredicate((post) => post.author_id !== 'blocked');
  feed.openFeed(filters);
  await flushPromises();
  return feed;
}

async function loadNextPage(feed) {
  feed.loadMore();
  await flushPromises();
}

test.each([
  ['evenly', (index) => (index * 37) % 600],
  ['in bursts', (index) => (Math.floor(index / 45) * 131) % 600],
  ['mostly by one author', (index) => (index % 10 === 0 ? index : 499)],
])(
  'pages 500 followed profiles in order when posts are written %s',
  async (name, getAuthorIndex) => {
    // Three posts share each created_at, so that page boundaries fall inside ties.
    const posts = range(600).map((index) =>
      createPostRecord(index, `user-${getAuthorIndex(index)}`, {
        created_at: Math.floor(index / 3),
      }),
    );
    const followedIds = range(MAX_FOLLOWING_COUNT).map((index) => `user-${index}`);
    const followedPosts = posts.filter((post) => followedIds.includes(post.author_id));
    const expectedIds = getIds(orderBy(followedPosts, ['created_at', 'id'], ['desc', 'desc']));
    const feed = await openFeed(createFakeBackend({ posts }), {
      filters: getAuthorFilters(followedIds),
    });

    for (const postCount of range(FEED_PAGE_SIZE, expectedIds.length + 1, FEED_PAGE_SIZE)) {
      expect(getPostIds(feed)).toEqual(expectedIds.slice(0, postCount));
      await loadNextPage(feed);
    }
    expect(getPostIds(feed)).toEqual(expectedIds);
    expect(feed.getState().hasNextPage).toBe(false);
  },
);

test('continues past pages that hold only blocked posts', async () => {
  const isBlocked = (index) => index >= 100 || (index >= 10 && index < 80);
  const feed = await openFeed(
    createBackend(145, (index) => (isBlocked(index) ? 'blocked' : 'ana')),
  );
  expect(getPostIds(feed)).toEqual(getIdRange(99, 80));
  await loadNextPage(feed);
  expect(getPostIds(feed)).toEqual([...getIdRange(99, 80), ...getIdRange(9, 0)]);
});

test('holds a new post back, also from later pages, until showNewPosts', async () => {
  const backend = createBackend(50);
  const feed = await openFeed(backend);
  addPost(backend, 50);
  expect(getPostIds(feed)).toEqual(getIdRange(49, 30));
  await loadNextPage(feed);
  expect(getPostIds(feed)).toEqual(getIdRange(49, 10));
  expect(getIds(feed.getState().newPosts)).toEqual(['post-50']);

  feed.showNewPosts();
  expect(getPostIds(feed)).toEqual(getIdRange(50, 31));
  expect(feed.getState().newPosts).toEqual([]);
});

test('leaves no gap when more than a page of new posts arrives', async () => {
  const backend = createBackend(30);
  const feed = await openFeed(backend);
  range(30, 55).forEach((index) => addPost(backend, index));
  expect(getPostIds(feed)).toEqual(getIdRange(29, 10));
  feed.showNewPosts();
  await loadNextPage(feed);
  expect(getPostIds(feed)).toEqual(getIdRange(54, 15));
});

test('drops a deleted post and refills the page without announcing a new post', async () => {
  const backend = createBackend(30);
  const feed = await openFeed(backend);
  backend.applyServerChange({ operation: 'delete', collection: 'posts', id: 'post-29' });
  await flushPromises();
  expect(getPostIds(feed)).toEqual(getIdRange(28, 9));
  expect(feed.getState().newPosts).toEqual([]);
});

test('keeps its posts when a page fails, and loadMore retries that page', async () => {
  const backend = createBackend(70);
  const feed = await openFeed(backend);
  const error = createAppError('unavailable', null, 'Firestore is stopped');
  jest.spyOn(backend, 'getRecords').mockRejectedValueOnce(error);
  await loadNextPage(feed);
  expect(feed.getState()).toMatchObject({ error, hasNextPage: true, isFetching: false });
  expect(getPostIds(feed)).toEqual(getIdRange(69, 50));

  await loadNextPage(feed);
  expect(feed.getState().error).toBeUndefined();
  expect(getPostIds(feed)).toEqual(getIdRange(69, 30));
});

test('ignores a page that arrives after refreshFeed', async () => {
  const backend = createBackend(70);
  const feed = await openFeed(backend);
  feed.loadMore();
  addPost(backend, 70);
  feed.refreshFeed();
  await flushPromises();
  expect(getPostIds(feed)).toEqual(getIdRange(70, 51));
});

test('shows the cached first page and its authors while the server does not reply', async () => {
  const cache = createRecordCache(createMemoryDriver());
  await loadNextPage(await openFeed(createBackend(50), { cache }));
  const feed = await openFeed({ listenToRecords: () => () => {} }, { cache });
  expect(getPostIds(feed)).toEqual(getIdRange(49, 30));
  expect(feed.getState().authors.ana.display_name).toBe('Ana');
});

test('holds at most 4 listeners over 1,000 posts, and none after closeFeed', async () => {
  const backend = createBackend(1000, (index) => (index === 999 ? 'ana' : `user-${index}`));
  const feed = await openFeed(backend);
  while (feed.getState().hasNextPage) {
    await loadNextPage(feed);
    expect(backend.getListenerCount()).toBeLessThanOrEqual(4);
  }
  expect(feed.getState().posts).toHaveLength(1000);

  const fields = { display_name: 'Anna' };
  backend.applyServerChange({ operation: 'update', collection: 'profiles', id: 'ana', fields });
  expect(feed.getState().authors.ana).toMatchObject(fields);
  feed.closeFeed();
  expect(backend.getListenerCount()).toBe(0);
});
