import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { createFakeGoogle } from '@dev/google';
import { EMPTY_GOOGLE_STATE } from '@dev/google/state';
import { createStandIns, type StandIns } from '@dev/stand-ins';
import { createFakeClock, type FakeClock } from '@dev/stand-ins/clock';
import { createFakeDeviceSettings, type DeviceValues } from '@dev/stand-ins/device-settings';
import { createMemoryStorage } from '@dev/stand-ins/storage';

import { APP_STORAGE_KEY } from './launch-options';

/** Returns a clock that runs at normal speed from the time that it was last set to. */
function createRunningClock(): FakeClock {
  const offsetStore = createStore(() => ({ offsetMs: 0 }));
  setInterval(() => offsetStore.setState({}), 1000);
  return {
    getNow: () => Date.now() + offsetStore.getState().offsetMs,
    setNow: (instant) => offsetStore.setState({ offsetMs: instant - Date.now() }),
    subscribe: offsetStore.subscribe,
  };
}

function readBrowserSettings(): Partial<DeviceValues> {
  return {
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    languageCodes: navigator.languages.map((languageTag) => languageTag.slice(0, 2)),
  };
}

export function createPreviewStandIns(): StandIns {
  const { launchOptions } = window;
  const storedEntries = JSON.parse(localStorage.getItem(APP_STORAGE_KEY) ?? '{}') as Record<string, string>;

  return createStandIns({
    storage: createMemoryStorage(storedEntries, (entries) =>
      localStorage.setItem(APP_STORAGE_KEY, JSON.stringify(Object.fromEntries(entries))),
    ),
    clock: launchOptions ? createFakeClock(launchOptions.now) : createRunningClock(),
    device: createFakeDeviceSettings(launchOptions?.device ?? readBrowserSettings()),
    google: createFakeGoogle(createStore(persist(() => EMPTY_GOOGLE_STATE, { name: 'udaya-google' }))),
    backendUrl: `${location.origin}/api`,
    ...(launchOptions?.isSyncConfigured === false && { googleAuth: null }),
  });
}
