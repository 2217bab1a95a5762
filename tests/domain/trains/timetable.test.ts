import { buildTimeline } from '@/domain/trains';
import { PANDIAN_TIMETABLE } from '@tests/fixtures/trains';

const { stops } = PANDIAN_TIMETABLE;

test('starts a new day at the first arrival after midnight', () => {
  expect(buildTimeline(stops).map((row) => row.startsNewDay)).toEqual([false, false, true, false]);
});

test('gives a stop without times the day of the previous stop', () => {
  const rows = buildTimeline([stops[0], stops[2], { ...stops[3], arrival: null }]);

  expect(rows.map((row) => row.dayOffset)).toEqual([0, 1, 1]);
});
