import { setImmediate } from 'node:timers/promises';

import { listIntegers } from '@/domain/arrays';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { createReminderScheduler } from '@/features/events/reminder-scheduler';
import { createFakeClock } from '@dev/stand-ins/clock';
import { createFakeNotifier } from '@dev/stand-ins/notifier';
import { buildEvent } from '@tests/support/events';

const NOW = Date.parse('2027-01-14T09:41+05:30');
const EVENT = buildEvent({ reminderMinutes: 0 });
const OTHER_EVENT = { ...EVENT, id: 'event-2', title: 'Music class' };

function buildNotification({ event, fireAt, notificationId }) {
  return { id: notificationId, title: event.title, body: '', fireAt, date: '2027-01-15', channelName: 'Reminders' };
}

function createScheduler(notifier = createFakeNotifier({ permission: 'granted' })) {
  const clock = createFakeClock(NOW);
  const scheduler = createReminderScheduler({ notifier, clock });
  return {
    notifier,
    clock,
    scheduleSpy: jest.spyOn(notifier, 'scheduleNotification').mockClear(),
    listTitles: (listName) => notifier.store.getState()[listName].map(({ title }) => title),
    updateNotifications: (events, timeZone = 'Asia/Kolkata') =>
      scheduler.updateNotifications({ events: { listEvents: () => events }, timeZone, buildNotification }),
  };
}

describe('createReminderScheduler', () => {
  it('does not schedule an unchanged notification again', async () => {
    const { updateNotifications, scheduleSpy } = createScheduler();
    await updateNotifications([EVENT]);
    await updateNotifications([EVENT]);
    expect(scheduleSpy).toHaveBeenCalledTimes(1);
  });

  it('replaces a notification whose text changed', async () => {
    const { updateNotifications, listTitles } = createScheduler();
    await updateNotifications([EVENT]);
    await updateNotifications([{ ...EVENT, title: 'Orthodontist' }]);
    expect(listTitles('scheduled')).toEqual(['Orthodontist']);
  });

  it('schedules an unchanged notification again after a zone change', async () => {
    const { updateNotifications, scheduleSpy } = createScheduler();
    await updateNotifications([EVENT]);
    await updateNotifications([EVENT], 'Europe/London');
    expect(scheduleSpy).toHaveBeenCalledTimes(2);
  });

  it('schedules a listed notification again after a restart', async () => {
    const firstLaunch = createScheduler();
    await firstLaunch.updateNotifications([EVENT]);
    const secondLaunch = createScheduler(firstLaunch.notifier);
    await secondLaunch.updateNotifications([EVENT]);
    expect(secondLaunch.scheduleSpy).toHaveBeenCalledTimes(1);
  });

  it('restores a notification that the system dropped', async () => {
    const { updateNotifications, notifier, listTitles } = createScheduler();
    await updateNotifications([EVENT]);
    notifier.store.setState({ scheduled: [] });
    await updateNotifications([EVENT]);
    expect(listTitles('scheduled')).toEqual(['Dentist']);
  });

  it('lets a late alarm deliver its notification', async () => {
    const { updateNotifications, notifier, clock, listTitles } = createScheduler();
    await updateNotifications([EVENT]);
    clock.setNow(EVENT.start + 5 * MINUTE_MS);
    await updateNotifications([EVENT]);
    notifier.fireDueNotifications(clock.getNow());
    expect(listTitles('delivered')).toEqual(['Dentist']);
  });

  it('cancels the notification of a deleted event while the permission is denied', async () => {
    const { updateNotifications, notifier, listTitles } = createScheduler();
    await updateNotifications([EVENT]);
    notifier.setPermission('denied');
    await updateNotifications([]);
    expect(listTitles('scheduled')).toEqual([]);
  });

  it.each([
    ['prompts for the permission when a reminder is upcoming', [EVENT], 'granted'],
    ['does not prompt without a reminder', [buildEvent()], 'undetermined'],
  ])('%s', async (_title, events, expectedPermission) => {
    const { updateNotifications, notifier } = createScheduler(createFakeNotifier({ permission: 'undetermined' }));
    await updateNotifications(events);
    expect(await notifier.getPermission()).toBe(expectedPermission);
  });

  it('applies concurrent updates in call order', async () => {
    const { updateNotifications, listTitles } = createScheduler();
    await Promise.all([updateNotifications([EVENT]), updateNotifications([])]);
    expect(listTitles('scheduled')).toEqual([]);
  });

  it('retries a notification that the system refused', async () => {
    const { updateNotifications, scheduleSpy, listTitles } = createScheduler();
    scheduleSpy.mockRejectedValueOnce(new Error('alarm refused'));
    await expect(updateNotifications([EVENT])).rejects.toThrow('alarm refused');
    await updateNotifications([EVENT]);
    expect(listTitles('scheduled')).toEqual(['Dentist']);
  });

  it('schedules a new notification when a cancellation fails', async () => {
    const { updateNotifications, notifier, listTitles } = createScheduler();
    await updateNotifications([EVENT]);
    jest.spyOn(notifier, 'cancelNotification').mockRejectedValue(new Error('cancel refused'));
    await expect(updateNotifications([OTHER_EVENT])).rejects.toThrow('cancel refused');
    expect(listTitles('scheduled')).toContain('Music class');
  });

  it('cancels a notification whose call was still running when another call failed', async () => {
    const notifier = createFakeNotifier({ permission: 'granted' });
    const { scheduleNotification } = notifier;
    const { updateNotifications, scheduleSpy, listTitles } = createScheduler(notifier);
    scheduleSpy
      .mockRejectedValueOnce(new Error('alarm refused'))
      .mockImplementationOnce((notification) => setImmediate(notification).then(scheduleNotification));

    await Promise.allSettled([updateNotifications([EVENT, OTHER_EVENT]), updateNotifications([])]);
    await setImmediate();

    expect(listTitles('scheduled')).toEqual([]);
  });

  it('delivers each of 100 reminders once, with at most 48 scheduled at a time', async () => {
    const { updateNotifications, notifier, clock, listTitles } = createScheduler();
    const events = listIntegers(1, 100).map((index) => {
      const start = NOW + index * HOUR_MS;
      return { ...EVENT, id: `event-${index}`, title: `Event ${index}`, start, end: start };
    });

    const scheduledCounts = [];
    for (const elapsedHours of [40, 80, 120]) {
      await updateNotifications(events);
      scheduledCounts.push(listTitles('scheduled').length);
      clock.setNow(NOW + elapsedHours * HOUR_MS);
      notifier.fireDueNotifications(clock.getNow());
    }

    expect(scheduledCounts).toEqual([48, 48, 20]);
    expect(listTitles('delivered')).toEqual(events.map(({ title }) => title));
  });
});
