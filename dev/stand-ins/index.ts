import type { Services } from '@/platform';
import { createFakeGoogle, type FakeGoogle } from '@dev/google';

import packageJson from '../../package.json';
import { createFakeClock, type FakeClock } from './clock';
import { createFakeConnectivity, type FakeConnectivity } from './connectivity';
import { createFakeDeviceSettings, type FakeDeviceSettings } from './device-settings';
import { createFakeLocation, type FakeLocation } from './location';
import { createFakeNotifier, type FakeNotifier } from './notifier';
import { createFakeShareSheet, type FakeShareSheet } from './share-sheet';
import { createMemoryStorage, type MemoryStorage } from './storage';

/** Every service except the time picker, which needs a renderer, with the controls that tests and the preview use. */
export type StandIns = Omit<Services, 'TimePicker'> & {
  storage: MemoryStorage;
  clock: FakeClock;
  connectivity: FakeConnectivity;
  device: FakeDeviceSettings;
  location: FakeLocation;
  notifier: FakeNotifier;
  shareSheet: FakeShareSheet;
  google: FakeGoogle;
};

/** The time in tests and screenshots: Thursday 14 January 2027, 9:41 AM in India. */
export const DEFAULT_NOW = '2027-01-14T09:41:00+05:30';

export const TEST_BACKEND_URL = 'https://backend.test';

export function createStandIns(overrides: Partial<StandIns> = {}): StandIns {
  const google = overrides.google ?? createFakeGoogle();
  return {
    storage: createMemoryStorage(),
    clock: createFakeClock(Date.parse(DEFAULT_NOW)),
    connectivity: createFakeConnectivity(),
    device: createFakeDeviceSettings(),
    location: createFakeLocation(),
    notifier: createFakeNotifier(),
    shareSheet: createFakeShareSheet(),
    google,
    googleAuth: google.auth,
    googleCalendarUrl: google.url,
    backendUrl: TEST_BACKEND_URL,
    appVersion: packageJson.version,
    ...overrides,
  };
}
