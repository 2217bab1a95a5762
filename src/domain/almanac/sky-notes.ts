import type { GeoLocation } from '@/domain/places';
import { getCivilDay, type IsoDate } from '@/domain/time';

import { cacheByDay } from './day-cache';
import { computeSkyPosition, SKY_BODIES, type SkyBody } from './ephemeris';
import { getEventBody, isRise, type SkyEvent, type SkyEventTime } from './horizon';
import { findNextSkyEvent, getLocalNoon } from './rise-set';
import { listSkyEvents } from './sky-events';

/** The event that each kind of note announces. */
const ANNOUNCED_EVENTS = {
  noSunrise: 'sunrise',
  noSunset: 'sunset',
  polarDay: 'sunset',
  polarNight: 'sunrise',
  sunsetAfterMidnight: 'sunset',
  noMoonrise: 'moonrise',
  noMoonset: 'moonset',
  moonAlwaysUp: 'moonset',
  moonAlwaysDown: 'moonrise',
} satisfies Record<string, SkyEvent>;

export type SkyNoteKind = keyof typeof ANNOUNCED_EVENTS;

/** Explains why a civil day lacks an event, and gives the next occurrence of that event. */
export type SkyNote = SkyEventTime & { kind: SkyNoteKind };

const NOTE_KINDS = {
  sun: { noRise: 'noSunrise', noSet: 'noSunset', alwaysUp: 'polarDay', alwaysDown: 'polarNight' },
  moon: { noRise: 'noMoonrise', noSet: 'noMoonset', alwaysUp: 'moonAlwaysUp', alwaysDown: 'moonAlwaysDown' },
} as const;

function isUpAtNoon(body: SkyBody, date: IsoDate, place: GeoLocation): boolean {
  return computeSkyPosition(body, getLocalNoon(date, place), place).altitude > 0;
}

function selectNoteKind(body: SkyBody, date: IsoDate, place: GeoLocation): SkyNoteKind | null {
  const kinds = NOTE_KINDS[body];
  const events = listSkyEvents(date, place)
    .map(({ event }) => event)
    .filter((event) => getEventBody(event) === body);
  if (events.length === 0) return isUpAtNoon(body, date, place) ? kinds.alwaysUp : kinds.alwaysDown;
  if (!events.some(isRise)) return kinds.noRise;
  if (events.every(isRise)) return kinds.noSet;
  return events[events.length - 1] === 'sunrise' ? 'sunsetAfterMidnight' : null;
}

export const listSkyNotes = cacheByDay((date, place): readonly SkyNote[] =>
  SKY_BODIES.flatMap((body) => {
    const kind = selectNoteKind(body, date, place);
    if (kind === null) return [];
    const event = ANNOUNCED_EVENTS[kind];
    return { kind, event, instant: findNextSkyEvent(event, getCivilDay(date, place.timeZone).end, place) };
  }),
);
