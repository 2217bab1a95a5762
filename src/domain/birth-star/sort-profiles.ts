import { normalizeSearchText } from '@/domain/text';

import type { BirthStarProfile } from './profile';

/** Returns `profiles` ordered by label, ignoring case and diacritics, and then by birth date. */
export function sortProfiles(profiles: readonly BirthStarProfile[]): BirthStarProfile[] {
  return profiles
    .map((profile) => ({
      profile,
      sortKey: `${normalizeSearchText(profile.label)} ${profile.birthDate} ${profile.id}`,
    }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ profile }) => profile);
}
