import { type BirthStarProfile, createTimedBirth, createUntimedBirth } from '@/domain/birth-star';

import { buildLocality, CHENNAI, EDISON } from './places';
import type { Seed } from './seed';

const MADURAI = buildLocality('Madurai', 9.92, 78.12, 'Asia/Kolkata');

export function seedProfiles(profiles: readonly BirthStarProfile[]): Seed {
  return ({ birthStarProfiles }) => birthStarProfiles.getState().saveRecords(profiles);
}

export const seedBirthStarProfiles = seedProfiles([
  { id: 'sample-meera', label: 'Meera', ...createTimedBirth(Date.parse('1990-08-15T05:30+05:30'), CHENNAI) },
  { id: 'sample-appa', label: 'Appa', ...createTimedBirth(Date.parse('1958-02-06T14:20+05:30'), MADURAI) },
  { id: 'sample-kavya', label: 'Kavya', ...createTimedBirth(Date.parse('2019-11-08T21:05-05:00'), EDISON) },
  {
    id: 'sample-paati',
    label: 'Paati',
    ...createUntimedBirth({ birthDate: '1938-03-08', place: MADURAI, nakshatraIndex: 3, moonSignIndex: null }),
  },
]);
