import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { navigationRef } from '../../core/navigation';
import AppText from '../AppText';
import IconButton from '../IconButton';
import { colors, spacing } from '../theme';
import Photo from './Photo';
import PhotoCounter from './PhotoCounter';
import PhotoPager from './PhotoPager';
import { photoViewerClosed, photoViewerSlice } from './photoViewerSlice';
import { usePhotoCredit } from './usePhotoCredit';
import ZoomableView from './ZoomableView';

function PhotoModal({ photos, initialIndex }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { top, bottom } = useSafeAreaInsets();
  const pagerRef = useRef(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [zoomedIndex, setZoomedIndex] = useState(null);
  const { creditText, onPhotoLoad } = usePhotoCredit(photos[currentIndex]);
  const closeViewer = () => dispatch(photoViewerClosed());

  // A notification or a link can open another screen below the modal.
  useEffect(
    () => navigationRef.addListener('state', () => dispatch(photoViewerClosed())),
    [dispatch],
  );

  function renderStepButton(index, icon, label) {
    return (
      photos.length > 1 && (
        <IconButton
          icon={icon}
          label={label}
          disabled={!photos[index]}
          // pagerRef is null until the pager's first layout.
          onPress={() => pagerRef.current?.scrollToIndex({ index })}
        />
      )
    );
  }

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('photos.title')}
      onRequestClose={closeViewer}
    >
      <GestureHandlerRootView style={styles.viewer}>
        <PhotoPager
          ref={pagerRef}
          photos={photos}
          initialScrollIndex={initialIndex}
          scrollEnabled={zoomedIndex !== currentIndex}
          onIndexChange={setCurrentIndex}
          renderPhoto={(photo, index) => (
            <ZoomableView
              isZoomed={index === zoomedIndex}
              onZoomChange={(isZoomed) => setZoomedIndex(isZoomed ? index : null)}
            >
              <Photo
                photo={photo}
                label={t('photos.position', { position: index + 1, total: photos.length })}
                contentFit="contain"
                onLoad={onPhotoLoad}
                style={styles.viewer}
              />
            </ZoomableView>
          )}
        />
        <View style={[styles.header, { marginTop: top + spacing.sm }]}>
          <IconButton
            icon="close"
            variant="floating"
            label={t('common.close')}
            onPress={closeViewer}
          />
          <PhotoCounter index={currentIndex} photoCount={photos.length} />
        </View>
        {zoomedIndex !== currentIndex && (
          <View style={[styles.footer, { paddingBottom: bottom + spacing.sm }]}>
            {renderStepButton(currentIndex - 1, 'chevron-back', t('photos.previous'))}
            <AppText variant="secondary" color="body" align="center" style={styles.credit}>
              {creditText}
            </AppText>
            {renderStepButton(currentIndex + 1, 'chevron-forward', t('photos.next'))}
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

/** Mounted once, above the screens. usePhotoViewer opens it. */
export default function PhotoViewer() {
  const viewer = useSelector(photoViewerSlice.selectSlice);
  return viewer && <PhotoModal photos={viewer.photos} initialIndex={viewer.index} />;
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  footer: {
    marginTop: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    backgroundColor: colors.scrim,
  },
  credit: { flex: 1 },
});
