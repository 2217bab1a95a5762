import { findFestivals } from '@/domain/almanac';
import { FESTIVAL_RULES } from '@/domain/almanac/regional';
import { groupBy } from '@/domain/arrays';
import { countDaysBetween, parseDate } from '@/domain/time';
import published from '@tests/fixtures/festival-dates.json';
import { APIA, KIRITIMATI, NORTH_POLE, REYKJAVIK } from '@tests/fixtures/locations';

import { AUCKLAND, CHENNAI, DELHI, EDISON, findFestival, KOCHI } from './helpers';

describe('agreement with published dates for New Delhi', () => {
  const expectedFestivals = Object.entries(published.festivals).flatMap(([id, { dates }]) =>
    dates.map((date) => ({ id, date })),
  );
  const dayErrors = [...groupBy(expectedFestivals, ({ date }) => parseDate(date).year)].flatMap(([year, festivals]) => {
    const computedDates = new Map(findFestivals(year, DELHI).map(({ id, date }) => [id, date]));
    return festivals.map(({ id, date }) => Math.abs(countDaysBetween(date, computedDates.get(id))));
  });

  function computeShareWithin(maxDayCount: number) {
    return dayErrors.filter((dayError) => dayError <= maxDayCount).length / dayErrors.length;
  }

  test('at least 99% are within one day', () => {
    expect(computeShareWithin(1)).toBeGreaterThanOrEqual(0.99);
  });

  test('at least 85% are exact', () => {
    expect(computeShareWithin(0)).toBeGreaterThanOrEqual(0.85);
  });
});

describe('window rules', () => {
  test.each([
    ['janmashtami', '2024-08-26', 'only'],
    ['gudiPadwa', '2026-03-19', 'missed'],
    ['ganeshChaturthi', '2033-08-28', 'earlier'],
    ['ganeshChaturthi', '2023-09-19', 'fullWindow'],
    ['ramNavami', '2024-04-17', 'later'],
    ['dussehra', '2026-10-20', 'earlier'],
    ['dussehra', '2022-10-05', 'shravana'],
    ['holikaDahan', '2024-03-24', 'only'],
    ['holikaDahan', '2026-03-03', 'bhadra'],
  ])('%s falls on %s with outcome %s', (id, date, outcome) => {
    expect(findFestival(id, parseDate(date).year, DELHI)).toMatchObject({ date, reason: { outcome } });
  });

  test('Holi is the day after Holika Dahan', () => {
    expect(findFestival('holi', 2026, DELHI)).toMatchObject({ date: '2026-03-04', reason: { baseDate: '2026-03-03' } });
  });

  test.each([
    ['Monday', '2024-08-19', '2024-08-16'],
    ['Saturday', '2025-08-09', '2025-08-08'],
    ['Friday', '2026-08-28', '2026-08-21'],
  ])('Varalakshmi Vratam is the Friday before a Purnima on %s', (_weekday, baseDate, date) => {
    const festival = findFestival('varalakshmiVratam', parseDate(date).year, CHENNAI);
    expect(festival).toMatchObject({ date, reason: { baseDate } });
  });
});

describe('nakshatra rules', () => {
  test('Onam takes the later of two occurrences in Chingam', () => {
    expect(findFestival('onam', 2024, KOCHI).date).toBe('2024-09-15');
  });

  test.each(['2016-12-12', '2019-12-10', '2020-11-29', '2021-11-19'])(
    'Karthigai Deepam is on %s, although Krittika starts before that dawn',
    (expectedDate) => {
      expect(findFestival('karthigaiDeepam', parseDate(expectedDate).year, CHENNAI).date).toBe(expectedDate);
    },
  );
});

describe('sankranti rules', () => {
  test.each([
    ['vishu', '2018-04-15'],
    ['vishu', '2025-04-14'],
    ['puthandu', '2027-04-14'],
    ['pohelaBoishakh', '2027-04-15'],
    ['vaisakhi', '2024-04-13'],
    ['pongal', '2027-01-15'],
  ])('%s falls on %s', (id, expectedDate) => {
    expect(findFestival(id, parseDate(expectedDate).year, KOCHI).date).toBe(expectedDate);
  });
});

describe('irregular months', () => {
  test('a festival waits for the nija month', () => {
    expect(findFestival('gudiPadwa', 2029, DELHI).date).toBe('2029-04-14');
  });

  test('a kshaya month hosts the festivals of the name that it drops', () => {
    expect(findFestival('mahaShivaratri', 1983, DELHI).date).toBe('1983-02-11');
  });
});

describe('other places', () => {
  test('Diwali 2024 is a day earlier in Edison than in Delhi', () => {
    const dates = [EDISON, DELHI].map((place) => findFestival('diwali', 2024, place).date);
    expect(dates).toEqual(['2024-10-31', '2024-11-01']);
  });

  test('Maha Shivaratri 2024 is a day later in Auckland than in Delhi', () => {
    const dates = [DELHI, AUCKLAND].map((place) => findFestival('mahaShivaratri', 2024, place).date);
    expect(dates).toEqual(['2024-03-08', '2024-03-09']);
  });
});

describe.each(Object.entries({ APIA, KIRITIMATI, NORTH_POLE, REYKJAVIK }))('%s', (_name, place) => {
  test.each([1900, 2100])('%i has one id and date for each festival', (year) => {
    const expectedFestivals = FESTIVAL_RULES.map(({ id }) => ({ id, date: expect.stringMatching(`^${year}-`) }));
    expect(new Set(findFestivals(year, place))).toEqual(new Set(expectedFestivals));
  });
});

describe('invalid input', () => {
  test.each([1899, 2101, 2027.5, NaN])('rejects the year %d', (year) => {
    expect(() => findFestivals(year, DELHI)).toThrow(`between 1900 and 2100, received ${year}`);
  });

  test('rejects a latitude beyond the pole', () => {
    expect(() => findFestivals(2027, { ...DELHI, lat: 91 })).toThrow('place.lat');
  });
});
