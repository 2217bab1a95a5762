import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** Screens draw their own headers. The iOS back swipe starts only at the edge, so it does not compete with a pager. */
export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false, fullScreenGestureEnabled: false };
