import { randomUUID } from 'node:crypto';
import { connectToStack } from '../../dev/stack/connectToStack.js';
import { buildPost } from '../../functions/src/community/buildPost.js';

/** Writes a post, a story by default, and returns its id. `fields` override the document's. */
export async function createPost(authorId, fields) {
  const postId = randomUUID();
  const post = buildPost({ authorId, kind: 'story', createdAtMs: Date.now() });
  await connectToStack()
    .db.doc(`posts/${postId}`)
    .set({ ...post, ...fields });
  return postId;
}

export function findPost(page, text) {
  return page.getByRole('article').filter({ hasText: text });
}
