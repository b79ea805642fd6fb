import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { collectFeatureValues } from '../featureRegistry';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();
const tabs = collectFeatureValues('tab');

function renderTabBar(props) {
  return <TabBar tabs={tabs} {...props} />;
}

export default function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
