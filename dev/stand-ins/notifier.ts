import { createStore, type StoreApi } from 'zustand';

import type { Instant } from '@/domain/time';
import type { LocalNotification, NotificationPermission, Notifier } from '@/platform';
import { createTapEmitter } from '@/platform/tap-emitter';

/** The lower of the two platform limits: iOS keeps 64 scheduled notifications and the Android library 50. */
const MAX_SCHEDULED_COUNT = 50;

export type FakeNotifierState = {
  permission: NotificationPermission;
  /** The answer that the user gives to the permission prompt. */
  promptResult: 'granted' | 'denied';
  /** Sorted by `fireAt`. */
  scheduled: LocalNotification[];
  delivered: LocalNotification[];
};

export type FakeNotifier = Notifier & {
  store: StoreApi<FakeNotifierState>;
  /** Changes the permission as the system settings do. The app reads it when it returns to the foreground. */
  setPermission: (permission: NotificationPermission) => void;
  /** Fires one scheduled notification. Without the permission it is dropped, not delivered. */
  fireNotification: (id: string) => void;
  fireDueNotifications: (now: Instant) => void;
  /** Taps one delivered notification. */
  tapNotification: (id: string) => void;
};

function getNotification(notifications: LocalNotification[], id: string): LocalNotification {
  const notification = notifications.find((candidate) => candidate.id === id);
  if (notification === undefined) throw new Error(`no notification has id ${id}`);
  return notification;
}

function omitNotification(notifications: LocalNotification[], id: string): LocalNotification[] {
  return notifications.filter((notification) => notification.id !== id);
}

export function createFakeNotifier(initialState: Partial<FakeNotifierState> = {}): FakeNotifier {
  const { emitTap, subscribeToTaps } = createTapEmitter();
  const store = createStore<FakeNotifierState>(() => ({
    permission: 'undetermined',
    promptResult: 'granted',
    scheduled: [],
    delivered: [],
    ...initialState,
  }));

  function scheduleNotification(notification: LocalNotification): Promise<void> {
    const scheduled = [...omitNotification(store.getState().scheduled, notification.id), notification];
    if (scheduled.length > MAX_SCHEDULED_COUNT) {
      return Promise.reject(new Error(`at most ${MAX_SCHEDULED_COUNT} notifications can be scheduled`));
    }
    store.setState({ scheduled: scheduled.sort((first, second) => first.fireAt - second.fireAt) });
    return Promise.resolve();
  }

  function requestPermission(): Promise<NotificationPermission> {
    const { permission, promptResult } = store.getState();
    if (permission === 'undetermined') store.setState({ permission: promptResult });
    return Promise.resolve(store.getState().permission);
  }

  function fireNotification(id: string): void {
    const { permission, scheduled, delivered } = store.getState();
    const notification = getNotification(scheduled, id);
    store.setState({
      scheduled: omitNotification(scheduled, id),
      delivered: permission === 'granted' ? [...omitNotification(delivered, id), notification] : delivered,
    });
  }

  function fireDueNotifications(now: Instant): void {
    const dueNotifications = store.getState().scheduled.filter(({ fireAt }) => fireAt <= now);
    dueNotifications.forEach(({ id }) => fireNotification(id));
  }

  function tapNotification(id: string): void {
    const { delivered } = store.getState();
    const { date } = getNotification(delivered, id);
    store.setState({ delivered: omitNotification(delivered, id) });
    emitTap(date);
  }

  return {
    store,
    scheduleNotification,
    cancelNotification: (id) =>
      Promise.resolve(store.setState(({ scheduled }) => ({ scheduled: omitNotification(scheduled, id) }))),
    listScheduledIds: () => Promise.resolve(store.getState().scheduled.map(({ id }) => id)),
    getPermission: () => Promise.resolve(store.getState().permission),
    requestPermission,
    subscribeToTaps,
    setPermission: (permission) => store.setState({ permission }),
    fireNotification,
    fireDueNotifications,
    tapNotification,
  };
}
