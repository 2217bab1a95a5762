import type { CalendarEvent, EventSchedule, ReminderMinutes } from '@/domain/events';
import { addDays, DAY_MS, type Instant, type LocalTime, MINUTE_MS, toInstant } from '@/domain/time';

/** The reminder of an all-day event counts back from this time on its first day. */
const ALL_DAY_START_TIME: LocalTime = '09:00';

/** A reminder is derived from its event. The system's list of scheduled notifications is its only stored state. */
export type Reminder = { event: CalendarEvent; fireAt: Instant; notificationId: string };

/** For an all-day event, whole days count on the calendar, so "1 day before" is 09:00 across a DST change too. */
export function computeFireAt(schedule: EventSchedule, reminderMinutes: ReminderMinutes, timeZone: string): Instant {
  const offsetMs = reminderMinutes * MINUTE_MS;
  if (!schedule.allDay) return schedule.start - offsetMs;
  const date = addDays(schedule.start, -Math.floor(offsetMs / DAY_MS));
  return toInstant(`${date}T${ALL_DAY_START_TIME}`, timeZone) - (offsetMs % DAY_MS);
}

/** `notificationId` changes when the event or its reminder is moved, but not when `timeZone` changes. */
export function getReminder(event: CalendarEvent, timeZone: string): Reminder | null {
  if (event.reminderMinutes === null) return null;
  return {
    event,
    fireAt: computeFireAt(event, event.reminderMinutes, timeZone),
    notificationId: `${event.id}/${event.start}/${event.reminderMinutes}`,
  };
}
