import { useTranslation } from 'react-i18next';
import { useServices } from '../../../core/services';
import ListRow from '../../../ui/ListRow';
import { openExternalUrl } from '../../../ui/openExternalUrl';

export default function ContactRow() {
  const { t } = useTranslation();
  const { contactEmail } = useServices().settings;
  return (
    <ListRow
      icon="mail-outline"
      title={t('settings.contact')}
      subtitle={contactEmail}
      onPress={() => openExternalUrl(`mailto:${contactEmail}`)}
    />
  );
}
