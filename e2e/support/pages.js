import { getLocationId, getShowId } from '@setward/domain/catalogIds';
import times from 'lodash/times.js';
import { connectToStack } from '../../dev/stack/connectToStack.js';
import { publishLocations } from '../../functions/src/testing/publishLocations.js';
import { requestDevServer } from './stack.js';

export const TOWER_BRIDGE_PATH = `/locations/${getLocationId('Q83125')}`;
export const STUDIO_SHOW_COUNT = 824;
export const SERIES_LOCATION_COUNT = 200;

// The Kerguelen Islands: no seeded location is near, so other tests' map views do not change.
const REMOTE_POINT = { lat: -49.35, lng: 69.6 };

/** `show` has the `title`, and optionally the `media_type` and `year`, of a catalog show. */
export function getShowPath(show) {
  return `/shows/${getShowId({ media_type: 'movie', ...show })}`;
}

export async function publishRemoteLocation(fields, options) {
  const inputs = [{ ...REMOTE_POINT, ...fields }];
  const [location] = await publishLocations(connectToStack(), inputs, options);
  return location;
}

/** Publishes a studio with many shows, whose best-known show is a series with many locations. */
export async function publishLargePages() {
  const series = { title: 'Southern Latitudes', media_type: 'tv', year: 2019, popularity: 2 };
  const features = times(STUDIO_SHOW_COUNT - 1, (index) => ({
    title: `Feature ${index + 1}`,
    year: 1940 + (index % 80),
  }));
  const outposts = times(SERIES_LOCATION_COUNT - 1, (index) => ({
    name: `Outpost ${index + 1}`,
    lat: REMOTE_POINT.lat + (index + 1) / 1000,
    shows: [{ ...series, season: 1 + Math.floor(index / 20), episode: 1 + (index % 20) }],
  }));
  const studio = {
    name: 'Kerguelen Sound Stages and Subantarctic Backlot',
    category: 'studio',
    is_visitable: false,
    photos: ['memory://artwork/studio/amber.svg'],
    photo_credits: ['Marguerite Delacroix-Whitford, CC BY-SA 4.0'],
    shows: [series, { ...features[0], popularity: 1 }, ...features.slice(1)],
  };
  const [location] = await publishLocations(
    connectToStack(),
    [studio, ...outposts].map((fields) => ({ ...REMOTE_POINT, country_code: 'TF', ...fields })),
  );
  return { studio: location, series };
}

/** Adds or changes a show of the TMDB stand-in. */
export async function putTmdbShow({ media_type: tmdbType, tmdb_id: tmdbId }, fields) {
  await requestDevServer('PUT', `/tmdb/shows/${tmdbType}/${tmdbId}`, fields);
}
