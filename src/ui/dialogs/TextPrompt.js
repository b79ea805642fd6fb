import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import Button from '../Button';
import FormField from '../FormField';
import { useSchemaForm } from '../useSchemaForm';

export default function TextPrompt({ label, schema, initialValue = '', onSubmit }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(z.object({ text: schema }), {
    text: initialValue,
  });
  const submitText = handleSubmit(({ text }) => onSubmit(text));
  return (
    <>
      <FormField
        control={control}
        name="text"
        label={label}
        characterLimit={schema.maxLength}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitText}
      />
      <Button label={t('common.save')} onPress={submitText} />
    </>
  );
}
