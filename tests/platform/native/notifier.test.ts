// The library's JavaScript, with its validation, runs unmodified. Only its native module is replaced, so the enum
// values below are the documented numbers that cross that boundary.
const AUTHORIZATION = { notDetermined: -1, denied: 0, authorized: 1, provisional: 2 };
const ALARM_SETTING = { disabled: 0, enabled: 1 };
const ALARM_TYPE = { inexactWhileIdle: 1, exactWhileIdle: 3 };
const EVENT_TYPE = { dismissed: 0, press: 1, delivered: 3 };
const EVENT_NAME = 'app.notifee.notification-event';

const NOTIFICATION = {
  id: 'reminder-1',
  title: 'Dentist',
  body: '10:00 – 10:45 AM',
  fireAt: Date.parse('2100-01-15T04:00Z'),
  date: '2100-01-15',
  channelName: 'Reminders',
};

function buildSettings({ authorizationStatus = AUTHORIZATION.authorized, alarm = ALARM_SETTING.enabled } = {}) {
  return { authorizationStatus, android: { alarm } };
}

function buildLibraryEvent(type, data = { date: '2027-01-15' }) {
  return { type, detail: { notification: { id: 'reminder-1', data } } };
}

async function loadNotifier(platform, overrides = {}) {
  jest.resetModules();
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } = jest.requireActual('react-native');
  const nativeModule = {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    cancelTriggerNotification: jest.fn(async () => {}),
    getInitialNotification: async () => null,
    getNotificationSettings: async () => buildSettings(),
    isChannelBlocked: async () => false,
    ...overrides,
  };
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;
  const headlessTasks = new Map();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, getTask) => headlessTasks.set(name, getTask));

  const { createNativeNotifier } = await import('@/platform/native/notifier');
  return {
    notifier: createNativeNotifier(),
    nativeModule,
    emitForegroundEvent: (event) => DeviceEventEmitter.emit(EVENT_NAME, event),
    emitBackgroundEvent: (event) => headlessTasks.get(EVENT_NAME)()(event),
  };
}

function recordTaps(notifier) {
  const dates = [];
  notifier.subscribeToTaps((date) => dates.push(date));
  return dates;
}

describe('scheduleNotification', () => {
  async function getNativeRequest(platform, notification, overrides) {
    const { notifier, nativeModule } = await loadNotifier(platform, overrides);
    await notifier.scheduleNotification(notification);
    const [content, trigger] = nativeModule.createTriggerNotification.mock.calls[0];
    return { content, trigger, channel: nativeModule.createChannel.mock.calls[0]?.[0] };
  }

  it('posts to a named, high-importance channel on Android', async () => {
    const { channel, content } = await getNativeRequest('android', NOTIFICATION);
    expect(channel).toMatchObject({ id: content.android.channelId, name: 'Reminders', importance: 4 });
  });

  it('uses the notification icon and launches the app on Android', async () => {
    const { content } = await getNativeRequest('android', NOTIFICATION);
    expect(content.android).toMatchObject({ smallIcon: 'ic_notification', pressAction: { launchActivity: 'default' } });
  });

  it.each(['android', 'ios'])('passes the text, the date and fireAt on %s', async (platform) => {
    const { content, trigger } = await getNativeRequest(platform, NOTIFICATION);
    expect(content).toMatchObject({ title: 'Dentist', body: '10:00 – 10:45 AM', data: { date: '2100-01-15' } });
    expect(trigger.timestamp).toBe(NOTIFICATION.fireAt);
  });

  it.each([
    ['enabled', 'exactWhileIdle'],
    ['disabled', 'inexactWhileIdle'],
  ])('with exact alarms %s, sets an %s alarm', async (setting, expectedType) => {
    const getNotificationSettings = async () => buildSettings({ alarm: ALARM_SETTING[setting] });
    const { trigger } = await getNativeRequest('android', NOTIFICATION, { getNotificationSettings });
    expect(trigger.alarmManager.type).toBe(ALARM_TYPE[expectedType]);
  });

  it.each([
    ['android', 'R&amp;D &lt;b>'],
    ['ios', 'R&D <b>'],
  ])('keeps markup in a title as text on %s', async (platform, expectedTitle) => {
    const { content } = await getNativeRequest(platform, { ...NOTIFICATION, title: 'R&D <b>' });
    expect(content.title).toBe(expectedTitle);
  });

  it('rejects a fireAt in the past', async () => {
    const { notifier } = await loadNotifier('ios');
    await expect(notifier.scheduleNotification({ ...NOTIFICATION, fireAt: 0 })).rejects.toThrow('in the future');
  });
});

