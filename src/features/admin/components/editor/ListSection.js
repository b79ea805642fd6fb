import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ListGroup from '../../../../ui/ListGroup';
import ListRow from '../../../../ui/ListRow';
import Notice from '../../../../ui/Notice';
import { getFieldLabel } from '../../services/fieldText';
import FormSection from './FormSection';

/** The section of the field array `name`. Omit `onAdd` while no item can be added. */
export default function ListSection({ name, icon, isEmpty, onAdd, children }) {
  const { t } = useTranslation();
  const error = useFormState({ name }).errors[name];
  const errorMessage = (error?.root ?? error)?.message;
  return (
    <FormSection
      title={getFieldLabel(t, name)}
      actionLabel={t('admin.editor.add')}
      onAction={isEmpty ? undefined : onAdd}
    >
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      {isEmpty ? (
        <ListGroup>
          <ListRow icon={icon} title={t(`admin.editor.addFirst.${name}`)} onPress={onAdd} />
        </ListGroup>
      ) : (
        children
      )}
    </FormSection>
  );
}
