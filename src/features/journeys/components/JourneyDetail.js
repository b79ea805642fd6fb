import { useNavigation } from '@react-navigation/native';
import { getPlanLocationIds } from '@setward/domain/journeys';
import maxBy from 'lodash/maxBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { useIsOnline } from '../../../sync/hooks';
import AppText from '../../../ui/AppText';
import Button from '../../../ui/Button';
import ButtonRow from '../../../ui/ButtonRow';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import ErrorNotice from '../../../ui/ErrorNotice';
import Hero from '../../../ui/Hero';
import HeroScreen from '../../../ui/HeroScreen';
import IconButton from '../../../ui/IconButton';
import Notice from '../../../ui/Notice';
import HeroTitle from '../../catalog/components/HeroTitle';
import LocationPicture from '../../catalog/components/LocationPicture';
import { useStops } from '../../routes/hooks/useStops';
import { shareItineraryText } from '../../routes/services/shareItinerary';
import { useJourneyAllowance } from '../hooks/useJourneyAllowance';
import { useJourneyGeneration } from '../hooks/useJourneyGeneration';
import { useJourneyMenu } from '../hooks/useJourneyMenu';
import { saveJourney } from '../journeyCommands';
import { formatJourneyCaption, toItinerary } from '../journeyText';
import DayTabs from './DayTabs';
import GenerationProgress from './GenerationProgress';
import JourneyDay from './JourneyDay';
import JourneyStatus from './JourneyStatus';
import MakeRouteButton from './MakeRouteButton';

export default function JourneyDetail({ journey }) {
  const { title, plan, area, lat, lng, days, pace, interests } = journey;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { confirmAction } = useDialogs();
  const allowance = useJourneyAllowance();
  const { generateJourney, isGenerating, error } = useJourneyGeneration();
  const showJourneyMenu = useJourneyMenu();
  const { stops, isReadyOffline } = useStops(getPlanLocationIds(plan));
  const [dayIndex, setDayIndex] = useState(0);

  async function regenerateJourney() {
    const isConfirmed =
      allowance.remainingCount === 0 ||
      (await confirmAction({
        title: t('journeys.regenerateTitle'),
        message: `${t('journeys.regenerateMessage')}\n\n${allowance.text}`,
        confirmLabel: t('journeys.regenerate'),
      }));
    if (isConfirmed) {
      generateJourney({ area, lat, lng, days, pace, interests });
    }
  }

  if (isGenerating) {
    return <GenerationProgress area={area} />;
  }

  const coverStop = maxBy(stops, (stop) => (stop.artwork ? 1 : 0));
  const hero = (
    <Hero
      height={224}
      picture={<LocationPicture location={coverStop} style={StyleSheet.absoluteFill} />}
    >
      <HeroTitle text={title} />
      <AppText variant="secondary" color="body">
        {[formatJourneyCaption(t, journey), !journey.is_saved && allowance.text]
          .filter(Boolean)
          .join(' · ')}
      </AppText>
    </Hero>
  );

  const actions = (
    <>
      <IconButton
        variant="floating"
        icon="share-outline"
        label={t('common.share')}
        onPress={() => dispatch(shareItineraryText(toItinerary(t, journey)))}
      />
      <IconButton
        variant="floating"
        icon="refresh"
        label={t('journeys.regenerate')}
        disabled={!isOnline}
        onPress={regenerateJourney}
      />
      <IconButton
        variant="floating"
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => showJourneyMenu(journey, { onDelete: navigation.goBack })}
      />
    </>
  );

  const footer = (
    <>
      <ErrorNotice error={error} />
      <ButtonRow>
        <MakeRouteButton journey={journey} />
        {!journey.is_saved && (
          <Button
            icon="bookmark"
            label={t('journeys.save')}
            onPress={() => dispatch(saveJourney(journey.id))}
          />
        )}
      </ButtonRow>
    </>
  );

  return (
    <HeroScreen title={title} hero={hero} actions={actions} footer={footer}>
      {plan.length < days && (
        <Notice message={t('journeys.fewLocations', { count: plan.length })} />
      )}
      {journey.unmatched_shows?.length > 0 && (
        <Notice
          message={t('journeys.unmatchedShows', {
            titles: journey.unmatched_shows.join(t('catalog.listSeparator')),
          })}
        />
      )}
      {plan.length > 1 && <DayTabs plan={plan} dayIndex={dayIndex} onChange={setDayIndex} />}
      <JourneyDay
        dayPlan={plan[dayIndex]}
        status={<JourneyStatus journey={journey} isReadyOffline={isReadyOffline} />}
      />
      <AppText variant="caption" align="center">
        {t('journeys.aiNotice')}
      </AppText>
    </HeroScreen>
  );
}
