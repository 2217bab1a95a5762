import pLimit from 'p-limit';

import type { EventQueries } from '@/domain/events';
import { reconcileReminders, type Reminder } from '@/domain/reminders';
import type { LocalNotification, NotificationPermission, Services } from '@/platform';

type ReminderSource = {
  events: Pick<EventQueries, 'listEvents'>;
  timeZone: string;
  buildNotification: (reminder: Reminder) => LocalNotification;
};

type ReminderScheduler = {
  /** Makes the system's notifications match `source`. Calls run one at a time, and each retries earlier failures. */
  updateNotifications: (source: ReminderSource) => Promise<void>;
};

/** Like `Promise.all`, but rejects only after every call has settled, so that no call outlives its update. */
async function settleCalls(calls: Promise<void>[]): Promise<void> {
  await Promise.allSettled(calls);
  await Promise.all(calls);
}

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

  async function scheduleReminders(reminders: Reminder[], source: ReminderSource): Promise<void> {
    if (reminders.length === 0 || (await resolvePermission()) !== 'granted') return;
    const notifications = reminders.map(source.buildNotification);
    await settleCalls(notifications.map((notification) => scheduleIfChanged(notification, source.timeZone)));
  }

  async function updateNotifications(source: ReminderSource): Promise<void> {
    const { events, timeZone } = source;
    const scheduledIds = await notifier.listScheduledIds();
    for (const id of signaturesById.keys()) {
      if (!scheduledIds.includes(id)) signaturesById.delete(id);
    }

    const plan = reconcileReminders({ events: events.listEvents(), scheduledIds, now: clock.getNow(), timeZone });
    try {
      await settleCalls(plan.obsoleteIds.map((id) => notifier.cancelNotification(id)));
    } finally {
      await scheduleReminders(plan.upcomingReminders, source);
    }
  }

  return { updateNotifications: (source) => runExclusively(updateNotifications, source) };
}
