import { getBoundsOfCircle, getDistanceMeters } from '@setward/domain/geo';
import { isEligibleStop, JOURNEY_RADIUS_METERS } from '@setward/domain/journeys';
import { MAX_IN_FILTER_VALUE_COUNT } from '@setward/domain/records';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { readLeafPins } from '../catalog/readNearbyPins.js';

export const MAX_CANDIDATE_COUNT = 80;
// With MAX_CHECKED_STOP_COUNT, these bound a generation at 250 document reads at any catalog size.
const MAX_LEAF_COUNT = 56;
export const MAX_LINK_COUNT = 110;
const MAX_CHOSEN_SHOW_LINK_COUNT = 70;

async function readDocuments(query) {
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

function createAreaLinkQuery(db, center) {
  const { south, west, north, east } = getBoundsOfCircle(center, JOURNEY_RADIUS_METERS);
  const [minLng, maxLng] = west <= east ? [west, east] : [-180, 180];
  return db
    .collection('location_shows')
    .where('state', '==', 'published')
    .where('location.lat', '>=', south)
    .where('location.lat', '<=', north)
    .where('location.lng', '>=', minLng)
    .where('location.lng', '<=', maxLng);
}

// A pin names only its two best-known shows, so the chosen shows are looked up in the links.
async function readChosenShowLinks(db, center, showTitles) {
  const linkLists = await Promise.all(
    showTitles.map((title) =>
      readDocuments(
        createAreaLinkQuery(db, center)
          .where('show.title', '==', title)
          .limit(Math.floor(MAX_CHOSEN_SHOW_LINK_COUNT / showTitles.length)),
      ),
    ),
  );
  return linkLists.flat();
}

/**
 * Reads at most `maxCount` links that describe a scene: all those of the area in one query when
 * they fit, and otherwise those of `locations`, in that order.
 */
async function readSceneLinks(db, center, locations, maxCount) {
  const areaQuery = createAreaLinkQuery(db, center)
    .where('scene_note', '>', '')
    .limit(maxCount + 1);
  if ((await areaQuery.count().get()).data().count <= maxCount) {
    return readDocuments(areaQuery);
  }
  const links = [];
  for (const group of chunk(locations, MAX_IN_FILTER_VALUE_COUNT)) {
    if (links.length < maxCount) {
      const ids = group.map(({ id }) => id);
      const query = db
        .collection('location_shows')
        .where('location_id', 'in', ids)
        .where('scene_note', '>', '');
      links.push(...(await readDocuments(query.limit(maxCount - links.length))));
    }
  }
  return links;
}

/**
 * Returns the summaries of the locations that the model may use: those of `showTitles` first, then
 * the best known, then the nearest. Each has `links`, the chosen shows' first.
 */
export async function findCandidates(db, center, showTitles) {
  const [pins, chosenLinks] = await Promise.all([
    readLeafPins(db, center, JOURNEY_RADIUS_METERS, MAX_LEAF_COUNT),
    readChosenShowLinks(db, center, showTitles),
  ]);
  const rankedLocations = [chosenLinks.map((link) => link.location), pins].flatMap((locations) =>
    orderBy(
      locations,
      ['popularity', (location) => getDistanceMeters(center, location)],
      ['desc', 'asc'],
    ),
  );
  const candidates = uniqBy(rankedLocations, 'id')
    .filter((location) => isEligibleStop(location, center))
    .slice(0, MAX_CANDIDATE_COUNT);
  const sceneLinks = await readSceneLinks(
    db,
    center,
    candidates,
    MAX_LINK_COUNT - chosenLinks.length,
  );
  const linksByLocationId = groupBy(
    [...chosenLinks, ...orderBy(sceneLinks, 'show.popularity', 'desc')],
    'location_id',
  );
  return candidates.map((location) => ({
    ...location,
    links: uniqBy(linksByLocationId[location.id], 'show_id'),
  }));
}
