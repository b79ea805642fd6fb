import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../../ui/dialogs/useDialogs';

export function useConfirmDraftDeletion() {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  return () =>
    confirmAction({
      title: t('community.draft.deleteTitle'),
      message: t('community.draft.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
}
