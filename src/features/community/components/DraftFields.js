import { MAX_POST_TEXT_LENGTH } from '@setward/domain/community';
import { POST_KINDS } from '@setward/domain/enums';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '../../../ui/Chip';
import FormField from '../../../ui/FormField';
import { spacing } from '../../../ui/theme';
import PhotosField from './PhotosField';
import RatingField from './RatingField';
import TagField from './TagField';

const KIND_ICONS = {
  photo: 'image-outline',
  story: 'book-outline',
  recommendation: 'star-outline',
};
const KIND_RULES = { deps: ['photos', 'location', 'rating'] };

/** The fields that the post's kind requires come first. */
export default function DraftFields({ control, isLocked, ...photoProps }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'kind', rules: KIND_RULES });
  const kind = field.value;
  const photosField = <PhotosField control={control} {...photoProps} />;
  return (
    <View style={[styles.fields, isLocked && styles.locked]}>
      <View role="radiogroup" aria-label={t('community.compose.kindLabel')} style={styles.kinds}>
        {POST_KINDS.map((option) => (
          <Chip
            key={option}
            role="radio"
            icon={KIND_ICONS[option]}
            label={t(`community.kind.${option}`)}
            isSelected={option === kind}
            onPress={() => field.onChange(option)}
          />
        ))}
      </View>
      {kind === 'photo' && photosField}
      {kind === 'recommendation' && (
        <>
          <TagField control={control} name="location" isRequired />
          <RatingField control={control} />
        </>
      )}
      <FormField
        control={control}
        name="text"
        label={t(`community.compose.text.${kind}`)}
        placeholder={t(`community.compose.placeholder.${kind}`)}
        hint={kind === 'story' ? t('community.compose.headlineHint') : undefined}
        characterLimit={MAX_POST_TEXT_LENGTH}
        multiline
        readOnly={isLocked}
        style={[styles.text, kind === 'story' && styles.storyText]}
      />
      {kind !== 'photo' && photosField}
      {kind !== 'recommendation' && <TagField control={control} name="location" />}
      <TagField control={control} name="show" />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  locked: { pointerEvents: 'none' },
  kinds: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  text: { maxHeight: 240 },
  storyText: { minHeight: 190 },
});
