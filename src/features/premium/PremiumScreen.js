import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../core/services';
import AppText from '../../ui/AppText';
import Artwork from '../../ui/artwork/Artwork';
import Hero from '../../ui/Hero';
import HeroScreen from '../../ui/HeroScreen';
import BenefitTable from './components/BenefitTable';
import Introduction from './components/Introduction';
import ManageFooter from './components/ManageFooter';
import SubscribeFooter from './components/SubscribeFooter';
import SubscriptionStatus from './components/SubscriptionStatus';
import { useGoBackOnUpgrade } from './hooks/useGoBackOnUpgrade';
import { selectIsPremium } from './premiumSelectors';
import { premiumScreenOpened } from './purchaseSlice';

const HERO_HEIGHT_RATIO = 0.34;

/** Params: `reason` ('journeys' or 'routes'), and `availableAt`, the epoch ms of the next journey. */
export default function PremiumScreen({ route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { billingGateway } = useServices();
  const { height } = useWindowDimensions();
  const isPremium = useSelector(selectIsPremium);
  useGoBackOnUpgrade();

  useEffect(() => {
    dispatch(premiumScreenOpened());
  }, [dispatch]);

  return (
    <HeroScreen
      title={t('premium.title')}
      hero={
        <Hero
          height={Math.round(height * HERO_HEIGHT_RATIO)}
          picture={<Artwork scene="castle" palette="dusk" style={StyleSheet.absoluteFill} />}
        >
          <AppText role="heading" variant="display">
            {t(isPremium ? 'premium.activeHeadline' : 'premium.headline')}
          </AppText>
        </Hero>
      }
      footer={isPremium ? <ManageFooter /> : <SubscribeFooter />}
    >
      <Introduction
        reason={route.params?.reason}
        availableAt={Number(route.params?.availableAt)}
        isPremium={isPremium}
      />
      {isPremium && <SubscriptionStatus />}
      <BenefitTable />
      {!isPremium && (
        <AppText variant="caption">{t(`premium.renewalTerms.${billingGateway.platform}`)}</AppText>
      )}
    </HeroScreen>
  );
}
