import { useTranslation } from 'react-i18next';
import Screen from '../../ui/Screen';
import RouteList from './components/RouteList';

export default function MyRoutesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('routes.mine')} isScrollable={false}>
      <RouteList />
    </Screen>
  );
}
