// The members and posts under community/ are fictional and model-written.
import { getRelationId, toRecord } from '@setward/domain/records';
import { DAY_MS, HOUR_MS } from '@setward/domain/time';
import filter from 'lodash/filter.js';
import uniq from 'lodash/uniq.js';
import { buildPost } from '../../functions/src/community/buildPost.js';
import { recountRating } from '../../functions/src/community/recounts.js';
import { runWithoutTriggers } from '../stack/runWithoutTriggers.js';
import { TEST_LOGINS } from '../testLogins.js';
import { getArtworkUrl, getLocationArtworkUrls } from './artworkUrls.js';
import sampleMembers from './community/members.json' with { type: 'json' };
import samplePosts from './community/posts.json' with { type: 'json' };
import { createAccount } from './createAccount.js';

const LOGIN_MEMBERS = [
  { key: 'member', follows: ['mika', 'lucia', 'oliver', 'chloe', 'nadia'] },
  { key: 'premium', follows: ['mika', 'wei', 'sam', 'member'] },
];

function getUid(key) {
  return TEST_LOGINS[key]?.uid ?? `sample-${key}`;
}

function createSampleAccount(services, { key, display_name, locale, bio, avatar }, index) {
  const createdAt = new Date(services.getNowMs() - (400 - 23 * index) * DAY_MS);
  return createAccount(services, {
    uid: getUid(key),
    email: `${key}@setward.test`,
    displayName: display_name,
    user: { locale, terms_accepted_at: createdAt, created_at: createdAt },
    profile: { bio, avatar_url: avatar && getArtworkUrl(avatar), created_at: createdAt },
  });
}

/** Tags the post with its location and that location's best-known show. `index` sets its age. */
function buildSamplePost({ author, location: name, photo_count, ...fields }, index, links, nowMs) {
  const link = links.find(({ location }) => location.name === name);
  if (!link) {
    throw new Error(`posts.json names the location "${name}", which the catalog lacks`);
  }
  const { location, show } = link;
  const photos = getLocationArtworkUrls(location, photo_count, 3 * index + 2);
  const createdAtMs = nowMs - Math.round((2 + index ** 1.7) * HOUR_MS);
  return buildPost({ ...fields, authorId: getUid(author), location, show, photos, createdAtMs });
}

export async function seedCommunity(services) {
  const { addresses, db } = services;
  const nowMs = services.getNowMs();
  const members = [...sampleMembers, ...LOGIN_MEMBERS];
  const linkSnapshot = await db
    .collection('location_shows')
    .orderBy('show.popularity', 'desc')
    .get();
  const links = linkSnapshot.docs.map(toRecord);
  const posts = samplePosts.map((post, index) => buildSamplePost(post, index, links, nowMs));
  const follows = members.flatMap(({ key, follows: followedKeys }, index) =>
    followedKeys.map((followedKey) => ({
      follower_id: getUid(key),
      followee_id: getUid(followedKey),
      created_at: new Date(nowMs - (index + 1) * DAY_MS),
    })),
  );
  await Promise.all(
    sampleMembers.map((member, index) => createSampleAccount(services, member, index)),
  );

  const batch = db.batch();
  posts.forEach((post, index) => batch.set(db.doc(`posts/sample-post-${index + 1}`), post));
  for (const follow of follows) {
    batch.set(db.doc(`follows/${getRelationId(follow.follower_id, follow.followee_id)}`), follow);
  }
  for (const uid of members.map(({ key }) => getUid(key))) {
    batch.update(db.doc(`profiles/${uid}`), {
      follower_count: filter(follows, { followee_id: uid }).length,
      following_count: filter(follows, { follower_id: uid }).length,
      post_count: filter(posts, { author_id: uid }).length,
    });
  }
  const ratedLocationIds = uniq(filter(posts, 'rating').map((post) => post.location_id));
  await runWithoutTriggers(addresses, async () => {
    await batch.commit();
    await Promise.all(ratedLocationIds.map((locationId) => recountRating(db, locationId)));
  });
}
