import { useEffect, useState } from 'react';

import { findOccasions, type Occasion } from '@/domain/almanac/regional';
import type { NamedLocation } from '@/domain/places';
import { addDays, type IsoDate } from '@/domain/time';
import { useActivePlace } from '@/features/places';
import { useCalendarTradition, useSetting } from '@/stores';

type PlaceOccasions = { place: NamedLocation; occasions: Occasion[] };

/** Returns the user's festivals and observances, or `null` without a place and until they are first computed. */
export function useOccasions(firstDate: IsoDate, dayCount: number): PlaceOccasions | null {
  const place = useActivePlace();
  const tradition = useCalendarTradition();
  const observanceKinds = useSetting('enabledObservances');
  const ekadashiRule = useSetting('ekadashiRule');
  const [result, setResult] = useState<PlaceOccasions | null>(null);

  // A timer lets the page draw first. A deferred render would also make it wait for the pages beside it.
  useEffect(() => {
    const range = { firstDate, lastDate: addDays(firstDate, dayCount - 1) };
    const options = { tradition, observanceKinds, ekadashiRule };
    const timer = setTimeout(() => setResult(place && { place, occasions: findOccasions(range, place, options) }), 0);
    return () => clearTimeout(timer);
  }, [firstDate, dayCount, place, tradition, observanceKinds, ekadashiRule]);

  return result;
}
