import { computeDistanceKm, parseCoordinate, splitCoordinatePair } from '@/domain/places';

describe('parseCoordinate', () => {
  test.each([
    ['13.08', 'lat', 13.08],
    ['  +13.08 ', 'lat', 13.08],
    ['-33.87', 'lat', -33.87],
    ['−33.87', 'lat', -33.87],
    ['13,08', 'lat', 13.08],
    ['13.08° n', 'lat', 13.08],
    ['S 33.87', 'lat', -33.87],
    ['74.41W', 'lon', -74.41],
    ['80° 15′', 'lon', 80.25],
    ['80°16\'12"E', 'lon', 80.27],
    ['0 30 S', 'lat', -0.5],
    ['१३.०८', 'lat', 13.08],
    ['90', 'lat', 90],
    ['-180', 'lon', -180],
  ] as const)('parses %j as %s %d', (text, axis, expectedDegrees) => {
    expect(parseCoordinate(text, axis)).toBeCloseTo(expectedDegrees, 6);
  });

  test.each([
    ['empty text', '', 'lat'],
    ['a word', 'north', 'lat'],
    ['a latitude beyond the pole', '90.01', 'lat'],
    ['a longitude beyond 180', '181', 'lon'],
    ['a hemisphere of the other axis', '80.27 E', 'lat'],
    ['both a sign and a hemisphere', '-13 S', 'lat'],
    ['60 minutes', '13 60', 'lat'],
    ['two coordinates', '13.08, 80.27', 'lat'],
    ['an exponent', '1e1', 'lon'],
  ] as const)('rejects %s', (_case, text, axis) => {
    expect(parseCoordinate(text, axis)).toBeNull();
  });
});

describe('splitCoordinatePair', () => {
  test.each([
    ['13.0827, 80.2707', '13.0827', '80.2707'],
    ['(-33.87,151.21)', '-33.87', '151.21'],
    ['40.52 -74.41', '40.52', '-74.41'],
    ['13.08 N, 80.27 E', '13.08 N', '80.27 E'],
    ['13°04\'57.7"N 80°16\'14.5"E', '13°04\'57.7"N', '80°16\'14.5"E'],
  ])('splits %j', (text, lat, lon) => {
    expect(splitCoordinatePair(text)).toEqual({ lat, lon });
  });

  test.each(['13.08', '13,08', '13 05', '13.08 N', '94.3, 80.27'])('returns null for %j', (text) => {
    expect(splitCoordinatePair(text)).toBeNull();
  });
});

describe('computeDistanceKm', () => {
  test('measures a quarter meridian', () => {
    expect(computeDistanceKm({ lat: 0, lon: 80 }, { lat: 90, lon: 80 })).toBeCloseTo(10_007.5, 0);
  });

  test('takes the short arc across the antimeridian', () => {
    expect(computeDistanceKm({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111.2, 1);
  });
});
