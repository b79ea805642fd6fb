import { useTranslation } from 'react-i18next';
import Screen from '../../ui/Screen';
import JourneyList from './components/JourneyList';

export default function MyJourneysScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('journeys.mine')} isScrollable={false}>
      <JourneyList />
    </Screen>
  );
}
