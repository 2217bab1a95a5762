import { getDateSpan, sortEvents } from '@/domain/events';
import { buildEvent, buildTimedSchedule } from '@tests/support/events';

test.each([
  ['within one day', '2027-01-15T10:00', '2027-01-15T11:00', '2027-01-15'],
  ['overnight', '2027-01-15T22:00', '2027-01-16T06:00', '2027-01-16'],
  ['that ends at midnight', '2027-01-15T22:00', '2027-01-16T00:00', '2027-01-15'],
  ['of zero length at midnight', '2027-01-15T00:00', '2027-01-15T00:00', '2027-01-15'],
])('getDateSpan returns the dates of an event %s', (_description, start, end, expectedLastDate) => {
  const span = getDateSpan(buildTimedSchedule(`${start}+05:30`, `${end}+05:30`), 'Asia/Kolkata');
  expect(span).toEqual({ firstDate: '2027-01-15', lastDate: expectedLastDate });
});

test('sortEvents puts an all-day event before a timed event at midnight', () => {
  const timed = buildEvent({ id: 'a', ...buildTimedSchedule('2027-01-15T00:00+05:30', '2027-01-15T01:00+05:30') });
  const allDay = buildEvent({ id: 'b', allDay: true, start: '2027-01-15', end: '2027-01-15' });
  expect(sortEvents([timed, allDay], 'Asia/Kolkata')).toEqual([allDay, timed]);
});
