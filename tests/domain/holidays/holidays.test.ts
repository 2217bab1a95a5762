import {
  getHolidayCoverage,
  HOLIDAY_COUNTRY_CODES,
  type HolidayQuery,
  listHolidays,
  listSubdivisions,
  loadHolidayTable,
  selectHolidayCountry,
} from '@/domain/holidays';
import { getCountryName, LOCAL_NAME_LANGUAGES } from '@/domain/places';

const LATIN_LETTER = /[a-z]/i;

async function loadHolidays(countryCode: string, query: Partial<HolidayQuery> = {}) {
  return listHolidays(await loadHolidayTable(countryCode), { year: 2027, subdivision: null, language: 'en', ...query });
}

async function findHolidays(holidayName: string, countryCode: string, query: Partial<HolidayQuery> = {}) {
  return (await loadHolidays(countryCode, query)).filter(({ name }) => name === holidayName);
}

describe('listHolidays', () => {
  test.each([
    [1949, []],
    [1950, ['1950-01-26']],
    [2100, ['2100-01-26']],
  ])('applies the year range of an annual holiday to %d', async (year, expectedDates) => {
    expect((await findHolidays('Republic Day', 'IN', { year })).map(({ date }) => date)).toEqual(expectedDates);
  });

  test('lists a movable holiday with its country and source', async () => {
    expect(await findHolidays('Diwali', 'IN')).toMatchObject([
      { date: '2027-10-29', countryCode: 'IN', source: 'vacanza/holidays 0.97' },
    ]);
  });

  test.each([
    ['Holi', null, '2027-03-23'],
    ['Holi', 'MH', '2027-03-23'],
    ['Mahavir Jayanti', null, '2027-04-19'],
  ])('corrects the 2027 date of %s in subdivision %s', async (name, subdivision, expectedDate) => {
    expect(await findHolidays(name, 'IN', { subdivision })).toMatchObject([{ date: expectedDate }]);
  });

  test.each([
    ['TN', 1],
    ['KL', 0],
    [null, 0],
  ])('limits a state holiday to its state: subdivision %s has %d', async (subdivision, expectedCount) => {
    expect(await findHolidays('Pongal', 'IN', { subdivision })).toHaveLength(expectedCount);
  });

  test('marks an optional holiday', async () => {
    expect(await findHolidays('Ram Navami', 'IN')).toMatchObject([{ isOptional: true }]);
  });

  test('lists a holiday that is both public and optional once, as public', async () => {
    expect(await findHolidays('Ram Navami', 'IN', { subdivision: 'AN' })).toMatchObject([{ isOptional: false }]);
  });

  test.each([
    [2025, false],
    [2027, true],
  ])('marks Id-ul-Fitr of %d with isEstimated %s', async (year, isEstimated) => {
    expect(await findHolidays('Id-ul-Fitr', 'IN', { year })).toMatchObject([{ isEstimated }]);
  });

  test('marks the substitute for a holiday on a Sunday as observed', async () => {
    expect(await findHolidays('Independence Day', 'US')).toMatchObject([
      { date: '2027-07-04', isObserved: false },
      { date: '2027-07-05', isObserved: true },
    ]);
  });

  test.each(HOLIDAY_COUNTRY_CODES)('lists the 2026 holidays of %s in date order', async (countryCode) => {
    const dates = (await loadHolidays(countryCode, { year: 2026 })).map(({ date }) => date);
    expect(dates.length).toBeGreaterThan(3);
    expect(dates).toEqual([...dates].sort());
  });

  test.each(LOCAL_NAME_LANGUAGES)('names the holidays of India and its main diaspora in %s', async (language) => {
    const countryCodes = ['IN', 'US', 'GB', 'AU', 'AE', 'SG'];
    const holidays = await Promise.all(countryCodes.map((countryCode) => loadHolidays(countryCode, { language })));
    expect(holidays.flat().filter(({ name }) => LATIN_LETTER.test(name))).toEqual([]);
  });

  test('falls back to the English name', async () => {
    expect(await findHolidays('Waitangi Day', 'NZ', { language: 'ta', year: 2026 })).toHaveLength(1);
  });
});

describe('getHolidayCoverage', () => {
  test.each([
    ['IN', 1947, 'none'],
    ['IN', 2000, 'partial'],
    ['IN', 2001, 'full'],
    ['IN', 2035, 'full'],
    ['IN', 2036, 'partial'],
    ['LK', 2027, 'none'],
  ])('rates %s in %d as %s', async (countryCode, year, expectedCoverage) => {
    expect(getHolidayCoverage(await loadHolidayTable(countryCode), year)).toBe(expectedCoverage);
  });
});

describe('holiday regions', () => {
  test.each(LOCAL_NAME_LANGUAGES)('names every country and Indian state in %s', async (language) => {
    const stateNames = listSubdivisions(await loadHolidayTable('IN'), language).map(({ name }) => name);
    const countryNames = HOLIDAY_COUNTRY_CODES.map((countryCode) => getCountryName(countryCode, language));
    expect([...stateNames, ...countryNames].filter((name) => LATIN_LETTER.test(name))).toEqual([]);
  });

  test.each([
    ['US', 'US'],
    ['FR', 'IN'],
    ['', 'IN'],
  ])('maps the device country %j to %s', (deviceCountryCode, expectedCountryCode) => {
    expect(selectHolidayCountry(deviceCountryCode)).toBe(expectedCountryCode);
  });

  test('rejects a country without a table', async () => {
    await expect(loadHolidayTable('FR')).rejects.toThrow('received FR');
  });
});
