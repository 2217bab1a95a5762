import {
  DefaultTheme,
  NavigationContainer,
  type NavigatorScreenParams,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useCallback, useState } from 'react';

import type { IsoDate } from '@/domain/time';
import { EventEditorScreen, ReminderScheduler } from '@/features/events';
import { FirstLaunchSheet, useLocationRefresh } from '@/features/places';
import type { RouteParams } from '@/shared/navigation';
import { ANIMATION_MS, useColors } from '@/shared/theme';

import { STACK_OPTIONS } from './stack-options';
import { TabNavigator } from './TabNavigator';

type RootParams = Pick<RouteParams, 'EventEditor'> & {
  Tabs: NavigatorScreenParams<{ calendar: NavigatorScreenParams<RouteParams> }> | undefined;
};

const Stack = createNativeStackNavigator<RootParams>();

export function RootNavigator(): ReactElement {
  const { background } = useColors();
  const navigationRef = useNavigationContainerRef<RootParams>();
  const [isReady, setIsReady] = useState(false);
  useLocationRefresh();

  const openDay = useCallback(
    (date: IsoDate) =>
      navigationRef.navigate(
        'Tabs',
        { screen: 'calendar', params: { screen: 'Day', params: { date }, initial: false } },
        { pop: true },
      ),
    [navigationRef],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="EventEditor"
          getComponent={() => EventEditorScreen}
          options={{ animation: 'slide_from_bottom', animationDuration: ANIMATION_MS }}
        />
      </Stack.Navigator>
      {isReady && <ReminderScheduler onOpenDay={openDay} />}
      <FirstLaunchSheet />
    </NavigationContainer>
  );
}
