import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useFormatters } from '../../../i18n/useFormatters';
import Notice from '../../../ui/Notice';
import { selectUser } from '../../auth/accountSelectors';

export default function SubscriptionStatus() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const user = useSelector(selectUser);
  const key = user.premium_renews ? 'premium.renewsOn' : 'premium.activeUntil';
  return <Notice tone="success" message={t(key, { date: formatDate(user.premium_until) })} />;
}
