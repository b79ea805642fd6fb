import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../../core/services';
import Button from '../../../ui/Button';
import Notice from '../../../ui/Notice';
import { selectUser } from '../../auth/accountSelectors';
import { manageSubscription } from '../services/manageSubscription';
import FooterLinks from './FooterLinks';

export default function ManageFooter() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { platform } = useServices().billingGateway;
  const billingPlatform = useSelector(selectUser).premium_platform ?? platform;
  return (
    <>
      {billingPlatform === platform ? (
        <Button
          variant="secondary"
          icon="open-outline"
          label={t('premium.manageSubscription')}
          onPress={() => dispatch(manageSubscription())}
        />
      ) : (
        <Notice message={t(`premium.otherPlatform.${billingPlatform}`)} />
      )}
      <FooterLinks />
    </>
  );
}
