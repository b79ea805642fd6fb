import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { updateUser } from '../../auth/accountCommands';
import { selectUser } from '../../auth/accountSelectors';
import RulesPrompt from '../components/RulesPrompt';

/** Returns `requestAcceptance()`, which resolves to whether the member has accepted the rules. */
export function useRulesAcceptance() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showSheet } = useDialogs();
  const hasAccepted = useSelector((state) => Boolean(selectUser(state)?.terms_accepted_at));
  return async () => {
    if (hasAccepted) {
      return true;
    }
    const isAccepted = await showSheet({
      title: t('community.rules.title'),
      isTall: true,
      renderContent: (close) => <RulesPrompt onAccept={() => close(true)} />,
    });
    if (isAccepted) {
      dispatch(updateUser({ terms_accepted_at: Date.now() }));
    }
    return Boolean(isAccepted);
  };
}
