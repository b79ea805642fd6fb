import { StyleSheet } from 'react-native';
import Artwork from '../artwork/Artwork';
import Picture from '../Picture';

/** Fills its parent with `photo.url`, or with the artwork `photo.scene` until that has loaded. */
export default function Photo({ photo: { url, scene }, style, ...pictureProps }) {
  return (
    <Picture
      url={url}
      fallback={<Artwork scene={scene} seed={url} style={styles.artwork} />}
      style={[styles.photo, style]}
      {...pictureProps}
    />
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, justifyContent: 'center' },
  artwork: { flex: 1, maxHeight: 480 },
});
