import { useTranslation } from 'react-i18next';
import Screen from '../../ui/Screen';
import CommunityRules from './components/CommunityRules';

export default function CommunityRulesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('community.rules.title')}>
      <CommunityRules />
    </Screen>
  );
}
