import {
  createDefaultSchedule,
  setBoundaryDate,
  setBoundaryTime,
  toAllDaySchedule,
  toTimedSchedule,
} from '@/domain/event-editing';
import { buildTimedSchedule } from '@tests/support/events';

const TIME_ZONE = 'Asia/Kolkata';

function buildIndianSchedule(start, end) {
  return buildTimedSchedule(`${start}+05:30`, `${end}+05:30`);
}

function buildAllDaySchedule(start, end) {
  return { allDay: true, start, end };
}

const MORNING = buildIndianSchedule('2027-01-15T10:00', '2027-01-15T10:45');
const OVERNIGHT = buildIndianSchedule('2027-01-15T21:40', '2027-01-16T05:30');
const UNTIL_MIDNIGHT = buildIndianSchedule('2027-01-15T23:00', '2027-01-16T00:00');

describe('createDefaultSchedule', () => {
  it.each([
    ['09:00 on another day', '2027-01-20', '09:41', '2027-01-20T09:00', '2027-01-20T10:00'],
    ['the next full hour today', '2027-01-14', '13:05', '2027-01-14T14:00', '2027-01-14T15:00'],
    ['23:00 during the last hour of today', '2027-01-14', '23:20', '2027-01-14T23:00', '2027-01-15T00:00'],
  ])('starts at %s', (_description, date, currentTime, expectedStart, expectedEnd) => {
    const now = Date.parse(`2027-01-14T${currentTime}+05:30`);
    expect(createDefaultSchedule(date, now, TIME_ZONE)).toEqual(buildIndianSchedule(expectedStart, expectedEnd));
  });
});

describe('setBoundaryTime', () => {
  it('keeps the duration when the start moves', () => {
    const expected = buildIndianSchedule('2027-01-15T23:30', '2027-01-16T00:15');
    expect(setBoundaryTime(MORNING, 'start', '23:30', TIME_ZONE)).toEqual(expected);
  });

  it('keeps the start when the end moves', () => {
    const expected = buildIndianSchedule('2027-01-15T10:00', '2027-01-15T09:00');
    expect(setBoundaryTime(MORNING, 'end', '09:00', TIME_ZONE)).toEqual(expected);
  });

  it('keeps an end that precedes the start, so that moving the start can correct it', () => {
    const schedule = buildIndianSchedule('2027-01-15T10:00', '2027-01-15T09:00');
    const expected = buildIndianSchedule('2027-01-15T08:00', '2027-01-15T09:00');
    expect(setBoundaryTime(schedule, 'start', '08:00', TIME_ZONE)).toEqual(expected);
  });

  it('moves a time in a DST gap past the gap', () => {
    const schedule = buildTimedSchedule('2027-03-14T10:00-04:00', '2027-03-14T11:00-04:00');
    const expected = buildTimedSchedule('2027-03-14T03:30-04:00', '2027-03-14T04:30-04:00');
    expect(setBoundaryTime(schedule, 'start', '02:30', 'America/New_York')).toEqual(expected);
  });
});

describe('setBoundaryDate', () => {
  it('keeps the wall-clock time when the start moves across a DST change', () => {
    const schedule = buildTimedSchedule('2027-03-10T10:00-05:00', '2027-03-10T11:00-05:00');
    const expected = buildTimedSchedule('2027-03-20T10:00-04:00', '2027-03-20T11:00-04:00');
    expect(setBoundaryDate(schedule, 'start', '2027-03-20', 'America/New_York')).toEqual(expected);
  });

  it.each([
    ['start', buildAllDaySchedule('2027-01-30', '2027-02-01')],
    ['end', buildAllDaySchedule('2027-01-15', '2027-01-30')],
  ])('moves the %s of an all-day event', (boundary, expected) => {
    const schedule = buildAllDaySchedule('2027-01-15', '2027-01-17');
    expect(setBoundaryDate(schedule, boundary, '2027-01-30', TIME_ZONE)).toEqual(expected);
  });

  it.each([
    ['timed', OVERNIGHT, buildIndianSchedule('2100-12-31T21:40', '2100-12-31T23:59')],
    ['all-day', buildAllDaySchedule('2027-01-15', '2027-01-17'), buildAllDaySchedule('2100-12-31', '2100-12-31')],
  ])('stops the end of a moved %s event at the last supported date', (_kind, schedule, expected) => {
    expect(setBoundaryDate(schedule, 'start', '2100-12-31', TIME_ZONE)).toEqual(expected);
  });
});

describe('toAllDaySchedule', () => {
  it.each([
    ['both dates of an overnight event', OVERNIGHT, '2027-01-16'],
    ['one date of an event that ends at midnight', UNTIL_MIDNIGHT, '2027-01-15'],
  ])('covers %s', (_description, schedule, expectedEnd) => {
    expect(toAllDaySchedule(schedule, TIME_ZONE)).toEqual(buildAllDaySchedule('2027-01-15', expectedEnd));
  });
});

describe('toTimedSchedule', () => {
  it.each([MORNING, OVERNIGHT, UNTIL_MIDNIGHT])('reverses toAllDaySchedule (%#)', (schedule) => {
    expect(toTimedSchedule(toAllDaySchedule(schedule, TIME_ZONE), schedule, TIME_ZONE)).toEqual(schedule);
  });

  it('applies the times of the template to other dates', () => {
    const expected = buildIndianSchedule('2027-02-01T10:00', '2027-02-03T10:45');
    expect(toTimedSchedule(buildAllDaySchedule('2027-02-01', '2027-02-03'), MORNING, TIME_ZONE)).toEqual(expected);
  });

  it('lasts one hour when the times of an overnight template are applied to one date', () => {
    const expected = buildIndianSchedule('2027-02-01T21:40', '2027-02-01T22:40');
    expect(toTimedSchedule(buildAllDaySchedule('2027-02-01', '2027-02-01'), OVERNIGHT, TIME_ZONE)).toEqual(expected);
  });
});
