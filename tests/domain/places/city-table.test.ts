import { LANGUAGES } from '@/domain/language';
import {
  type City,
  describeLocality,
  getCity,
  getLocationName,
  getStateName,
  loadCityTable,
  LOCAL_NAME_LANGUAGES,
  localitySchema,
} from '@/domain/places';

let cities: City[];
let indianCities: City[];

beforeAll(async () => {
  const table = await loadCityTable();
  cities = table.cities.names.map((_, cityIndex) => getCity(table, cityIndex));
  indianCities = cities.filter(({ area }) => area.countryCode === 'IN');
});

function findCity(cityName: string) {
  return localitySchema.parse(cities.find(({ name }) => name === cityName));
}

describe('city table', () => {
  test('has valid coordinates and a known zone for every city', () => {
    expect(cities.filter((city) => !localitySchema.safeParse(city).success)).toEqual([]);
  });

  test('gives each city its own id', () => {
    expect(new Set(cities.map(({ id }) => id)).size).toBe(cities.length);
  });

  test.each([
    ['Apia', 'Pacific/Apia'],
    ['Edison', 'America/New_York'],
    ['Jalandhar', 'Asia/Kolkata'],
    ['Kathmandu', 'Asia/Kathmandu'],
    ['Kiritimati', 'Pacific/Kiritimati'],
    ['Reykjavik', 'Atlantic/Reykjavik'],
    ['Tromsø', 'Europe/Oslo'],
  ])('has %s in %s', (name, expectedTimeZone) => {
    expect(findCity(name).timeZone).toBe(expectedTimeZone);
  });

  test('puts every Indian town in Asia/Kolkata', () => {
    expect(new Set(indianCities.map(({ timeZone }) => timeZone))).toEqual(new Set(['Asia/Kolkata']));
  });

  test('spells every Indian town in ASCII', () => {
    expect(indianCities.filter(({ name }) => /[^ -~]/.test(name))).toEqual([]);
  });

  test.each(LOCAL_NAME_LANGUAGES)('names the 60 largest Indian cities in %s', (language) => {
    const unnamedCities = indianCities.slice(0, 60).filter(({ localNames }) => !(language in localNames));
    expect(unnamedCities.map(({ name }) => name)).toEqual([]);
  });

  test.each(LOCAL_NAME_LANGUAGES)('names every Indian state in %s', (language) => {
    const states = new Set(indianCities.map(({ area }) => area.state ?? ''));
    expect([...states].filter((state) => getStateName(state, language) === state)).toEqual([]);
  });
});

describe('getLocationName', () => {
  test('returns the current name of a renamed city in each language', () => {
    const names = LANGUAGES.map((language) => getLocationName(findCity('Mumbai'), language));
    expect(names).toEqual(['Mumbai', 'मुंबई', 'மும்பை', 'ముంబై', 'മുംബൈ', 'ಮುಂಬೈ', 'मुंबई', 'মুম্বই']);
  });

  test('falls back to English', () => {
    expect(getLocationName(findCity('Tromsø'), 'ta')).toBe('Tromsø');
  });
});

describe('describeLocality', () => {
  test.each([
    ['Palani', 'en', 'Dindigul, Tamil Nadu'],
    ['Chennai', 'ta', 'சென்னை, தமிழ்நாடு'],
    ['Puducherry', 'en', 'Puducherry, India'],
    ['Edison', 'en', 'New Jersey, United States'],
  ] as const)('describes %s in %s as %s', (name, language, expectedText) => {
    expect(describeLocality(findCity(name), language)).toBe(expectedText);
  });

  test('gives the coordinates of a locality without an area', () => {
    expect(describeLocality({ ...findCity('Apia'), area: null }, 'en')).toBe('13.83° S, 171.77° W');
  });
});
