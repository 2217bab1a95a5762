import { useMemo } from 'react';
import { useStore } from 'zustand';

import { type BirthStarProfile, sortProfiles } from '@/domain/birth-star';
import { useStores } from '@/stores';

/** Returns the saved profiles, ordered by label. */
export function useProfiles(): BirthStarProfile[] {
  const records = useStore(useStores().birthStarProfiles, (state) => state.records);
  return useMemo(() => sortProfiles(records), [records]);
}

/** Returns `null` without a `profileId`, and after that profile is deleted. */
export function useProfile(profileId: string | undefined): BirthStarProfile | null {
  return useStore(useStores().birthStarProfiles, (state) => state.records.find(({ id }) => id === profileId) ?? null);
}

/** Returns a function that inserts or replaces a profile and rejects when the write fails. */
export function useSaveProfile(): (profile: BirthStarProfile) => Promise<void> {
  const { birthStarProfiles } = useStores();
  return (profile) => birthStarProfiles.getState().saveRecords([profile]);
}
