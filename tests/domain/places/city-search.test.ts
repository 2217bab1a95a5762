import fc from 'fast-check';

import { type CityTable, describeLocality, getCity, loadCityTable, searchCities } from '@/domain/places';

let table: CityTable;

beforeAll(async () => {
  table = await loadCityTable();
});

function searchNames(query: string) {
  return searchCities(table, query).map(({ name }) => name);
}

function searchAreas(query: string) {
  return searchCities(table, query).map((city) => describeLocality(city, 'en'));
}

describe('searchCities', () => {
  test.each([
    ['case', 'cHENNAI', 'Chennai'],
    ['extra spaces', '  new   delhi ', 'New Delhi'],
    ['a missing space', 'navimumbai', 'Navi Mumbai'],
    ['diacritics in the query', 'Bhopāl', 'Bhopal'],
    ['diacritics in the name', 'sao paulo', 'São Paulo'],
    ['a stroke through a letter', 'tromso', 'Tromsø'],
    ['punctuation', 'st. louis', 'St. Louis'],
    ['a missing nukta', 'चंडीगढ', 'Chandigarh'],
    ['the encoding of a Malayalam chillu', 'കോയമ്പത്തൂര്\u200d', 'Coimbatore'],
  ])('ignores %s', (_difference, query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  test.each([
    ['Bombay', 'Mumbai'],
    ['Madras', 'Chennai'],
    ['Calcutta', 'Kolkata'],
    ['Bangalore', 'Bengaluru'],
    ['Allahabad', 'Prayagraj'],
    ['Trichy', 'Tiruchirappalli'],
    ['Saigon', 'Ho Chi Minh City'],
  ])('finds the former or informal name %s', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  test.each(['चेन्नई', 'சென்னை', 'చెన్నై', 'ചെന്നൈ', 'ಚೆನ್ನೈ', 'চেন্নাই'])('finds Chennai as %s', (query) => {
    expect(searchNames(query)[0]).toBe('Chennai');
  });

  test('finds an Indian town under another romanization', () => {
    expect(searchNames('Thirunelvely')[0]).toBe('Tirunelveli');
  });

  test('finds a name by a later word', () => {
    expect(searchNames('lumpur')[0]).toBe('Kuala Lumpur');
  });

  test('ranks the larger of two towns with one name first', () => {
    expect(searchAreas('Gorakhpur')).toEqual(['Gorakhpur, Uttar Pradesh', 'Fatehabad, Haryana']);
  });

  test('ranks an exact match above a larger prefix match', () => {
    expect(searchNames('Durg').slice(0, 2)).toEqual(['Durg', 'Durgapur']);
  });

  test('ranks an Indian city above a somewhat larger foreign one', () => {
    expect(searchNames('Che').slice(0, 2)).toEqual(['Chennai', 'Chengdu']);
  });

  test.each([
    ['Aurangabad Bihar', 'Aurangabad, Bihar'],
    ['औरंगाबाद बिहार', 'Aurangabad, Bihar'],
    ['Gorakhpur Fateh', 'Fatehabad, Haryana'],
    ['Edison, NJ', 'New Jersey, United States'],
    ['Hyderabad Pakistan', 'Sindh, Pakistan'],
  ])('restricts %s to the named area', (query, expectedArea) => {
    expect(searchAreas(query)).toEqual([expectedArea]);
  });

  test.each(['', '   ', '.*', '((', 'qqqzzz'])('returns nothing for %j', (query) => {
    expect(searchCities(table, query)).toEqual([]);
  });

  test('returns 30 distinct cities for one letter', () => {
    expect(new Set(searchCities(table, 's').map(({ id }) => id)).size).toBe(30);
  });

  test('finds any bundled city by its name', () => {
    const cityIndices = fc.nat({ max: table.cities.names.length - 1 });
    const property = fc.property(cityIndices, (cityIndex) => {
      const city = getCity(table, cityIndex);
      expect(searchCities(table, city.name)).toContainEqual(city);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
