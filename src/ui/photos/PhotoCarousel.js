import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import Touchable from '../Touchable';
import Photo from './Photo';
import PhotoCounter from './PhotoCounter';
import PhotoPager from './PhotoPager';
import { usePhotoViewer } from './usePhotoViewer';

/**
 * Swipeable `photos` (`[{ url, credit?, scene? }]`) that open full screen. `style` sets the size.
 * A parent that passes `onIndexChange` renders the counter itself.
 */
export default function PhotoCarousel({ photos, onIndexChange, onPhotoLoad, style }) {
  const { t } = useTranslation();
  const openPhotos = usePhotoViewer();
  const [currentIndex, setCurrentIndex] = useState(0);
  return (
    <View style={[styles.carousel, style]}>
      <PhotoPager
        photos={photos}
        onIndexChange={onIndexChange ?? setCurrentIndex}
        renderPhoto={(photo, index) => (
          <Touchable
            label={t('photos.open', { position: index + 1, total: photos.length })}
            onPress={() => openPhotos({ photos, index })}
            style={styles.page}
          >
            <Photo photo={photo} onLoad={onPhotoLoad} />
          </Touchable>
        )}
      />
      {!onIndexChange && (
        <PhotoCounter index={currentIndex} photoCount={photos.length} style={styles.counter} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: { overflow: 'hidden', backgroundColor: colors.card },
  page: { flex: 1 },
  counter: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
