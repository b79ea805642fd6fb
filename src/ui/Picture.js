import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../core/services';
import { useIsOnline } from '../sync/hooks';
import { colors } from './theme';

/** Shows `fallback` until the image at `url` has loaded, and whenever it is missing or fails. */
export default function Picture({
  url,
  fallback,
  label = '',
  contentFit = 'cover',
  onLoad,
  style,
}) {
  const { mediaStore } = useServices();
  const isOnline = useIsOnline();
  const [loadedUrl, setLoadedUrl] = useState(null);
  const [failure, setFailure] = useState(null);
  // An image that failed is requested again when the connectivity changes.
  const hasFailed = failure !== null && failure.url === url && failure.isOnline === isOnline;
  return (
    <View style={[styles.frame, style]}>
      {(!url || hasFailed || loadedUrl !== url) && fallback}
      {Boolean(url) && !hasFailed && (
        <Image
          source={mediaStore.resolveUrl(url)}
          recyclingKey={url}
          accessible={label !== ''}
          accessibilityLabel={label}
          contentFit={contentFit}
          cachePolicy="memory-disk"
          onLoad={() => {
            setLoadedUrl(url);
            onLoad?.(url);
          }}
          onError={() => setFailure({ url, isOnline })}
          style={[StyleSheet.absoluteFill, loadedUrl !== url && styles.pending]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A browser draws its broken-image icon before onError has removed the image.
  pending: { opacity: 0 },
  frame: { overflow: 'hidden', backgroundColor: colors.card },
});
