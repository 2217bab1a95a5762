import { Appearance, Linking } from 'react-native';
import { getCountry, getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';

import { MINUTE_MS } from '@/domain/time';
import type { DeviceSettings } from '@/platform';

import { resolveDeviceTimeZone } from './device-time-zone';

export const nativeDeviceSettings: DeviceSettings = {
  getTimeZone: () => resolveDeviceTimeZone(getTimeZone(), Date.now(), -new Date().getTimezoneOffset() * MINUTE_MS),
  getLanguageCodes: () => getLocales().map((locale) => locale.languageCode),
  getCountryCode: getCountry,
  uses24HourClock,
  setNativeTheme: (preference) => Appearance.setColorScheme(preference === 'system' ? 'auto' : preference),
  openSystemSettings: () => Linking.openSettings(),
};
