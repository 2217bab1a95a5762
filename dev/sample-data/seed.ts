import type { Settings } from '@/domain/settings';
import type { Instant } from '@/domain/time';
import { loadStores, type Stores } from '@/stores/load-stores';
import type { StandIns } from '@dev/stand-ins';

/** Writes data through the app's own stores, before the app starts. */
export type Seed = (stores: Stores, now: Instant) => Promise<unknown>;

export async function applySeeds(standIns: StandIns, seeds: readonly Seed[]): Promise<void> {
  const stores = await loadStores(standIns);
  for (const seed of seeds) await seed(stores, standIns.clock.getNow());
}

export function seedSettings(changes: Partial<Settings>): Seed {
  return ({ settings }) => settings.getState().updateValue((current) => ({ ...current, ...changes }));
}
