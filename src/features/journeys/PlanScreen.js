import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Screen from '../../ui/Screen';
import SegmentedControl from '../../ui/SegmentedControl';
import { spacing } from '../../ui/theme';
import RouteList from '../routes/components/RouteList';
import JourneyList from './components/JourneyList';

export default function PlanScreen({ navigation, route }) {
  const { t } = useTranslation();
  const list = route.params?.list === 'journeys' ? 'journeys' : 'routes';
  return (
    <Screen isTab title={t('journeys.tab')} isScrollable={false}>
      <SegmentedControl
        options={[
          { value: 'routes', label: t('routes.title') },
          { value: 'journeys', label: t('journeys.title') },
        ]}
        value={list}
        onChange={(value) => navigation.setParams({ list: value })}
        style={styles.tabs}
      />
      {list === 'routes' ? <RouteList /> : <JourneyList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
