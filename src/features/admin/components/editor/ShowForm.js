import { MEDIA_TYPES } from '@setward/domain/enums';
import { showFormSchema } from '@setward/domain/schemas/locationForm';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../../../ui/Button';
import FormField from '../../../../ui/FormField';
import SegmentedControl from '../../../../ui/SegmentedControl';
import { useSchemaForm } from '../../../../ui/useSchemaForm';

export default function ShowForm({ initialTitle, onSubmit }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(showFormSchema, {
    title: initialTitle,
    year: '',
    media_type: 'movie',
  });
  const { field: mediaType } = useController({ control, name: 'media_type' });
  return (
    <>
      <SegmentedControl
        options={MEDIA_TYPES.map((value) => ({ value, label: t(`catalog.mediaType.${value}`) }))}
        value={mediaType.value}
        onChange={mediaType.onChange}
      />
      <FormField
        control={control}
        name="title"
        label={t('admin.links.title')}
        autoCapitalize="words"
      />
      <FormField control={control} name="year" label={t('admin.links.year')} inputMode="numeric" />
      <Button label={t('admin.editor.add')} onPress={handleSubmit((show) => onSubmit(show))} />
    </>
  );
}
