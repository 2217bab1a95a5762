import { createStore, type StoreApi } from 'zustand';

import type { ThemePreference } from '@/domain/settings';
import type { DeviceSettings } from '@/platform';

export type DeviceValues = { timeZone: string; languageCodes: string[]; countryCode: string; uses24HourClock: boolean };

export type FakeDeviceSettings = DeviceSettings & {
  /** Mutable. The app reads a change at the clock's next tick. */
  values: DeviceValues;
  nativeTheme: StoreApi<ThemePreference>;
  systemSettingsOpenCount: number;
};

const DEFAULT_VALUES: DeviceValues = {
  timeZone: 'Asia/Kolkata',
  languageCodes: ['en'],
  countryCode: 'IN',
  uses24HourClock: false,
};

export function createFakeDeviceSettings(overrides: Partial<DeviceValues> = {}): FakeDeviceSettings {
  const values = { ...DEFAULT_VALUES, ...overrides };
  const nativeTheme = createStore<ThemePreference>(() => 'system');
  const device: FakeDeviceSettings = {
    values,
    nativeTheme,
    systemSettingsOpenCount: 0,
    getTimeZone: () => values.timeZone,
    getLanguageCodes: () => values.languageCodes,
    getCountryCode: () => values.countryCode,
    uses24HourClock: () => values.uses24HourClock,
    setNativeTheme: nativeTheme.setState,
    openSystemSettings: () => {
      device.systemSettingsOpenCount += 1;
      return Promise.resolve();
    },
  };
  return device;
}
