import { formatBerth, formatClass, formatStatus } from '@/features/trains/booking-text';
import { formatRunningDays } from '@/features/trains/train-text';
import { createI18n } from '@/shared/i18n';
import { buildReservation } from '@tests/fixtures/trains';

let t;

beforeAll(async () => {
  ({ t } = await createI18n('en'));
});

test.each([
  ['RAC 2 · Shared berth', buildReservation('RAC', { text: 'RAC/2', queuePosition: 2 })],
  ['CKWL · Tatkal waitlist', buildReservation('CKWL')],
  ['WL/GN/12 · Waitlist', buildReservation('WL', { text: 'WL/GN/12' })],
  ['CNF · Confirmed', buildReservation('CNF', { text: 'CNF/A2/10', coach: 'A2', berthNumber: 10 })],
  ['XYZ/4', buildReservation('XYZ', { text: 'XYZ/4' })],
])('formats a status as %s', (expectedText, reservation) => {
  expect(formatStatus(t, reservation)).toBe(expectedText);
});

test.each([
  ['Coach S4, berth 31 · Side lower', 'SL', { coach: 'S4', berthNumber: 31, berthCode: 'SL' }],
  ['Coach C1, seat 42 · WS', 'CC', { coach: 'C1', berthNumber: 42, berthCode: 'WS' }],
  [null, '1A', {}],
])('formats a berth as %s in class %s', (expectedText, classCode, fields) => {
  expect(formatBerth(t, buildReservation('CNF', fields), classCode)).toBe(expectedText);
});

test('leaves an unknown class code unchanged', () => {
  expect(formatClass(t, '9Z')).toBe('9Z');
});

test.each([
  [[0, 1, 2, 3, 4, 5, 6], 'Runs every day'],
  [[1, 2, 3, 4, 5], 'Every day except Sun, Sat'],
  [[1, 5], 'Runs on Mon, Fri'],
  [[], 'Running days not listed'],
])('formats the running days %j as %s', (runningDays, expectedText) => {
  expect(formatRunningDays(t, runningDays)).toBe(expectedText);
});
