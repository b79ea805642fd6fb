import { checkPositionPermission } from '../../../core/positionSlice';
import { i18n } from '../../../i18n/i18n';
import { permissionsRead } from '../alertsSlice';

/** Reads the permissions without prompting; resolves to the first missing one, or undefined. */
export function readPermissions() {
  return async (dispatch, getState, { positionProvider, backgroundLocation, pushGateway }) => {
    const [foreground, background, notifications] = await Promise.all(
      [positionProvider, backgroundLocation, pushGateway].map((adapter) => adapter.getPermission()),
    );
    const permissions = {
      foreground: foreground.granted,
      precise: foreground.granted && foreground.isPrecise,
      background: background.granted,
      notifications: notifications.granted,
    };
    dispatch(permissionsRead(permissions));
    return Object.keys(permissions).find((name) => !permissions[name]);
  };
}

async function promptForPermissions({ positionProvider, backgroundLocation, pushGateway }) {
  const { isPrecise } = await positionProvider.requestPermission();
  if (isPrecise && (await backgroundLocation.requestPermission()).granted) {
    await pushGateway.requestPermission({ channelName: i18n.t('alerts.title') });
  }
}

/** Prompts in the order that the systems require, up to the first refusal, to which it resolves. */
export function requestPermissions() {
  return async (dispatch, getState, services) => {
    await promptForPermissions(services);
    await dispatch(checkPositionPermission());
    return dispatch(readPermissions());
  };
}