describe('scheduled notifications', () => {
  it('cancels only the trigger, not a delivered notification', async () => {
    const { notifier, nativeModule } = await loadNotifier('ios');
    await notifier.cancelNotification('reminder-1');
    expect(nativeModule.cancelTriggerNotification).toHaveBeenCalledWith('reminder-1');
  });

  it('lists the ids of the triggers', async () => {
    const { notifier } = await loadNotifier('android', { getTriggerNotificationIds: async () => ['reminder-1'] });
    expect(await notifier.listScheduledIds()).toEqual(['reminder-1']);
  });
});

describe('permission', () => {
  it.each([
    ['notDetermined', 'undetermined'],
    ['denied', 'denied'],
    ['authorized', 'granted'],
    ['provisional', 'granted'],
  ])('maps the status %s to %s', async (status, expectedPermission) => {
    const getNotificationSettings = async () => buildSettings({ authorizationStatus: AUTHORIZATION[status] });
    const { notifier } = await loadNotifier('ios', { getNotificationSettings });
    expect(await notifier.getPermission()).toBe(expectedPermission);
  });

  it('is denied when the user blocked the channel', async () => {
    const { notifier } = await loadNotifier('android', { isChannelBlocked: async () => true });
    expect(await notifier.getPermission()).toBe('denied');
  });

  it('resolves a request to the answer to the prompt', async () => {
    const requestPermission = async () => buildSettings({ authorizationStatus: AUTHORIZATION.denied });
    const { notifier } = await loadNotifier('android', { requestPermission });
    expect(await notifier.requestPermission()).toBe('denied');
  });
});

describe('subscribeToTaps', () => {
  it('reports a tap in the foreground', async () => {
    const { notifier, emitForegroundEvent } = await loadNotifier('ios');
    const dates = recordTaps(notifier);
    emitForegroundEvent(buildLibraryEvent(EVENT_TYPE.press));
    expect(dates).toEqual(['2027-01-15']);
  });

  it('reports a tap in the background to the first later listener only', async () => {
    const { notifier, emitBackgroundEvent } = await loadNotifier('android');
    await emitBackgroundEvent(buildLibraryEvent(EVENT_TYPE.press));
    expect([recordTaps(notifier), recordTaps(notifier)]).toEqual([['2027-01-15'], []]);
  });

  it('reports the notification that launched the app on Android', async () => {
    const getInitialNotification = async () => buildLibraryEvent(EVENT_TYPE.press).detail;
    const { notifier } = await loadNotifier('android', { getInitialNotification });
    expect(await new Promise(notifier.subscribeToTaps)).toBe('2027-01-15');
  });

  it.each([
    ['a delivery', buildLibraryEvent(EVENT_TYPE.delivered)],
    ['a dismissal', buildLibraryEvent(EVENT_TYPE.dismissed)],
    ['a tap without a date', buildLibraryEvent(EVENT_TYPE.press, {})],
    ['a tap with an invalid date', buildLibraryEvent(EVENT_TYPE.press, { date: '2027-02-30' })],
  ])('ignores %s', async (_description, event) => {
    const { notifier, emitForegroundEvent } = await loadNotifier('ios');
    const dates = recordTaps(notifier);
    emitForegroundEvent(event);
    expect(dates).toEqual([]);
  });
});
