import { useDeferredValue, useMemo } from 'react';

import { listStarBirthdays } from '@/domain/birth-star';
import { addDays, type IsoDate } from '@/domain/time';
import { useActivePlace } from '@/features/places';
import { useAppNavigation } from '@/shared/navigation';
import type { CalendarEntry } from '@/shared/ui';
import { useCalendarTradition } from '@/stores';

import { useBirthFormatters } from './use-birth-formatters';
import { useProfiles } from './use-profiles';

/** Returns the star birthdays of the saved profiles. They follow in a deferred render, so the grid does not wait. */
export function useStarBirthdayEntries(firstDate: IsoDate, dayCount: number): CalendarEntry[] {
  const formatters = useBirthFormatters();
  const navigation = useAppNavigation();
  const profiles = useDeferredValue(useProfiles(), []);
  const place = useActivePlace();
  const tradition = useCalendarTradition();

  return useMemo(() => {
    if (place === null) return [];
    const range = { firstDate, lastDate: addDays(firstDate, dayCount - 1) };
    return profiles.flatMap((profile) =>
      listStarBirthdays(profile, range, { place, tradition }).map(({ date, rule }): CalendarEntry => ({
        id: profile.id,
        kind: 'starBirthday',
        date,
        title: formatters.formatBirthdayTitle(profile),
        summary: formatters.getNakshatraName(profile.nakshatraIndex),
        description: formatters.formatBirthdayBasis(profile, rule),
        onPress: () => navigation.navigate('BirthStarResult', { birth: profile, profileId: profile.id }),
      })),
    );
  }, [dayCount, firstDate, formatters, navigation, place, profiles, tradition]);
}
