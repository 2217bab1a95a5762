import { computeFireAt, getReminder } from '@/domain/reminders';
import { buildEvent, buildTimedSchedule } from '@tests/support/events';

describe('computeFireAt', () => {
  it.each([
    [0, '2027-01-15T10:00+05:30'],
    [10, '2027-01-15T09:50+05:30'],
    [30, '2027-01-15T09:30+05:30'],
    [60, '2027-01-15T09:00+05:30'],
    [1440, '2027-01-14T10:00+05:30'],
  ])('subtracts %i minutes from the start of a timed event', (reminderMinutes, expectedFireAt) => {
    const schedule = buildTimedSchedule('2027-01-15T10:00+05:30', '2027-01-15T10:45+05:30');
    expect(computeFireAt(schedule, reminderMinutes, 'Asia/Kolkata')).toBe(Date.parse(expectedFireAt));
  });

  it.each([
    [0, '2027-01-15T09:00+05:30'],
    [30, '2027-01-15T08:30+05:30'],
    [1440, '2027-01-14T09:00+05:30'],
  ])('subtracts %i minutes from 09:00 on the first day of an all-day event', (reminderMinutes, expectedFireAt) => {
    const schedule = { allDay: true, start: '2027-01-15', end: '2027-01-17' };
    expect(computeFireAt(schedule, reminderMinutes, 'Asia/Kolkata')).toBe(Date.parse(expectedFireAt));
  });

  it('keeps the one-day reminder of an all-day event at 09:00 across a DST change', () => {
    const schedule = { allDay: true, start: '2027-03-14', end: '2027-03-14' };
    expect(computeFireAt(schedule, 1440, 'America/New_York')).toBe(Date.parse('2027-03-13T09:00-05:00'));
  });
});

describe('getReminder', () => {
  it('returns null for an event without a reminder', () => {
    expect(getReminder(buildEvent({ reminderMinutes: null }), 'Asia/Kolkata')).toBeNull();
  });

  it('returns a reminder for an offset of 0', () => {
    const event = buildEvent({ reminderMinutes: 0 });
    expect(getReminder(event, 'Asia/Kolkata')).toMatchObject({ event, fireAt: event.start });
  });
});
