import { alertsSlice } from './alertsSlice';
import { disableAlerts } from './services/alertLifecycle';
import { startAlerts } from './services/startAlerts';

const RECENT_ALERT_COUNT = 10;

export const alertsFeature = {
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
};
