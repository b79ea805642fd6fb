import { getDistanceMeters } from '@setward/domain/geo';
import { isEligibleStop, JOURNEY_RADIUS_METERS } from '@setward/domain/journeys';
import { decodeTile, getLeavesByDistance } from '@setward/domain/tiles';
import minBy from 'lodash/minBy';
import orderBy from 'lodash/orderBy';
import { api, toQueryResult } from '../../../sync/api';
import { selectManifest } from '../../catalog/manifestSlice';
import { loadTileRecord } from '../../catalog/services/loadTileRecord';

const MAX_LEAF_COUNT = 4;

function rankShowTitles(pins) {
  const pinCounts = new Map();
  for (const title of orderBy(pins, 'popularity', 'desc').flatMap((pin) => pin.show_titles)) {
    pinCounts.set(title, (pinCounts.get(title) ?? 0) + 1);
  }
  return orderBy([...pinCounts.keys()], (title) => pinCounts.get(title), 'desc');
}

export const { useGetAreaOverviewQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    // `{ nearestCity, showTitles, locationCount }` from the map tiles nearest to a point.
    // `locationCount` is Infinity when the area has more tiles than are read.
    getAreaOverview: build.query({
      providesTags: [{ type: 'Collection', id: 'locations' }],
      queryFn: (center, { dispatch, getState }) =>
        toQueryResult(async () => {
          const leaves = getLeavesByDistance(
            selectManifest(getState()),
            center,
            JOURNEY_RADIUS_METERS,
          );
          const records = await Promise.all(
            leaves.slice(0, MAX_LEAF_COUNT).map(({ id }) => dispatch(loadTileRecord(id))),
          );
          const pins = records
            .flatMap((record) => decodeTile(record).pins)
            .filter((pin) => isEligibleStop(pin, center));
          return {
            nearestCity: minBy(
              pins.filter((pin) => pin.city),
              (pin) => getDistanceMeters(center, pin),
            )?.city,
            showTitles: rankShowTitles(pins),
            locationCount: leaves.length > MAX_LEAF_COUNT ? Infinity : pins.length,
          };
        }),
    }),
  }),
});
