import { findJourneyTimes } from '@/domain/trains';
import { buildBooking, DINDIGUL, PANDIAN_TIMETABLE, VILLUPURAM } from '@tests/fixtures/trains';

test('arrives on the day after an overnight departure', () => {
  expect(findJourneyTimes(buildBooking(), PANDIAN_TIMETABLE)).toEqual({
    departureTime: '21:40',
    arrivalDate: '2027-01-22',
    arrivalTime: '05:25',
  });
});

test('counts days from the boarding station', () => {
  expect(findJourneyTimes(buildBooking({ from: VILLUPURAM }), PANDIAN_TIMETABLE).arrivalDate).toBe('2027-01-21');
});

test.each([
  ['the boarding station is not a stop', { from: { code: 'MAS', name: 'Chennai Central' } }],
  ['the destination precedes the boarding station', { from: DINDIGUL, to: VILLUPURAM }],
])('returns null when %s', (_description, stations) => {
  expect(findJourneyTimes(buildBooking(stations), PANDIAN_TIMETABLE)).toBeNull();
});
