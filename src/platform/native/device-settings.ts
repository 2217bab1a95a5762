import { Appearance, Linking } from 'react-native';
import { getCountry, getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';

import type { DeviceSettings } from '@/platform';

export const nativeDeviceSettings: DeviceSettings = {
  getTimeZone,
  getLanguageCodes: () => getLocales().map((locale) => locale.languageCode),
  getCountryCode: getCountry,
  uses24HourClock,
  setNativeTheme: (preference) => Appearance.setColorScheme(preference === 'system' ? 'auto' : preference),
  openSystemSettings: () => Linking.openSettings(),
};
