import { expect, test } from 'vitest';

import { directTrainsDataSchema } from '@/trains/provider/direct-trains';
import { ALPHA, buildBetweenRow, GAMMA } from '@tests/fixtures/rail';

function parseRows(...trains) {
  return directTrainsDataSchema.parse({ trains });
}

test('maps an overnight train', () => {
  expect(parseRows(buildBetweenRow())).toEqual([
    {
      number: '01234',
      name: 'Night Mail',
      from: ALPHA,
      to: GAMMA,
      departureTime: '21:40',
      arrival: { time: '05:25', dayOffset: 1 },
      durationMinutes: 465,
      runningDays: [1, 6],
    },
  ]);
});

test('counts the arrival day from the boarding day', () => {
  const [train] = parseRows(buildBetweenRow({ from: { day: 2 }, to: { day: 3 } }));

  expect(train.arrival.dayOffset).toBe(1);
});

test('shifts the running days from the origin to the boarding station', () => {
  const [train] = parseRows(buildBetweenRow({ train: { runDays: ['mon', 'sat'] }, from: { day: 2 }, to: { day: 3 } }));

  expect(train.runningDays).toEqual([0, 2]);
});

test('sorts by departure time', () => {
  const trains = parseRows(buildBetweenRow(), buildBetweenRow({ from: { departure: '06:00' } }));

  expect(trains.map((train) => train.departureTime)).toEqual(['06:00', '21:40']);
});

test('drops a malformed row', () => {
  expect(parseRows(buildBetweenRow({ from: { departure: '--' } }), buildBetweenRow())).toHaveLength(1);
});
