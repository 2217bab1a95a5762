import { expect, test } from 'vitest';

import { passengerRowSchema } from '@/trains/provider/passenger';

const EMPTY_FIELDS = { queuePosition: null, coach: null, berthNumber: null, berthCode: null };

function parseCurrentStatus(fields) {
  return passengerRowSchema.parse({ serialNumber: 1, ...fields }).currentStatus;
}

test.each([
  ['CNF/A2/10/UB/GN', { code: 'CNF', coach: 'A2', berthNumber: 10, berthCode: 'UB' }],
  ['CNF/C1/42/GN', { code: 'CNF', coach: 'C1', berthNumber: 42 }],
  ['CNF', { code: 'CNF' }],
  ['RAC 2', { code: 'RAC', queuePosition: 2 }],
  ['RAC/S4/31/SL', { code: 'RAC', coach: 'S4', berthNumber: 31, berthCode: 'SL' }],
  ['PQWL/19/PQ', { code: 'PQWL', queuePosition: 19 }],
  ['WL6', { code: 'WL', queuePosition: 6 }],
  ['NEW CODE', { code: 'NEW CODE' }],
])('parses the status text %s', (text, expectedFields) => {
  expect(parseCurrentStatus({ current: { formatted: text } })).toEqual({ text, ...EMPTY_FIELDS, ...expectedFields });
});

test('does not read berthNo as a berth without a coach', () => {
  const status = parseCurrentStatus({ current: { status: 'WL', coachId: '', berthNo: 6 } });

  expect(status).toEqual({ code: 'WL', text: 'WL', ...EMPTY_FIELDS });
});

test.each([
  ['CNF/A2/10', 'UB'],
  ['CNF/A1/7', null],
])('gives %s, booked as upper berth A2/10, the berth code %s', (formatted, expectedBerthCode) => {
  const status = parseCurrentStatus({ booking: { formatted: 'CNF/A2/10/UB' }, current: { formatted } });

  expect(status.berthCode).toBe(expectedBerthCode);
});

test.each([
  ['isConfirmed', 'CNF'],
  ['isRAC', 'RAC'],
  ['isWaitlisted', 'WL'],
  ['isCancelled', 'CAN'],
])('derives a missing status from %s', (flagName, expectedCode) => {
  expect(parseCurrentStatus({ current: {}, [flagName]: true }).code).toBe(expectedCode);
});

test('returns a null status without text or flags', () => {
  expect(parseCurrentStatus({})).toBeNull();
});
