import fc from 'fast-check';

import { createEventIndex, getDateSpan } from '@/domain/events';
import { DAY_MS, listDates } from '@/domain/time';
import { ACCOUNT_EMAIL, buildEvent, buildSyncedEvent } from '@tests/support/events';

function countEventsByDay(index, firstDate, dayCount, timeZone = 'Asia/Kolkata') {
  return index.queries.listEventsByDay(firstDate, dayCount, timeZone).map((events) => events.length);
}

test('lists a multi-day event on each of its days', () => {
  const index = createEventIndex([buildEvent({ allDay: true, start: '2027-01-14', end: '2027-01-16' })]);
  expect(countEventsByDay(index, '2027-01-13', 5)).toEqual([0, 1, 1, 1, 0]);
});

test('lists an event that starts before and ends after the requested days', () => {
  const index = createEventIndex([buildEvent({ allDay: true, start: '1900-01-01', end: '2100-12-31' })]);
  expect(countEventsByDay(index, '2027-01-13', 2)).toEqual([1, 1]);
});

test('lists a moved event only on its new day', () => {
  const index = createEventIndex([buildEvent()]);
  index.applyChanges({ savedEvents: [buildEvent({ allDay: true, start: '2027-01-16', end: '2027-01-16' })] });
  expect(countEventsByDay(index, '2027-01-15', 2)).toEqual([0, 1]);
});

test('hides a tombstone from the lists', () => {
  const index = createEventIndex([buildSyncedEvent({ syncState: 'deletePending', isDeleted: true })]);
  expect(countEventsByDay(index, '2027-01-15', 1)).toEqual([0]);
  expect(index.queries.listEvents()).toEqual([]);
});

test('distinguishes equal remote ids of two accounts', () => {
  const event = buildSyncedEvent();
  const index = createEventIndex([event, buildSyncedEvent({ id: 'event-2', accountEmail: 'other@example.com' })]);
  expect(index.queries.findByRemoteId(ACCOUNT_EMAIL, event.remoteId)).toBe(event);
});

test('finds a timed event on exactly the days of its span, in the extreme zones', () => {
  const dates = listDates('2026-12-30', 30);
  const property = fc.property(
    fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2027-01-20') }),
    fc.nat(3 * DAY_MS),
    fc.constantFrom('Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Kolkata'),
    (start, durationMs, timeZone) => {
      const event = buildEvent({ start, end: start + durationMs });
      const index = createEventIndex([event]);
      const { firstDate, lastDate } = getDateSpan(event, timeZone);

      const datesWithEvent = dates.filter((date) => countEventsByDay(index, date, 1, timeZone)[0] === 1);

      expect(datesWithEvent).toEqual(dates.filter((date) => date >= firstDate && date <= lastDate));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});
