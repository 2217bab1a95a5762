// The only importer of Notifee, which is no longer maintained. Its successor is react-native-notify-kit.
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { isSupportedDate } from '@/domain/time';
import type { LocalNotification, NotificationPermission, Notifier } from '@/platform';
import { createTapEmitter } from '@/platform/tap-emitter';

const CHANNEL_ID = 'reminders';

/** On Android the library parses the title and the body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

/** Without the permission for exact alarms, the library accepts an exact trigger and then schedules nothing. */
async function selectAlarmType(): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

async function scheduleNotification({ id, title, body, fireAt, date, channelName }: LocalNotification): Promise<void> {
  // Creating an existing channel renames it and keeps the user's settings.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.createTriggerNotification(
    {
      id,
      title: escapeText(title),
      body: escapeText(body),
      data: { date },
      android: {
        channelId: CHANNEL_ID,
        category: AndroidCategory.EVENT,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    { type: TriggerType.TIMESTAMP, timestamp: fireAt, alarmManager: { type: await selectAlarmType() } },
  );
}

/** Android has no undetermined status: it reports `DENIED` until the user accepts the prompt. */
async function resolvePermission({ authorizationStatus }: NotificationSettings): Promise<NotificationPermission> {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus === AuthorizationStatus.DENIED) return 'denied';
  return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
}

/** Call this once while the bundle loads, because Android runs the background handler without rendering the app. */
export function createNativeNotifier(): Notifier {
  const { emitTap, subscribeToTaps } = createTapEmitter();

  function handleTap(notification: Notification | undefined): void {
    const date = notification?.data?.date;
    if (typeof date === 'string' && isSupportedDate(date)) emitTap(date);
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) handleTap(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));
  // iOS reports the tap that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then((initial) => handleTap(initial?.notification));
  }

  return {
    scheduleNotification,
    cancelNotification: (id) => notifee.cancelTriggerNotification(id),
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    getPermission: async () => resolvePermission(await notifee.getNotificationSettings()),
    requestPermission: async () => resolvePermission(await notifee.requestPermission()),
    subscribeToTaps,
  };
}
