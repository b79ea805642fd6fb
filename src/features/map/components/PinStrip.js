import { memo, useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../../ui/theme';
import PinStripCard from './PinStripCard';

// The edge of the next card shows that the strip scrolls.
const NEXT_CARD_VISIBLE_WIDTH = 44;
const SCROLL_EVENT_INTERVAL_MS = 50;

/** One card per pin. A swipe calls `onHighlight` with the card that it brings into view. */
function PinStrip({ pins, width, onHighlight, onOpen }) {
  const listRef = useRef(null);
  const indexRef = useRef(0);
  const cellWidth = width - NEXT_CARD_VISIBLE_WIDTH;

  useEffect(() => {
    indexRef.current = 0;
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [pins]);

  function handleScroll({ nativeEvent }) {
    const index = Math.round(nativeEvent.contentOffset.x / cellWidth);
    if (index !== indexRef.current && pins[index]) {
      indexRef.current = index;
      onHighlight(pins[index]);
    }
  }

  return (
    <FlatList
      ref={listRef}
      testID="pin-strip"
      horizontal
      pagingEnabled
      data={pins}
      // With id keys, a browser scrolls to follow the snapped card when `pins` is reordered.
      keyExtractor={(pin, index) => String(index)}
      renderItem={({ item }) => <PinStripCard pin={item} width={cellWidth} onPress={onOpen} />}
      getItemLayout={(data, index) => ({ index, length: cellWidth, offset: index * cellWidth })}
      initialNumToRender={2}
      windowSize={5}
      snapToInterval={cellWidth}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={handleScroll}
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
}

export default memo(PinStrip);

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginBottom: spacing.md },
  content: { paddingRight: NEXT_CARD_VISIBLE_WIDTH },
});
