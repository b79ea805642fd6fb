import { MAX_POST_TEXT_LENGTH } from '@setward/domain/community';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FormField from '../../../ui/FormField';
import { spacing } from '../../../ui/theme';
import KindField from './KindField';
import PhotosField from './PhotosField';
import RatingField from './RatingField';
import TagField from './TagField';

const KIND_RULES = { deps: ['photos', 'location', 'rating'] };

/** The fields that the post's kind requires come first. */
export default function DraftFields({ control, isLocked, ...photoProps }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'kind', rules: KIND_RULES });
  const kind = field.value;
  const photosField = <PhotosField control={control} {...photoProps} />;
  return (
    <View style={[styles.fields, isLocked && styles.locked]}>
      <KindField value={kind} onChange={field.onChange} />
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
  text: { maxHeight: 240 },
  storyText: { minHeight: 190 },
});
