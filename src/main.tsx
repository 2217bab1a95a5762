// Hermes has no `crypto`, which uuid needs.
import 'react-native-get-random-values';

import { BACKEND_URL, GOOGLE_ANDROID_CLIENT_ID, GOOGLE_IOS_CLIENT_ID } from '@env';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import { AndroidTimePicker } from '@/app/time-picker/AndroidTimePicker';
import { IosTimePicker } from '@/app/time-picker/IosTimePicker';
import type { Services } from '@/platform';
import { resolveBackendUrl } from '@/platform/native/backend-url';
import { createSystemClock } from '@/platform/native/clock';
import { createNativeConnectivity } from '@/platform/native/connectivity';
import { nativeDeviceSettings } from '@/platform/native/device-settings';
import { createNativeGoogleAuth } from '@/platform/native/google-auth';
import { nativeLocation } from '@/platform/native/location';
import { createNativeNotifier } from '@/platform/native/notifier';
import { nativeShareSheet } from '@/platform/native/share-sheet';

import { version } from '../package.json';

const isAndroid = Platform.OS === 'android';
const googleClientId = isAndroid ? GOOGLE_ANDROID_CLIENT_ID : GOOGLE_IOS_CLIENT_ID;

const services: Services = {
  storage: createAsyncStorage('udaya'),
  clock: createSystemClock(),
  connectivity: createNativeConnectivity(),
  device: nativeDeviceSettings,
  location: nativeLocation,
  notifier: createNativeNotifier(),
  googleAuth: googleClientId ? createNativeGoogleAuth(googleClientId) : null,
  shareSheet: nativeShareSheet,
  TimePicker: isAndroid ? AndroidTimePicker : IosTimePicker,
  appVersion: version,
  backendUrl: resolveBackendUrl(BACKEND_URL, __DEV__),
  googleCalendarUrl: 'https://www.googleapis.com/calendar/v3',
};

export function Main(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}
