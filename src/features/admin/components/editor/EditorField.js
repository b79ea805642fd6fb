import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import FormField from '../../../../ui/FormField';
import { getFieldLabel } from '../../services/fieldText';

/** A text field of the enclosing form. `isNote` makes it a few lines tall. */
export default function EditorField({ name, label, isNote = false, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <FormField
      name={name}
      label={label ?? getFieldLabel(t, name)}
      multiline={isNote}
      style={isNote && styles.note}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 88 },
});
