import { Appearance, Linking } from 'react-native';
import { getLocales, getTimeZone } from 'react-native-localize';

import { nativeDeviceSettings } from '@/platform/native/device-settings';

jest.mock('react-native-localize', () => ({ getLocales: jest.fn(), getTimeZone: jest.fn() }));

afterEach(() => {
  jest.restoreAllMocks();
});

test('reads the zone again on each call', () => {
  jest.mocked(getTimeZone).mockReturnValueOnce('Asia/Kolkata').mockReturnValueOnce('Europe/London');
  expect(nativeDeviceSettings.getTimeZone()).toBe('Asia/Kolkata');
  expect(nativeDeviceSettings.getTimeZone()).toBe('Europe/London');
});

test("resolves an unknown zone id by the device's offset", () => {
  jest.mocked(getTimeZone).mockReturnValue('GMT+05:30');
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-330);
  expect(nativeDeviceSettings.getTimeZone()).toBe('Asia/Kolkata');
});

test('lists the language codes in order of preference', () => {
  jest.mocked(getLocales).mockReturnValue([
    { languageCode: 'ta', countryCode: 'IN', languageTag: 'ta-IN', isRTL: false },
    { languageCode: 'en', countryCode: 'IN', languageTag: 'en-IN', isRTL: false },
  ]);
  expect(nativeDeviceSettings.getLanguageCodes()).toEqual(['ta', 'en']);
});

test.each([
  ['system', 'auto'],
  ['light', 'light'],
  ['dark', 'dark'],
] as const)('sets the theme %s as the colour scheme %s', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
  nativeDeviceSettings.setNativeTheme(preference);
  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

test("opens the app's page in the system settings", async () => {
  await nativeDeviceSettings.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
