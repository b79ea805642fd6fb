import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsCollectionLoading } from '../../sync/selectors';
import EmptyState from '../../ui/EmptyState';
import Screen from '../../ui/Screen';
import Skeleton from '../../ui/Skeleton';
import JourneyDetail from './components/JourneyDetail';
import { selectJourneysById } from './journeySelectors';

export default function JourneyScreen({ navigation, route }) {
  const { t } = useTranslation();
  const journey = useSelector((state) => selectJourneysById(state)[route.params.journeyId]);
  const isLoading = useSelector((state) => selectIsCollectionLoading(state, 'journeys'));
  if (journey) {
    return <JourneyDetail key={journey.id} journey={journey} />;
  }
  return (
    <Screen title={t('journeys.title')}>
      {isLoading ? (
        <Skeleton hasPicture />
      ) : (
        <EmptyState
          scene="desert"
          palette="night"
          message={t('journeys.notFound')}
          actionLabel={t('journeys.new')}
          onAction={() => navigation.replace('JourneyGenerator')}
        />
      )}
    </Screen>
  );
}
