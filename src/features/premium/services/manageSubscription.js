import { showErrorToast } from '../../../ui/toast';

export function manageSubscription() {
  return (dispatch, getState, { billingGateway }) =>
    billingGateway.openSubscriptionSettings().catch(showErrorToast);
}
