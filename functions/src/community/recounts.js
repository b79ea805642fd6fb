// A recount locks only the document that it writes. That orders concurrent recounts, and any write
// that its query misses starts another one, so the counted collection needs no lock.
import meanBy from 'lodash/meanBy.js';
import uniqBy from 'lodash/uniqBy.js';

const MAX_AVERAGED_POST_COUNT = 500;

const COUNT_QUERIES = {
  follower_count: (db, uid) => db.collection('follows').where('followee_id', '==', uid),
  following_count: (db, uid) => db.collection('follows').where('follower_id', '==', uid),
  post_count: (db, uid) =>
    db.collection('posts').where('author_id', '==', uid).where('state', '==', 'visible'),
};

/** `field` is a key of COUNT_QUERIES. */
export async function readCount(db, uid, field) {
  return (await COUNT_QUERIES[field](db, uid).count().get()).data().count;
}

/** Updates the count `field` of a profile, unless the profile is deleted. */
export function recountProfile(db, uid, field) {
  return db.runTransaction(async (transaction) => {
    const profile = await transaction.get(db.doc(`profiles/${uid}`));
    if (profile.exists) {
      transaction.update(profile.ref, { [field]: await readCount(db, uid, field) });
    }
  });
}

/** Updates `location_ratings/{locationId}`, in which each author's latest rating counts once. */
export function recountRating(db, locationId) {
  return db.runTransaction(async (transaction) => {
    const { ref } = await transaction.get(db.doc(`location_ratings/${locationId}`));
    const { docs } = await db
      .collection('posts')
      .where('location_id', '==', locationId)
      .where('state', '==', 'visible')
      .where('kind', '==', 'recommendation')
      .orderBy('created_at', 'desc')
      .limit(MAX_AVERAGED_POST_COUNT)
      .select('author_id', 'rating')
      .get();
    const posts = uniqBy(docs, (post) => post.get('author_id'));
    if (posts.length === 0) {
      transaction.delete(ref);
    } else {
      transaction.set(ref, {
        rating_count: posts.length,
        rating_average: meanBy(posts, (post) => post.get('rating')),
      });
    }
  });
}
