import { useCallback, useInsertionEffect, useRef } from 'react';

/** Returns a function of constant identity that calls the latest `callback`. Not for use in render. */
export function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useInsertionEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...callArguments) => callbackRef.current(...callArguments), []);
}
