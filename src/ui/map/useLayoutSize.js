import { useState } from 'react';

/** Returns `[size, onLayout]`. `size` is null until measured, and is kept while the view is hidden. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);
  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0 && (width !== size?.width || height !== size?.height)) {
      setSize({ width, height });
    }
  }
  return [size, handleLayout];
}
