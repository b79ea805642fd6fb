import { LOCATION_CATEGORIES } from '@setward/domain/enums';
import { CATALOG_LIMITS } from '@setward/domain/schemas/catalog';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import EditorField from './EditorField';
import FormSection from './FormSection';
import SelectField from './SelectField';

export default function BasicsSection() {
  const { t } = useTranslation();
  return (
    <FormSection title={t('admin.editor.basics')}>
      <EditorField name="name" autoCapitalize="words" autoCorrect={false} />
      <SelectField name="category" values={LOCATION_CATEGORIES} getScene={(category) => category} />
      <EditorField
        name="story"
        placeholder={t('admin.editor.storyPlaceholder')}
        characterLimit={CATALOG_LIMITS.storyLength}
        multiline
        style={styles.story}
      />
    </FormSection>
  );
}

const styles = StyleSheet.create({
  story: { minHeight: 208 },
});
