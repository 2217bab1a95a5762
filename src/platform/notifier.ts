import type { Instant, IsoDate } from '@/domain/time';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  fireAt: Instant;
  /** The day that opens when the user taps the notification. */
  date: IsoDate;
  /** The name under which Android's settings list the app's reminders. */
  channelName: string;
};

export type Notifier = {
  /** Replaces a scheduled notification that has the same id. */
  scheduleNotification: (notification: LocalNotification) => Promise<void>;
  /** Cancels a scheduled notification. One that was already delivered stays in the notification list. */
  cancelNotification: (id: string) => Promise<void>;
  /** Resolves to the ids of the notifications that are not delivered yet, overdue ones included. */
  listScheduledIds: () => Promise<string[]>;
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system prompt if the system still allows one, and resolves to the resulting permission. */
  requestPermission: () => Promise<NotificationPermission>;
  /**
   * Calls `listener` with the `date` of each tapped notification, including the one that launched the app. Returns
   * the unsubscribe function.
   */
  subscribeToTaps: (listener: (date: IsoDate) => void) => () => void;
};
