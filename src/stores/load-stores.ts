import type { Services } from '@/platform';

import { loadBirthStarProfilesStore } from './birth-star-profiles';
import { loadClockCitiesStore } from './clock-cities';
import { loadEventsStore } from './events';
import { loadFeedbackStores } from './feedback';
import { loadPlacesStore } from './places';
import { loadResponseCacheStore } from './response-cache';
import { loadSettingsStore } from './settings';
import { loadSyncStore } from './sync';
import { loadTrainStores } from './trains';

const STORE_LOADERS = {
  birthStarProfiles: loadBirthStarProfilesStore,
  clockCities: loadClockCitiesStore,
  events: loadEventsStore,
  feedback: loadFeedbackStores,
  places: loadPlacesStore,
  responseCache: loadResponseCacheStore,
  settings: loadSettingsStore,
  sync: loadSyncStore,
  trains: loadTrainStores,
};

export type Stores = { [Name in keyof typeof STORE_LOADERS]: Awaited<ReturnType<(typeof STORE_LOADERS)[Name]>> };

/** Reads every store in parallel. Rejects when the storage cannot be read. */
export async function loadStores(services: Pick<Services, 'storage' | 'clock' | 'device'>): Promise<Stores> {
  const entries = Object.entries(STORE_LOADERS).map(async ([name, loadStore]) => [name, await loadStore(services)]);
  return Object.fromEntries(await Promise.all(entries)) as Stores;
}
