import { findOverlappingRahuKalam } from '@/domain/event-editing';
import { toLocalDate } from '@/domain/time';
import { TROMSO } from '@tests/fixtures/locations';
import { buildTimedSchedule } from '@tests/support/events';

const CHENNAI = { lat: 13.0827, lon: 80.2707, timeZone: 'Asia/Kolkata' };
const RAHU_KALAM = { start: Date.parse('2027-01-14T13:44+05:30'), end: Date.parse('2027-01-14T15:09+05:30') };

describe('findOverlappingRahuKalam', () => {
  it.each([
    ['13:00', '13:44', null],
    ['13:00', '13:45', RAHU_KALAM],
    ['14:00', '14:00', RAHU_KALAM],
    ['12:00', '17:00', RAHU_KALAM],
    ['15:08', '16:00', RAHU_KALAM],
    ['15:09', '16:00', null],
  ])('compares an event from %s to %s with 13:44-15:09', (start, end, expected) => {
    const schedule = buildTimedSchedule(`2027-01-14T${start}+05:30`, `2027-01-14T${end}+05:30`);
    expect(findOverlappingRahuKalam(schedule, CHENNAI)).toEqual(expected);
  });

  it('finds the interval on the second day of an overnight event', () => {
    const schedule = buildTimedSchedule('2027-01-14T21:00+05:30', '2027-01-15T12:00+05:30');
    expect(toLocalDate(findOverlappingRahuKalam(schedule, CHENNAI).start, CHENNAI.timeZone)).toBe('2027-01-15');
  });

  it('returns null during the polar night', () => {
    const schedule = buildTimedSchedule('2026-12-21T00:00+01:00', '2026-12-21T23:00+01:00');
    expect(findOverlappingRahuKalam(schedule, TROMSO)).toBeNull();
  });

  it.each(['1900-01-01', '2100-12-31'])('finds the interval on the boundary date %s', (date) => {
    const schedule = buildTimedSchedule(`${date}T01:00+05:30`, `${date}T23:00+05:30`);
    expect(toLocalDate(findOverlappingRahuKalam(schedule, CHENNAI).start, CHENNAI.timeZone)).toBe(date);
  });
});
