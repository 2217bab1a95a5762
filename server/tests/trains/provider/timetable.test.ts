import { expect, test } from 'vitest';

import { timetableDataSchema } from '@/trains/provider/timetable';
import { BETA, buildScheduleData, MIDNIGHT_ROW, ORIGIN_ROW, TERMINUS_ROW } from '@tests/fixtures/rail';

function parseTimetable(overrides) {
  return timetableDataSchema.parse(buildScheduleData(overrides));
}

test('converts 1-based days to day offsets', () => {
  expect(parseTimetable().stops[1]).toEqual({
    station: BETA,
    arrival: { time: '23:58', dayOffset: 0 },
    departure: { time: '00:03', dayOffset: 1 },
    distanceKm: 158.6,
    platform: '2A',
  });
});

test('converts running days to weekday indexes from Sunday', () => {
  expect(parseTimetable({ train: { runDays: ['mon', 'sat', 'sun'] } }).runningDays).toEqual([0, 1, 6]);
});

test.each([
  ['omitted', ORIGIN_ROW],
  ['null', { ...ORIGIN_ROW, arrival: null, arrivalDay: 1 }],
])('returns a null arrival at the origin when it is %s', (_description, originRow) => {
  expect(parseTimetable({ route: [originRow, TERMINUS_ROW] }).stops[0].arrival).toBeNull();
});

test.each([
  ['a pass-through point', { ...MIDNIGHT_ROW, isHalt: false }],
  ['a malformed row', { ...MIDNIGHT_ROW, station: null }],
])('drops %s', (_description, row) => {
  const { stops } = parseTimetable({ route: [ORIGIN_ROW, row, TERMINUS_ROW] });

  expect(stops.map((stop) => stop.station.code)).toEqual(['ALP', 'GMA']);
});

test('accepts a train with only a number and a name', () => {
  const timetable = parseTimetable({ train: { runDays: undefined, duration: undefined, classes: undefined } });

  expect(timetable).toMatchObject({ number: '01234', runningDays: [], durationMinutes: null, classCodes: [] });
});

test('rejects a route with fewer than two halts', () => {
  expect(() => parseTimetable({ route: [ORIGIN_ROW] })).toThrow('route');
});
