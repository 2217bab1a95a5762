import { listIntegers } from '@/domain/arrays';
import { getReminder, reconcileReminders } from '@/domain/reminders';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { buildEvent } from '@tests/support/events';

const NOW = Date.parse('2027-01-14T09:41+05:30');
const TIME_ZONE = 'Asia/Kolkata';

function buildEventFiringAt(fireAt, id = 'event-1') {
  return buildEvent({ id, start: fireAt, end: fireAt + HOUR_MS, reminderMinutes: 0 });
}

function buildHourlyEvents(eventCount) {
  return listIntegers(1, eventCount).map((index) => buildEventFiringAt(NOW + index * HOUR_MS, `hourly-${index}`));
}

function getNotificationId(event) {
  return getReminder(event, TIME_ZONE).notificationId;
}

/** `scheduledEvents` are the events as they were when their notifications were scheduled. */
function planReminders(events, scheduledEvents = [], overrides = {}) {
  const scheduledIds = scheduledEvents.map(getNotificationId);
  const plan = reconcileReminders({ events, scheduledIds, now: NOW, timeZone: TIME_ZONE, ...overrides });
  return { upcomingEvents: plan.upcomingReminders.map(({ event }) => event), obsoleteIds: plan.obsoleteIds };
}

describe('reconcileReminders', () => {
  const futureEvent = buildEventFiringAt(NOW + HOUR_MS);
  const dueEvent = buildEventFiringAt(NOW - 5 * MINUTE_MS);

  it('keeps a scheduled future reminder', () => {
    expect(planReminders([futureEvent], [futureEvent])).toEqual({ upcomingEvents: [futureEvent], obsoleteIds: [] });
  });

  it.each([0, MINUTE_MS])('does not plan a reminder that was due %i ms ago', (elapsedMs) => {
    expect(planReminders([buildEventFiringAt(NOW - elapsedMs)]).upcomingEvents).toEqual([]);
  });

  it.each([
    ['deleted', []],
    ['moved', [buildEventFiringAt(NOW + DAY_MS)]],
    ['given another offset', [{ ...futureEvent, reminderMinutes: 10 }]],
    ['left without a reminder', [{ ...futureEvent, reminderMinutes: null }]],
  ])('cancels the notification of an event that was %s', (_change, events) => {
    expect(planReminders(events, [futureEvent]).obsoleteIds).toEqual([getNotificationId(futureEvent)]);
  });

  it('keeps a reminder that is due but not yet delivered', () => {
    expect(planReminders([dueEvent], [dueEvent])).toEqual({ upcomingEvents: [], obsoleteIds: [] });
  });

  it('keeps an all-day reminder that a zone change moved into the past', () => {
    const event = buildEvent({ allDay: true, start: '2027-01-14', end: '2027-01-14', reminderMinutes: 0 });
    const overrides = { now: Date.parse('2027-01-14T08:00+05:30'), timeZone: 'Asia/Tokyo' };
    expect(planReminders([event], [event], overrides).obsoleteIds).toEqual([]);
  });

  it('cancels a due reminder whose event was deleted', () => {
    expect(planReminders([], [dueEvent]).obsoleteIds).toEqual([getNotificationId(dueEvent)]);
  });

  it('cancels a notification that is more than a day overdue', () => {
    const event = buildEventFiringAt(NOW - DAY_MS - MINUTE_MS);
    expect(planReminders([event], [event]).obsoleteIds).toEqual([getNotificationId(event)]);
  });

  it('plans the nearest 48 of 100 reminders', () => {
    const events = buildHourlyEvents(100);
    expect(planReminders([...events].reverse()).upcomingEvents).toEqual(events.slice(0, 48));
  });

  it('orders reminders by fireAt, not by the start of their events', () => {
    const start = NOW + DAY_MS + MINUTE_MS;
    const laterEvent = buildEvent({ id: 'later', start, end: start, reminderMinutes: 1440 });
    expect(planReminders([futureEvent, laterEvent]).upcomingEvents).toEqual([laterEvent, futureEvent]);
  });

  it('cancels the last of 48 notifications for a nearer reminder', () => {
    const events = buildHourlyEvents(48);
    const { obsoleteIds } = planReminders([...events, buildEventFiringAt(NOW + MINUTE_MS)], events);
    expect(obsoleteIds).toEqual([getNotificationId(events[47])]);
  });

  it('counts an undelivered reminder against the limit', () => {
    expect(planReminders([dueEvent, ...buildHourlyEvents(100)], [dueEvent]).upcomingEvents).toHaveLength(47);
  });
});
