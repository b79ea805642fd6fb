import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { isTransientError } from '../../../core/errors';
import { useRecords } from '../../../sync/hooks';
import { showErrorToast, showToast } from '../../../ui/toast';
import { getLocationSpec } from '../../catalog/catalogSpecs';
import { scopeChanged, selectMapState } from '../mapSlice';

/** Calls `handleRequest` once for each `request` object, as soon as `isReady`. */
function useRequestEffect(request, isReady, handleRequest) {
  const handledRequestRef = useRef(null);
  const runHandler = useEffectEvent(handleRequest);
  useEffect(() => {
    if (request && isReady && handledRequestRef.current !== request) {
      handledRequestRef.current = request;
      runHandler();
    }
  }, [isReady, request]);
}

/** Applies the route params `locationId`, `showId` and `filter`, and fits the map to a new scope. */
export function useMapRequests(actions, { scopePins, countInView, isLoading }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { params } = useRoute();
  const { scope } = useSelector(selectMapState);
  const {
    data: location,
    error,
    isFetching,
  } = useRecords(params?.locationId ? getLocationSpec(params.locationId) : null);

  useRequestEffect(params, Boolean(params?.showId), () => actions.openShow({ id: params.showId }));

  useRequestEffect(params, params?.filter === 'favorites', () =>
    dispatch(scopeChanged({ type: 'favorites', shouldFit: true })),
  );

  useRequestEffect(params, Boolean(params?.locationId) && !isFetching, () => {
    if (location) {
      actions.openLocation(location);
    } else if (error && isTransientError(error)) {
      showErrorToast(error);
    } else {
      showToast(t('map.locationUnavailable'), { tone: 'info' });
    }
  });

  useRequestEffect(scope, !isLoading && scopePins?.length > 0, () => {
    if (scope.shouldFit || countInView === 0) {
      actions.fitScope();
    }
  });
}
