import { useDeferredValue, useLayoutEffect, useState } from 'react';

/**
 * Keeps updates of `children` out of transitions, whose render React can pause or discard. Such
 * an update renders synchronously once the transition has committed, before the next paint.
 */
export default function SynchronousContent({ children }) {
  const [committedChildren, setCommittedChildren] = useState(children);
  useLayoutEffect(() => setCommittedChildren(children), [children]);

  // An urgent update passes through, so that a row unmounts in the render that drops its record.
  const isUrgentUpdate = useDeferredValue(children) !== children;
  return isUrgentUpdate ? children : committedChildren;
}
