import { CATALOG_LIMITS } from '@setward/domain/schemas/catalog';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../../ui/IconButton';
import { spacing } from '../../../../ui/theme';
import { useListField } from '../../hooks/useListField';
import EditorField from './EditorField';
import ListSection from './ListSection';

export default function FunFactsSection() {
  const { t } = useTranslation();
  const { fields, append, removeWithUndo } = useListField('fun_facts');
  return (
    <ListSection
      name="fun_facts"
      icon="bulb-outline"
      isEmpty={fields.length === 0}
      onAdd={fields.length < CATALOG_LIMITS.funFactCount ? () => append({ text: '' }) : undefined}
    >
      {fields.map(({ id }, index) => (
        <View key={id} style={styles.row}>
          <View style={styles.field}>
            <EditorField
              name={`fun_facts.${index}.text`}
              label={t('admin.editor.funFact', { position: index + 1 })}
              isNote
            />
          </View>
          <IconButton
            icon="trash-outline"
            color="muted"
            label={t('admin.editor.removeFunFact', { position: index + 1 })}
            onPress={() => removeWithUndo(index)}
            style={styles.remove}
          />
        </View>
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  field: { flex: 1 },
  remove: { marginTop: spacing.xl, marginRight: -spacing.sm },
});
