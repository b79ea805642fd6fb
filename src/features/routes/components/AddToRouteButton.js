import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import IconButton from '../../../ui/IconButton';
import { requireAccount } from '../../auth/requireAccount';
import { addStop } from '../routeActions';
import { consumeStopRequest, selectRequestedStopId, stopRequestChanged } from '../stopRequestSlice';
import RoutePicker from './RoutePicker';

/** A secondary <Button>, or a filled <IconButton> when `isCompact`. */
export default function AddToRouteButton({ location, isCompact = false, style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showSheet } = useDialogs();
  const isFocused = useIsFocused();
  const isRequested = useSelector((state) => selectRequestedStopId(state) === location.id);

  const showRoutePicker = useEffectEvent(async () => {
    const selection = await showSheet({
      title: t('routes.addToRoute'),
      renderContent: (close) => (
        <RoutePicker locationId={location.id} onSelect={(routeId) => close({ routeId })} />
      ),
    });
    if (selection) {
      dispatch(addStop(location, selection.routeId));
    }
  });

  useEffect(() => {
    if (isRequested && isFocused && dispatch(consumeStopRequest())) {
      showRoutePicker();
    }
  }, [dispatch, isFocused, isRequested]);

  const Control = isCompact ? IconButton : Button;
  return (
    <Control
      icon="git-branch-outline"
      label={t('routes.addToRoute')}
      variant={isCompact ? 'filled' : 'secondary'}
      onPress={() => dispatch(requireAccount(stopRequestChanged(location.id)))}
      style={style}
    />
  );
}
