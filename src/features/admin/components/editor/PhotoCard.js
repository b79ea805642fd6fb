import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../../../ui/Card';
import IconButton from '../../../../ui/IconButton';
import Photo from '../../../../ui/photos/Photo';
import { radii, spacing } from '../../../../ui/theme';
import Badge from '../Badge';
import EditorField from './EditorField';

export default function PhotoCard({ url, index, onMoveUp, onRemove }) {
  const { t } = useTranslation();
  const [artwork, category] = useWatch({ name: ['artwork', 'category'] });
  const position = index + 1;
  return (
    <Card style={styles.card}>
      <View style={styles.frame}>
        <Photo photo={{ url, scene: artwork ?? category }} />
        <View style={styles.overlay}>
          {index === 0 ? (
            <Badge icon="star" color="premium" label={t('admin.photos.cover')} />
          ) : (
            <IconButton
              icon="arrow-up"
              variant="floating"
              label={t('admin.photos.moveUp', { position })}
              onPress={onMoveUp}
            />
          )}
          <IconButton
            icon="trash-outline"
            variant="floating"
            label={t('community.compose.removePhoto', { position })}
            onPress={onRemove}
          />
        </View>
      </View>
      <EditorField
        name={`photos.${index}.credit`}
        label={t('admin.photos.credit', { position })}
        placeholder={t('admin.photos.creditPlaceholder')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 10 },
  frame: { aspectRatio: 2, overflow: 'hidden', borderRadius: radii.thumbnail },
  overlay: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
  },
});
