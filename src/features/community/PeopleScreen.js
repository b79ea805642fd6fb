import { useTranslation } from 'react-i18next';
import Screen from '../../ui/Screen';
import SuggestedProfiles from './components/SuggestedProfiles';

export default function PeopleScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('community.feed.suggestions')}>
      <SuggestedProfiles />
    </Screen>
  );
}
