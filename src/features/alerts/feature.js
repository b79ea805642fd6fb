import { withAccount } from '../auth/withAccount';
import AlertsScreen from './AlertsScreen';
import { alertsSlice } from './alertsSlice';
import AlertOverlay from './components/AlertOverlay';
import { disableAlerts } from './services/alertLifecycle';
import { startAlerts } from './services/startAlerts';

const RECENT_ALERT_COUNT = 10;

export const alertsFeature = {
  screens: [{ name: 'Alerts', component: withAccount(AlertsScreen), path: 'alerts' }],
  persistedSlices: [alertsSlice],
  getUserSpecs: (uid) => [
    {
      collection: 'alert_logs',
      where: [['user_id', '==', uid]],
      orderBy: [['sent_at', 'desc']],
      limit: RECENT_ALERT_COUNT,
    },
  ],
  start: startAlerts,
  prepareSignOut: () => disableAlerts(),
  Overlay: AlertOverlay,
};
