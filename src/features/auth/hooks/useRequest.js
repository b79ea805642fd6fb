import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { isTransientError, serializeError } from '../../../core/errors';
import { useIsOnline } from '../../../sync/hooks';

/**
 * Returns `[sendRequest, { isLoading, error, canRetry, clearError }]`.
 * `sendRequest((signal) => thunk)` runs one thunk at a time and resolves to whether it succeeded.
 * Unmounting aborts `signal`.
 */
export function useRequest({ onError } = {}) {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const [isLoading, setIsLoading] = useState(false);
  const [error, setError] = useState(null);
  const controller = useRef(null);
  const clearError = () => setError(null);

  useEffect(() => () => controller.current?.abort(), []);

  if (isOnline && error && serializeError(error).reason === 'offline') {
    clearError();
  }

  async function sendRequest(createThunk) {
    if (controller.current) {
      return false;
    }
    controller.current = new AbortController();
    clearError();
    setIsLoading(true);
    try {
      await dispatch(createThunk(controller.current.signal));
      return true;
    } catch (requestError) {
      setError(requestError);
      onError?.(requestError);
      return false;
    } finally {
      controller.current = null;
      setIsLoading(false);
    }
  }

  const canRetry = Boolean(error) && isTransientError(error);
  return [sendRequest, { isLoading, error, canRetry, clearError }];
}
