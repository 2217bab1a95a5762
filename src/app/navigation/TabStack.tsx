import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AlmanacScreen } from '@/features/almanac';
import { BirthStarFormScreen, BirthStarProfilesScreen, BirthStarResultScreen } from '@/features/birth-star';
import { DayScreen, MonthScreen } from '@/features/calendar';
import { CricketScreen, MatchDetailScreen } from '@/features/cricket';
import { EventSearchScreen } from '@/features/events';
import { FeedbackScreen } from '@/features/feedback';
import { PlacesScreen } from '@/features/places';
import { AboutScreen, MoreScreen, SettingsScreen } from '@/features/settings';
import { SyncConflictScreen } from '@/features/sync';
import { PnrScreen, TrainDetailScreen, TrainsScreen } from '@/features/trains';
import { WorldClockScreen } from '@/features/world-clock';
import type { RouteName, RouteParams } from '@/shared/navigation';

import { STACK_OPTIONS } from './stack-options';

const Stack = createNativeStackNavigator<RouteParams>();

/**
 * The stack of one tab. Every tab holds every screen, so a screen opens in the tab that the user is in.
 * With `getComponent`, Metro evaluates a screen's modules when it first opens.
 */
export function TabStack({ initialRouteName }: { initialRouteName: RouteName }): ReactElement {
  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Almanac" getComponent={() => AlmanacScreen} />
      <Stack.Screen name="BirthStarForm" getComponent={() => BirthStarFormScreen} />
      <Stack.Screen name="BirthStarProfiles" getComponent={() => BirthStarProfilesScreen} />
      <Stack.Screen name="BirthStarResult" getComponent={() => BirthStarResultScreen} />
      <Stack.Screen name="Day" getComponent={() => DayScreen} />
      <Stack.Screen name="Month" getComponent={() => MonthScreen} />
      <Stack.Screen name="Cricket" getComponent={() => CricketScreen} />
      <Stack.Screen name="MatchDetail" getComponent={() => MatchDetailScreen} />
      <Stack.Screen name="EventSearch" getComponent={() => EventSearchScreen} />
      <Stack.Screen name="Feedback" getComponent={() => FeedbackScreen} />
      <Stack.Screen name="Places" getComponent={() => PlacesScreen} />
      <Stack.Screen name="About" getComponent={() => AboutScreen} />
      <Stack.Screen name="More" getComponent={() => MoreScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="SyncConflict" getComponent={() => SyncConflictScreen} />
      <Stack.Screen name="Pnr" getComponent={() => PnrScreen} />
      <Stack.Screen name="TrainDetail" getComponent={() => TrainDetailScreen} />
      <Stack.Screen name="Trains" getComponent={() => TrainsScreen} />
      <Stack.Screen name="WorldClock" getComponent={() => WorldClockScreen} />
    </Stack.Navigator>
  );
}
