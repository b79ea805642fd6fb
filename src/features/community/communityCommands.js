import { getRelationId } from '@setward/domain/records';
import { defineCommand } from '../../sync/defineCommand';

function defineRelationCreation(type, collection, [ownerField, targetField]) {
  return defineCommand(type, {
    getChange: (profileId, { uid, nowMs }) => ({
      operation: 'set',
      collection,
      id: getRelationId(uid, profileId),
      fields: { [ownerField]: uid, [targetField]: profileId, created_at: nowMs },
    }),
  });
}

function defineRelationDeletion(type, collection) {
  return defineCommand(type, {
    getChange: (profileId, { uid }) => ({
      operation: 'delete',
      collection,
      id: getRelationId(uid, profileId),
    }),
  });
}

export const followProfile = defineRelationCreation('community/follow', 'follows', [
  'follower_id',
  'followee_id',
]);
export const unfollowProfile = defineRelationDeletion('community/unfollow', 'follows');

export const blockProfile = defineRelationCreation('community/block', 'blocks', [
  'blocker_id',
  'blocked_id',
]);
export const unblockProfile = defineRelationDeletion('community/unblock', 'blocks');

export const deletePost = defineCommand('community/deletePost', {
  getChange: (id) => ({ operation: 'delete', collection: 'posts', id }),
});
