import { toLocationSummary, toShowSummary } from '@setward/domain/summaries';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FieldFrame from '../../../ui/FieldFrame';
import IconButton from '../../../ui/IconButton';
import ListGroup from '../../../ui/ListGroup';
import ListRow from '../../../ui/ListRow';
import CatalogRow from '../../catalog/components/CatalogRow';
import { useCatalogPicker } from '../../catalog/hooks/useCatalogPicker';

const TAG_TYPES = {
  location: { collection: 'locations', icon: 'location-outline', toSummary: toLocationSummary },
  show: { collection: 'shows', icon: 'film-outline', toSummary: toShowSummary },
};

/** `name` is 'location' or 'show'. */
export default function TagField({ control, name, isRequired = false }) {
  const { t } = useTranslation();
  const pickRecord = useCatalogPicker();
  const { field, fieldState } = useController({ control, name });
  const { collection, icon, toSummary } = TAG_TYPES[name];
  const prompt = t(`community.compose.choose.${name}`);

  async function pickTag() {
    const record = await pickRecord(collection, prompt);
    if (record) {
      field.onChange(toSummary(record));
    }
  }

  const removeButton = (
    <IconButton
      icon="close"
      color="muted"
      label={t(`community.compose.remove.${name}`)}
      onPress={() => field.onChange(null)}
    />
  );
  return (
    <FieldFrame
      label={t(`community.compose.tag.${name}`)}
      note={!isRequired && t('community.compose.optional')}
      error={fieldState.error?.message}
    >
      {field.value ? (
        <CatalogRow
          collection={collection}
          record={field.value}
          action={removeButton}
          onPress={pickTag}
        />
      ) : (
        <ListGroup>
          <ListRow icon={icon} title={prompt} onPress={pickTag} />
        </ListGroup>
      )}
    </FieldFrame>
  );
}
