import { expect, test } from 'vitest';

import { bookingDataSchema } from '@/trains/provider/booking';
import { ALPHA, BETA, buildNestedPnrData, FLAT_PNR_DATA, GAMMA } from '@tests/fixtures/rail';

function parseBooking(overrides) {
  return bookingDataSchema.parse(buildNestedPnrData(overrides));
}

test('maps the nested shape', () => {
  expect(parseBooking()).toMatchObject({
    trainNumber: '01234',
    trainName: 'Night Mail',
    from: BETA,
    to: GAMMA,
    journeyDate: '2027-03-04',
    classCode: '3A',
    isChartPrepared: false,
    passengers: [{ number: 1, bookingStatus: { code: 'GNWL' }, currentStatus: { code: 'CNF', coach: 'B3' } }],
  });
});

test('maps the flat shape to the same booking', () => {
  expect(bookingDataSchema.parse(FLAT_PNR_DATA)).toEqual(parseBooking());
});

test('boards at the source when the boarding point is missing', () => {
  expect(parseBooking({ train: { boardingPoint: undefined } }).from).toEqual(ALPHA);
});

test.each([
  [{ isPrepared: true }, true],
  [{ status: 'CHART PREPARED' }, true],
  [{ status: 'Chart Not Prepared' }, false],
  [{ status: 'Unknown' }, null],
  [undefined, null],
])('reads charting %j as isChartPrepared %s', (charting, expected) => {
  expect(parseBooking({ charting }).isChartPrepared).toBe(expected);
});

test('rejects a booking without a journey date', () => {
  expect(() => parseBooking({ train: { journeyDate: undefined } })).toThrow('journeyDate');
});
