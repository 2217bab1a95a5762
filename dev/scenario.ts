import type { Locality } from '@/domain/places';
import type { Settings } from '@/domain/settings';

import { CHENNAI, seedDefaultPlace } from './sample-data/places';
import { applySeeds, type Seed, seedSettings } from './sample-data/seed';
import { createStandIns, DEFAULT_NOW, type StandIns } from './stand-ins';
import { createFakeClock } from './stand-ins/clock';
import { createFakeDeviceSettings, type DeviceValues } from './stand-ins/device-settings';

/** The state of a phone before the app starts. By default the user has finished first launch and picked Chennai. */
export type Scenario = {
  /** An ISO 8601 instant. */
  now?: string;
  device?: Partial<DeviceValues>;
  /** `false` is a build without Google client ids. */
  isSyncConfigured?: boolean;
  /** Leaves the storage empty, and ignores `place`, `settings` and `seeds`. */
  isFreshInstall?: boolean;
  place?: Locality | null;
  settings?: Partial<Settings>;
  seeds?: readonly Seed[];
};

export async function prepareScenario(scenario: Scenario): Promise<StandIns> {
  const { now = DEFAULT_NOW, device, isFreshInstall, place = CHENNAI, settings, seeds = [] } = scenario;
  const standIns = createStandIns({
    clock: createFakeClock(Date.parse(now)),
    device: createFakeDeviceSettings(device),
  });
  if (scenario.isSyncConfigured === false) standIns.googleAuth = null;
  if (isFreshInstall) return standIns;

  const placeSeeds = place === null ? [] : [seedDefaultPlace(place)];
  await applySeeds(standIns, [seedSettings({ isFirstLaunchComplete: true, ...settings }), ...placeSeeds, ...seeds]);
  return standIns;
}
