import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { navigateTo } from '../../../core/navigation';
import { useServices } from '../../../core/services';
import { useRecords } from '../../../sync/hooks';
import Icon from '../../../ui/Icon';
import Picture from '../../../ui/Picture';
import { radii } from '../../../ui/theme';
import { getLocationSpec } from '../../catalog/catalogSpecs';
import LocationPicture from '../../catalog/components/LocationPicture';
import { selectFailureReason, selectIsShutdownUnread, shutdownRead } from '../alertsSlice';
import { getPushLocationId, openPush } from '../services/openPush';
import Banner from './Banner';

const PUSH_BANNER_DURATION_MS = 10_000;

function PushPicture({ locationId }) {
  const { data: location } = useRecords(locationId ? getLocationSpec(locationId) : null);
  return location ? (
    <LocationPicture location={location} style={styles.picture} />
  ) : (
    <Picture style={styles.picture} />
  );
}

/** Shows a push that arrives in the foreground, and the reason when alerts turned themselves off. */
export default function AlertOverlay() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { pushGateway } = useServices();
  const isShutdownUnread = useSelector(selectIsShutdownUnread);
  const failureReason = useSelector(selectFailureReason);
  const [push, setPush] = useState(null);

  useEffect(() => pushGateway.onReceive(setPush), [pushGateway]);
  useEffect(() => {
    const timer = push && setTimeout(() => setPush(null), PUSH_BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [push]);

  if (push) {
    return (
      <Banner
        key={push.id}
        picture={<PushPicture locationId={getPushLocationId(push)} />}
        title={push.title}
        message={push.message}
        onPress={() => dispatch(openPush(push))}
        onClose={() => setPush(null)}
      />
    );
  }
  return (
    isShutdownUnread && (
      <Banner
        picture={<Icon name="notifications-off" size={24} color="premium" />}
        title={t('alerts.turnedOff')}
        message={t(`alerts.failure.${failureReason}`)}
        onPress={() => dispatch(navigateTo('Alerts'))}
        onClose={() => dispatch(shutdownRead())}
      />
    )
  );
}

const styles = StyleSheet.create({
  picture: { width: 52, height: 52, borderRadius: radii.thumbnail },
});
