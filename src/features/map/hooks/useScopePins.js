import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../../sync/connectivitySlice';
import { usePagedRecords } from '../../../sync/hooks';
import { getShowLinksSpec } from '../../catalog/catalogSpecs';
import { selectFavoriteCount, selectFavoriteLocations } from '../../favorites/favoriteSelectors';

const LINK_PAGE_SIZE = 300;

function getAllLinksSpec(showId) {
  const spec = getShowLinksSpec(showId);
  return { ...spec, limit: LINK_PAGE_SIZE, cacheKey: `${spec.cacheKey}/map` };
}

function useShowLinks(showId) {
  const { data, error, hasNextPage, loadMore, refetch } = usePagedRecords(
    showId ? getAllLinksSpec(showId) : null,
  );
  // Offline, the links that Show detail has cached are better than none.
  const fallbackQuery = usePagedRecords(showId && error && !data ? getShowLinksSpec(showId) : null);

  useEffect(() => {
    if (showId && !error) {
      loadMore();
    }
  }, [error, loadMore, showId]);

  const isLoading = error ? fallbackQuery.isFetching : !data || hasNextPage;
  return showId ? { links: data ?? fallbackQuery.data, isLoading, error, refetch } : {};
}

// On a new device, the summaries of the favorites arrive one at a time.
function selectIsDownloadingFavorites(state) {
  return (
    selectIsOnline(state) && selectFavoriteLocations(state).length < selectFavoriteCount(state)
  );
}

/** Loads every location of the map's `scope`. */
export function useScopePins(scope) {
  const isFavorites = scope?.type === 'favorites';
  const favorites = useSelector((state) => isFavorites && selectFavoriteLocations(state));
  const isDownloading = useSelector((state) => isFavorites && selectIsDownloadingFavorites(state));
  const { links, isLoading = isDownloading, error, refetch } = useShowLinks(scope?.showId);
  const pins = useMemo(
    () =>
      favorites
        ? favorites.filter((location) => location.is_available)
        : (links ?? []).map((link) => link.location),
    [favorites, links],
  );
  return { pins, isLoading, error, refetch };
}
