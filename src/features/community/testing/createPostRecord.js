/** Returns a visible story. A higher `index` is newer. */
export function createPostRecord(index, authorId, fields) {
  return {
    id: `post-${index}`,
    author_id: authorId,
    kind: 'story',
    text: `Post ${index}`,
    photos: [],
    state: 'visible',
    created_at: index,
    ...fields,
  };
}
