import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

/**
 * Returns `[sendRequest, { isLoading, error, clearError }]`. `sendRequest((signal) => thunk)` runs
 * one thunk at a time and resolves to whether it succeeded. Unmounting aborts `signal`.
 */
export function useRequest() {
  const dispatch = useDispatch();
  const [isLoading, setIsLoading] = useState(false);
  const [error, setError] = useState(null);
  const controller = useRef(null);
  const clearError = () => setError(null);

  useEffect(() => () => controller.current?.abort(), []);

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
      return false;
    } finally {
      controller.current = null;
      setIsLoading(false);
    }
  }

  return [sendRequest, { isLoading, error, clearError }];
}
