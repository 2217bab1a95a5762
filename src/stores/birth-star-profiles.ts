import { type BirthStarProfile, birthStarProfileSchema } from '@/domain/birth-star';
import type { Services } from '@/platform';

import { loadRecordStore, type RecordStore } from './persistence';

export function loadBirthStarProfilesStore({
  storage,
}: Pick<Services, 'storage'>): Promise<RecordStore<BirthStarProfile>> {
  return loadRecordStore(storage, {
    name: 'birth-star-profiles',
    version: 1,
    schema: birthStarProfileSchema,
    getId: (profile) => profile.id,
  });
}
