import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../ui/theme';
import LocationRow from '../../catalog/components/LocationRow';
import FavoriteButton from '../../favorites/components/FavoriteButton';

// The edge of the next card shows that the strip scrolls.
const NEXT_CARD_VISIBLE_WIDTH = 44;
const SCROLL_EVENT_INTERVAL_MS = 50;

/** One card per pin. A swipe calls `onHighlight` with the card that it brings into view. */
export default function PinStrip({ pins, selectedPinId, width, onHighlight, onOpen }) {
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
      extraData={selectedPinId}
      renderItem={({ item: pin }) => (
        <View style={{ width: cellWidth }}>
          <LocationRow
            location={pin}
            numberOfLines={1}
            action={<FavoriteButton location={pin} />}
            onPress={onOpen}
            style={[styles.card, pin.id === selectedPinId && styles.selectedCard]}
          />
        </View>
      )}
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

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginBottom: spacing.md },
  content: { paddingRight: NEXT_CARD_VISIBLE_WIDTH },
  card: { marginLeft: spacing.gutter, marginRight: -spacing.sm, borderColor: colors.borderStrong },
  selectedCard: { borderColor: colors.link },
});
