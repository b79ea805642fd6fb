import { positionTextSchema } from '@setward/domain/schemas/locationForm';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import countryNames from '../../../../i18n/countryNames.json';
import Button from '../../../../ui/Button';
import { useDialogs } from '../../../../ui/dialogs/useDialogs';
import MiniMap from '../../../../ui/map/MiniMap';
import { formatPoint } from '../../services/formValues';
import EditorField from './EditorField';
import FormSection from './FormSection';
import PositionPicker from './PositionPicker';
import SelectField from './SelectField';

const COUNTRY_CODES = ['', ...Object.keys(countryNames)];
const MAP_HEIGHT = 150;

export default function PositionSection() {
  const { t } = useTranslation();
  const { showSheet } = useDialogs();
  const { setValue } = useFormContext();
  const { data: point } = positionTextSchema.safeParse(useWatch({ name: 'position' }));

  async function pickPosition() {
    const pickedPoint = await showSheet({
      title: t('admin.position.pick'),
      isTall: true,
      renderContent: (close) => <PositionPicker initialPoint={point} onSelect={close} />,
    });
    if (pickedPoint) {
      setValue('position', formatPoint(pickedPoint), { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <FormSection title={t('admin.position.title')}>
      <EditorField
        name="position"
        hint={t('admin.position.hint')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <MiniMap pins={point ? [{ ...point, id: formatPoint(point) }] : []} height={MAP_HEIGHT} />
      <Button
        variant="secondary"
        icon="map-outline"
        label={t('admin.position.pick')}
        onPress={pickPosition}
      />
      <EditorField name="city" autoCapitalize="words" autoCorrect={false} />
      <SelectField name="country_code" values={COUNTRY_CODES} />
    </FormSection>
  );
}
