import fc from 'fast-check';

import { findSankranti, findSolarMonth } from '@/domain/almanac/regional';
import { listNextStarBirthdays, listStarBirthdays } from '@/domain/birth-star';
import { addDays } from '@/domain/time';
import { BIRTH_PLACES, buildTimedBirth, buildUntimedBirth } from '@tests/support/birth-star';

const { chennai, newYork } = BIRTH_PLACES;
const ROHINI_IN_KARKA = buildTimedBirth('1990-08-15T05:30');

function buildBirth(nakshatraIndex, sunSignIndex) {
  return { ...ROHINI_IN_KARKA, birthDate: '1900-01-01', nakshatraIndex, sunSignIndices: [sunSignIndex] };
}

function findNextBirthday(birth, today, tradition = 'amanta', place = chennai) {
  return listNextStarBirthdays(birth, today, { place, tradition })[0];
}

describe('Rohini in Karka 2024, which ends on 31 July at 10:12', () => {
  test('is on 31 July by the Kerala rule, with the Tamil date as the alternative', () => {
    expect(findNextBirthday(ROHINI_IN_KARKA, '2024-01-01', 'malayalam')).toMatchObject({
      date: '2024-07-31',
      rule: 'kerala',
      alternative: { date: '2024-07-30', rules: ['tamil'] },
    });
  });

  test('is on 30 July by the Tamil rule, with the date of the other rules as the alternative', () => {
    expect(findNextBirthday(ROHINI_IN_KARKA, '2024-01-01', 'tamil')).toMatchObject({
      date: '2024-07-30',
      rule: 'tamil',
      alternative: { date: '2024-07-31', rules: ['sunrise', 'kerala'] },
    });
  });

  test('follows the sunrise of the place of celebration', () => {
    expect(findNextBirthday(ROHINI_IN_KARKA, '2024-01-01', 'malayalam', newYork).date).toBe('2024-07-30');
  });
});

describe('a star that occurs twice in the month', () => {
  test('takes the second occurrence', () => {
    expect(findNextBirthday(buildBirth(20, 4), '2027-01-01')).toMatchObject({
      date: '2027-08-14',
      otherOccurrenceDate: '2027-07-18',
    });
  });

  test('takes the first when the next sankranti falls within the second', () => {
    expect(findNextBirthday(buildBirth(23, 4), '2027-01-01')).toMatchObject({
      date: '2027-07-21',
      otherOccurrenceDate: '2027-08-17',
    });
  });

  // The sankranti of 14 May 2024 at 17:53 makes that date Vaikasi 1 in Tamil Nadu, and the last day of Medam in Kerala.
  test.each([
    ['tamil', '2024-04-16'],
    ['malayalam', '2024-05-14'],
  ])('stays within the month of the %s calendar', (tradition, expectedDate) => {
    expect(findNextBirthday(buildBirth(8, 1), '2024-01-01', tradition).date).toBe(expectedDate);
  });
});

describe('listNextStarBirthdays', () => {
  test('has no other date when the rules agree and the star occurs once', () => {
    expect(findNextBirthday(ROHINI_IN_KARKA, '2027-01-14')).toMatchObject({
      date: '2027-07-29',
      alternative: null,
      otherOccurrenceDate: null,
    });
  });

  test('includes today', () => {
    expect(findNextBirthday(ROHINI_IN_KARKA, '2027-07-29').date).toBe('2027-07-29');
  });

  test('moves to the next year on the day after', () => {
    expect(findNextBirthday(ROHINI_IN_KARKA, '2027-07-30').date).toMatch(/^2028/);
  });

  test('does not count the month of birth', () => {
    expect(findNextBirthday(buildTimedBirth('2027-07-18T10:00'), '2027-07-19').date).toMatch(/^2028/);
  });

  test('starts a year after a birth date in the future', () => {
    expect(findNextBirthday(buildTimedBirth('2050-06-01T10:00'), '2027-01-14').date).toMatch(/^2051/);
  });

  test('returns one birthday for each possible solar month', () => {
    const birthdays = listNextStarBirthdays(buildUntimedBirth('1990-08-17', 6), '2027-01-14', {
      place: chennai,
      tradition: 'amanta',
    });
    expect(birthdays.map(({ sunSignIndex }) => sunSignIndex)).toEqual([4, 5]);
  });

  test('returns none after the last one in the supported range', () => {
    expect(findNextBirthday(ROHINI_IN_KARKA, '2100-10-01')).toBeUndefined();
  });
});

describe('listStarBirthdays, for any star, month, year and place', () => {
  const PROPERTY_OPTIONS = { seed: 27, numRuns: 600 };
  const caseArbitrary = fc
    .record({
      nakshatraIndex: fc.integer({ min: 1, max: 27 }),
      sunSignIndex: fc.integer({ min: 1, max: 12 }),
      year: fc.integer({ min: 1901, max: 2099 }),
      place: fc.constantFrom(...Object.values(BIRTH_PLACES)),
      tradition: fc.constantFrom('tamil', 'malayalam', 'bengali'),
    })
    .map(({ nakshatraIndex, sunSignIndex, year, place, tradition }) => ({
      birth: buildBirth(nakshatraIndex, sunSignIndex),
      month: findSolarMonth(findSankranti(year, sunSignIndex), tradition, place),
      celebration: { place, tradition },
    }));

  test("finds exactly one birthday in the tradition's solar month", () => {
    const property = fc.property(caseArbitrary, ({ birth, month, celebration }) => {
      expect(listStarBirthdays(birth, month, celebration)).toHaveLength(1);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('finds the birthday in a one-day range on its date and not on the next', () => {
    const property = fc.property(caseArbitrary, ({ birth, month, celebration }) => {
      const [birthday] = listStarBirthdays(birth, month, celebration);
      const listBirthdaysOn = (date) => listStarBirthdays(birth, { firstDate: date, lastDate: date }, celebration);
      expect(listBirthdaysOn(birthday.date)).toEqual([birthday]);
      expect(listBirthdaysOn(addDays(birthday.date, 1))).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
