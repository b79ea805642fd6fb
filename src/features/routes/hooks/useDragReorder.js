import { selectionAsync } from 'expo-haptics';
import { useEffect, useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_OFFSET = 4;
// Longer than the list's drop animation, at whose end it calls onReorder.
const REORDER_TIMEOUT_MS = 250;

function playHaptic() {
  'worklet';
  scheduleOnRN(selectionAsync);
}

/** Returns the <ReorderableList> props that call `onMove(fromIndex, toIndex)` after a drag. */
export function useDragReorder(onMove) {
  const timer = useRef(null);
  // A pan that ignores horizontal movement leaves the back swipe to the navigator.
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-ACTIVATION_OFFSET, ACTIVATION_OFFSET]),
    [],
  );

  useEffect(() => () => clearTimeout(timer.current), []);

  function handleReorder({ from, to }) {
    clearTimeout(timer.current);
    onMove(from, to);
  }

  // react-native-reorderable-list 0.18 skips onReorder for a drop exactly at the target's offset.
  function scheduleReorder(event) {
    timer.current = setTimeout(() => handleReorder(event), REORDER_TIMEOUT_MS);
  }

  function handleDragEnd(event) {
    'worklet';
    if (event.from !== event.to) {
      scheduleOnRN(scheduleReorder, event);
    }
  }

  return {
    panGesture,
    onDragStart: playHaptic,
    onIndexChange: playHaptic,
    onReorder: handleReorder,
    onDragEnd: handleDragEnd,
  };
}
