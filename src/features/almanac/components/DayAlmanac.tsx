import type { ReactElement } from 'react';

import { isSkippedDate } from '@/domain/almanac';
import type { IsoDate } from '@/domain/time';
import { LocationBanner, PlacePrompt, useActivePlace } from '@/features/places';

import { LunarCard } from './LunarCard';
import { SkippedDateView } from './SkippedDateView';
import { SkyCard } from './SkyCard';

/** The almanac cards of the Day view. */
export function DayAlmanac({ date }: { date: IsoDate }): ReactElement {
  const place = useActivePlace();
  if (place === null) return <PlacePrompt size="compact" />;
  if (isSkippedDate(date, place.timeZone)) return <SkippedDateView date={date} place={place} />;

  return (
    <>
      <LocationBanner />
      <SkyCard date={date} place={place} />
      <LunarCard date={date} place={place} />
    </>
  );
}
