import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { requireAccount } from '../../auth/requireAccount';
import { blockProfile } from '../communityCommands';

/** Returns `getBlockItem(profileId, name)`: the menu item that blocks a profile after a question. */
export function useBlock() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { confirmAction } = useDialogs();
  return (profileId, name) => ({
    icon: 'ban-outline',
    title: t('community.block.menu', { name }),
    isDestructive: true,
    async onPress() {
      const isConfirmed = await confirmAction({
        title: t('community.block.title', { name }),
        message: t('community.block.message'),
        confirmLabel: t('community.block.confirm'),
        isDestructive: true,
      });
      if (isConfirmed) {
        dispatch(requireAccount(blockProfile(profileId)));
      }
    },
  });
}
