import { startTransition, useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { observeSelector } from '../core/observeSelector';

/**
 * Like useSelector, but a change renders in a transition, after the frame that answers the tap.
 * useDeferredValue(useSelector()) would still render the calling component in that frame.
 *
 * @param selector must keep its identity across renders and memoize an object result
 */
export function useDeferredSelector(selector) {
  const store = useStore();
  const [value, setValue] = useState(() => selector(store.getState()));
  useEffect(() => {
    const updateValue = (nextValue) => startTransition(() => setValue(nextValue));
    updateValue(selector(store.getState()));
    return observeSelector(store, selector, updateValue);
  }, [selector, store]);
  return value;
}
