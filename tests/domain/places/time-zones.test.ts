import { listLargestCities, loadCityTable, searchTimeZones, suggestTimeZone } from '@/domain/places';

describe('searchTimeZones', () => {
  test.each([
    ['asia/kolkata', 'Asia/Kolkata'],
    ['new york', 'America/New_York'],
    ['Houston', 'America/Chicago'],
  ])('resolves %j to %s', async (query, expectedTimeZone) => {
    expect(searchTimeZones(await loadCityTable(), query)[0]).toBe(expectedTimeZone);
  });
});

describe('listLargestCities', () => {
  test.each([
    ['Australia/Sydney', ['Sydney']],
    ['Asia/Katmandu', ['Kathmandu']],
    ['UTC', ['Mumbai']],
  ])('starts %s with %j', async (timeZone, expectedNames) => {
    expect(listLargestCities(await loadCityTable(), timeZone, 1).map(({ name }) => name)).toEqual(expectedNames);
  });
});

describe('suggestTimeZone', () => {
  test('returns null until both coordinates are valid', async () => {
    expect(suggestTimeZone(await loadCityTable(), { lat: '13', lon: '' })).toBeNull();
  });
});
