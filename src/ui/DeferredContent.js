import { useDeferredValue } from 'react';

/** Renders `children` after the first frame, so that a long screen opens sooner. */
export default function DeferredContent({ children }) {
  return useDeferredValue(true, false) && children;
}
