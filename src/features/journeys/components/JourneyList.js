import { getPlanLocationIds } from '@setward/domain/journeys';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { navigateTo } from '../../../core/navigation';
import { requireAccount } from '../../auth/requireAccount';
import ItineraryCard from '../../routes/components/ItineraryCard';
import ItineraryList from '../../routes/components/ItineraryList';
import { useStops } from '../../routes/hooks/useStops';
import { useJourneyAllowance } from '../hooks/useJourneyAllowance';
import { useJourneyMenu } from '../hooks/useJourneyMenu';
import { selectJourneys } from '../journeySelectors';
import { formatJourneyCaption } from '../journeyText';
import JourneyStatus from './JourneyStatus';

function JourneyCard({ journey }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showJourneyMenu = useJourneyMenu();
  const { stops, isReadyOffline } = useStops(getPlanLocationIds(journey.plan));
  return (
    <ItineraryCard
      title={journey.title}
      caption={formatJourneyCaption(t, journey)}
      status={<JourneyStatus journey={journey} isReadyOffline={isReadyOffline} />}
      stops={stops}
      onPress={() => dispatch(navigateTo('Journey', { journeyId: journey.id }))}
      onShowMenu={() => showJourneyMenu(journey)}
    />
  );
}

function renderJourney({ item: journey }) {
  return <JourneyCard journey={journey} />;
}

export default function JourneyList() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const journeys = useSelector(selectJourneys);
  const allowance = useJourneyAllowance();
  return (
    <ItineraryList
      collection="journeys"
      data={journeys}
      renderItem={renderJourney}
      createButton={{
        icon: 'sparkles',
        label: t('journeys.new'),
        onPress: () => dispatch(requireAccount(navigateTo('JourneyGenerator'))),
      }}
      usage={allowance.text}
      emptyState={{
        scene: 'eiffel-tower',
        palette: 'amber',
        title: t('journeys.emptyTitle'),
        message: t('journeys.emptyMessage'),
      }}
    />
  );
}
