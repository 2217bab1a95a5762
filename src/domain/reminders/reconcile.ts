import type { CalendarEvent } from '@/domain/events';
import { DAY_MS, type Instant } from '@/domain/time';

import { getReminder, type Reminder } from './reminder';

/** iOS keeps 64 scheduled notifications and the Android library 50. */
const MAX_SCHEDULED_COUNT = 48;

/**
 * An inexact alarm can fire hours late. A notification that is still listed after this delay has lost its alarm,
 * which happens when Android force-stops the app, and would otherwise count against the limit forever.
 */
const MAX_DELIVERY_DELAY_MS = DAY_MS;

type ReconcileInput = {
  events: readonly CalendarEvent[];
  /** The ids of the notifications that the system has not delivered yet. */
  scheduledIds: readonly string[];
  now: Instant;
  timeZone: string;
};

type ReminderPlan = {
  /** The nearest future reminders that fit within MAX_SCHEDULED_COUNT, sorted by `fireAt`. */
  upcomingReminders: Reminder[];
  /** The scheduled notifications to cancel. One that is due but not yet delivered is not among them. */
  obsoleteIds: string[];
};

export function reconcileReminders({ events, scheduledIds, now, timeZone }: ReconcileInput): ReminderPlan {
  const reminders = events.map((event) => getReminder(event, timeZone)).filter((reminder) => reminder !== null);
  const undeliveredReminders = reminders.filter(
    ({ fireAt, notificationId }) =>
      fireAt <= now && now - fireAt <= MAX_DELIVERY_DELAY_MS && scheduledIds.includes(notificationId),
  );
  const upcomingReminders = reminders
    .filter(({ fireAt }) => fireAt > now)
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, Math.max(0, MAX_SCHEDULED_COUNT - undeliveredReminders.length));

  const validIds = new Set([...undeliveredReminders, ...upcomingReminders].map(({ notificationId }) => notificationId));
  return { upcomingReminders, obsoleteIds: scheduledIds.filter((id) => !validIds.has(id)) };
}
