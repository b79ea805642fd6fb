import clamp from 'lodash/clamp';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

/** Fills its parent with one page per photo. `ref` and `listProps` go to the FlatList. */
export default function PhotoPager({ photos, renderPhoto, onIndexChange, ...listProps }) {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });

  function handleLayout({ nativeEvent: { layout } }) {
    // A covered screen reports a size of 0 in the browser, which would reset the scroll offset.
    if (layout.width > 0) {
      setLayout(layout);
    }
  }

  function handleScroll({ nativeEvent: { contentOffset } }) {
    onIndexChange(clamp(Math.round(contentOffset.x / width), 0, photos.length - 1));
  }

  return (
    <View onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      {width > 0 && (
        <FlatList
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={photos}
          keyExtractor={(photo, index) => `${index}/${photo.url}`}
          renderItem={({ item, index }) => (
            <View style={{ width, height }}>{renderPhoto(item, index)}</View>
          )}
          getItemLayout={(data, index) => ({ index, length: width, offset: width * index })}
          initialNumToRender={2}
          windowSize={3}
          scrollEventThrottle={32}
          onScroll={handleScroll}
          {...listProps}
        />
      )}
    </View>
  );
}
