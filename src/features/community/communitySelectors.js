import { createSelector } from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';
import { shallowEqual } from 'react-redux';
import { getCollectionSelector, selectUid } from '../../sync/userDataSlice';

export const DRAFT_COLLECTION = 'post_drafts';

// A feed reopens its listeners when its list of ids changes identity.
const STABLE_RESULT = { memoizeOptions: { resultEqualityCheck: shallowEqual } };

export const selectOwnPostsById = getCollectionSelector('posts');
export const selectDraftsById = getCollectionSelector(DRAFT_COLLECTION);

export const selectOwnPosts = createSelector([selectOwnPostsById], (posts) =>
  orderBy(posts, 'created_at', 'desc'),
);

export const selectDrafts = createSelector([selectDraftsById], (drafts) =>
  orderBy(drafts, 'updated_at', 'desc'),
);

export const selectBlockedIds = createSelector(
  [getCollectionSelector('blocks')],
  (blocks) => orderBy(blocks, 'created_at', 'desc').map((block) => block.blocked_id),
  STABLE_RESULT,
);

export const selectFollowedIds = createSelector(
  [getCollectionSelector('follows'), selectBlockedIds],
  (follows, blockedIds) =>
    Object.values(follows)
      .map((follow) => follow.followee_id)
      .filter((id) => !blockedIds.includes(id))
      .sort(),
  STABLE_RESULT,
);

/** Rejects the posts of blocked users, and own posts whose deletion is queued or done. */
export const selectPostPredicate = createSelector(
  [selectUid, selectBlockedIds, selectOwnPostsById],
  (uid, blockedIds, ownPostsById) => {
    const blockedIdSet = new Set(blockedIds);
    return ({ id, author_id }) =>
      author_id === uid ? ownPostsById[id]?.state === 'visible' : !blockedIdSet.has(author_id);
  },
);
