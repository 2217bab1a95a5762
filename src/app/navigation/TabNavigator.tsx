import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { TabBar } from './TabBar';
import { TABS } from './tabs';
import { TabStack } from './TabStack';

const Tab = createBottomTabNavigator();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, initialRouteName }) => (
        <Tab.Screen key={name} name={name}>
          {() => <TabStack initialRouteName={initialRouteName} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
