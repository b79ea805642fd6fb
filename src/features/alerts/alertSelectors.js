import { selectUid } from '../../sync/userDataSlice';
import { selectRegistration } from './alertsSlice';

/** Whether the signed-in user has nearby alerts on for this device. */
export function selectAreAlertsEnabled(state) {
  return selectRegistration(state)?.uid === selectUid(state);
}
