import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../../../i18n/useFormatters';
import AppText from '../../../../ui/AppText';
import Artwork from '../../../../ui/artwork/Artwork';
import { useDialogs } from '../../../../ui/dialogs/useDialogs';
import FieldFrame from '../../../../ui/FieldFrame';
import Icon from '../../../../ui/Icon';
import { cardStyle, colors, radii, sizes, spacing } from '../../../../ui/theme';
import Touchable from '../../../../ui/Touchable';
import { formatFieldValue, getFieldLabel } from '../../services/fieldText';
import OptionPicker from './OptionPicker';

/** A field that holds one of `values`. `getScene(value)` gives each of them a picture. */
export default function SelectField({ name, values, getScene }) {
  const { t, i18n } = useTranslation();
  const formatters = useFormatters();
  const { showSheet } = useDialogs();
  const { field } = useController({ name });
  const label = getFieldLabel(t, name);
  const toOption = (value) => ({
    value,
    label: formatFieldValue(t, formatters, name, value),
    scene: getScene?.(value),
  });
  const selectedOption = toOption(field.value);

  async function pickValue() {
    const collator = new Intl.Collator(i18n.language);
    const options = [
      ...values.filter((value) => !value).map(toOption),
      ...values
        .filter(Boolean)
        .map(toOption)
        .sort((first, second) => collator.compare(first.label, second.label)),
    ];
    const option = await showSheet({
      title: label,
      isTall: true,
      renderContent: (close) => (
        <OptionPicker options={options} value={field.value} onSelect={close} />
      ),
    });
    if (option) {
      field.onChange(option.value);
    }
  }

  return (
    <FieldFrame label={label}>
      <Touchable
        label={`${label}: ${selectedOption.label}`}
        onPress={pickValue}
        style={styles.select}
      >
        {selectedOption.scene && (
          <Artwork scene={selectedOption.scene} seed={selectedOption.scene} style={styles.scene} />
        )}
        <AppText color="text" style={styles.value}>
          {selectedOption.label}
        </AppText>
        <Icon name="chevron-down" size={18} color="muted" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  select: {
    ...cardStyle,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.button,
    borderColor: colors.borderStrong,
  },
  scene: { width: 48, height: 34, marginLeft: -spacing.sm, borderRadius: spacing.sm },
  value: { flex: 1, paddingVertical: spacing.sm },
});
