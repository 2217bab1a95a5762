import type { ComponentType } from 'react';

import type { ThemePreference } from '@/domain/settings';
import type { Instant, LocalTime } from '@/domain/time';

import type { GoogleAuth } from './google-auth';
import type { LocationService } from './location';
import type { Notifier } from './notifier';

export type KeyValueStorage = {
  getAllKeys: () => Promise<string[]>;
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
  /** Writes all of `entries` or none of them. */
  setMany: (entries: Record<string, string>) => Promise<void>;
  removeMany: (keys: string[]) => Promise<void>;
};

export type Clock = {
  getNow: () => Instant;
  /** Calls `listener` at the start of each minute and on return to the foreground. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
};

export type Connectivity = {
  isOnline: () => boolean;
  /** Calls `listener` on each change. Returns the unsubscribe function. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
};

export type DeviceSettings = {
  getTimeZone: () => string;
  /** Returns ISO 639-1 codes in the user's order of preference. */
  getLanguageCodes: () => string[];
  getCountryCode: () => string;
  uses24HourClock: () => boolean;
  /** Sets the theme of what the system draws for the app: pickers, the keyboard and the navigation bar. */
  setNativeTheme: (preference: ThemePreference) => void;
  openSystemSettings: () => Promise<void>;
};

export type ShareSheet = {
  shareText: (text: string) => Promise<void>;
};

/** The picker is open while it is mounted. */
export type TimePickerProps = {
  title: string;
  initialTime: LocalTime;
  onApply: (time: LocalTime) => void;
  /** Called on cancellation and after `onApply`. The owner then unmounts the picker. */
  onClose: () => void;
};

/** Everything that differs between a phone, the browser preview and a test. */
export type Services = {
  storage: KeyValueStorage;
  clock: Clock;
  connectivity: Connectivity;
  device: DeviceSettings;
  location: LocationService;
  notifier: Notifier;
  /** `null` in a build without Google client ids. */
  googleAuth: GoogleAuth | null;
  shareSheet: ShareSheet;
  TimePicker: ComponentType<TimePickerProps>;
  appVersion: string;
  backendUrl: string;
  googleCalendarUrl: string;
};
