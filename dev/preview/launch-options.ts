import type { StandIns } from '@dev/stand-ins';
import type { DeviceValues } from '@dev/stand-ins/device-settings';

/** The localStorage key that holds the app's storage, as one JSON object. */
export const APP_STORAGE_KEY = 'udaya-storage';

/** Set by a Playwright script before the page loads. The clock then stands still at `now`. */
export type LaunchOptions = { now: number; device: DeviceValues; fontScale: number; isSyncConfigured: boolean };

declare global {
  interface Window {
    launchOptions?: LaunchOptions;
    standIns: StandIns;
  }
}
