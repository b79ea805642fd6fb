import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/** A FlashList cell. The list throws on a layout event that arrives after its row was removed. */
export default function ListCell({ index, onLayout, ...viewProps }) {
  const layoutHandler = useRef(null);

  useLayoutEffect(() => {
    layoutHandler.current = onLayout;
    return () => {
      layoutHandler.current = null;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => layoutHandler.current?.(event)} />;
}
