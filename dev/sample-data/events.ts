import { type CalendarEvent, type EventSchedule, NO_SYNC_LINK, type ReminderMinutes } from '@/domain/events';
import { addDays, type Instant, type LocalTime, MINUTE_MS, toInstant, toLocalDate } from '@/domain/time';

import { CHENNAI } from './places';
import type { Seed } from './seed';

type Sample = EventSchedule & { title: string; notes?: string; reminderMinutes?: ReminderMinutes };

export function seedEvents(savedEvents: readonly CalendarEvent[]): Seed {
  return ({ events }) => events.getState().runTransaction(() => ({ savedEvents }));
}

function listSamples(now: Instant): Sample[] {
  const today = toLocalDate(now, CHENNAI.timeZone);

  function buildTimed(dayOffset: number, time: LocalTime, durationMinutes: number): EventSchedule {
    const start = toInstant(`${addDays(today, dayOffset)}T${time}`, CHENNAI.timeZone);
    return { allDay: false, start, end: start + durationMinutes * MINUTE_MS };
  }

  function buildAllDay(firstDayOffset: number, lastDayOffset: number): EventSchedule {
    return { allDay: true, start: addDays(today, firstDayOffset), end: addDays(today, lastDayOffset) };
  }

  return [
    { title: 'Dentist', ...buildTimed(0, '10:00', 45), reminderMinutes: 10, notes: 'Dr. Rao, Adyar. Take the X-ray.' },
    { title: 'Parents’ meeting', ...buildTimed(-8, '16:00', 60) },
    { title: 'Tooth X-ray', ...buildTimed(-30, '11:30', 30), notes: 'Collect the report for the dentist.' },
    { title: 'Train to Madurai', ...buildTimed(7, '21:40', 470), reminderMinutes: 60, notes: 'From Egmore, coach B2.' },
    { title: 'Kavya’s wedding', ...buildAllDay(9, 10), reminderMinutes: 1440 },
    { title: 'Music class', ...buildTimed(20, '17:30', 60) },
  ];
}

export const seedSampleEvents: Seed = (stores, now) => {
  const defaults = { ...NO_SYNC_LINK, notes: null, reminderMinutes: null, syncEnabled: false, isDeleted: false };
  const events = listSamples(now).map((sample, index) => ({
    ...defaults,
    ...sample,
    id: `sample-${index}`,
    updatedAt: now,
  }));
  return seedEvents(events)(stores, now);
};
