import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useIsOnline } from '../../../sync/hooks';
import AppText from '../../../ui/AppText';
import Button from '../../../ui/Button';
import { requireAccount } from '../../auth/requireAccount';
import { operationRequested, selectPurchaseState } from '../purchaseSlice';
import { useGetOfferQuery } from '../services/offerApi';
import FooterLinks from './FooterLinks';
import PurchaseNotice from './PurchaseNotice';

function getButtonLabel(t, { operation, isUnverified, offer }) {
  if (operation) {
    return t(`premium.progress.${operation}`);
  }
  if (isUnverified) {
    return t('premium.verify');
  }
  return offer
    ? t(`premium.subscribeFor.${offer.periodUnit}`, {
        price: offer.price,
        count: offer.periodCount,
      })
    : t('premium.subscribe');
}

export default function SubscribeFooter() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const { operation, outcome } = useSelector(selectPurchaseState);
  const { data: offer, error: offerError, isFetching, refetch } = useGetOfferQuery();
  const isUnverified = outcome === 'unverified';
  const requestOperation = (name) => dispatch(requireAccount(operationRequested(name)));
  return (
    <>
      <PurchaseNotice offerError={isFetching ? undefined : offerError} onRetryOffer={refetch} />
      <Button
        label={getButtonLabel(t, { operation, isUnverified, offer })}
        isLoading={Boolean(operation) || (isFetching && !offer)}
        disabled={!isOnline || !(offer || isUnverified)}
        onPress={() => requestOperation(isUnverified ? 'verify' : 'subscribe')}
      />
      <AppText variant="secondary" align="center">
        {t('premium.renewalSummary')}
      </AppText>
      <FooterLinks
        isRestoreDisabled={!isOnline || Boolean(operation)}
        onRestore={() => requestOperation('restore')}
      />
    </>
  );
}
