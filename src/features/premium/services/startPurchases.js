import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { serializeError } from '../../../core/errors';
import { observeSelector } from '../../../core/observeSelector';
import { onAppActive } from '../../../core/onAppActive';
import { i18n } from '../../../i18n/i18n';
import { selectIsOnline } from '../../../sync/connectivitySlice';
import { selectIsCollectionSynced, selectUid } from '../../../sync/userDataSlice';
import { showToast } from '../../../ui/toast';
import { selectUser } from '../../auth/accountSelectors';
import { selectIsPremium } from '../premiumSelectors';
import {
  operationFinished,
  operationRequested,
  operationStarted,
  premiumScreenOpened,
  selectPurchaseState,
} from '../purchaseSlice';
import { PURCHASE_OPERATIONS, verifyPurchases } from './purchaseOperations';

/** The optional payload is a purchase that the store delivered outside a checkout. */
const syncRequested = createAction('purchase/syncRequested');

function selectCanSync(state) {
  return selectIsOnline(state) && Boolean(selectIsCollectionSynced(state, 'users'));
}

async function runOperation({ payload: operation }, listenerApi) {
  const { dispatch, getState } = listenerApi;
  // A guest who tapped Subscribe can sign in to an account that is premium already.
  if (selectPurchaseState(getState()).operation || selectIsPremium(getState())) {
    return;
  }
  const uid = selectUid(getState());
  dispatch(operationStarted(operation));
  const result = await PURCHASE_OPERATIONS[operation](listenerApi).then(
    (outcome) => ({ outcome }),
    (error) => ({ error: serializeError(error) }),
  );
  if (uid === selectUid(getState())) {
    dispatch(operationFinished(result));
  }
}

async function findUnverifiedPurchases({ extra: { billingGateway }, getState }) {
  // Also called for a premium user, because the store delivers renewals only once connected.
  const purchases = await billingGateway.getPurchases();
  return selectIsPremium(getState()) ? [] : purchases;
}

/** Verifies the purchases that completed outside a checkout. Only Restore reports a failure. */
async function syncPurchases({ payload: deliveredPurchase }, listenerApi) {
  const { dispatch, getState } = listenerApi;
  const uid = selectUid(getState());
  const isIdle = () => !selectPurchaseState(getState()).operation;
  if (!selectCanSync(getState()) || !(deliveredPurchase || isIdle())) {
    return;
  }
  const outcome = await Promise.resolve(
    deliveredPurchase ? [deliveredPurchase] : findUnverifiedPurchases(listenerApi),
  )
    .then((purchases) => verifyPurchases(listenerApi, purchases))
    .catch(() => null);
  if (['pending', 'unverified'].includes(outcome) && isIdle() && uid === selectUid(getState())) {
    dispatch(operationFinished({ outcome }));
  }
}

function announceActivation(user, previousUser) {
  if (user?.is_premium && previousUser?.id === user.id && !previousUser.is_premium) {
    showToast(i18n.t('premium.activated'));
  }
}

export function startPurchases({ store, services: { billingGateway }, startListening }) {
  const requestSync = (purchase) => store.dispatch(syncRequested(purchase));
  startListening({ actionCreator: operationRequested, effect: runOperation });
  startListening({ matcher: isAnyOf(syncRequested, premiumScreenOpened), effect: syncPurchases });
  billingGateway.onPurchase(requestSync);
  observeSelector(store, selectCanSync, (canSync) => canSync && requestSync());
  onAppActive(requestSync);
  observeSelector(store, selectUser, announceActivation);
}
