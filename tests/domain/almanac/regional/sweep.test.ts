// Checks a seeded sample of years. `ALL_YEARS=1` checks every year from 1900 to 2100.
import fc from 'fast-check';

import { computeRegionalDate, FESTIVAL_RULES, findFestivals } from '@/domain/almanac/regional';
import { listIntegers } from '@/domain/arrays';
import { countDaysBetween, isSupportedDate, listDates, MAX_YEAR, MIN_YEAR, toLocalDate } from '@/domain/time';

import { AUCKLAND, DELHI, EDISON, getYearRange, listObservances, TROMSO } from './helpers';

const KSHAYA_YEARS = [1963, 1964, 1982, 1983];
const RANDOM_YEARS = fc.sample(fc.noBias(fc.integer({ min: MIN_YEAR, max: MAX_YEAR })), { seed: 8, numRuns: 8 });
const YEARS = process.env.ALL_YEARS
  ? listIntegers(MIN_YEAR, MAX_YEAR)
  : [MIN_YEAR, MAX_YEAR, ...KSHAYA_YEARS, ...RANDOM_YEARS];

function listPairs<Item>(items: Item[]) {
  return items.slice(1).map((next, index) => ({ previous: items[index], next }));
}

function isNextSolarDate({ previous, next }) {
  if (next.day === 1)
    return previous.day >= 28 && previous.day <= 32 && next.monthIndex === (previous.monthIndex % 12) + 1;
  return next.day === previous.day + 1 && next.monthIndex === previous.monthIndex && next.year === previous.year;
}

describe.each(Object.entries({ DELHI, EDISON, AUCKLAND, TROMSO }))('%s', (_name, place) => {
  describe.each(YEARS)('%i', (year) => {
    test('has each annual festival exactly once', () => {
      const ids = findFestivals(year, place).map(({ id }) => id);
      expect(ids.sort()).toEqual(FESTIVAL_RULES.map(({ id }) => id).sort());
    });

    test.each(['tamil', 'malayalam', 'bengali'])('has %s dates without a gap', (tradition) => {
      const dates = listDates(`${year}-01-01`, 367).filter(isSupportedDate);
      const solarDates = dates.map((date) => computeRegionalDate(date, tradition, place));
      expect(listPairs(solarDates).filter((pair) => !isNextSolarDate(pair))).toEqual([]);
    });

    test.each([
      ['ekadashi', 13, 17],
      ['pradosham', 13, 17],
      ['purnima', 28, 31],
      ['amavasya', 28, 31],
      ['sankashti', 28, 31],
      ['sankranti', 29, 32],
    ])('has %s every %i to %i days', (kind, minDayCount, maxDayCount) => {
      const pairs = listPairs(listObservances(kind, getYearRange(year), place));
      const dayCounts = pairs.map(({ previous, next }) => countDaysBetween(previous.date, next.date));
      expect(dayCounts.length).toBeGreaterThanOrEqual(11);
      expect(dayCounts.filter((dayCount) => dayCount < minDayCount || dayCount > maxDayCount)).toEqual([]);
    });

    test.each(['smarta', 'vaishnava'])('has a parana on the day after each %s fast', (rule) => {
      for (const { date, parana } of listObservances('ekadashi', getYearRange(year), place, rule)) {
        expect(countDaysBetween(date, toLocalDate(parana.start, place.timeZone))).toBe(1);
        expect(parana.end).toBeGreaterThan(parana.start);
      }
    });
  });
});
