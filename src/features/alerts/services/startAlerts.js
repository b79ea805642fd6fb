import { observeSelector } from '../../../core/observeSelector';
import { onAppActive } from '../../../core/onAppActive';
import { waitForState } from '../../../core/waitForState';
import { selectIsStoreReady } from '../../../sync/selectors';
import { selectUid } from '../../../sync/userDataSlice';
import { selectAreAlertsEnabled } from '../alertSelectors';
import { selectRegistration } from '../alertsSlice';
import { disableAlerts, resumeAlerts } from './alertLifecycle';
import { createFixHandler } from './createFixHandler';
import { openPush } from './openPush';
import { sendRemovals } from './registration';

export async function startAlerts({ store, services }) {
  const { dispatch, getState } = store;
  const { backend, backgroundLocation, crashReporter, pushGateway } = services;
  backgroundLocation.defineTask(createFixHandler(store, services));
  pushGateway.onOpen((push) => dispatch(openPush(push)));

  await waitForState(store, selectIsStoreReady);
  // A session can end without a sign-out, when it expires or the account is deleted elsewhere.
  observeSelector(store, selectUid, (uid, previousUid) => previousUid && dispatch(disableAlerts()));
  if (selectRegistration(getState()) && !selectAreAlertsEnabled(getState())) {
    dispatch(disableAlerts());
  }
  sendRemovals(store, backend);

  const handleActivation = () => dispatch(resumeAlerts()).catch(crashReporter.reportError);
  onAppActive(handleActivation);
  handleActivation();
}
