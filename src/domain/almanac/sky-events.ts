import type { GeoLocation } from '@/domain/places';
import { getCivilDay, type Instant, toLocalDate } from '@/domain/time';

import { getNextCivilDate } from './civil-dates';
import { cacheByDay } from './day-cache';
import { SKY_BODIES } from './ephemeris';
import { generateSkyEvents, type SkyEventTime } from './horizon';

/** Returns every rise and set in the civil day of `date`, in order. At high latitudes one kind can occur twice. */
export const listSkyEvents = cacheByDay((date, place): readonly SkyEventTime[] => {
  const civilDay = getCivilDay(date, place.timeZone);
  const events = SKY_BODIES.flatMap((body) => [...generateSkyEvents(body, civilDay, place)]);
  return events.sort((first, second) => first.instant - second.instant);
});

/** Returns the first rise or set after `now` on the place's current or next date, or `null` when there is none. */
export function findUpcomingSkyEvent(now: Instant, place: GeoLocation): SkyEventTime | null {
  const today = toLocalDate(now, place.timeZone);
  for (const date of [today, getNextCivilDate(today, place.timeZone)]) {
    const upcomingEvent = listSkyEvents(date, place).find(({ instant }) => instant > now);
    if (upcomingEvent) return upcomingEvent;
  }
  return null;
}
