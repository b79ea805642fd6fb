import { createSelector } from '@reduxjs/toolkit';
import { getTileHash, getViewTileIds, TILE_COLLECTION } from '@setward/domain/tiles';
import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { invalidateCollections } from '../../../sync/api';
import { useIsOnline } from '../../../sync/hooks';
import { selectManifest } from '../manifestSlice';
import { getTile } from '../services/tileApi';

const PENDING_RESULT = { tiles: [], isPending: true };

function getTileArguments(manifest, { bounds, zoom }) {
  return getViewTileIds(manifest, bounds, zoom).map((tileId) => ({
    tileId,
    hash: getTileHash(manifest, tileId),
  }));
}

function combineQueries(...queries) {
  if (queries.some((query) => !query.data && !query.isError)) {
    return PENDING_RESULT;
  }
  return {
    tiles: queries.flatMap((query) => query.data ?? []),
    error: queries
      .filter((query) => !query.isLoading)
      .map((query) => (query.isError ? query.error : query.data.error))
      .find(Boolean),
    isPending: false,
  };
}

/**
 * Loads the decoded tiles of `view`, which is `{ bounds, zoom }` or null to load nothing. `tiles`
 * keeps the previous view's tiles until every new one has settled.
 */
export function useViewTiles(view) {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const manifest = useSelector(selectManifest);
  // The JSON keeps the arguments' identity while the view moves within the same tiles.
  const argumentsJson = JSON.stringify(manifest && view ? getTileArguments(manifest, view) : null);
  const tileArguments = useMemo(() => JSON.parse(argumentsJson), [argumentsJson]);

  useEffect(() => {
    const subscriptions = tileArguments?.map((argument) =>
      dispatch(getTile.initiate(argument, { forceRefetch: false })),
    );
    return () => subscriptions?.forEach((subscription) => subscription.unsubscribe());
  }, [dispatch, tileArguments]);

  const selectResult = useMemo(() => {
    const querySelectors = tileArguments?.map((argument) => getTile.select(argument));
    return querySelectors ? createSelector(querySelectors, combineQueries) : () => PENDING_RESULT;
  }, [tileArguments]);
  const { tiles, error, isPending } = useSelector(selectResult);
  const [settledTiles, setSettledTiles] = useState(tiles);
  if (!isPending && tiles !== settledTiles) {
    setSettledTiles(tiles);
  }

  return {
    tiles: isPending ? settledTiles : tiles,
    isLoading: Boolean(view) && isPending && (isOnline || manifest !== null),
    error,
    refetch: () => dispatch(invalidateCollections([TILE_COLLECTION])),
  };
}
