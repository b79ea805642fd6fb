import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from './dialogs/useDialogs';

/** Asks before the screen closes with unsaved edits. Call the result before leaving after a save. */
export function useUnsavedChangesGuard(hasUnsavedChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const isDisabled = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isDisabled.current ||
      (await confirmAction({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isDisabled.current = true;
  }, []);
}
