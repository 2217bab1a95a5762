import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { almanacScreens } from '@/features/almanac';
import { birthStarScreens } from '@/features/birth-star';
import { calendarScreens } from '@/features/calendar';
import { cricketScreens } from '@/features/cricket';
import { eventScreens } from '@/features/events';
import { feedbackScreens } from '@/features/feedback';
import { placeScreens } from '@/features/places';
import { settingsScreens } from '@/features/settings';
import { syncScreens } from '@/features/sync';
import { trainScreens } from '@/features/trains';
import { worldClockScreens } from '@/features/world-clock';
import type { RouteName, RouteParams } from '@/shared/navigation';

import { STACK_OPTIONS } from './stack-options';

const Stack = createNativeStackNavigator<RouteParams>();

export const SCREENS = {
  ...almanacScreens,
  ...birthStarScreens,
  ...calendarScreens,
  ...cricketScreens,
  ...eventScreens,
  ...feedbackScreens,
  ...placeScreens,
  ...settingsScreens,
  ...syncScreens,
  ...trainScreens,
  ...worldClockScreens,
};

/** The stack of one tab. Every tab holds every screen, so a screen opens in the tab that the user is in. */
export function TabStack({ initialRouteName }: { initialRouteName: RouteName }): ReactElement {
  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={STACK_OPTIONS}>
      {Object.entries(SCREENS)
        .filter(([name]) => name !== 'EventEditor')
        .map(([name, component]) => (
          <Stack.Screen key={name} name={name as RouteName} component={component as ComponentType} />
        ))}
    </Stack.Navigator>
  );
}
