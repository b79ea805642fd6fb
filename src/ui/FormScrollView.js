import { useLayoutEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';
import { spacing } from './theme';

// Leaves room for the hint or error below the input.
const INPUT_MARGIN = spacing.xl;
const SCROLL_EVENT_INTERVAL_MS = 50;

/**
 * A ScrollView for use inside a KeyboardAvoidingView. It scrolls to the focused input when the
 * keyboard opens, which iOS does not do for a multiline input.
 */
export default function FormScrollView(scrollViewProps) {
  const scrollViewRef = useRef(null);
  const scrollOffset = useRef(0);
  const viewportHeight = useRef(0);

  useLayoutEffect(() => {
    function scrollToInput(left, top, width, height) {
      // An input that is taller than the viewport keeps its first line visible.
      const y = Math.min(top, top + height + INPUT_MARGIN - viewportHeight.current);
      if (y > scrollOffset.current) {
        scrollViewRef.current?.scrollTo({ y });
      }
    }
    // measureLayout skips its callback for an input outside this view.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        scrollViewRef.current.getInnerViewRef(),
        scrollToInput,
      ),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onLayout={({ nativeEvent }) => (viewportHeight.current = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.y)}
      {...scrollViewProps}
    />
  );
}
