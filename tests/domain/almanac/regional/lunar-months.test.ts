import fc from 'fast-check';

import { findElementSpan } from '@/domain/almanac';
import { findLunarMonth, findTithiSpan, getLunation } from '@/domain/almanac/regional/lunar-months';
import { MAX_DATE, MIN_DATE, MINUTE_MS, SECOND_MS } from '@/domain/time';

function findMonthStartingOn(date: string) {
  return findLunarMonth(getLunation(Date.parse(date), 1));
}

test('Adhika Jyeshtha 2026 runs from 17 May 01:30 to 15 June 08:24 IST', () => {
  const { start, end, monthIndex, isAdhika } = findMonthStartingOn('2026-05-17');
  expect({ monthIndex, isAdhika }).toEqual({ monthIndex: 3, isAdhika: true });
  expect(Math.abs(start - Date.parse('2026-05-17T01:30:30+05:30'))).toBeLessThan(MINUTE_MS);
  expect(Math.abs(end - Date.parse('2026-06-15T08:24:30+05:30'))).toBeLessThan(MINUTE_MS);
});

test('the nija month has the name of the adhika month before it', () => {
  expect(findMonthStartingOn('2026-06-15')).toMatchObject({ monthIndex: 3, isAdhika: false, kshayaMonthIndex: null });
});

test.each([
  ['1963-11-16', 8, 9],
  ['1983-01-14', 10, 11],
])('the month from %s is month %i and drops month %i', (date, monthIndex, kshayaMonthIndex) => {
  expect(findMonthStartingOn(date)).toMatchObject({ monthIndex, kshayaMonthIndex });
});

test('the span of a tithi found from its lunation equals the span found from an instant in it', () => {
  const instants = fc.integer({ min: Date.parse(MIN_DATE), max: Date.parse(MAX_DATE) });
  const property = fc.property(fc.noBias(instants), (instant) => {
    const expectedSpan = findElementSpan('tithi', instant);
    const span = findTithiSpan(getLunation(instant, expectedSpan.index), expectedSpan.index);
    expect(Math.abs(span.start - expectedSpan.start)).toBeLessThanOrEqual(SECOND_MS);
    expect(Math.abs(span.end - expectedSpan.end)).toBeLessThanOrEqual(SECOND_MS);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
