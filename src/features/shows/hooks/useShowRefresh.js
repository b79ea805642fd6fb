import { skipToken } from '@reduxjs/toolkit/query';
import { areShowDetailsStale } from '@setward/domain/showDetails';
import { api, toQueryResult } from '../../../sync/api';
import { useIsOnline } from '../../../sync/hooks';
import { getShowSpec } from '../../catalog/catalogSpecs';

const { useRefreshShowQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    refreshShow: build.query({
      queryFn: (showId, { dispatch, extra: { backend, cache } }) =>
        toQueryResult(async () => {
          const spec = getShowSpec(showId);
          const show = await backend.callFunction('getShowDetails', { show_id: showId });
          dispatch(api.util.updateQueryData('getRecords', spec, () => show));
          return cache.setValue(spec.cacheKey, show);
        }),
    }),
  }),
});

/** Replaces a stale `show` record in the background. */
export function useShowRefresh(show) {
  const isOnline = useIsOnline();
  const shouldRefresh = isOnline && areShowDetailsStale(show, Date.now());
  const { isFetching, isError } = useRefreshShowQuery(shouldRefresh ? show.id : skipToken, {
    refetchOnMountOrArgChange: false,
  });
  return { isRefreshing: isFetching, hasFailed: isError || Boolean(show.tmdb_retry_at) };
}
