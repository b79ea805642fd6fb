import { getBoundsOfPoints } from '@setward/domain/geo';
import { toLocationSummary } from '@setward/domain/summaries';
import { MAX_MAP_ZOOM } from '@setward/domain/tiles';
import { selectionAsync } from 'expo-haptics';
import maxBy from 'lodash/maxBy';
import { useDispatch, useSelector } from 'react-redux';
import { showErrorToast } from '../../../ui/toast';
import { useStableCallback } from '../../../ui/useStableCallback';
import {
  filtersCleared,
  listOpened,
  overlayClosed,
  pinHighlighted,
  pinOpened,
  scopeChanged,
  selectionCleared,
  selectMapState,
} from '../mapSlice';
import { searchResultChosen } from '../recentSearchesSlice';
import { findNearestPin } from '../services/findNearestPin';
import { POSITION_ZOOM, WORLD_CAMERA } from './useMapCamera';

const LOCATION_ZOOM = 14.5;
const NEAREST_PIN_ZOOM = 12;

/**
 * Returns the operations that change both the map's state and its camera.
 * Memoized views take the stable ones.
 */
export function useMapActions({ camera, moveCamera, fitBounds }, { clusters, scopePins }) {
  const dispatch = useDispatch();
  const { mediaTypes, scope } = useSelector(selectMapState);

  function highlightPin(pin) {
    selectionAsync();
    dispatch(pinHighlighted(pin));
  }

  function openPin(pin) {
    selectionAsync();
    dispatch(pinOpened(pin));
    moveCamera({ center: pin, zoom: camera.zoom });
  }

  function openCluster({ pins, bounds, count }) {
    selectionAsync();
    dispatch(selectionCleared());
    if (pins) {
      dispatch(listOpened(pins));
    } else {
      fitBounds(bounds, {
        minZoom: Math.min(Math.floor(camera.zoom) + 1, MAX_MAP_ZOOM),
        maxZoom: count === 1 ? LOCATION_ZOOM : MAX_MAP_ZOOM,
      });
    }
  }

  function openLargestCluster() {
    dispatch(overlayClosed());
    openCluster(maxBy(clusters, 'count'));
  }

  function openLocation(location) {
    dispatch(filtersCleared());
    dispatch(pinOpened(toLocationSummary(location)));
    moveCamera({ center: location, zoom: Math.max(camera.zoom, LOCATION_ZOOM) });
  }

  function openShow({ id }) {
    dispatch(scopeChanged({ type: 'show', showId: id, shouldFit: true }));
  }

  function openArea({ bounds }) {
    dispatch(scope ? scopeChanged(null) : selectionCleared());
    fitBounds(bounds, { maxZoom: LOCATION_ZOOM });
  }

  function openSearchResult(result) {
    const openRecord = { locations: openLocation, shows: openShow, areas: openArea }[
      result.collection
    ];
    dispatch(searchResultChosen(result));
    openRecord(result.record);
  }

  function fitScope() {
    fitBounds(getBoundsOfPoints(scopePins), { maxZoom: LOCATION_ZOOM });
  }

  function showNearestPin() {
    dispatch(findNearestPin(camera.center, mediaTypes)).then(
      (pin) =>
        moveCamera(
          pin ? { center: pin, zoom: Math.min(camera.zoom, NEAREST_PIN_ZOOM) } : WORLD_CAMERA,
        ),
      showErrorToast,
    );
  }

  function showPosition(point) {
    dispatch(selectionCleared());
    moveCamera({ center: point, zoom: Math.max(camera.zoom, POSITION_ZOOM) });
  }

  return {
    highlightPin: useStableCallback(highlightPin),
    openPin: useStableCallback(openPin),
    openCluster: useStableCallback(openCluster),
    openSearchResult: useStableCallback(openSearchResult),
    clearSelection: useStableCallback(() => dispatch(selectionCleared())),
    openLargestCluster,
    openLocation,
    openShow,
    fitScope,
    showNearestPin,
    showPosition,
  };
}
