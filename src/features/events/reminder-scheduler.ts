import pLimit from 'p-limit';

import type { EventQueries } from '@/domain/events';
import { reconcileReminders, type Reminder } from '@/domain/reminders';
import type { LocalNotification, NotificationPermission, Services } from '@/platform';

export type ReminderSource = {
  events: Pick<EventQueries, 'listEvents'>;
  timeZone: string;
  buildNotification: (reminder: Reminder) => LocalNotification;
};

export type ReminderScheduler = {
  /** Makes the system's notifications match `source`. Calls run one at a time, and each retries earlier failures. */
  updateNotifications: (source: ReminderSource) => Promise<void>;
};

export function createReminderScheduler({ notifier, clock }: Pick<Services, 'notifier' | 'clock'>): ReminderScheduler {
  const runExclusively = pLimit(1);
  // Not persisted, so each launch schedules everything again: Android drops the alarms of a force-stopped app,
  // while the library still lists their ids.
  const signaturesById = new Map<string, string>();

  /** Events that were restored from a backup can have reminders before the user was ever prompted. */
  async function resolvePermission(): Promise<NotificationPermission> {
    const permission = await notifier.getPermission();
    return permission === 'undetermined' ? notifier.requestPermission() : permission;
  }

  async function scheduleIfChanged(notification: LocalNotification, timeZone: string): Promise<void> {
    // On iOS the library stores `fireAt` as a wall-clock time, so a zone change invalidates every notification.
    const signature = JSON.stringify([notification, timeZone]);
    if (signaturesById.get(notification.id) === signature) return;
    await notifier.scheduleNotification(notification);
    signaturesById.set(notification.id, signature);
  }

  async function updateNotifications({ events, timeZone, buildNotification }: ReminderSource): Promise<void> {
    const scheduledIds = await notifier.listScheduledIds();
    for (const id of signaturesById.keys()) {
      if (!scheduledIds.includes(id)) signaturesById.delete(id);
    }

    const plan = reconcileReminders({ events: events.listEvents(), scheduledIds, now: clock.getNow(), timeZone });
    await Promise.all(plan.obsoleteIds.map((id) => notifier.cancelNotification(id)));
    if (plan.upcomingReminders.length === 0 || (await resolvePermission()) !== 'granted') return;
    await Promise.all(
      plan.upcomingReminders.map((reminder) => scheduleIfChanged(buildNotification(reminder), timeZone)),
    );
  }

  return { updateNotifications: (source) => runExclusively(updateNotifications, source) };
}
