import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { requestPosition, selectIsPositionPermitted } from '../../../core/positionSlice';
import { useServices } from '../../../core/services';
import IconButton from '../../../ui/IconButton';
import { showErrorToast, showToast } from '../../../ui/toast';

export default function LocateButton({ onLocated, style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { positionProvider } = useServices();
  const isPermitted = useSelector(selectIsPositionPermitted);
  const [isLocating, setIsLocating] = useState(false);

  async function locateUser() {
    setIsLocating(true);
    const result = await dispatch(requestPosition()).finally(() => setIsLocating(false));
    if (result.point) {
      onLocated(result.point);
    } else if (result.isPermitted) {
      showToast(t('map.positionUnavailable'), { tone: 'error' });
    } else {
      showToast(t('map.positionDenied'), {
        tone: 'info',
        actionLabel: t('common.openSettings'),
        onAction: () => positionProvider.openSettings().catch(showErrorToast),
      });
    }
  }

  return (
    <IconButton
      variant="floating"
      icon={isPermitted ? 'locate' : 'locate-outline'}
      color={isPermitted ? 'link' : 'text'}
      label={t('map.locate')}
      aria-busy={isLocating}
      disabled={isLocating}
      onPress={locateUser}
      style={style}
    />
  );
}
