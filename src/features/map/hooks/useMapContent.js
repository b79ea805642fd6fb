import { getCameraBounds } from '@setward/domain/camera';
import { useDeferredValue, useMemo } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectPosition } from '../../../core/positionSlice';
import { useRecords } from '../../../sync/hooks';
import { getShowSpec } from '../../catalog/catalogSpecs';
import { useViewTiles } from '../../catalog/hooks/useViewTiles';
import { STRIP_HEIGHT } from '../mapLayout';
import { selectMapState } from '../mapSlice';
import { buildMarkers, getPinsInView } from '../services/buildMarkers';
import { filterByMediaTypes, sortByDistance } from '../services/pinLists';
import { useScopePins } from './useScopePins';

/** Returns the clusters and the locations that `camera` shows under the current filters. */
export function useMapContent(camera, { paddedSize, padding }) {
  const store = useStore();
  const { mediaTypes: selectedTypes, scope, selectedPin } = useSelector(selectMapState);
  // A chip changes in the tap's frame, and the markers follow.
  const mediaTypes = useDeferredValue(selectedTypes);
  const view = useMemo(
    () => ({ bounds: getCameraBounds(camera, paddedSize, padding), zoom: camera.zoom }),
    [camera, paddedSize, padding],
  );
  const tileQuery = useViewTiles(scope ? null : view);
  const scopeQuery = useScopePins(scope);
  const { data: show } = useRecords(scope?.showId ? getShowSpec(scope.showId) : null);
  const { isLoading, error, refetch } = scope ? scopeQuery : tileQuery;

  const source = useMemo(
    () =>
      scope
        ? { pins: filterByMediaTypes(scopeQuery.pins, mediaTypes) }
        : { tiles: tileQuery.tiles, mediaTypes },
    [mediaTypes, scope, scopeQuery.pins, tileQuery.tiles],
  );
  const clusters = useMemo(
    () => buildMarkers({ ...source, ...view, selectedPin }),
    [selectedPin, source, view],
  );
  const lists = useMemo(() => {
    // The position is read once per view, so the cards keep their order while the user walks.
    const origin = selectPosition(store.getState()) ?? camera.center;
    const bounds = getCameraBounds(camera, paddedSize, {
      top: 0,
      bottom: padding.bottom - STRIP_HEIGHT,
    });
    const { pins, totalCount } = getPinsInView({ ...source, bounds });
    return {
      pinsInView: sortByDistance(pins, origin),
      countInView: totalCount,
      scopePins: source.pins && sortByDistance(source.pins, origin),
    };
  }, [camera, paddedSize, padding, source, store]);

  return { clusters, ...lists, mediaTypes, show, isLoading, error, refetch };
}
