import { computeAlmanacDay, computeSunriseTithis, SKY_EVENTS } from '@/domain/almanac';
import { SECOND_MS } from '@/domain/time';
import { days } from '@tests/fixtures/reference-days.json';

/** Returns the absolute error in seconds, which is infinite when only one of the two times is missing. */
function getErrorSeconds(actual: number | null, expected: string | null) {
  if (actual === null || expected === null) return actual === expected ? 0 : Infinity;
  return Math.abs(actual - Date.parse(expected)) / SECOND_MS;
}

describe.each(days)('$date in $place.name', (expected) => {
  const { date, place } = expected;

  test('has the reference indices', () => {
    const { tithiIndex, nakshatraIndex, yogaIndex, karanaIndex } = expected;
    expect(computeAlmanacDay(date, place)).toMatchObject({ tithiIndex, nakshatraIndex, yogaIndex, karanaIndex });
  });

  test('has the reference tithi in the month grid', () => {
    expect(computeSunriseTithis(date, 1, place)).toEqual([expected.tithiIndex]);
  });

  test('has each rise and set within 5 s, or 30 s above 60° of latitude', () => {
    const day = computeAlmanacDay(date, place);
    const toleranceSeconds = Math.abs(place.lat) > 60 ? 30 : 5;
    for (const event of SKY_EVENTS) {
      expect(getErrorSeconds(day[event], expected[event])).toBeLessThanOrEqual(toleranceSeconds);
    }
  });

  test('has each end time within 15 s', () => {
    const day = computeAlmanacDay(date, place);
    for (const field of ['tithiEnds', 'nakshatraEnds', 'yogaEnds', 'karanaEnds'] as const) {
      expect(getErrorSeconds(day[field], expected[field])).toBeLessThanOrEqual(15);
    }
  });

  test('has rahuLongitude within 0.001°', () => {
    expect(Math.abs(computeAlmanacDay(date, place).rahuLongitude - expected.rahuLongitude)).toBeLessThanOrEqual(0.001);
  });
});
