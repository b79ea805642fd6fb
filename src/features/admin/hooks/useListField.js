import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../ui/toast';

/** useFieldArray with `removeWithUndo(index)`. */
export function useListField(name) {
  const { t } = useTranslation();
  const { getValues } = useFormContext();
  const fieldArray = useFieldArray({ name });

  function removeWithUndo(index) {
    const item = getValues(`${name}.${index}`);
    fieldArray.remove(index);
    showToast(t('admin.editor.removed'), {
      tone: 'info',
      actionLabel: t('common.undo'),
      onAction: () => fieldArray.insert(index, item, { shouldFocus: false }),
    });
  }

  return { ...fieldArray, removeWithUndo };
}
