import differenceBy from 'lodash/differenceBy.js';

const POST_ORDER = [
  ['created_at', 'desc'],
  ['id', 'desc'],
];

/** Sorts as POST_ORDER does: newest first. */
export function comparePosts(first, second) {
  if (first.created_at !== second.created_at || first.id === second.id) {
    return second.created_at - first.created_at;
  }
  return first.id < second.id ? 1 : -1;
}

function getCursor(records, limit) {
  return records.length === limit ? records.at(-1) : null;
}

/**
 * Reads the visible posts that match `filter`. One listener covers the head, which is the newest
 * `headSize` posts; older ones are fetched on demand. The source's fields are:
 *
 * - `posts`: a gapless range in feed order, or null before the first snapshot
 * - `cursor`: the oldest post read, or null when no older one exists
 * - `newPosts`: posts that arrived later and are held back from `posts`
 */
export function openPostSource(backend, { filter, headSize, onChange, onError }) {
  const spec = {
    collection: 'posts',
    where: [['state', '==', 'visible'], ...filter],
    orderBy: POST_ORDER,
  };
  const source = { posts: null, cursor: null, newPosts: [], fetchOlderPosts, acceptNewPosts };
  let head = [];

  function restartFromHead() {
    Object.assign(source, { posts: head, cursor: getCursor(head, headSize), newPosts: [] });
  }

  function isOlderThanHead(post) {
    return head.length === headSize && comparePosts(post, head.at(-1)) > 0;
  }

  function applyHead(records) {
    head = records;
    if (source.posts === null) {
      restartFromHead();
    } else {
      // A post that left the range of the head was deleted or hidden.
      const headIds = new Set(head.map(({ id }) => id));
      source.posts = source.posts.filter((post) => headIds.has(post.id) || isOlderThanHead(post));
      source.newPosts = differenceBy(head, source.posts, 'id').filter(
        (post) => !source.cursor || comparePosts(post, source.cursor) <= 0,
      );
    }
    onChange();
  }

  async function fetchOlderPosts(limit) {
    const { cursor } = source;
    const startAfter = [cursor.created_at, cursor.id];
    const records = await backend.getRecords({ ...spec, startAfter, limit });
    if (source.cursor === cursor) {
      source.posts = [...source.posts, ...records];
      source.cursor = getCursor(records, limit);
    }
  }

  function acceptNewPosts() {
    // When every post of the head is new, unread posts may lie between it and the loaded range.
    if (source.newPosts.length === headSize) {
      restartFromHead();
    } else {
      source.posts = [...source.newPosts, ...source.posts].sort(comparePosts);
      source.newPosts = [];
    }
  }

  source.close = backend.listenToRecords({ ...spec, limit: headSize }, applyHead, onError);
  return source;
}
