import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../ui/AppText';
import Photo from '../../../ui/photos/Photo';
import { usePhotoViewer } from '../../../ui/photos/usePhotoViewer';
import { colors, radii, spacing } from '../../../ui/theme';
import Touchable from '../../../ui/Touchable';

const MAX_TILE_COUNT = 3;

/** A strip of the first photos, each of which opens them all full screen. */
export default function PhotoMosaic({ photos }) {
  const { t } = useTranslation();
  const openPhotos = usePhotoViewer();
  const remainingCount = photos.length - MAX_TILE_COUNT;
  return (
    <View style={styles.mosaic}>
      {photos.slice(0, MAX_TILE_COUNT).map((photo, index) => (
        <Touchable
          key={index}
          label={t('photos.open', { position: index + 1, total: photos.length })}
          onPress={() => openPhotos({ photos, index })}
          style={styles.tile}
        >
          <Photo photo={photo} />
          {index === MAX_TILE_COUNT - 1 && remainingCount > 0 && (
            <View style={[StyleSheet.absoluteFill, styles.overflow]}>
              <AppText variant="section">+{remainingCount}</AppText>
            </View>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: {
    aspectRatio: 2.4,
    flexDirection: 'row',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
  },
  tile: { flex: 1 },
  overflow: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
});
