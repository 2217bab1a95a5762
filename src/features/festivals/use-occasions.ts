import { useDeferredValue, useMemo } from 'react';

import { findOccasions, type Occasion } from '@/domain/almanac/regional';
import type { NamedLocation } from '@/domain/places';
import { addDays, type IsoDate } from '@/domain/time';
import { useActivePlace } from '@/features/places';
import { useCalendarTradition, useSetting } from '@/stores';

type PlaceOccasions = { place: NamedLocation; occasions: Occasion[] };

/**
 * Returns the user's festivals and observances, or `null` without a place. They are computed in a deferred
 * render, so the first render also returns `null` and the calendar draws without waiting.
 */
export function useOccasions(firstDate: IsoDate, dayCount: number): PlaceOccasions | null {
  const place = useActivePlace();
  const tradition = useCalendarTradition();
  const observanceKinds = useSetting('enabledObservances');
  const ekadashiRule = useSetting('ekadashiRule');

  const currentQuery = useMemo(() => {
    const range = { firstDate, lastDate: addDays(firstDate, dayCount - 1) };
    return place && { range, place, options: { tradition, observanceKinds, ekadashiRule } };
  }, [firstDate, dayCount, place, tradition, observanceKinds, ekadashiRule]);
  const query = useDeferredValue(currentQuery, null);

  return useMemo(
    () => query && { place: query.place, occasions: findOccasions(query.range, query.place, query.options) },
    [query],
  );
}
