import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Icon from '../../../../ui/Icon';
import ListGroup from '../../../../ui/ListGroup';
import ListRow from '../../../../ui/ListRow';
import EditorField from './EditorField';
import FormSection from './FormSection';

const TOURIST_FIELDS = ['hours', 'fee', 'best_time', 'access'];

export default function VisitSection() {
  const { t } = useTranslation();
  const { field } = useController({ name: 'is_visitable' });
  return (
    <FormSection title={t('admin.editor.visit')}>
      <ListGroup>
        <ListRow
          role="checkbox"
          aria-checked={field.value}
          title={t('admin.field.is_visitable')}
          subtitle={t('admin.editor.visitableHint')}
          trailing={
            <Icon
              name={field.value ? 'checkbox' : 'square-outline'}
              size={26}
              color={field.value ? 'link' : 'muted'}
            />
          }
          onPress={() => field.onChange(!field.value)}
        />
      </ListGroup>
      {TOURIST_FIELDS.map((name) => (
        <EditorField
          key={name}
          name={`tourist_info.${name}`}
          placeholder={t(`admin.editor.visitExample.${name}`)}
          isNote
        />
      ))}
    </FormSection>
  );
}
