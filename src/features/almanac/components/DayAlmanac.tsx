import type { ReactElement } from 'react';

import { isSkippedDate } from '@/domain/almanac';
import type { IsoDate } from '@/domain/time';
import type { DayProps } from '@/features/almanac/day-props';
import { LocationBanner, PlacePrompt, useActivePlace } from '@/features/places';

import { LunarCard } from './LunarCard';
import { SkippedDateView } from './SkippedDateView';
import { SkyCard } from './SkyCard';

/** The almanac cards of the Day view. */
export function DayAlmanac({ date }: { date: IsoDate }): ReactElement {
  const place = useActivePlace();
  return (
    <>
      <LocationBanner />
      {place ? <AlmanacCards date={date} place={place} /> : <PlacePrompt size="full" />}
    </>
  );
}

function AlmanacCards({ date, place }: DayProps): ReactElement {
  if (isSkippedDate(date, place.timeZone)) return <SkippedDateView date={date} place={place} />;
  return (
    <>
      <SkyCard date={date} place={place} />
      <LunarCard date={date} place={place} />
    </>
  );
}
