import fc from 'fast-check';

import {
  type CityTable,
  computeDistanceKm,
  findNearestCity,
  getCity,
  loadCityTable,
  resolveLocationFix,
} from '@/domain/places';

/** On the Indian side of the border, opposite Birganj in Nepal. */
const RAXAUL = { lat: 26.98, lon: 84.85 };
const CHENNAI = { lat: 13.09, lon: 80.27 };

let table: CityTable;

beforeAll(async () => {
  table = await loadCityTable();
});

describe('findNearestCity', () => {
  test('agrees with an exhaustive search anywhere on Earth', () => {
    const cities = table.cities.names.map((_, cityIndex) => getCity(table, cityIndex));
    const positions = fc.record({ lat: fc.integer({ min: -90, max: 90 }), lon: fc.integer({ min: -180, max: 180 }) });
    const property = fc.property(positions, (position) => {
      const expectedDistanceKm = Math.min(...cities.map((city) => computeDistanceKm(position, city)));
      expect(findNearestCity(table, position).distanceKm).toBeCloseTo(expectedDistanceKm, 6);
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
  });
});

describe('resolveLocationFix', () => {
  test('gives the coordinates of the fix the name of the nearest city', () => {
    expect(resolveLocationFix(table, CHENNAI, 'Asia/Kolkata')).toMatchObject({ ...CHENNAI, name: 'Chennai' });
  });

  test('resolves two fixes 100 m apart to the same place', () => {
    const secondFix = { lat: 13.0907, lon: 80.2706 };
    expect(resolveLocationFix(table, secondFix, 'Asia/Kolkata')).toEqual(
      resolveLocationFix(table, CHENNAI, 'Asia/Kolkata'),
    );
  });

  test.each(['America/New_York', 'Asia/Colombo', 'UTC'])('ignores the distant device zone %s', (deviceTimeZone) => {
    expect(resolveLocationFix(table, CHENNAI, deviceTimeZone).timeZone).toBe('Asia/Kolkata');
  });

  test.each(['Asia/Kolkata', 'Asia/Kathmandu'])('takes the device zone %s at a border', (deviceTimeZone) => {
    expect(resolveLocationFix(table, RAXAUL, deviceTimeZone).timeZone).toBe(deviceTimeZone);
  });

  test('recognizes the device zone under its superseded name', () => {
    expect(resolveLocationFix(table, RAXAUL, 'Asia/Katmandu').timeZone).toBe('Asia/Kathmandu');
  });
});
