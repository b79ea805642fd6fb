const FOLLOW_PAGE_SIZE = 30;

/** The field of a follow that names the list's owner, and the one that names each row. */
export const RELATION_FIELDS = {
  followers: { ownerField: 'followee_id', rowField: 'follower_id' },
  following: { ownerField: 'follower_id', rowField: 'followee_id' },
};

export const POPULAR_PROFILES_SPEC = {
  collection: 'profiles',
  orderBy: [
    ['follower_count', 'desc'],
    ['post_count', 'desc'],
  ],
  limit: 20,
  cacheKey: 'popular-profiles',
};

export function getProfileSpec(id) {
  return { collection: 'profiles', id, cacheKey: `profiles/${id}` };
}

export function getRatingSpec(locationId) {
  return { collection: 'location_ratings', id: locationId, cacheKey: `ratings/${locationId}` };
}

export function getFollowsSpec(profileId, relation) {
  return {
    collection: 'follows',
    where: [[RELATION_FIELDS[relation].ownerField, '==', profileId]],
    orderBy: [
      ['created_at', 'desc'],
      ['id', 'desc'],
    ],
    limit: FOLLOW_PAGE_SIZE,
    cacheKey: `follows/${relation}/${profileId}`,
  };
}
