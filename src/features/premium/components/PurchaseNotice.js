import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useIsOnline } from '../../../sync/hooks';
import ErrorNotice from '../../../ui/ErrorNotice';
import Notice from '../../../ui/Notice';
import { selectPurchaseState } from '../purchaseSlice';
import { manageSubscription } from '../services/manageSubscription';

/** Explains the result of the last operation, or why Subscribe is disabled. */
export default function PurchaseNotice({ offerError, onRetryOffer }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const { outcome, error } = useSelector(selectPurchaseState);

  if (!isOnline && outcome !== 'unverified') {
    return <Notice tone="offline" message={t('premium.offline')} />;
  }
  if (outcome) {
    return (
      <Notice
        message={t(`premium.outcomes.${outcome}`)}
        actionLabel={t('premium.manage')}
        onAction={outcome === 'inactive' ? () => dispatch(manageSubscription()) : undefined}
      />
    );
  }
  return <ErrorNotice error={offerError ?? error} onRetry={offerError && onRetryOffer} />;
}
