import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { showErrorToast } from '../../../ui/toast';
import { selectAreAlertsEnabled } from '../alertSelectors';
import LocationDisclosure from '../components/LocationDisclosure';
import { disableAlerts, enableAlerts } from '../services/alertLifecycle';

export function useAlertToggle() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showSheet } = useDialogs();
  const isEnabled = useSelector(selectAreAlertsEnabled);
  const [isEnabling, setIsEnabling] = useState(false);

  async function attemptEnabling() {
    setIsEnabling(true);
    await dispatch(enableAlerts()).catch(showErrorToast);
    setIsEnabling(false);
  }

  // Both stores require this disclosure before the system's background location prompt.
  function confirmDisclosure() {
    return showSheet({
      title: t('alerts.disclosure.title'),
      renderContent: (close) => <LocationDisclosure onClose={close} />,
    });
  }

  async function toggleAlerts() {
    if (isEnabled) {
      await dispatch(disableAlerts());
    } else if (await confirmDisclosure()) {
      await attemptEnabling();
    }
  }

  return { isEnabled, isEnabling, toggleAlerts, attemptEnabling };
}
