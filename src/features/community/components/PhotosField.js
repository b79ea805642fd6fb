import { MAX_POST_PHOTO_COUNT } from '@setward/domain/community';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { pickPhotos } from '../../../media/photoActions';
import AppText from '../../../ui/AppText';
import FieldFrame from '../../../ui/FieldFrame';
import Icon from '../../../ui/Icon';
import IconButton from '../../../ui/IconButton';
import Picture from '../../../ui/Picture';
import { cardStyle, colors, radii, spacing } from '../../../ui/theme';
import Touchable from '../../../ui/Touchable';

export default function PhotosField({ control, isPicking, onPickingChange }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { field, fieldState } = useController({ control, name: 'photos' });
  const photos = field.value;
  const remainingCount = MAX_POST_PHOTO_COUNT - photos.length;

  async function addPhotos() {
    onPickingChange(true);
    const pickedPhotos = await dispatch(pickPhotos({ maxCount: remainingCount }));
    field.onChange([...photos, ...pickedPhotos]);
    onPickingChange(false);
  }

  return (
    <FieldFrame
      label={t('community.compose.photos')}
      note={`${photos.length} / ${MAX_POST_PHOTO_COUNT}`}
      error={fieldState.error?.message}
    >
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <View key={photo.id} style={styles.cell}>
            <Picture url={photo.uri} style={styles.preview} />
            <IconButton
              icon="close"
              variant="floating"
              label={t('community.compose.removePhoto', { position: index + 1 })}
              disabled={isPicking}
              onPress={() => field.onChange(photos.filter(({ id }) => id !== photo.id))}
              style={styles.remove}
            />
          </View>
        ))}
        {remainingCount > 0 && (
          <View style={photos.length > 0 ? styles.cell : styles.wideCell}>
            <Touchable disabled={isPicking} onPress={addPhotos} style={styles.add}>
              {isPicking ? (
                <ActivityIndicator aria-hidden color={colors.link} />
              ) : (
                <Icon name="images-outline" size={24} color="link" />
              )}
              <AppText variant="smallLabel" color="link" align="center">
                {t('community.compose.addPhotos')}
              </AppText>
            </Touchable>
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.3%', aspectRatio: 1, padding: spacing.xs },
  wideCell: { width: '100%', height: 96, padding: spacing.xs },
  preview: { flex: 1, borderRadius: radii.thumbnail },
  remove: { position: 'absolute', top: 6, right: 6 },
  add: {
    ...cardStyle,
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.thumbnail,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
});
