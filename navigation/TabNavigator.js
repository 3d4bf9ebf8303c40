import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { AppHeader } from '../components/navigation/AppHeader';
import { TabBar } from '../components/navigation/TabBar';
import { TABS_BY_ROLE } from './tabs';

const Tab = createBottomTabNavigator();

export function TabNavigator({ role }) {
  const tabs = TABS_BY_ROLE[role];

  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
      screenOptions={{ header: () => <AppHeader /> }}
    >
      {tabs.map(({ name, getComponent }) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
}
