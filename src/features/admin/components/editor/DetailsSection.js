import { LOCATION_CATEGORIES } from '@setward/domain/enums';
import difference from 'lodash/difference';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SCENES } from '../../../../ui/artwork/scenes';
import EditorField from './EditorField';
import FormSection from './FormSection';
import SelectField from './SelectField';

const ARTWORK_VALUES = [null, ...difference([...SCENES.keys()], LOCATION_CATEGORIES)];

export default function DetailsSection() {
  const { t } = useTranslation();
  const category = useWatch({ name: 'category' });
  return (
    <FormSection title={t('admin.editor.details')}>
      <EditorField name="aliases" hint={t('admin.editor.aliasesHint')} autoCorrect={false} isNote />
      <EditorField
        name="source_url"
        hint={t('admin.editor.sourceHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SelectField name="artwork" values={ARTWORK_VALUES} getScene={(scene) => scene ?? category} />
    </FormSection>
  );
}
