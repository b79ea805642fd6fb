import { buildShareUrl } from '@setward/domain/appLinks';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../core/services';
import IconButton from '../../../ui/IconButton';
import { showErrorToast } from '../../../ui/toast';

/** Shares `message`, followed by the HTTPS link that opens `appPath`. */
export default function ShareButton({ message, appPath }) {
  const { t } = useTranslation();
  const { settings, shareSheet } = useServices();
  const url = buildShareUrl(settings.publicBaseUrl, appPath);
  return (
    <IconButton
      icon="share-outline"
      variant="floating"
      label={t('common.share')}
      onPress={() => shareSheet.shareText(`${message}\n${url}`).catch(showErrorToast)}
    />
  );
}
