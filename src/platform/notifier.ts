import type { Instant, IsoDate } from '@/domain/time';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** `date` is the day that opens when the user taps the notification. */
export type LocalNotification = { id: string; title: string; body: string; fireAt: Instant; date: IsoDate };

export type Notifier = {
  scheduleNotification: (notification: LocalNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  listScheduledIds: () => Promise<string[]>;
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
};
